import * as AppleAuthentication from 'expo-apple-authentication';
import * as Crypto from 'expo-crypto';
import { OAuthProvider, type Auth } from 'firebase/auth';
import type { SignInProvider } from './Device';
import { revokeAppleToken } from './revokeAppleToken';

/** Shows Apple's sheet. Resolves to null when the user cancels. */
async function requestAuthorization(
  options?: AppleAuthentication.AppleAuthenticationSignInOptions,
): Promise<AppleAuthentication.AppleAuthenticationCredential | null> {
  try {
    return await AppleAuthentication.signInAsync(options);
  } catch (error) {
    const isCancelled =
      error instanceof Error &&
      'code' in error &&
      error.code === 'ERR_REQUEST_CANCELED';
    if (isCancelled) return null;
    throw error;
  }
}

export function createAppleProvider(auth: Auth): SignInProvider {
  return {
    id: 'apple',

    async getCredential() {
      // Apple signs the hash into the token, and Firebase compares it with `rawNonce`.
      const rawNonce = Crypto.randomUUID();
      const authorization = await requestAuthorization({
        requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
        nonce: await Crypto.digestStringAsync(
          Crypto.CryptoDigestAlgorithm.SHA256,
          rawNonce,
        ),
      });
      if (!authorization) return null;
      const idToken = authorization.identityToken;
      if (!idToken) throw new Error('Apple returned no identityToken');
      return new OAuthProvider('apple.com').credential({ idToken, rawNonce });
    },

    async revokeAccess() {
      // An authorization code expires after 5 minutes, so the one from sign-in is unusable.
      const authorization = await requestAuthorization();
      if (!authorization) return false;
      const { authorizationCode } = authorization;
      if (!authorizationCode) {
        throw new Error('Apple returned no authorizationCode');
      }
      await revokeAppleToken(auth, authorizationCode);
      return true;
    },
  };
}
