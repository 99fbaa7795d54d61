import type { Browser } from '@playwright/test';
import type { HeadlessUser } from '@/dev/server/headlessUser';
import { formatLink } from '@/domain/links';
import { test as base } from '../support/fixtures';
import type { AppPageOptions } from '../support/openAppPage';
import { launchToneBrowser } from './toneBrowser';
import { createVoiceClient, type VoiceClient } from './voiceClient';

/** No tone is a harmonic of another. */
const TONES_HZ = [500, 700, 1100, 1300, 1700, 1900];
const DISPLAY_NAMES = ['Aya', 'Ben', 'Cho', 'Dai', 'Emi', 'Fumi'];

interface ClientOptions extends AppPageOptions {
  toneHz?: number;
  /** Played by the microphone instead of the tone. */
  samples?: number[];
}

export type SpaceClient = VoiceClient & { user: HeadlessUser; spaceId: string };

interface Fixtures {
  /**
   * Opens `clientCount` clients, each in its own browser with its
   * own tone, on the Free space of the first. Nobody has entered yet.
   */
  openClients(
    clientCount: number,
    clientOptions?: ClientOptions[],
  ): Promise<[SpaceClient, SpaceClient, ...SpaceClient[]]>;
}

export const test = base.extend<Fixtures>({
  openClients: async (
    { createUser, createFriends, openApp },
    provide,
    info,
  ) => {
    const browsers: Browser[] = [];
    await provide(async (clientCount, clientOptions = []) => {
      const [ownerName, ...friendNames] = DISPLAY_NAMES.slice(0, clientCount);
      const owner = await createUser(ownerName!);
      const users = [owner, ...(await createFriends(owner, friendNames))];
      const spaceId = owner.freeSpaceId;
      const clients = await Promise.all(
        users.map(async (user, index) => {
          const {
            toneHz = TONES_HZ[index]!,
            samples,
            ...appOptions
          } = clientOptions[index] ?? {};
          const browser = await launchToneBrowser(
            toneHz,
            info.outputDir,
            samples,
          );
          browsers.push(browser);
          const page = await openApp(user, {
            browser,
            voice: 'real',
            microphone: 'granted',
            reducedMotion: 'reduce',
            link: formatLink({ kind: 'space', spaceId }),
            ...appOptions,
          });
          return { ...(await createVoiceClient(page, toneHz)), user, spaceId };
        }),
      );
      return clients as [SpaceClient, SpaceClient];
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});
