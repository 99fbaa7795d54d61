import * as logger from 'firebase-functions/logger';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { RATE_LIMITS } from '@/functions/src/common/rateLimits';
import {
  auth,
  backend,
  callFunction,
  clock,
  db,
  expectRefusal,
  getOutcome,
} from './support/backend';

jest.mock('firebase-functions/logger');

const EMAIL = 'aiko@example.com';

async function requestCode(email = EMAIL, options = {}) {
  await callFunction('requestCode', { email, language: 'en' }, options);
  return backend.mailSender.messages.at(-1).text.match(/\d{6}/)[0];
}

function verifyCode(code, email = EMAIL) {
  return callFunction('verifyCode', { email, code });
}

/** Returns the user ID in the custom token. */
async function signIn(email = EMAIL) {
  const { customToken } = await verifyCode(await requestCode(email), email);
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('requestCode', () => {
  test('stores neither the code nor the address', async () => {
    const code = await requestCode();
    const [stored] = (await db.collection('signInCodes').get()).docs;
    expect(stored.id).toMatch(/^[0-9a-f]{64}$/);
    expect(stored.data()).toEqual({
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      attemptCount: 0,
      expiresAt: expect.anything(),
    });
    expect(stored.data().codeHash).not.toBe(code);
  });

  test('writes the mail in the requested language', async () => {
    await callFunction('requestCode', { email: EMAIL, language: 'ja' });
    expect(backend.mailSender.messages[0].subject).toMatch(/確認コード: \d{6}/);
  });

  test.each(['aiko', 'aiko@example.com\r\nBcc: x@example.com', 'a@b.c, d@e.f'])(
    'refuses the address %j',
    async (email) => {
      await expectRefusal(requestCode(email), 'invalid-input', {
        issue: 'email-invalid',
      });
    },
  );

  test('allows one request a minute per address', async () => {
    await requestCode();
    clock.nowMs += 45_000;
    await expectRefusal(requestCode(EMAIL.toUpperCase()), 'rate-limited', {
      retryAfterMs: 15_000,
    });
  });

  test('allows five requests an hour per address', async () => {
    for (let index = 0; index < 5; index++) {
      await requestCode();
      clock.nowMs += MINUTE_MS;
    }
    await expectRefusal(requestCode(), 'rate-limited', {
      retryAfterMs: HOUR_MS - 5 * MINUTE_MS,
    });
  });

  test('limits a caller by the last forwarded address only', async () => {
    jest.replaceProperty(RATE_LIMITS, 'codesPerIpAddress', [
      { maxCount: 1, windowMs: HOUR_MS },
    ]);
    await requestCode('a@example.com', { forwardedFor: 'forged, 127.0.0.2' });
    await requestCode('b@example.com', { forwardedFor: '127.0.0.3' });
    await expectRefusal(
      requestCode('c@example.com', { forwardedFor: 'other, 127.0.0.2' }),
      'rate-limited',
    );
  });

  test('logs a mail failure and allows an immediate retry', async () => {
    backend.mailSender.isFailing = true;
    await expectRefusal(requestCode(), 'mail-failed');
    expect(logger.error).toHaveBeenCalled();

    backend.mailSender.isFailing = false;
    expect(await getOutcome(requestCode())).toBe('ok');
  });

  test('keeps the previous code valid after a mail failure', async () => {
    const code = await requestCode();
    clock.nowMs += MINUTE_MS;
    backend.mailSender.isFailing = true;
    await expectRefusal(requestCode(), 'mail-failed');
    expect(await getOutcome(verifyCode(code))).toBe('ok');
  });

  test('fails when the hash key is empty', async () => {
    backend.config.getCodeHashKey = () => '';
    await expect(requestCode()).rejects.toThrow('hash key is empty');
  });
});

describe('verifyCode', () => {
  test('creates a verified user at the first sign-in', async () => {
    expect(await auth.getUser(await signIn())).toMatchObject({
      email: EMAIL,
      emailVerified: true,
    });
  });

  test('maps spelling variants of an address to one user', async () => {
    const userId = await signIn();
    clock.nowMs += MINUTE_MS;
    expect(await signIn(' Ａｉｋｏ＠Example.com ')).toBe(userId);
  });

  test('accepts full-width digits with an ideographic space', async () => {
    const code = await requestCode();
    const digits = [...code].map((digit) => '０１２３４５６７８９'[digit]);
    const typedCode = `${digits.slice(0, 3).join('')}　${digits.slice(3).join('')}`;
    expect(await getOutcome(verifyCode(typedCode))).toBe('ok');
  });

  test('never reuses an account whose address is unverified', async () => {
    const { uid } = await auth.createUser({ email: EMAIL, password: 'secret' });
    expect(await signIn()).not.toBe(uid);
  });

  test('reports the remaining attempts for a wrong code', async () => {
    const code = await requestCode();
    await expectRefusal(verifyCode(getWrongCode(code)), 'code-invalid', {
      remainingAttempts: 4,
    });
  });

  test.each([
    [4, 'ok'],
    [5, 'code-exhausted'],
  ])(
    'after %i wrong attempts the right code gives %s',
    async (count, expected) => {
      const code = await requestCode();
      for (let index = 0; index < count; index++) {
        await getOutcome(verifyCode(getWrongCode(code)));
      }
      expect(await getOutcome(verifyCode(code))).toBe(expected);
    },
  );

  test.each([
    [10 * MINUTE_MS - 1, 'ok'],
    [10 * MINUTE_MS, 'code-expired'],
  ])('a code that is %i ms old gives %s', async (ageMs, expected) => {
    const code = await requestCode();
    clock.nowMs += ageMs;
    expect(await getOutcome(verifyCode(code))).toBe(expected);
  });

  test('accepts a code only once', async () => {
    const code = await requestCode();
    await verifyCode(code);
    await expectRefusal(verifyCode(code), 'code-expired');
  });

  test('refuses a code that was sent to another address', async () => {
    const code = await requestCode();
    await expectRefusal(verifyCode(code, 'ben@example.com'), 'code-expired');
  });

  test('evaluates at most five of many parallel guesses', async () => {
    const code = await requestCode();
    for (let index = 0; index < 3; index++) {
      await getOutcome(verifyCode(getWrongCode(code)));
    }
    const outcomes = await Promise.all(
      [1, 2, 3].map(() => getOutcome(verifyCode(getWrongCode(code)))),
    );
    expect(outcomes.sort()).toEqual([
      'code-exhausted',
      'code-exhausted',
      'code-invalid',
    ]);
    const [stored] = (await db.collection('signInCodes').get()).docs;
    expect(stored.data().attemptCount).toBe(5);
  });
});
