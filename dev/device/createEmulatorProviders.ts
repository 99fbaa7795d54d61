import { OAuthProvider, type Auth } from 'firebase/auth';
import { AppError } from '@/domain/errors';
import type { SignInProvider } from '@/services/device/Device';

export const DEFAULT_PROVIDER_EMAIL = 'provider-user@example.com';

interface EmulatorProviderOptions {
  /** The identity that the provider asserts, or null to cancel. */
  getEmail(): string | null;
  onRevoke?(providerId: SignInProvider['id']): void;
}

/** Apple and Google stand-ins. The Auth emulator accepts plain JSON claims as an ID token. */
export function createEmulatorProviders(
  auth: Auth,
  { getEmail, onRevoke }: EmulatorProviderOptions,
): SignInProvider[] {
  return (['apple', 'google'] as const).map((id) => ({
    id,
    async getCredential() {
      const email = getEmail();
      if (email === null) return null;
      const claims = { sub: `${id}-${email}`, email, email_verified: true };
      return new OAuthProvider(`${id}.com`).credential({
        idToken: JSON.stringify(claims),
      });
    },
    async revokeAccess() {
      if (getEmail() === null) return false;
      // Firebase revokes a grant only for a signed-in user.
      if (!auth.currentUser) throw new AppError({ reason: 'unauthenticated' });
      onRevoke?.(id);
      return true;
    },
  }));
}
