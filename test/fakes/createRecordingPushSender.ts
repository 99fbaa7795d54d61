import type { PushMessage } from '@/functions/src/alerts/PushSender';

/** A PushSender that records each message and rejects those for `failingRecipientIds`. */
export function createRecordingPushSender() {
  const messages: PushMessage[] = [];
  const failingRecipientIds = new Set<string>();
  return {
    messages,
    failingRecipientIds,
    async send(message: PushMessage) {
      if (failingRecipientIds.has(message.recipientId)) {
        throw new Error(`Simulated failure for "${message.recipientId}"`);
      }
      messages.push(message);
    },
  };
}
