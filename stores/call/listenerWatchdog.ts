import { SECOND_MS } from '@/domain/time';
import type { UserDatabase } from '@/services/firebase/Backend';
import { logFailure } from '@/services/logFailure';
import { createTimer, type Lifetime } from '../lifetime';

const ECHO_TIMEOUT_MS = 5 * SECOND_MS;

/**
 * Restarts Firestore when its connection is dead although callables succeed.
 * Every heartbeat changes a presence row, so a live listener reports each one.
 */
export function startListenerWatchdog(
  database: UserDatabase,
  spaceId: string,
  lifetime: Lifetime,
) {
  const timer = createTimer(lifetime);
  let lastSnapshotAtMs = Date.now();
  lifetime.add(
    database.watchPresence(spaceId, {
      onValue() {
        lastSnapshotAtMs = Date.now();
      },
    }),
  );

  return {
    /** Call it when the heartbeat that was sent at `sentAtMs` has succeeded. */
    expectSnapshot(sentAtMs: number) {
      timer.schedule(() => {
        if (lastSnapshotAtMs >= sentAtMs) return;
        database.restartNetwork().catch(logFailure('Restarting the network'));
      }, ECHO_TIMEOUT_MS);
    },
  };
}
