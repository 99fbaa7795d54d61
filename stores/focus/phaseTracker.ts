import { getScheduledEndMs } from '@/domain/focusPhase';
import { MICROPHONE_NOTICE_MS } from '@/domain/limits';
import type { FocusSession } from '@/domain/models';
import { getRunningPhase, type RunningPhase } from '@/domain/runningPhase';
import { SECOND_MS } from '@/domain/time';
import type { Chime } from '@/services/device/Device';
import type { AlertsStore } from '../alertsStore';
import type { CallDependencies } from '../call/connectionMonitor';
import type { UserContext } from '../context';
import { createTimer, type Lifetime } from '../lifetime';
import { findSpace } from '../spacesStore';
import { playPhaseSignal } from './phaseSignal';

/** An event noticed later than this was missed: it neither chimes nor unmutes. */
const MAX_LATENESS_MS = 5 * SECOND_MS;

export interface MicrophoneNotice {
  kind: 'mute' | 'unmute';
  /** The server time at which the microphone changes. */
  atMs: number;
}

export interface TrackerDependencies extends CallDependencies {
  alerts: AlertsStore;
}

interface TrackerOptions {
  spaceId: string;
  /** Ends with the call. */
  lifetime: Lifetime;
  onNotice(notice: MicrophoneNotice | null): void;
  /** The session reached its scheduled end, and the server has yet to record it. */
  onScheduledEnd(session: FocusSession): void;
}

/**
 * Applies the phases of one call's focus sessions: muting, notices, chimes and
 * announcements. Everything is derived from server time, with a single timer
 * set to the next moment at which something changes.
 */
export function startPhaseTracker(
  { device, i18n, preferences }: UserContext,
  { spaces, clock, audio, alerts }: TrackerDependencies,
  { spaceId, lifetime, onNotice, onScheduledEnd }: TrackerOptions,
): void {
  const timer = createTimer(lifetime);
  const enteredAtMs = clock.getState().getNowMs();
  let phaseKey: string | null = null;
  let notice: MicrophoneNotice | null = null;
  let wasChimeAudible = Promise.resolve(false);
  let reportedSessionId: string | null = null;

  function setNotice(newNotice: MicrophoneNotice | null) {
    if (newNotice === notice) return;
    notice = newNotice;
    onNotice(notice);
    if (notice) device.announce(i18n.t(`phase.notice.${notice.kind}`));
  }

  /** The user must be able to see the notice and hear the chime. */
  function canLiftMute(): boolean {
    return (
      audio.getState().muteReason === 'focus' &&
      preferences.getState().focusSignal === 'sound' &&
      device.isForeground.getValue()
    );
  }

  function signalPhase(chime: Chime) {
    device.announce(i18n.t(`phase.title.${chime}`));
    const isCoveredByNotification =
      !device.isForeground.getValue() &&
      alerts.getState().permission === 'granted';
    if (isCoveredByNotification) return;
    const { focusSignal } = preferences.getState();
    wasChimeAudible = playPhaseSignal(device, focusSignal, chime);
  }

  function handlePhaseChange(
    session: FocusSession | null,
    phase: RunningPhase | null,
    nowMs: number,
  ) {
    const changedAtMs =
      phase?.startMs ??
      (session && (session.endedAtMs ?? getScheduledEndMs(session))) ??
      0;
    const isOnTime =
      changedAtMs >= enteredAtMs && nowMs - changedAtMs <= MAX_LATENESS_MS;
    wasChimeAudible = Promise.resolve(false);
    if (isOnTime) signalPhase(phase?.kind ?? 'finish');

    if (phase?.kind === 'work') {
      setNotice(null);
      audio.getState().applyMuteEvent('work-started');
    } else if (!phase) {
      setNotice(
        isOnTime && canLiftMute()
          ? { kind: 'unmute', atMs: nowMs + MICROPHONE_NOTICE_MS }
          : null,
      );
    }
  }

  function updateNotice(
    session: FocusSession | null,
    phase: RunningPhase | null,
    nowMs: number,
  ) {
    const isPhaseEnding =
      phase !== null && phase.endMs - nowMs <= MICROPHONE_NOTICE_MS;
    if (notice?.kind === 'unmute') {
      if (!canLiftMute()) setNotice(null);
      else if (nowMs >= notice.atMs) void liftMute(nowMs - notice.atMs);
    } else if (isPhaseEnding && phase.kind === 'work') {
      if (canLiftMute()) {
        setNotice({ kind: 'unmute', atMs: nowMs + MICROPHONE_NOTICE_MS });
      }
    } else {
      const isMuteDue =
        isPhaseEnding &&
        audio.getState().muteReason === null &&
        getRunningPhase(session, phase.endMs) !== null;
      setNotice(
        isMuteDue ? (notice ?? { kind: 'mute', atMs: phase.endMs }) : null,
      );
    }
  }

  async function liftMute(latenessMs: number) {
    const noticedPhaseKey = phaseKey;
    setNotice(null);
    if (latenessMs > MAX_LATENESS_MS || !(await wasChimeAudible)) return;
    if (canLiftMute() && phaseKey === noticedPhaseKey && !lifetime.hasEnded()) {
      audio.getState().applyMuteEvent('focus-lifted');
    }
  }

  function updatePhase() {
    const nowMs = clock.getState().getNowMs();
    const session = findSpace(spaces.getState(), spaceId)?.focus ?? null;
    const phase = getRunningPhase(session, nowMs);

    const newPhaseKey =
      phase && `${session?.sessionId}/${phase.cycleIndex}/${phase.kind}`;
    if (newPhaseKey !== phaseKey) {
      phaseKey = newPhaseKey;
      handlePhaseChange(session, phase, nowMs);
    }
    updateNotice(session, phase, nowMs);

    const isOverdue = session?.state === 'running' && !phase;
    if (isOverdue && reportedSessionId !== session.sessionId) {
      onScheduledEnd(session);
    }
    reportedSessionId = isOverdue ? session.sessionId : null;

    const eventTimesMs = [
      ...(phase ? [phase.endMs - MICROPHONE_NOTICE_MS, phase.endMs] : []),
      ...(notice ? [notice.atMs] : []),
    ].filter((timeMs) => timeMs > nowMs);
    if (eventTimesMs.length === 0) timer.cancel();
    else timer.schedule(updatePhase, Math.min(...eventTimesMs) - nowMs);
  }

  lifetime.add(() => setNotice(null));
  lifetime.add(spaces.subscribe(updatePhase));
  lifetime.add(clock.subscribe(updatePhase));
  lifetime.add(preferences.subscribe(updatePhase));
  lifetime.add(device.isForeground.subscribe(updatePhase));
  lifetime.add(
    audio.subscribe(({ muteReason }, previous) => {
      if (muteReason !== previous.muteReason) updatePhase();
    }),
  );
  updatePhase();
}
