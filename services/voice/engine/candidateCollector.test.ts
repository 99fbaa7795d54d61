import {
  createCandidateCollector,
  INITIAL_BATCH_MS,
  INITIAL_TIMEOUT_MS,
  LATE_BATCH_MS,
} from './candidateCollector';

let onInitial;
let onLate;
let collector;

beforeEach(() => {
  jest.useFakeTimers();
  onInitial = jest.fn();
  onLate = jest.fn();
  collector = createCandidateCollector(onLate);
  collector.waitForInitialCandidates().then(onInitial);
});
afterEach(() => jest.useRealTimers());

test('the first batch releases the description and is not sent separately', async () => {
  collector.add('host-1');
  collector.add('host-2');
  await jest.advanceTimersByTimeAsync(INITIAL_BATCH_MS);
  expect(onInitial).toHaveBeenCalled();
  expect(onLate).not.toHaveBeenCalled();
});

test('the description is released after the timeout without any candidate', async () => {
  await jest.advanceTimersByTimeAsync(INITIAL_TIMEOUT_MS);
  expect(onInitial).toHaveBeenCalled();
});

test('later candidates are sent as one batch', async () => {
  await jest.advanceTimersByTimeAsync(INITIAL_TIMEOUT_MS);
  collector.add('reflexive');
  collector.add('relay');
  await jest.advanceTimersByTimeAsync(LATE_BATCH_MS);
  expect(onLate.mock.calls).toEqual([[['reflexive', 'relay']]]);
});
