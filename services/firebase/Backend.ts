import type { AuthCredential } from 'firebase/auth';
import type {
  CallableName,
  CallableRequest,
  CallableResponse,
} from '@/domain/callables';
import type { AlertSettings } from '@/domain/documents';
import type {
  Contact,
  Entry,
  FocusRecord,
  Presence,
  Space,
  User,
} from '@/domain/models';
import type { Unsubscribe } from '@/services/emitter';

/** A listener that fails reports `onError`, subscribes again and resumes with `onValue`. */
export interface Observer<Value> {
  onValue(value: Value): void;
  onError?(): void;
}

export interface Account {
  userId: string;
  /** The name that a platform sign-in supplied, if any. */
  suggestedName: string | null;
  /** Firebase provider IDs, such as `apple.com`. */
  providerIds: string[];
}

export type PresenceChanges = Partial<
  Pick<Presence, 'muted' | 'goal' | 'goalDone'>
>;

export interface FocusRecordRange {
  /** Inclusive lower bound of `startedAtMs`. */
  fromMs?: number;
  /** Exclusive upper bound of `startedAtMs`. */
  beforeMs?: number;
  maxCount?: number;
}

/** Validates `request`, then calls the function. Rejects with an `AppError`. */
export type CallFunction = <Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

/** Each method rejects with an `AppError`. */
export interface AuthApi {
  watchAccount(listener: (account: Account | null) => void): Unsubscribe;
  signInWithToken(customToken: string): Promise<void>;
  signInWithCredential(credential: AuthCredential): Promise<void>;
  signOut(): Promise<void>;
}

/** One user's view of Firestore. A write stays pending while the device is offline. */
export interface UserDatabase {
  watchUser(observer: Observer<User | null>): Unsubscribe;
  /** Every space that the user may enter, recently deleted ones included. */
  watchSpaces(observer: Observer<Space[]>): Unsubscribe;
  watchContacts(observer: Observer<Contact[]>): Unsubscribe;
  watchPresence(spaceId: string, observer: Observer<Presence[]>): Unsubscribe;
  watchAlertSettings(observer: Observer<AlertSettings | null>): Unsubscribe;
  watchFocusRecord(
    sessionId: string,
    observer: Observer<FocusRecord | null>,
  ): Unsubscribe;
  /** Newest first. */
  loadFocusRecords(range: FocusRecordRange): Promise<FocusRecord[]>;
  updatePresence(entry: Entry, changes: PresenceChanges): Promise<void>;
  updateAlertSettings(changes: Partial<AlertSettings>): Promise<void>;
  setAlertsMuted(otherUserId: string, isMuted: boolean): Promise<void>;
  setRecordGoalDone(sessionId: string, goalDone: boolean): Promise<void>;
  saveDeviceToken(token: string, platform: 'ios' | 'android'): Promise<void>;
  deleteDeviceToken(token: string): Promise<void>;
  /** Reconnects at once instead of waiting for the SDK's backoff. */
  restartNetwork(): Promise<void>;
}

/** Everything that the stores ask of Firebase. */
export interface Backend {
  call: CallFunction;
  auth: AuthApi;
  openDatabase(userId: string): UserDatabase;
}
