import { test as base, type Browser, type Page } from '@playwright/test';
import {
  addFriends,
  createHeadlessAccount,
  createHeadlessUser,
  type HeadlessAccount,
  type HeadlessUser,
} from '@/dev/server/headlessUser';
import { openAppPage, type AppPageOptions } from './openAppPage';

export { expect } from '@playwright/test';
export { getAdmin } from '@/dev/server/admin';
export { backdateFocus } from '@/dev/server/backdate';
export { addFriends, createRoom } from '@/dev/server/headlessUser';
export { createEmailAddress, listMail, readSignInCode } from './mail';

interface Fixtures {
  /** Creates an Auth user without a profile. */
  createAccount: typeof createHeadlessAccount;
  /** Creates a user with a profile and a Free space. */
  createUser: typeof createHeadlessUser;
  /** Creates one user per display name, each a friend of `user`. */
  createFriends(
    user: HeadlessUser,
    displayNames: string[],
  ): Promise<HeadlessUser[]>;
  /** Opens the app in its own browser context; `options.browser` replaces the default browser. */
  openApp(
    user?: HeadlessAccount | null,
    options?: AppPageOptions & { browser?: Browser },
  ): Promise<Page>;
}

/** Returns a fixture that provides `createClient` and disposes of each client after the test. */
function createClientFixture<
  Parameters extends unknown[],
  Client extends HeadlessAccount,
>(createClient: (...parameters: Parameters) => Promise<Client>) {
  // Playwright requires a destructuring pattern as the first parameter.
  return async (
    { baseURL: _baseUrl }: { baseURL?: string },
    provide: (fixture: typeof createClient) => Promise<void>,
  ) => {
    const clients: Client[] = [];
    await provide(async (...parameters) => {
      const client = await createClient(...parameters);
      clients.push(client);
      return client;
    });
    await Promise.all(clients.map((client) => client.dispose()));
  };
}

export const test = base.extend<Fixtures>({
  createAccount: createClientFixture(createHeadlessAccount),
  createUser: createClientFixture(createHeadlessUser),

  createFriends: async ({ createUser }, provide) => {
    await provide(async (user, displayNames) => {
      const friends = await Promise.all(
        displayNames.map((name) => createUser(name)),
      );
      await addFriends(user, friends);
      return friends;
    });
  },

  openApp: async ({ browser: defaultBrowser }, provide) => {
    const pages: Page[] = [];
    await provide(
      async (user = null, { browser = defaultBrowser, ...options } = {}) => {
        const page = await openAppPage(browser, user, options);
        pages.push(page);
        return page;
      },
    );
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
