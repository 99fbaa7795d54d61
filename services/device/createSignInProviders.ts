import type { Auth } from 'firebase/auth';
import { Platform } from 'react-native';
import { createAppleProvider } from './createAppleProvider';
import { createGoogleProvider } from './createGoogleProvider';
import type { SignInProvider } from './Device';

/** Returns the providers that the build's environment configures for this platform. */
export function createSignInProviders(auth: Auth): SignInProvider[] {
  const isIos = Platform.OS === 'ios';
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

  async function loadGoogleClient() {
    // Evaluating the library throws where its native module is absent, as in Expo Go.
    const { GoogleSignin } =
      await import('@react-native-google-signin/google-signin');
    GoogleSignin.configure({ webClientId, iosClientId });
    return GoogleSignin;
  }

  const providers: SignInProvider[] = [];
  if (isIos && process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true') {
    providers.push(createAppleProvider(auth));
  }
  if (webClientId && (iosClientId || !isIos)) {
    providers.push(createGoogleProvider(loadGoogleClient));
  }
  return providers;
}
