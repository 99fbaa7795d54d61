import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { type CallableName, FUNCTIONS_REGION } from '@/domain/callables';
import { sendEntryAlerts } from './alerts/sendEntryAlerts';
import { requestCode } from './auth/requestCode';
import { verifyCode } from './auth/verifyCode';
import type { Backend } from './common/Backend';
import {
  createCallableFactory,
  identifyHost,
  identifyUser,
  type SecretBindings,
} from './common/callables';
import { getServerTime } from './common/getServerTime';
import { startFocus } from './focus/startFocus';
import { stopFocus } from './focus/stopFocus';
import { acceptFriend } from './friends/acceptFriend';
import { blockUser } from './friends/blockUser';
import { removeFriend } from './friends/removeFriend';
import { requestFriend } from './friends/requestFriend';
import { unblockUser } from './friends/unblockUser';
import { createProfile } from './profiles/createProfile';
import { deleteAccount } from './profiles/deleteAccount';
import { getAvatar } from './profiles/getAvatar';
import { updateProfile } from './profiles/updateProfile';
import { deleteRoom } from './spaces/deleteRoom';
import { enterSpace } from './spaces/enterSpace';
import { heartbeat } from './spaces/heartbeat';
import { leaveSpace } from './spaces/leaveSpace';
import { saveRoom } from './spaces/saveRoom';
import { sweepSpaces } from './spaces/sweepSpaces';

const DELETE_ACCOUNT_TIMEOUT_SECONDS = 540;

/** Returns every deployable function, keyed by its name. */
export function createFunctions(
  backend: Backend,
  secretBindings: SecretBindings = {},
) {
  const region = FUNCTIONS_REGION;
  const createCallable = createCallableFactory(backend, secretBindings);
  return {
    requestCode: createCallable('requestCode', identifyHost, requestCode),
    verifyCode: createCallable('verifyCode', identifyHost, verifyCode),
    createProfile: createCallable('createProfile', identifyUser, createProfile),
    updateProfile: createCallable('updateProfile', identifyUser, updateProfile),
    requestFriend: createCallable('requestFriend', identifyUser, requestFriend),
    acceptFriend: createCallable('acceptFriend', identifyUser, acceptFriend),
    removeFriend: createCallable('removeFriend', identifyUser, removeFriend),
    blockUser: createCallable('blockUser', identifyUser, blockUser),
    unblockUser: createCallable('unblockUser', identifyUser, unblockUser),
    saveRoom: createCallable('saveRoom', identifyUser, saveRoom),
    deleteRoom: createCallable('deleteRoom', identifyUser, deleteRoom),
    enterSpace: createCallable('enterSpace', identifyUser, enterSpace),
    heartbeat: createCallable('heartbeat', identifyUser, heartbeat),
    leaveSpace: createCallable('leaveSpace', identifyUser, leaveSpace),
    startFocus: createCallable('startFocus', identifyUser, startFocus),
    stopFocus: createCallable('stopFocus', identifyUser, stopFocus),
    getServerTime: createCallable('getServerTime', identifyUser, getServerTime),
    deleteAccount: createCallable(
      'deleteAccount',
      identifyUser,
      deleteAccount,
      {
        timeoutSeconds: DELETE_ACCOUNT_TIMEOUT_SECONDS,
      },
    ),

    getAvatar: onRequest({ region, cors: true }, (request, response) =>
      getAvatar(backend, request, response),
    ),
    sendEntryAlerts: onDocumentCreated(
      { region, document: 'spaces/{spaceId}/presence/{entrantId}' },
      ({ params }) => sendEntryAlerts(backend, params),
    ),
    sweepSpaces: onSchedule({ region, schedule: 'every 1 minutes' }, () =>
      sweepSpaces(backend.db, backend.clock.now()),
    ),
  } satisfies Record<CallableName, unknown> & Record<string, unknown>;
}
