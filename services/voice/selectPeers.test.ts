import { selectPeers } from './selectPeers';

const createRow = (userId, joinedAtMs) => ({
  userId,
  entryId: `${userId}-1`,
  joinedAt: { toMillis: () => joinedAtMs },
});

test('the earlier entrant of each pair offers', () => {
  const rows = [createRow('aya', 3), createRow('ben', 2), createRow('cho', 1)];
  expect(selectPeers(rows, rows[1])).toEqual([
    { userId: 'aya', entryId: 'aya-1', shouldOffer: true },
    { userId: 'cho', entryId: 'cho-1', shouldOffer: false },
  ]);
});

test('exactly one of two simultaneous entrants offers', () => {
  const rows = [createRow('aya', 1), createRow('ben', 1)];
  expect(rows.map((row) => selectPeers(rows, row)[0].shouldOffer)).toEqual([
    true,
    false,
  ]);
});
