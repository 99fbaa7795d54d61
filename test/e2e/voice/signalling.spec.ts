import { waitForPendingWrites } from 'firebase/firestore';
import { decodeCallToken } from '@/domain/callToken';
import { openFirestoreSignalling } from '@/services/voice/signalling';
import { test as base, expect } from '../support/fixtures';

const createSignal = (index) => ({
  type: 'candidates',
  connectionId: `c${index}`,
  candidates: [],
});

const test = base.extend({
  /** Enters `spaceId` as `user`, without a browser, and records what its signalling reports. */
  enterSpace: async ({ createUser: _createUser }, provide) => {
    const clients = [];
    await provide(async (user, spaceId, entryId) => {
      const { callToken } = await user.call('enterSpace', {
        spaceId,
        entryId,
        muted: true,
      });
      const client = {
        address: { userId: user.userId, entryId },
        peers: [],
        signals: [],
        failures: [],
        openSignalling() {
          client.signalling = openFirestoreSignalling(
            user.firebase.firestore,
            decodeCallToken(callToken),
            {
              onPeers: (peers) => (client.peers = peers),
              onSignal: (_sender, signal) => client.signals.push(signal),
              onFailure: (error) => client.failures.push(error),
            },
          );
        },
      };
      client.openSignalling();
      clients.push(client);
      return client;
    });
    clients.forEach((client) => client.signalling.close());
  },

  call: async ({ createUser, createFriends, enterSpace }, provide) => {
    const owner = await createUser('Aya');
    const [guest] = await createFriends(owner, ['Ben']);
    const aya = await enterSpace(owner, owner.freeSpaceId, 'aya-1');
    const ben = await enterSpace(guest, owner.freeSpaceId, 'ben-1');
    await expect.poll(() => [...aya.peers, ...ben.peers]).toHaveLength(2);
    await provide({ owner, guest, aya, ben });
  },
});

test('signals that were sent before the addressee listens arrive in order', async ({
  call: { owner, aya, ben },
}) => {
  const signals = [0, 1, 2, 3, 4, 5].map(createSignal);
  ben.signalling.close();
  signals.forEach((signal) => aya.signalling.send(ben.address, signal));
  await waitForPendingWrites(owner.firebase.firestore);

  ben.openSignalling();

  await expect.poll(() => ben.signals).toEqual(signals);
});

test('a replaced entry has no peers and receives no signal of the new entry', async ({
  call: { owner, guest, aya, ben },
  enterSpace,
}) => {
  const newBen = await enterSpace(guest, owner.freeSpaceId, 'ben-2');
  await expect.poll(() => aya.peers).toMatchObject([newBen.address]);

  aya.signalling.send(newBen.address, createSignal(0));

  await expect.poll(() => newBen.signals).toHaveLength(1);
  expect(ben).toMatchObject({ peers: [], signals: [] });
});

test('an eviction removes the peer on both sides without a failure', async ({
  call: { owner, guest, aya, ben },
}) => {
  await owner.call('removeFriend', { userId: guest.userId });

  await expect.poll(() => [...aya.peers, ...ben.peers]).toEqual([]);
  aya.signalling.send(ben.address, createSignal(0));
  await waitForPendingWrites(owner.firebase.firestore);
  expect([...aya.failures, ...ben.failures]).toEqual([]);
});
