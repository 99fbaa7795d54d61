import { issueIceServers, parseIceServers } from './iceServers';

describe('parseIceServers', () => {
  test.each(['', ' \n', '[]'])('reads %j as no server', (json) => {
    expect(parseIceServers(json)).toEqual([]);
  });

  test('accepts STUN without a secret and TURN with one', () => {
    const configs = [
      { urls: ['stun:stun.test:3478'] },
      { urls: ['turns:turn.test:443?transport=tcp'], sharedSecret: 'secret' },
    ];
    expect(parseIceServers(JSON.stringify(configs))).toEqual(configs);
  });

  test.each([
    [{ urls: ['turn:turn.test'] }, 'requires "sharedSecret"'],
    [{ urls: ['https://turn.test'] }, 'urls'],
    [{ urls: ['stun:stun.test'], credential: 'static' }, 'credential'],
  ])('names the fault in %j', (config, expectedText) => {
    expect(() => parseIceServers(JSON.stringify([config]))).toThrow(
      expectedText,
    );
  });

  test('does not quote malformed JSON, which may contain a secret', () => {
    expect(() => parseIceServers('[top-secret]')).toThrow(
      /^ICE_SERVERS is not valid JSON$/,
    );
  });
});

describe('issueIceServers', () => {
  test('passes a STUN server through', () => {
    const configs = [{ urls: ['stun:stun.test'] }];
    expect(issueIceServers(configs, 'aiko', 0)).toEqual(configs);
  });

  test('derives a TURN REST credential that expires after 12 hours', () => {
    const urls = ['turn:turn.test'];
    const configs = [{ urls, sharedSecret: 'secret' }];
    // printf 1800043200:aiko | openssl dgst -sha1 -hmac secret -binary | base64
    expect(issueIceServers(configs, 'aiko', 1_800_000_000_000)).toEqual([
      {
        urls,
        username: '1800043200:aiko',
        credential: '3hyZ5lKhnUFaSrGqwdG3Ii/3Hj0=',
      },
    ]);
  });
});
