import {
  type Auth,
  onAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { type Functions, httpsCallable } from 'firebase/functions';
import {
  type CallableName,
  type CallableRequest,
  type CallableResponse,
  requestSchemas,
} from '@/domain/callables';
import { HEARTBEAT_TIMEOUT_MS } from '@/domain/limits';
import { parseInput } from '@/domain/parseInput';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { AuthApi, Backend, CallFunction } from './Backend';
import { createUserDatabase } from './createUserDatabase';
import type { FirebaseServices } from './FirebaseServices';
import { throwAppError } from './toAppError';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;
const TIMEOUTS_MS: Partial<Record<CallableName, number>> = {
  heartbeat: HEARTBEAT_TIMEOUT_MS,
  getServerTime: HEARTBEAT_TIMEOUT_MS,
  leaveSpace: HEARTBEAT_TIMEOUT_MS,
  deleteAccount: 2 * MINUTE_MS,
};

function createCallFunction(functions: Functions): CallFunction {
  return async <Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
  ) => {
    const callable = httpsCallable<unknown, CallableResponse<Name>>(
      functions,
      name,
      { timeout: TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS },
    );
    const payload = parseInput(requestSchemas[name], request);
    const response = await callable(payload).catch(throwAppError);
    return response.data;
  };
}

function createAuthApi(auth: Auth): AuthApi {
  return {
    watchAccount: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(
          user && {
            userId: user.uid,
            suggestedName: user.displayName,
            providerIds: user.providerData.map(({ providerId }) => providerId),
          },
        ),
      ),
    async signInWithToken(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwAppError);
    },
    async signInWithCredential(credential) {
      await signInWithCredential(auth, credential).catch(throwAppError);
    },
    signOut: () => signOut(auth).catch(throwAppError),
  };
}

export function createBackend(firebase: FirebaseServices): Backend {
  return {
    call: createCallFunction(firebase.functions),
    auth: createAuthApi(firebase.auth),
    openDatabase: (userId) => createUserDatabase(firebase.firestore, userId),
  };
}
