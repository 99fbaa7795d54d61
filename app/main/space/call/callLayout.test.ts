import { getDialSize, getTileLayout } from './callLayout';

const LARGE_AREA = { width: 358, height: 609 };
const SMALL_AREA = { width: 288, height: 394 };

test.each([
  [1, 1],
  [2, 1],
  [3, 2],
  [6, 2],
  [7, 3],
  [12, 3],
  [13, 4],
  [20, 4],
])('%i participants take %i columns', (participantCount, columnCount) => {
  expect(getTileLayout(participantCount, LARGE_AREA)).toMatchObject({
    columnCount,
  });
});

test.each([
  [6, LARGE_AREA, 80],
  [6, SMALL_AREA, 56],
  [20, LARGE_AREA, 56],
  [20, SMALL_AREA, 44],
])('%i participants in %j get %i-point avatars', (count, area, avatarSize) => {
  expect(getTileLayout(count, area)).toMatchObject({ avatarSize });
});

test.each([
  [5, true],
  [6, false],
  [20, false],
])('with %i participants, hasEmptyCell is %s', (count, hasEmptyCell) => {
  expect(getTileLayout(count, LARGE_AREA)).toMatchObject({ hasEmptyCell });
});

test.each([
  [-50, 168],
  [200, 200],
  [500, 264],
])('a free height of %i gives a dial of %i', (freeHeight, dialSize) => {
  expect(getDialSize(freeHeight)).toBe(dialSize);
});
