import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '@/dev/ports';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code in `text`, if there is one. */
  code: string | undefined;
}

/** Accepts every message on `port` and passes it to `onMail`; nothing is relayed. */
export async function startSmtpServer(
  port: number,
  onMail: (mail: ReceivedMail) => void,
): Promise<void> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(({ subject = '', text = '' }) => {
          const code = /\b\d{6}\b/.exec(text)?.[0];
          for (const { address } of envelope.rcptTo) {
            onMail({ to: address, subject, text, code });
          }
          callback();
        }, callback);
    },
  });
  await once(smtpServer.listen(port, LOOPBACK_HOST), 'listening');
}
