import type { GoogleSignin } from '@react-native-google-signin/google-signin';
import { GoogleAuthProvider } from 'firebase/auth';
import type { SignInProvider } from './Device';

/** `loadClient` resolves to the configured library; it is called on each use. */
export function createGoogleProvider(
  loadClient: () => Promise<typeof GoogleSignin>,
): SignInProvider {
  return {
    id: 'google',

    async getCredential() {
      const client = await loadClient();
      await client.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Otherwise Android reuses the previous account without showing the chooser.
      await client.signOut();
      const response = await client.signIn();
      if (response.type === 'cancelled') return null;
      const { idToken } = response.data;
      if (!idToken) {
        throw new Error('Google returned no idToken; check webClientId');
      }
      return GoogleAuthProvider.credential(idToken);
    },

    async revokeAccess() {
      const client = await loadClient();
      // A phone on which the user signed in by another method holds no grant.
      const response = await client.signInSilently();
      if (response.type === 'success') await client.revokeAccess();
      return true;
    },
  };
}
