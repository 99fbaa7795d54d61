import { applicationId } from 'expo-application';
import type { Auth } from 'firebase/auth';
import { AppError } from '@/domain/errors';
import { SECOND_MS } from '@/domain/time';

const REVOKE_TOKEN_URL =
  'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Has Firebase exchange `authorizationCode` with Apple and revoke the result.
 * The JS SDK's `revokeAccessToken` always sends the token type ACCESS_TOKEN,
 * which native sign-in never yields, so this sends the iOS SDK's request.
 */
export async function revokeAppleToken(
  auth: Auth,
  authorizationCode: string,
): Promise<void> {
  if (!auth.currentUser) throw new AppError({ reason: 'unauthenticated' });
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let response: Response;
  try {
    response = await fetch(`${REVOKE_TOKEN_URL}?key=${auth.config.apiKey}`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        // Apple issues a native code to the bundle ID, not to the Services ID.
        'X-Ios-Bundle-Identifier': applicationId ?? '',
      },
      body: JSON.stringify({
        providerId: 'apple.com',
        tokenType: 'CODE',
        token: authorizationCode,
        idToken: await auth.currentUser.getIdToken(),
      }),
      signal: controller.signal,
    });
  } catch (error) {
    throw new AppError(
      { reason: 'network' },
      `accounts:revokeToken is unreachable: ${String(error)}`,
    );
  } finally {
    clearTimeout(timeout);
  }
  if (!response.ok) {
    throw new Error(
      `accounts:revokeToken returned HTTP ${response.status}: ${await response.text()}`,
    );
  }
}
