import { requestSchemas } from '@/domain/callables';
import { parseInput } from '@/domain/parseInput';
import { createFeed } from './createFeed';
import { buildOwnFreeSpace, buildPresence, USER } from './models';

const ALERT_SETTINGS = {
  enabled: true,
  mutedFriendIds: [],
  quietStart: null,
  quietEnd: null,
  timeZone: 'Asia/Tokyo',
  language: 'en',
};

/**
 * An in-memory `Backend`. `handlers` holds one Jest mock per callable, `database`
 * one per write, and `feeds` the data of each listener. `options` sets a feed's
 * first value; `undefined` leaves it loading.
 */
export function createFakeBackend(options = {}) {
  const initialValues = {
    account: { userId: USER.userId, suggestedName: null, providerIds: [] },
    user: USER,
    spaces: [buildOwnFreeSpace()],
    contacts: [],
    presence: [],
    alertSettings: ALERT_SETTINGS,
    focusRecord: null,
    ...options,
  };
  const feeds = Object.fromEntries(
    Object.entries(initialValues).map(([name, value]) => [
      name,
      createFeed(value),
    ]),
  );
  const getServerTime = () => ({ serverTimeMs: Date.now() });

  function updateSpace(spaceId, changes) {
    feeds.spaces.push(
      feeds.spaces
        .getValue()
        .map((space) =>
          space.spaceId === spaceId ? { ...space, ...changes } : space,
        ),
    );
  }

  function removeOccupant(isRemoved) {
    return feeds.spaces.getValue().map((space) => ({
      ...space,
      occupants: space.occupants.filter((occupant) => !isRemoved(occupant)),
    }));
  }

  function enterSpace({ spaceId, entryId, muted }) {
    const isUser = ({ userId }) => userId === USER.userId;
    feeds.presence.push([
      ...feeds.presence.getValue().filter((row) => !isUser(row)),
      buildPresence(USER.userId, { muted }),
    ]);
    feeds.spaces.push(
      removeOccupant(isUser).map((space) =>
        space.spaceId === spaceId
          ? { ...space, occupants: [...space.occupants, { ...USER, entryId }] }
          : space,
      ),
    );
    return { callToken: `token-${entryId}`, ...getServerTime() };
  }

  const defaultHandlers = {
    getServerTime,
    heartbeat() {
      feeds.presence.push(
        feeds.presence
          .getValue()
          .map((row) =>
            row.userId === USER.userId
              ? { ...row, lastSeenAtMs: Date.now() }
              : row,
          ),
      );
      return getServerTime();
    },
    enterSpace,
    leaveSpace: ({ entryId }) =>
      feeds.spaces.push(removeOccupant((each) => each.entryId === entryId)),
    verifyCode: () => ({ customToken: 'custom-token' }),
    requestFriend: () => ({ status: 'pending' }),
    saveRoom: ({ spaceId }) => ({ spaceId: spaceId ?? 'new-room' }),
    startFocus: () => ({ sessionId: 'session' }),
  };
  const handlers = Object.fromEntries(
    Object.keys(requestSchemas).map((name) => [
      name,
      jest.fn(defaultHandlers[name]),
    ]),
  );

  async function updateAlertSettings(changes) {
    feeds.alertSettings.push({ ...feeds.alertSettings.getValue(), ...changes });
  }

  const database = {
    watchUser: feeds.user.watch,
    watchSpaces: feeds.spaces.watch,
    watchContacts: feeds.contacts.watch,
    watchAlertSettings: feeds.alertSettings.watch,
    watchPresence: (_spaceId, observer) => feeds.presence.watch(observer),
    watchFocusRecord: (_sessionId, observer) =>
      feeds.focusRecord.watch(observer),
    loadFocusRecords: jest.fn(async () => []),
    updatePresence: jest.fn(async (_entry, changes) =>
      feeds.presence.push(
        feeds.presence
          .getValue()
          .map((row) =>
            row.userId === USER.userId ? { ...row, ...changes } : row,
          ),
      ),
    ),
    updateAlertSettings: jest.fn(updateAlertSettings),
    setAlertsMuted: jest.fn((userId, isMuted) => {
      const otherIds = feeds.alertSettings
        .getValue()
        .mutedFriendIds.filter((id) => id !== userId);
      return updateAlertSettings({
        mutedFriendIds: isMuted ? [...otherIds, userId] : otherIds,
      });
    }),
    setRecordGoalDone: jest.fn(async () => {}),
    saveDeviceToken: jest.fn(async () => {}),
    deleteDeviceToken: jest.fn(async () => {}),
    restartNetwork: jest.fn(async () => {}),
  };

  return {
    feeds,
    handlers,
    database,
    updateSpace,
    call: async (name, request) =>
      handlers[name](parseInput(requestSchemas[name], request)),
    auth: {
      watchAccount: (listener) => feeds.account.watch({ onValue: listener }),
      signInWithToken: jest.fn(async () => {}),
      signInWithCredential: jest.fn(async () => {}),
      signOut: jest.fn(async () => feeds.account.push(null)),
    },
    openDatabase: () => database,
  };
}
