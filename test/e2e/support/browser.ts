import { getPorts, LOOPBACK_HOST } from '@/dev/ports';
import { getChromiumPath } from '@/dev/server/prerequisites';

export const APP_ORIGIN = `http://${LOOPBACK_HOST}:${getPorts().app}`;

/** Returns Chromium's launch options: a fake microphone, and no host but loopback. */
export function getLaunchOptions(extraArguments: string[] = []) {
  return {
    executablePath: getChromiumPath(),
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}, EXCLUDE localhost`,
      '--disable-quic',
      '--use-fake-device-for-media-stream',
      '--autoplay-policy=no-user-gesture-required',
      '--allow-loopback-in-peer-connection',
      ...extraArguments,
    ],
  };
}
