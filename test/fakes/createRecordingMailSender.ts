import type { MailMessage } from '@/functions/src/auth/MailSender';

/** A MailSender that records each message, or rejects while `isFailing` is set. */
export function createRecordingMailSender() {
  const sender = {
    messages: [] as MailMessage[],
    isFailing: false,
    async send(message: MailMessage) {
      if (sender.isFailing) throw new Error('Simulated SMTP failure');
      sender.messages.push(message);
    },
  };
  return sender;
}
