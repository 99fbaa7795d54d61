/** Gives each test in the file its own fake clock, with no timers left from another. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.clearAllTimers());
}

/** Hides the warnings that a test provokes on purpose. */
export function silenceWarnings() {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
}
