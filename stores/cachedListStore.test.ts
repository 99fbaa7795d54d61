import { buildOwnFreeSpace } from '@/test/fakes/models';
import { startStores } from '@/test/fakes/startStores';
import { installFakeTimers, silenceWarnings } from '@/test/setup/fakeTimers';

installFakeTimers();
silenceWarnings();

const STORAGE_KEY = 'engawa/users/hana/spaces';

async function restoreSpaces(storedItems) {
  const app = await startStores({ spaces: undefined, device: { storedItems } });
  return app.spaces.getState();
}

test('a cold start shows the last list until the server answers', async () => {
  const { storedItems } = (await startStores()).device;
  expect(await restoreSpaces(storedItems)).toMatchObject({
    source: 'cache',
    items: [buildOwnFreeSpace()],
  });
});

test.each([
  ['is not JSON', '{"version":'],
  ['has another version', '{"version":0,"value":{"items":[],"updatedAtMs":1}}'],
  ['fails the schema', '{"version":1,"value":{"items":[{}],"updatedAtMs":1}}'],
])('a stored list that %s is ignored', async (_name, json) => {
  const state = await restoreSpaces(new Map([[STORAGE_KEY, json]]));
  expect(state.source).toBe('none');
});
