import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { DEFAULT_PORTS, getPorts } from './ports';

/** The URL that served the bundle. The backend is on its host, at the same port offset. */
const appUrl = new URL(
  Platform.OS === 'web'
    ? window.location.href
    : `http://${Constants.expoConfig?.hostUri}`,
);

export const launchOptions = {
  host: appUrl.hostname,
  ports: getPorts(Number(appUrl.port) - DEFAULT_PORTS.app),
  /** `?voice=real` or `npm run dev:voice` selects the production voice channel. */
  hasRealVoice:
    (appUrl.searchParams.get('voice') ?? process.env.EXPO_PUBLIC_VOICE) ===
    'real',
  /** `?panel=off` hides the dev panel. */
  hasPanel: appUrl.searchParams.get('panel') !== 'off',
};
