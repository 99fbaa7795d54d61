import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import { PRESENCE_TTL_MS } from '@/domain/limits';
import {
  type Occupant,
  type Participant,
  type Presence,
  toPerson,
} from '@/domain/models';
import { isPresenceExpired } from '@/domain/presence';
import type { Unsubscribe } from '@/services/emitter';
import type { ClockStore } from './clockStore';
import type { UserContext } from './context';
import { createLifetime, createTimer } from './lifetime';
import { findSpace, type SpacesStore } from './spacesStore';

export type ParticipantsStore = ReturnType<typeof createParticipantsStore>;

function toParticipant(occupant: Occupant, presence?: Presence): Participant {
  return {
    ...toPerson(occupant.userId, occupant),
    muted: presence?.muted ?? false,
    goal: presence?.goal ?? '',
    goalDone: presence?.goalDone ?? false,
  };
}

/**
 * The people in one space, without expired rows, the signed-in user first.
 * A heartbeat changes neither the list's identity nor a participant's.
 */
export function createParticipantsStore(
  { database, device, userId }: UserContext,
  { spaces, clock }: { spaces: SpacesStore; clock: ClockStore },
  spaceId: string,
) {
  let rows: Presence[] = [];
  let expiredUserIds: string[] = [];

  function buildParticipants(previous: Participant[]): Participant[] {
    const occupants = findSpace(spaces.getState(), spaceId)?.occupants ?? [];
    const participants = occupants
      .filter((occupant) => !expiredUserIds.includes(occupant.userId))
      .sort((a, b) => Number(b.userId === userId) - Number(a.userId === userId))
      .map((occupant) => {
        const row = rows.find((each) => each.userId === occupant.userId);
        const participant = toParticipant(occupant, row);
        return previous.find((old) => shallow(old, participant)) ?? participant;
      });
    return shallow(previous, participants) ? previous : participants;
  }

  const store = createStore(() => ({ participants: buildParticipants([]) }));

  /** Keeps the store current until the returned function is called. */
  function startWatching(): Unsubscribe {
    const lifetime = createLifetime();
    const expiryTimer = createTimer(lifetime);

    function refreshExpiry() {
      const { sample, getNowMs } = clock.getState();
      // Offline, other people's heartbeats do not arrive, so age proves nothing.
      if (!sample || !device.isOnline.getValue()) return;
      const nowMs = getNowMs();
      const isExpired = (row: Presence) =>
        isPresenceExpired(row.lastSeenAtMs, nowMs);
      expiredUserIds = rows.filter(isExpired).map((row) => row.userId);

      const oldestMs = Math.min(
        ...rows.filter((row) => !isExpired(row)).map((row) => row.lastSeenAtMs),
      );
      if (Number.isFinite(oldestMs)) {
        expiryTimer.schedule(
          refreshParticipants,
          oldestMs + PRESENCE_TTL_MS + 1 - nowMs,
        );
      }
    }

    function refreshParticipants() {
      refreshExpiry();
      const participants = buildParticipants(store.getState().participants);
      if (participants !== store.getState().participants) {
        store.setState({ participants });
      }
    }

    refreshParticipants();
    lifetime.add(spaces.subscribe(refreshParticipants));
    lifetime.add(clock.subscribe(refreshParticipants));
    lifetime.add(
      database.watchPresence(spaceId, {
        onValue(presenceRows) {
          rows = presenceRows;
          refreshParticipants();
        },
      }),
    );
    return lifetime.end;
  }

  return { store, startWatching };
}
