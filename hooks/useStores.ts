import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { User } from '@/domain/models';
import type { AppStores } from '@/stores/createAppStores';
import type { UserStores } from '@/stores/createUserStores';

export const AppStoresContext = createContext<AppStores | null>(null);
export const UserContext = createContext<{
  user: User;
  stores: UserStores;
} | null>(null);

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext);
  if (!stores) throw new Error('useAppStores requires an AppStoresContext');
  return stores;
}

function useUserContext() {
  const context = useContext(UserContext);
  if (!context) throw new Error('This hook requires a signed-in UserContext');
  return context;
}

export const useUserStores = () => useUserContext().stores;
export const useProfile = () => useUserContext().user;
export const useDevice = () => useAppStores().device;

export function useIsOnline(): boolean {
  const { isOnline } = useDevice();
  return useSyncExternalStore(isOnline.subscribe, isOnline.getValue);
}

type Selector<Store extends { getState(): unknown }, Slice> = (
  state: ReturnType<Store['getState']>,
) => Slice;

export const useSession = <Slice>(
  select: Selector<AppStores['session'], Slice>,
) => useStore(useAppStores().session, select);

export const usePreferences = <Slice>(
  select: Selector<AppStores['preferences'], Slice>,
) => useStore(useAppStores().preferences, select);

export const useSpaces = <Slice>(
  select: Selector<UserStores['spaces'], Slice>,
) => useStore(useUserStores().spaces, select);

export const useContacts = <Slice>(
  select: Selector<UserStores['contacts'], Slice>,
) => useStore(useUserStores().contacts, select);

export const useAlerts = <Slice>(
  select: Selector<UserStores['alerts'], Slice>,
) => useStore(useUserStores().alerts, select);

export const useCall = <Slice>(select: Selector<UserStores['call'], Slice>) =>
  useStore(useUserStores().call, select);

export const useAudio = <Slice>(select: Selector<UserStores['audio'], Slice>) =>
  useStore(useUserStores().audio, select);

export const useFocus = <Slice>(select: Selector<UserStores['focus'], Slice>) =>
  useStore(useUserStores().focus, select);
