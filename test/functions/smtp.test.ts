import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import * as logger from 'firebase-functions/logger';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailSender } from '@/functions/src/auth/createSmtpMailSender';
import {
  backend,
  callFunction,
  expectRefusal,
  getOutcome,
} from './support/backend';

jest.mock('firebase-functions/logger');

const EMAIL = 'aiko@example.com';
const PASSWORD = 'p@ss/word';

let server;
let receivedMails;

beforeEach(async () => {
  receivedMails = [];
  server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      if (password === PASSWORD) callback(null, { user: username });
      else callback(new Error('Invalid password'));
    },
    async onData(stream, _session, callback) {
      receivedMails.push(await PostalMime.parse(await buffer(stream)));
      callback();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => new Promise((resolve) => server.close(resolve)));

function requestCode({ password = PASSWORD, requireTls = false } = {}) {
  const { port } = server.server.address();
  backend.mailSender = createSmtpMailSender(() => ({
    url: `smtp://engawa:${encodeURIComponent(password)}@127.0.0.1:${port}`,
    from: 'Engawa <no-reply@example.com>',
    requireTls,
  }));
  return callFunction('requestCode', { email: EMAIL, language: 'ja' });
}

test('delivers a code that signs the user in', async () => {
  await requestCode();
  expect(receivedMails).toMatchObject([
    {
      from: { name: 'Engawa', address: 'no-reply@example.com' },
      to: [{ address: EMAIL }],
      subject: expect.stringContaining('確認コード'),
    },
  ]);
  const [code] = receivedMails[0].text.match(/\d{6}/);
  const verification = callFunction('verifyCode', { email: EMAIL, code });
  expect(await getOutcome(verification)).toBe('ok');
});

test('reports a refused SMTP login as mail-failed', async () => {
  await expectRefusal(requestCode({ password: 'wrong' }), 'mail-failed');
  expect(logger.error.mock.lastCall[1].code).toBe('EAUTH');
});

test('sends nothing unencrypted when TLS is required', async () => {
  await expectRefusal(requestCode({ requireTls: true }), 'mail-failed');
  expect(logger.error.mock.lastCall[1].code).toBe('ETLS');
  expect(receivedMails).toEqual([]);
});
