import { expect } from '../support/fixtures';
import { test } from './fixtures';
import { expectFullMesh, startCall } from './voiceClient';

async function getTransportStates(client) {
  return (await client.getStats('transport')).map((stats) => stats.iceState);
}

async function reloadEngine({ page, getEngine }) {
  const navigation = page.waitForEvent(
    'framenavigated',
    (frame) => frame === getEngine(),
  );
  await getEngine().evaluate(() => void setTimeout(() => location.reload()));
  await navigation;
  await getEngine().waitForLoadState();
}

test('audio returns after a network outage', async ({ openClients }) => {
  const [aya, ben] = await openClients(2);
  await startCall([aya, ben]);

  await ben.setNetwork({ isOffline: true });
  await aya.expectToHear([]);
  await expect.poll(() => getTransportStates(aya)).not.toContain('connected');
  await ben.setNetwork({ isOffline: false });

  await expectFullMesh([aya, ben]);
});

test('audio returns after the engine of an offerer and an answerer restarts', async ({
  openClients,
}) => {
  const [aya, ben, cho] = await openClients(3);
  await startCall([aya, ben, cho]);

  // Ben answers Aya and offers to Cho.
  await reloadEngine(ben);

  await expectFullMesh([aya, ben, cho]);
});
