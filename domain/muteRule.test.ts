import fc from 'fast-check';
import { assertProperty } from '@/test/properties';
import { getNextMuteReason } from './muteRule';

const EVENTS = [
  'mute-tapped',
  'unmute-tapped',
  'work-started',
  'focus-lifted',
  'permission-denied',
  'permission-granted',
];
const reasonArbitrary = fc.constantFrom(null, 'user', 'focus', 'permission');

function createEventsArbitrary(excludedEvent?) {
  return fc.array(
    fc.constantFrom(...EVENTS.filter((event) => event !== excludedEvent)),
  );
}

function applyEvents(reason, events) {
  return events.reduce(getNextMuteReason, reason);
}

test('a user who muted stays muted until they tap Unmute', () => {
  assertProperty(
    fc.property(
      reasonArbitrary,
      createEventsArbitrary('unmute-tapped'),
      (reason, events) => {
        expect(applyEvents(reason, ['mute-tapped', ...events])).not.toBeNull();
      },
    ),
  );
});

test('the start of work leaves the microphone closed after any history', () => {
  assertProperty(
    fc.property(reasonArbitrary, createEventsArbitrary(), (reason, events) => {
      expect(applyEvents(reason, [...events, 'work-started'])).not.toBeNull();
    }),
  );
});

test('nothing opens the microphone without permission', () => {
  assertProperty(
    fc.property(createEventsArbitrary('permission-granted'), (events) => {
      expect(applyEvents('permission', events)).toBe('permission');
    }),
  );
});

test('a break lifts the mute that work applied', () => {
  expect(applyEvents(null, ['work-started', 'focus-lifted'])).toBeNull();
});

test('a late permission grant does not open the microphone at the next break', () => {
  expect(
    applyEvents('permission', [
      'permission-granted',
      'work-started',
      'focus-lifted',
    ]),
  ).toBe('user');
});
