import { AppState } from 'react-native';
import { createForegroundSignal } from './createForegroundSignal';

test.each([
  [['inactive', 'active'], []],
  [['inactive', 'background'], [false]],
  [
    ['background', 'active'],
    [false, true],
  ],
])('the app states %j emit %j', (states, expected) => {
  const values = [];
  createForegroundSignal().subscribe((value) => values.push(value));

  for (const state of states) AppState.addEventListener.mock.lastCall[1](state);

  expect(values).toEqual(expected);
});
