import { SECOND_MS } from '@/domain/time';
import type { MailSender } from './MailSender';

const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface SmtpOptions {
  /** `smtps://user:password@host:465`, or `smtp://…` for STARTTLS. */
  url: string;
  from: string;
  /** Refuses to send over a connection that STARTTLS did not encrypt. */
  requireTls: boolean;
}

export function createSmtpMailSender(
  getOptions: () => SmtpOptions,
): MailSender {
  return {
    async send(message) {
      // Imported here so that the other functions do not load it at cold start.
      const { createTransport } = await import('nodemailer');
      const { url, from, requireTls } = getOptions();
      await createTransport({
        url,
        requireTLS: requireTls,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      }).sendMail({ ...message, from });
    },
  };
}
