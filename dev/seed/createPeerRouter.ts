import { Router, type ErrorRequestHandler } from 'express';
import type { HeadlessUser } from '@/dev/server/headlessUser';
import { getCurrentSpace } from './simulateFriends';

async function getRequiredSpace(userId: string) {
  const space = await getCurrentSpace(userId);
  if (!space) throw new Error('Enter a space first');
  return space;
}

/** Moves a simulated member of the user's space into it, preferring one who is in no space. */
async function addPeer(peers: HeadlessUser[], userId: string): Promise<string> {
  const { spaceId, memberIds, occupants } = await getRequiredSpace(userId);
  const candidates = peers.filter(
    (peer) => memberIds.includes(peer.userId) && !occupants[peer.userId],
  );
  const currentSpaces = await Promise.all(
    candidates.map((peer) => getCurrentSpace(peer.userId)),
  );
  const peer =
    candidates.find((_, index) => !currentSpaces[index]) ?? candidates[0];
  if (!peer) throw new Error('No other simulated friend may enter');
  await peer.enterSpace(spaceId, { muted: true });
  return `${peer.displayName} entered`;
}

async function removePeer(
  peers: HeadlessUser[],
  userId: string,
): Promise<string> {
  const { occupants } = await getRequiredSpace(userId);
  const peer = peers.find((candidate) => occupants[candidate.userId]);
  if (!peer) throw new Error('No simulated friend is here');
  await peer.leaveSpace();
  return `${peer.displayName} left`;
}

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  response.status(409).send(error.message);
};

/** Serves the dev panel's peer actions. Each response is a line of text for the panel. */
export function createPeerRouter(peers: HeadlessUser[]): Router {
  const router = Router();
  router
    .route('/users/:userId/peers')
    .post(async ({ params }, response) =>
      response.send(await addPeer(peers, params.userId)),
    )
    .delete(async ({ params }, response) =>
      response.send(await removePeer(peers, params.userId)),
    );
  return router.use(sendError);
}
