import { addDoc, collection, Timestamp } from 'firebase/firestore';
import { MINUTE_MS } from '@/domain/time';
import { expect, getAdmin } from '../support/fixtures';
import { test } from './fixtures';
import { enterInOrder, expectFullMesh, startCall } from './voiceClient';

const getSpaceRef = (spaceId) => getAdmin().firestore.doc(`spaces/${spaceId}`);

async function getSignalCount(spaceId) {
  return (await getSpaceRef(spaceId).collection('signals').get()).size;
}

test('check 3: drop-in call, with real audio', async ({ openClients }) => {
  const [aya, ben] = await openClients(2);
  await enterInOrder([aya, ben]);

  await aya.expectToHear([ben]);
  await ben.expectToHear([aya]);
  for (const { page } of [aya, ben]) {
    await expect(
      page.getByText('2/20').filter({ visible: true }).first(),
    ).toBeVisible();
  }
});

test('a late joiner and an ongoing call hear each other', async ({
  openClients,
}) => {
  const [aya, ben, cho] = await openClients(3);
  await startCall([aya, ben]);

  await enterInOrder([cho]);

  await expectFullMesh([aya, ben, cho]);
});

test('six people who enter at once all hear each other', async ({
  openClients,
}) => {
  test.slow();
  const clients = await openClients(6);

  await Promise.all(clients.map((client) => client.clickButton('Enter')));

  await expectFullMesh(clients);
});

test('an evicted client that ignores the eviction hears nothing', async ({
  openClients,
}) => {
  const [aya, ben, cho] = await openClients(3);
  await startCall([aya, ben, cho]);
  // The engine receives no further command, so it keeps its connections.
  await cho.getEngine().evaluate(() => (window.postMessage = () => {}));

  await aya.user.call('removeFriend', { userId: cho.user.userId });

  await cho.expectToHear([]);
  await expectFullMesh([aya, ben]);
  expect(await cho.getCaptureStates()).toEqual(['live']);
});

test('signals are deleted on receipt, and a malformed one is ignored', async ({
  openClients,
}) => {
  const [aya, ben] = await openClients(2);
  await startCall([aya, ben]);
  const { occupants } = (await getSpaceRef(aya.spaceId).get()).data();

  await addDoc(
    collection(ben.user.firebase.firestore, `spaces/${aya.spaceId}/signals`),
    {
      senderId: ben.user.userId,
      senderEntryId: occupants[ben.user.userId].entryId,
      addresseeId: aya.user.userId,
      addresseeEntryId: occupants[aya.user.userId].entryId,
      payload: '{"signal":',
      expiresAt: Timestamp.fromMillis(Date.now() + MINUTE_MS),
    },
  );

  await expect.poll(() => getSignalCount(aya.spaceId)).toBe(0);
  await expectFullMesh([aya, ben]);
});
