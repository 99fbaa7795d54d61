export interface PushMessage {
  recipientId: string;
  spaceId: string;
  /** Plain text in the recipient's language. */
  body: string;
  /** Everyone whose name, or whose Room's name, is in `body`. */
  copiedUserIds: string[];
}

export interface PushSender {
  /** Delivers `message` to all devices of its recipient, or rejects. */
  send(message: PushMessage): Promise<void>;
}
