import { formatLink } from '@/domain/links';
import { test as base } from '../support/fixtures';
import { launchToneBrowser } from './toneBrowser';
import { createVoiceClient } from './voiceClient';

/** No tone is a harmonic of another. */
const TONES_HZ = [500, 700, 1100, 1300, 1700, 1900];
const DISPLAY_NAMES = ['Aya', 'Ben', 'Cho', 'Dai', 'Emi', 'Fumi'];

export const test = base.extend({
  /**
   * Opens `clientCount` clients, each in its own browser with its
   * own tone, on the Free space of the first. Nobody has entered yet.
   * `appOptions[index]` is passed to `openApp`.
   */
  openClients: async (
    { createUser, createFriends, openApp },
    provide,
    info,
  ) => {
    const browsers = [];
    await provide(async (clientCount, appOptions = []) => {
      const [ownerName, ...friendNames] = DISPLAY_NAMES.slice(0, clientCount);
      const owner = await createUser(ownerName);
      const users = [owner, ...(await createFriends(owner, friendNames))];
      const spaceId = owner.freeSpaceId;
      return Promise.all(
        users.map(async (user, index) => {
          const toneHz = TONES_HZ[index];
          const browser = await launchToneBrowser(toneHz, info.outputDir);
          browsers.push(browser);
          const page = await openApp(user, {
            browser,
            voice: 'real',
            microphone: 'granted',
            reducedMotion: 'reduce',
            link: formatLink({ kind: 'space', spaceId }),
            ...appOptions[index],
          });
          return { ...(await createVoiceClient(page, toneHz)), user, spaceId };
        }),
      );
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
});
