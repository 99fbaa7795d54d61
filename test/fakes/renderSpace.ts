import { buildOccupant, buildPresence, buildSpace } from './models';
import { applyChange, renderApp } from './renderApp';

/**
 * Opens Space detail for the space `room`, with `peerNames` in it. `space` and
 * `peerRow` override its fields and theirs; other options go to `renderApp`.
 */
export async function renderSpace({
  peerNames = [],
  space,
  peerRow,
  ...options
} = {}) {
  const occupants = peerNames.map(buildOccupant);
  const app = await renderApp({
    spaces: [buildSpace({ occupants, ...space })],
    presence: occupants.map(({ userId }) => buildPresence(userId, peerRow)),
    ...options,
  });
  await applyChange(() => app.device.openLink('engawa://space/room'));
  return app;
}

/** Like `renderSpace`, then enters, with the audio of every peer connected. */
export async function renderCall(options = {}) {
  const app = await renderSpace(options);
  await applyChange(() => app.call.getState().enter('room'));
  const peerStatuses = Object.fromEntries(
    (options.peerNames ?? []).map((name) => [name.toLowerCase(), 'connected']),
  );
  await applyChange(() => app.voiceChannel.emit('participants', peerStatuses));
  return app;
}
