import { requestSchemas } from '@/domain/callables';
import {
  callFunction,
  expectRefusal,
  functions,
  START_TIME_MS,
} from './support/backend';
import { createAccount, createUser } from './support/users';

const SIGNED_IN_CALLABLES = Object.keys(requestSchemas).filter(
  (name) => !['requestCode', 'verifyCode'].includes(name),
);
const PAYLOADS_THAT_NEED_A_PROFILE = {
  updateProfile: { displayName: 'Aiko' },
  requestFriend: { friendCode: 'K7QM4XRD' },
  acceptFriend: { userId: 'other' },
  removeFriend: { userId: 'other' },
  blockUser: { userId: 'other' },
  unblockUser: { userId: 'other' },
  saveRoom: { name: 'Thesis', allowedUserIds: [] },
  deleteRoom: { spaceId: 'room' },
  enterSpace: { spaceId: 'room', entryId: 'entry', muted: true },
  startFocus: { spaceId: 'room', workMin: 25, breakMin: 5, cycles: null },
  stopFocus: { spaceId: 'room', sessionId: 'session' },
};

test('every function is in the region of the app', () => {
  const regions = Object.values(functions).flatMap(
    ({ __endpoint }) => __endpoint.region,
  );
  expect(new Set(regions)).toEqual(new Set(['asia-northeast1']));
});

test.each(SIGNED_IN_CALLABLES)('%s refuses a signed-out caller', (name) =>
  expect(callFunction(name, {})).rejects.toMatchObject({
    code: 'unauthenticated',
    details: { reason: 'unauthenticated' },
  }),
);

test.each(Object.entries(PAYLOADS_THAT_NEED_A_PROFILE))(
  '%s refuses a caller without a profile',
  async (name, payload) => {
    const account = await createAccount();
    await expectRefusal(account.call(name, payload), 'profile-missing');
  },
);

test.each(Object.keys(requestSchemas))(
  '%s refuses a payload that is not an object',
  (name) =>
    expectRefusal(
      callFunction(name, 'text', { userId: 'aiko' }),
      'invalid-input',
    ),
);

test.each(['', 'a/presence/b', '..', '__name__'])(
  'the space ID %j is invalid input',
  async (spaceId) => {
    const account = await createAccount();
    await expectRefusal(account.enter(spaceId), 'invalid-input');
  },
);

test('a payload cannot override the ID of the caller', async () => {
  const [aiko, stranger] = [await createUser('Aiko'), await createUser('Ben')];
  await expectRefusal(
    stranger.enter(aiko.freeSpaceId, { callerId: aiko.id }),
    'no-access',
  );
});

test('getServerTime returns the server clock', async () => {
  const account = await createAccount();
  expect(await account.call('getServerTime')).toEqual({
    serverTimeMs: START_TIME_MS,
  });
});
