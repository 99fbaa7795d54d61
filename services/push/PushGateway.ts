import type { Unsubscribe } from '@/services/emitter';

export interface EntryAlert {
  spaceId: string;
  /** Plain text in the recipient's language. */
  body: string;
}

export interface PushGateway {
  /**
   * Starts delivery for the signed-in user and returns a new device token.
   * `getServerTimeMs` lets the gateway drop alerts that have expired.
   */
  register(getServerTimeMs: () => Promise<number>): Promise<string>;
  unregister(): void;
  /** An alert arrived while the app was in the foreground. */
  onReceive(listener: (alert: EntryAlert) => void): Unsubscribe;
  /** The user tapped a notification, including the one that launched the app. */
  onOpen(listener: (spaceId: string) => void): Unsubscribe;
}
