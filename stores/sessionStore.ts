import { createStore } from 'zustand/vanilla';
import { type User, userSchema } from '@/domain/models';
import type { SignInProvider } from '@/services/device/Device';
import type { Account } from '@/services/firebase/Backend';
import { logFailure } from '@/services/logFailure';
import type { AppContext, UserContext } from './context';
import { createUserContext, removeUserValues } from './createUserContext';
import { createUserStores, type UserStores } from './createUserStores';

export type Session =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | { status: 'needsProfile'; userId: string; suggestedName: string }
  | { status: 'signedIn'; user: User; stores: UserStores };

/** An absent `avatarBase64` keeps the current avatar, and null removes it. */
export interface ProfileInput {
  displayName: string;
  avatarBase64?: string | null;
}

/** Each action rejects with an `AppError`. */
export interface SessionState {
  session: Session;
  requestCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  /** Does nothing when the user cancels. */
  signInWithProvider(provider: SignInProvider): Promise<void>;
  createProfile(profile: ProfileInput): Promise<void>;
  updateProfile(profile: ProfileInput): Promise<void>;
  signOut(): Promise<void>;
  /** Does nothing when the user cancels the provider's confirmation. */
  deleteAccount(): Promise<void>;
}

export function createSessionStore(appContext: AppContext) {
  const { backend, device, preferences } = appContext;
  let current: { account: Account; context: UserContext } | null = null;
  let isDeletingAccount = false;

  const getLanguage = () => preferences.getState().language;

  const store = createStore<SessionState>((_set, get) => ({
    session: { status: 'loading' },
    requestCode: (email) =>
      backend.call('requestCode', { email, language: getLanguage() }),
    async signInWithCode(email, code) {
      const { customToken } = await backend.call('verifyCode', { email, code });
      await backend.auth.signInWithToken(customToken);
    },
    async signInWithProvider(provider) {
      const credential = await provider.getCredential();
      if (credential) await backend.auth.signInWithCredential(credential);
    },
    async createProfile(profile) {
      await backend.call('createProfile', {
        ...profile,
        language: getLanguage(),
        timeZone: device.getTimeZone(),
      });
    },
    updateProfile: (profile) => backend.call('updateProfile', profile),
    async signOut() {
      const { session } = get();
      if (session.status === 'signedIn') await session.stores.prepareSignOut();
      await backend.auth.signOut();
    },
    async deleteAccount() {
      if (!(await revokeProviderAccess())) return;
      const { session } = get();
      if (session.status === 'signedIn') {
        await session.stores.call.getState().leave();
      }
      isDeletingAccount = true;
      try {
        await backend.call('deleteAccount', {});
        await backend.auth.signOut();
      } finally {
        isDeletingAccount = false;
      }
    },
  }));

  async function revokeProviderAccess(): Promise<boolean> {
    for (const provider of device.signInProviders) {
      const isLinked = current?.account.providerIds.includes(
        `${provider.id}.com`,
      );
      if (isLinked && !(await provider.revokeAccess())) return false;
    }
    return true;
  }

  function showUser(user: User, context: UserContext) {
    const { session } = store.getState();
    const stores =
      session.status === 'signedIn'
        ? session.stores
        : createUserStores(context);
    store.setState({ session: { status: 'signedIn', user, stores } });
  }

  function handleMissingProfile({ userId, suggestedName }: Account) {
    if (store.getState().session.status !== 'signedIn') {
      store.setState({
        session: {
          status: 'needsProfile',
          userId,
          suggestedName: suggestedName ?? '',
        },
      });
    } else if (!isDeletingAccount) {
      // The account was deleted on another device.
      backend.auth.signOut().catch(logFailure('Signing out'));
    }
  }

  async function watchProfile(account: Account, context: UserContext) {
    const storedUser = context.createUserValue('profile', userSchema);
    const cachedUser = await storedUser.load();
    if (context.lifetime.hasEnded()) return;
    if (cachedUser) showUser(cachedUser, context);

    context.lifetime.add(
      context.database.watchUser({
        onValue(user) {
          if (!user) return handleMissingProfile(account);
          showUser(user, context);
          void storedUser.save(user);
        },
      }),
    );
  }

  backend.auth.watchAccount((account) => {
    current?.context.lifetime.end();
    removeUserValues(device.storage, account?.userId).catch(
      logFailure('Removing the stored values of previous users'),
    );
    current = account && {
      account,
      context: createUserContext(appContext, account.userId),
    };
    store.setState({ session: { status: current ? 'loading' : 'signedOut' } });
    if (current) void watchProfile(current.account, current.context);
  });

  return store;
}
