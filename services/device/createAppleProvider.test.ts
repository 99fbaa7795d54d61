import { createHash } from 'node:crypto';
import { signInAsync } from 'expo-apple-authentication';
import { createAppleProvider } from './createAppleProvider';

jest.mock('expo-application', () => ({ applicationId: 'app.engawa' }));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (algorithm, text) => crypto.hash(algorithm, text),
  };
});

const CANCEL_ERROR = Object.assign(new Error('cancelled'), {
  code: 'ERR_REQUEST_CANCELED',
});
const provider = createAppleProvider({
  config: { apiKey: 'api-key' },
  currentUser: { getIdToken: async () => 'firebase-id-token' },
});

beforeEach(() => {
  global.fetch = jest.fn().mockResolvedValue({ ok: true });
  signInAsync.mockResolvedValue({
    identityToken: 'apple-id-token',
    authorizationCode: 'apple-code',
  });
});

describe('getCredential', () => {
  test('gives Apple the SHA-256 hash of the nonce that it gives Firebase', async () => {
    const { idToken, nonce } = await provider.getCredential();
    expect(idToken).toBe('apple-id-token');
    expect(signInAsync.mock.lastCall[0].nonce).toBe(
      createHash('sha256').update(nonce).digest('hex'),
    );
  });

  test('uses a new nonce each time', async () => {
    const first = await provider.getCredential();
    const second = await provider.getCredential();
    expect(second.nonce).not.toBe(first.nonce);
  });

  test('resolves to null when the user cancels', async () => {
    signInAsync.mockRejectedValue(CANCEL_ERROR);
    expect(await provider.getCredential()).toBeNull();
  });

  test('rethrows any other failure', async () => {
    signInAsync.mockRejectedValue(new Error('native failure'));
    await expect(provider.getCredential()).rejects.toThrow('native failure');
  });
});

describe('revokeAccess', () => {
  test('posts the authorization code to accounts:revokeToken', async () => {
    expect(await provider.revokeAccess()).toBe(true);

    const [url, { headers, body }] = fetch.mock.lastCall;
    expect(url).toMatch(/\/v2\/accounts:revokeToken\?key=api-key$/);
    expect(headers['X-Ios-Bundle-Identifier']).toBe('app.engawa');
    expect(JSON.parse(body)).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'apple-code',
      idToken: 'firebase-id-token',
    });
  });

  test('resolves to false without a request when the user cancels', async () => {
    signInAsync.mockRejectedValue(CANCEL_ERROR);
    expect(await provider.revokeAccess()).toBe(false);
    expect(fetch).not.toHaveBeenCalled();
  });

  test('rejects with the response body when Firebase refuses', async () => {
    fetch.mockResolvedValue({
      ok: false,
      status: 400,
      text: async () => 'INVALID_IDP_RESPONSE',
    });
    await expect(provider.revokeAccess()).rejects.toThrow(
      'HTTP 400: INVALID_IDP_RESPONSE',
    );
  });

  test('rejects with the reason network when the request fails', async () => {
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    await expect(provider.revokeAccess()).rejects.toMatchObject({
      details: { reason: 'network' },
    });
  });
});
