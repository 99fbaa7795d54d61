import { createStore } from 'zustand/vanilla';
import { hasEntry } from '@/domain/callEnd';
import { AppError, getErrorDetails } from '@/domain/errors';
import type { FocusSettings } from '@/domain/focusSettings';
import type { Entry, FocusSession } from '@/domain/models';
import { getRunningPhase } from '@/domain/runningPhase';
import { logFailure } from '@/services/logFailure';
import type { CallStore } from '../call/callStore';
import type { UserContext } from '../context';
import { createLifetime, type Lifetime } from '../lifetime';
import { findSpace } from '../spacesStore';
import {
  type MicrophoneNotice,
  startPhaseTracker,
  type TrackerDependencies,
} from './phaseTracker';

export interface EndedSession {
  spaceId: string;
  session: FocusSession;
}

export interface FocusState {
  /** The current call's session while the server has it as `running`. */
  session: FocusSession | null;
  notice: MicrophoneNotice | null;
  /** A session that ended during this call, until its summary has been opened. */
  endedSession: EndedSession | null;
  /** Resolves to `joined` when someone else's session started first. */
  startFocus(settings: FocusSettings): Promise<'started' | 'joined'>;
  stopFocus(): Promise<void>;
  /** Answers an `unmute` notice. */
  stayMuted(): void;
  clearEndedSession(): void;
}

export type FocusStore = ReturnType<typeof createFocusStore>;

/** Focus mode within the current call. */
export function createFocusStore(
  context: UserContext,
  dependencies: TrackerDependencies & { call: CallStore },
) {
  const { backend, preferences } = context;
  const { spaces, clock, audio, call } = dependencies;
  let trackerLifetime: Lifetime | null = null;
  /** The latest session that was running in a snapshot with this device's entry. */
  let attendedSessionId: string | null = null;

  const store = createStore<FocusState>((set, get) => ({
    session: null,
    notice: null,
    endedSession: null,
    async startFocus(settings) {
      const spaceId = getSpaceId();
      preferences.getState().updatePreferences({ lastFocusSettings: settings });
      try {
        await backend.call('startFocus', { ...settings, spaceId });
        return 'started';
      } catch (error) {
        if (getErrorDetails(error).reason === 'focus-running') return 'joined';
        throw error;
      }
    },
    async stopFocus() {
      const sessionId = get().session?.sessionId;
      if (!sessionId) return;
      await backend.call('stopFocus', { spaceId: getSpaceId(), sessionId });
    },
    stayMuted: () => audio.getState().applyMuteEvent('mute-tapped'),
    clearEndedSession: () => set({ endedSession: null }),
  }));

  function getSpaceId(): string {
    const { entry } = call.getState();
    if (!entry) throw new AppError({ reason: 'not-present' });
    return entry.spaceId;
  }

  async function finishSession(spaceId: string, session: FocusSession) {
    // A device clock that jumped forward must not stop everyone's session.
    const nowMs = await clock.getState().synchronize();
    if (getRunningPhase(session, nowMs)) return;
    await backend.call('stopFocus', { spaceId, sessionId: session.sessionId });
  }

  function updateSession(entry: Entry) {
    const { spaceId } = entry;
    const space = findSpace(spaces.getState(), spaceId);
    const latest = space?.focus ?? null;
    const session = latest?.state === 'running' ? latest : null;
    if (session && hasEntry(space, entry))
      attendedSessionId = session.sessionId;
    if (session === store.getState().session) return;

    const hasEnded = !session && latest?.sessionId === attendedSessionId;
    store.setState({
      session,
      endedSession: latest && hasEnded ? { spaceId, session: latest } : null,
    });
  }

  function trackSpace(entry: Entry): Lifetime {
    const { spaceId } = entry;
    attendedSessionId = null;
    const lifetime = createLifetime();
    lifetime.add(() => store.setState({ session: null }));
    lifetime.add(spaces.subscribe(() => updateSession(entry)));
    updateSession(entry);
    startPhaseTracker(context, dependencies, {
      spaceId,
      lifetime,
      onNotice: (notice) => store.setState({ notice }),
      onScheduledEnd: (session) =>
        void finishSession(spaceId, session).catch(
          logFailure('Finishing the focus session'),
        ),
    });
    return lifetime;
  }

  context.lifetime.add(
    call.subscribe(({ entry }, previous) => {
      if (entry === previous.entry) return;
      trackerLifetime?.end();
      trackerLifetime = entry && trackSpace(entry);
    }),
  );
  context.lifetime.add(() => trackerLifetime?.end());
  return store;
}
