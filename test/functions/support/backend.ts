/**
 * Runs the deployed functions in this process against the Auth and Firestore
 * emulators. Importing it resets the data, the clock and the fakes before each test.
 */
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { createFunctions } from '@/functions/src/createFunctions';
import { createRecordingMailSender } from '@/test/fakes/createRecordingMailSender';
import { createRecordingPushSender } from '@/test/fakes/createRecordingPushSender';

export const START_TIME_MS = Date.parse('2027-03-01T12:00:00Z');
export const AVATAR_BASE_URL = 'https://functions.test/getAvatar';

const firestoreHost = process.env.FIRESTORE_EMULATOR_HOST;
const authHost = process.env.FIREBASE_AUTH_EMULATOR_HOST;
if (!firestoreHost || !authHost) {
  throw new Error(
    'FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST are not set: run "npm run test:backend".',
  );
}

// The Functions emulator has no triggers in this project.
const projectId = `demo-functions-${randomUUID().slice(0, 8)}`;
const app = initializeApp({ projectId }, projectId);

export const db = getFirestore(app);
export const auth = getAuth(app);
export const clock = { nowMs: START_TIME_MS, now: () => clock.nowMs };

function createDependencies() {
  return {
    pushSender: createRecordingPushSender(),
    mailSender: createRecordingMailSender(),
    config: {
      getCodeHashKey: () => 'test-hash-key',
      getAvatarBaseUrl: () => AVATAR_BASE_URL,
      getIceServers: () => [],
    },
  };
}

export const backend = { db, auth, clock, ...createDependencies() };
export const functions = createFunctions(backend);

export async function resetBackend() {
  clock.nowMs = START_TIME_MS;
  Object.assign(backend, createDependencies());
  const request = {
    method: 'DELETE',
    headers: { Authorization: 'Bearer owner' },
  };
  const path = `emulator/v1/projects/${projectId}`;
  const responses = await Promise.all([
    fetch(
      `http://${firestoreHost}/${path}/databases/(default)/documents`,
      request,
    ),
    fetch(`http://${authHost}/${path}/accounts`, request),
  ]);
  for (const { ok, status, url } of responses) {
    if (!ok) throw new Error(`DELETE ${url} returned status ${status}`);
  }
}

beforeEach(resetBackend);
afterEach(() => jest.restoreAllMocks());
afterAll(() => deleteApp(app));

/** Calls a callable as `userId`, or signed out. */
export function callFunction(
  name,
  data,
  { userId, forwardedFor = '127.0.0.1' } = {},
) {
  return functions[name].run({
    data,
    auth: userId && { uid: userId },
    rawRequest: { headers: { 'x-forwarded-for': forwardedFor } },
  });
}

export function runSweep() {
  return functions.sweepSpaces.run({});
}

/** Delivers the event that follows the creation of a presence row. */
export function triggerEntryAlerts(spaceId, entrant) {
  return functions.sendEntryAlerts.run({
    params: { spaceId, entrantId: entrant.id },
  });
}

/** Advances the clock as if everyone present, except `silentUsers`, kept sending heartbeats. */
export async function advanceTime(durationMs, { silentUsers = [] } = {}) {
  clock.nowMs += durationMs;
  const batch = db.batch();
  for (const row of (await db.collectionGroup('presence').get()).docs) {
    if (silentUsers.some((user) => user.id === row.id)) continue;
    batch.update(row.ref, { lastSeenAt: Timestamp.fromMillis(clock.nowMs) });
  }
  await batch.commit();
}

export async function readDocument(path) {
  return (await db.doc(path).get()).data();
}

export async function listIds(collectionPath) {
  return (await db.collection(collectionPath).get()).docs.map(({ id }) => id);
}

/** Resolves to `'ok'` or to the refusal's reason; any other error is rethrown. */
export function getOutcome(promise) {
  return promise.then(
    () => 'ok',
    (error) => {
      if (!error.details?.reason) throw error;
      return error.details.reason;
    },
  );
}

export async function expectRefusal(promise, reason, details = {}) {
  await expect(promise).rejects.toMatchObject({
    details: { reason, ...details },
  });
}
