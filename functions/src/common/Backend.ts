import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallableName, CallableRequest } from '@/domain/callables';
import type { PushSender } from '../alerts/PushSender';
import type { MailSender } from '../auth/MailSender';
import type { IceServerConfig } from '../spaces/iceServers';

export interface Clock {
  /** Epoch milliseconds. */
  now(): number;
}

/** Getters, because deployment parameters are readable only during an invocation. */
export interface BackendConfig {
  getCodeHashKey(): string;
  /** The absolute URL of the `getAvatar` function, without a trailing slash. */
  getAvatarBaseUrl(): string;
  getIceServers(): IceServerConfig[];
}

/** Everything that a handler needs from its environment. */
export interface Backend {
  db: Firestore;
  auth: Auth;
  clock: Clock;
  config: BackendConfig;
  mailSender: MailSender;
  pushSender: PushSender;
}

/** The parsed payload of a callable, with the ID of its signed-in caller. */
export type UserRequest<Name extends CallableName> = CallableRequest<Name> & {
  callerId: string;
};
