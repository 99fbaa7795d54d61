export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text. */
  text: string;
}

export interface MailSender {
  /** Rejects when the mail server did not accept `message`. */
  send(message: MailMessage): Promise<void>;
}
