import { getErrorDetails } from '@/domain/errors';
import { HEARTBEAT_INTERVAL_MS, RECONNECT_TIMEOUT_MS } from '@/domain/limits';
import type { Entry } from '@/domain/models';
import { isPresenceExpired } from '@/domain/presence';
import { SECOND_MS } from '@/domain/time';
import { logFailure } from '@/services/logFailure';
import type { ClockStore } from '../clockStore';
import type { UserContext } from '../context';
import { createTimer, type Lifetime } from '../lifetime';
import type { SpacesStore } from '../spacesStore';
import type { AudioStore } from './audioStore';
import { startListenerWatchdog } from './listenerWatchdog';

const HEARTBEAT_RETRY_MS = SECOND_MS;

export interface CallDependencies {
  spaces: SpacesStore;
  clock: ClockStore;
  audio: AudioStore;
}

interface MonitorOptions {
  entry: Entry;
  /** Ends with the call. */
  lifetime: Lifetime;
  /** `deadlineMs` is the device time at which retrying stops; null after recovery. */
  onReconnecting(deadlineMs: number | null): void;
  onReconnectTimeout(): void;
  onPresenceLost(): void;
}

/**
 * Sends the heartbeats of one entry and reports connection loss. Firestore
 * listeners stay silent in an outage, so loss is also inferred from the network
 * state, the voice transport and failed heartbeats.
 */
export function startConnectionMonitor(
  { backend, database, device }: UserContext,
  { spaces, clock, audio }: CallDependencies,
  { entry, lifetime, ...callbacks }: MonitorOptions,
): void {
  const heartbeatTimer = createTimer(lifetime);
  const deadlineTimer = createTimer(lifetime);
  const watchdog = startListenerWatchdog(database, entry.spaceId, lifetime);
  let acknowledgedAtMs = Date.now();
  let latestRequestIndex = 0;
  let hasHeartbeatFailed = false;
  let isReconnecting = false;

  function updateConnection() {
    const isInterrupted =
      hasHeartbeatFailed ||
      spaces.getState().hasError ||
      audio.getState().voiceStatus === 'interrupted';
    if (isInterrupted === isReconnecting || lifetime.hasEnded()) return;

    isReconnecting = isInterrupted;
    if (isReconnecting) {
      deadlineTimer.schedule(
        callbacks.onReconnectTimeout,
        RECONNECT_TIMEOUT_MS,
      );
      callbacks.onReconnecting(Date.now() + RECONNECT_TIMEOUT_MS);
      heartbeatTimer.schedule(sendHeartbeat, 0);
    } else {
      deadlineTimer.cancel();
      callbacks.onReconnecting(null);
    }
  }

  function handleSuccess(sentAtMs: number) {
    watchdog.expectSnapshot(sentAtMs);
    acknowledgedAtMs = Date.now();
    heartbeatTimer.schedule(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    if (!hasHeartbeatFailed) return;
    hasHeartbeatFailed = false;
    database.restartNetwork().catch(logFailure('Restarting the network'));
    updateConnection();
  }

  function handleFailure() {
    hasHeartbeatFailed = true;
    heartbeatTimer.schedule(sendHeartbeat, HEARTBEAT_RETRY_MS);
    updateConnection();
  }

  function sendHeartbeat() {
    heartbeatTimer.cancel();
    const requestIndex = ++latestRequestIndex;
    // After a suspension the row has expired; no request is needed to know it.
    if (isPresenceExpired(acknowledgedAtMs, Date.now())) {
      return callbacks.onPresenceLost();
    }
    if (!device.isOnline.getValue()) return handleFailure();

    const sentAtMs = Date.now();
    const isCurrent = () =>
      requestIndex === latestRequestIndex && !lifetime.hasEnded();
    clock
      .getState()
      .sampleRequest(() => backend.call('heartbeat', entry))
      .then(
        () => isCurrent() && handleSuccess(sentAtMs),
        (error: unknown) => {
          if (!isCurrent()) return;
          if (getErrorDetails(error).reason === 'not-present') {
            callbacks.onPresenceLost();
          } else {
            handleFailure();
          }
        },
      );
  }

  heartbeatTimer.schedule(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  lifetime.add(spaces.subscribe(updateConnection));
  lifetime.add(audio.subscribe(updateConnection));
  lifetime.add(device.isOnline.subscribe(sendHeartbeat));
  // Leaving the foreground too: Android may stop timers from then on.
  lifetime.add(device.isForeground.subscribe(sendHeartbeat));
}
