import { HEARTBEAT_INTERVAL_MS } from '@/domain/limits';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { buildFocusSession } from '@/test/fakes/models';
import { applyChange } from '@/test/fakes/renderApp';
import { renderCall } from '@/test/fakes/renderSpace';

jest.useFakeTimers();

const mockRenderedTexts = [];

// Every tile, row and control has an AppText, so its renders reveal theirs.
jest.mock('@/components/AppText', () => {
  const { Profiler } = jest.requireActual('react');
  const { AppText } = jest.requireActual('@/components/AppText');
  return {
    AppText: (props) => (
      <Profiler
        id="text"
        onRender={() => {
          if (typeof props.children === 'string') {
            mockRenderedTexts.push(props.children);
          }
        }}
      >
        <AppText {...props} />
      </Profiler>
    ),
  };
});

const PEER_NAMES = Array.from({ length: 19 }, (_, index) => `Peer${index}`);

async function renderFullCall(focus = null) {
  const space = { type: 'free', focus };
  const app = await renderCall({ peerNames: PEER_NAMES, space });
  // The navigators render once more when their transitions end.
  await applyChange(undefined, SECOND_MS);
  return app;
}

/** Returns the distinct texts that render during `change` and the next `durationMs`. */
async function listRenderedTexts(change, durationMs) {
  mockRenderedTexts.length = 0;
  await applyChange(change, durationMs);
  return [...new Set(mockRenderedTexts)];
}

test('heartbeats render nothing', async () => {
  const { backend } = await renderFullCall();
  const { presence } = backend.feeds;
  const refreshRows = () =>
    presence.push(
      presence.getValue().map((row) => ({ ...row, lastSeenAtMs: Date.now() })),
    );

  const texts = await listRenderedTexts(refreshRows, HEARTBEAT_INTERVAL_MS);

  expect(backend.handlers.heartbeat).toHaveBeenCalled();
  expect(texts).toEqual([]);
});

test('a tick renders only the timer', async () => {
  await renderFullCall(buildFocusSession({ elapsedMs: 6 * MINUTE_MS }));

  expect(await listRenderedTexts(undefined, SECOND_MS)).toEqual(['18:58']);
});

test('speech renders only the tile of the speaker', async () => {
  const { voiceChannel } = await renderFullCall();

  const texts = await listRenderedTexts(() =>
    voiceChannel.emit('speaking', ['peer3']),
  );

  expect(texts).toEqual(['Peer3']);
});

test('a mute renders no other tile', async () => {
  const { presence } = (await renderFullCall()).backend.feeds;
  const [firstRow, ...otherRows] = presence.getValue();

  const texts = await listRenderedTexts(() =>
    presence.push([{ ...firstRow, muted: true }, ...otherRows]),
  );

  expect(texts.filter((text) => PEER_NAMES.includes(text))).toEqual(['Peer0']);
});
