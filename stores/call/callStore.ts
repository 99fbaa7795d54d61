import { createStore } from 'zustand/vanilla';
import {
  type CallEndReason,
  getEvictionReason,
  hasEntry,
} from '@/domain/callEnd';
import type { Entry } from '@/domain/models';
import type { MuteReason } from '@/domain/muteRule';
import { parseInput } from '@/domain/parseInput';
import { getRunningPhase } from '@/domain/runningPhase';
import { goalSchema } from '@/domain/text';
import { SECOND_MS } from '@/domain/time';
import type { PresenceChanges } from '@/services/firebase/Backend';
import { logFailure } from '@/services/logFailure';
import type { UserContext } from '../context';
import { createLifetime, createTimer, type Lifetime } from '../lifetime';
import { findSpace } from '../spacesStore';
import {
  type CallDependencies,
  startConnectionMonitor,
} from './connectionMonitor';
import { createEntryQueue } from './entryQueue';

export interface CallState {
  status:
    'idle' | 'entering' | 'connected' | 'reconnecting' | 'leaving' | 'ended';
  /** Set while `connected` or `reconnecting`. */
  entry: Entry | null;
  /** The entry awaiting the server. A current call continues until it succeeds. */
  pendingEntry: Entry | null;
  /** Set while `reconnecting`: the device time at which the call ends. */
  reconnectDeadlineMs: number | null;
  /** Set while `ended`: the call ended without the user leaving. */
  ending: { spaceId: string; reason: CallEndReason } | null;
  /** Rejects with an `AppError` when the entry is refused. */
  enter(spaceId: string): Promise<void>;
  /** Also cancels a pending entry. Never rejects. */
  leave(): Promise<void>;
  dismissEnding(): void;
  /** Rejects with an `AppError` for invalid text; stays pending while offline. */
  setGoal(goal: string): Promise<void>;
  setGoalDone(goalDone: boolean): Promise<void>;
}

export type CallStore = ReturnType<typeof createCallStore>;

/** An entry that the spaces listener has not delivered by then shows that the listener is stale. */
const CONFIRMATION_TIMEOUT_MS = 3 * SECOND_MS;

const NO_CALL = {
  entry: null,
  pendingEntry: null,
  reconnectDeadlineMs: null,
  ending: null,
};

/** The call state machine. It outlives every screen. */
export function createCallStore(
  context: UserContext,
  dependencies: CallDependencies,
) {
  const { database, device, userId } = context;
  const { spaces, clock, audio } = dependencies;
  const entryQueue = createEntryQueue(context, clock);
  let callLifetime: Lifetime | null = null;
  /** Whether the current entry has appeared in its space document. */
  let isEntryConfirmed = false;
  /** The latest entry that this device requested, whatever its outcome. */
  let requestedEntry: Entry | null = null;
  /** How the call ended while another entry was pending; shown if that entry fails. */
  let deferredEnding: CallState['ending'] = null;

  const store = createStore<CallState>((set, get) => ({
    ...NO_CALL,
    status: 'idle',
    async enter(spaceId) {
      const { entry, pendingEntry, status } = get();
      if (pendingEntry || entry?.spaceId === spaceId) return;
      const newEntry = { spaceId, entryId: device.createId() };
      requestedEntry = newEntry;
      deferredEnding = null;
      set({
        status: entry ? status : 'entering',
        pendingEntry: newEntry,
        ending: null,
      });
      try {
        await requestEntry(newEntry);
      } catch (error) {
        if (get().pendingEntry !== newEntry) return;
        // A request that timed out may still have succeeded on the server.
        void entryQueue.sendLeave(newEntry);
        if (get().entry) set({ pendingEntry: null });
        else setNoCall(deferredEnding);
        checkOccupancy();
        throw error;
      }
    },
    async leave() {
      const { entry, pendingEntry } = get();
      if (!entry && !pendingEntry) return;
      callLifetime?.end();
      set({ ...NO_CALL, status: 'leaving' });
      await Promise.all(
        [entry, pendingEntry].map((each) => each && entryQueue.sendLeave(each)),
      );
      if (get().status === 'leaving') set({ status: 'idle' });
    },
    dismissEnding() {
      if (get().status === 'ended') set({ status: 'idle', ending: null });
    },
    setGoal: async (goal) =>
      updatePresence({ goal: parseInput(goalSchema, goal), goalDone: false }),
    setGoalDone: (goalDone) => updatePresence({ goalDone }),
  }));

  function setNoCall(ending: CallState['ending']) {
    store.setState({ ...NO_CALL, status: ending ? 'ended' : 'idle', ending });
  }

  async function updatePresence(changes: PresenceChanges) {
    const { entry } = store.getState();
    if (entry) await database.updatePresence(entry, changes);
  }

  function isWorkPhase(spaceId: string): boolean {
    const session = findSpace(spaces.getState(), spaceId)?.focus;
    const phase = getRunningPhase(session, clock.getState().getNowMs());
    return phase?.kind === 'work';
  }

  async function getInitialMuteReason(spaceId: string): Promise<MuteReason> {
    let permission = await device.microphone.getStatus();
    if (permission === 'undetermined') {
      permission = await device.microphone.request();
    }
    if (permission !== 'granted') return 'permission';
    return isWorkPhase(spaceId) ? 'focus' : null;
  }

  async function requestEntry(entry: Entry) {
    const isCancelled = () => store.getState().pendingEntry !== entry;
    const isMutedByUser = () => audio.getState().muteReason === 'user';
    const wasMutedByUser = isMutedByUser();
    const muteReason = await getInitialMuteReason(entry.spaceId);
    if (isCancelled()) return;
    const response = await entryQueue.sendEnter(entry, muteReason !== null);
    if (!response || isCancelled()) return;

    // A Mute in the current call, tapped after Enter, applies to the new call.
    const wasMuteTapped = isMutedByUser() && !wasMutedByUser;
    startCall(entry, response.callToken, muteReason);
    if (wasMuteTapped) audio.getState().applyMuteEvent('mute-tapped');
    checkOccupancy();
  }

  function startCall(entry: Entry, callToken: string, muteReason: MuteReason) {
    const replacedEntry = store.getState().entry;
    if (replacedEntry) void entryQueue.sendLeave(replacedEntry);
    callLifetime?.end();
    callLifetime = createLifetime();
    isEntryConfirmed = false;

    audio.getState().joinVoice(entry, callToken, muteReason);
    callLifetime.add(audio.getState().leaveVoice);
    device.setKeepAwake(true);
    callLifetime.add(() => device.setKeepAwake(false));
    startConnectionMonitor(context, dependencies, {
      entry,
      lifetime: callLifetime,
      onReconnecting: (reconnectDeadlineMs) =>
        store.setState({
          status: reconnectDeadlineMs === null ? 'connected' : 'reconnecting',
          reconnectDeadlineMs,
        }),
      onReconnectTimeout: () => endCall(entry, 'connection-lost'),
      onPresenceLost: () => endEvictedCall(entry),
    });
    createTimer(callLifetime).schedule(() => {
      if (isEntryConfirmed) return;
      database.restartNetwork().catch(logFailure('Restarting the network'));
    }, CONFIRMATION_TIMEOUT_MS);
    store.setState({ ...NO_CALL, status: 'connected', entry });
  }

  function endCall(entry: Entry, reason: CallEndReason) {
    callLifetime?.end();
    const { pendingEntry } = store.getState();
    const ending = { spaceId: entry.spaceId, reason };
    if (pendingEntry) {
      deferredEnding = ending;
      store.setState({ ...NO_CALL, status: 'entering', pendingEntry });
    } else {
      setNoCall(ending);
    }
    void entryQueue.sendLeave(entry);
  }

  function endEvictedCall(entry: Entry) {
    const { items } = spaces.getState();
    endCall(entry, getEvictionReason(items, userId, entry, requestedEntry));
  }

  function checkOccupancy() {
    const { entry, pendingEntry } = store.getState();
    if (!entry || spaces.getState().source !== 'server') return;

    const space = findSpace(spaces.getState(), entry.spaceId);
    if (!space || space.isDeleted) {
      endEvictedCall(entry);
    } else if (!hasEntry(space, entry)) {
      // A pending entry removes the current one as it succeeds.
      if (isEntryConfirmed && !pendingEntry) endEvictedCall(entry);
    } else if (!isEntryConfirmed) {
      // The snapshot that contains the entry also has the current focus session,
      // so only now is it known whether the microphone may open.
      isEntryConfirmed = true;
      if (isWorkPhase(entry.spaceId)) {
        audio.getState().applyMuteEvent('work-started');
      }
      audio.getState().releaseMicrophoneHold();
    }
  }

  context.lifetime.add(spaces.subscribe(checkOccupancy));
  context.lifetime.add(() => {
    callLifetime?.end();
    setNoCall(null);
  });
  return store;
}
