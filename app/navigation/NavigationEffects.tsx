import { type NavigationContainerRef } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';
import { SECOND_MS } from '@/domain/time';
import { useAppStores, useFocus, useUserStores } from '@/hooks/useStores';
import { openSpace } from './openSpace';
import type { MainRoutes } from './routes';

const ALERT_TOAST_DURATION_MS = 8 * SECOND_MS;

type Navigation = NavigationContainerRef<MainRoutes>;

function isRouteOpen(
  navigation: Navigation,
  name: 'Space' | 'FocusSummary',
  spaceId: string,
): boolean {
  const route = navigation.getCurrentRoute();
  return route?.name === name && route.params.spaceId === spaceId;
}

function useIsEditorOpen(navigation: Navigation): boolean {
  const subscribe = useCallback(
    (onChange: () => void) => navigation.addListener('state', onChange),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    const name = navigation.getCurrentRoute()?.name;
    return name === 'RoomEditor' || name === 'EditProfile';
  });
}

function usePendingLink(navigation: Navigation) {
  const { pendingLink, clearLink } = useStore(useAppStores().links);
  useEffect(() => {
    if (!pendingLink) return;
    clearLink();
    if (pendingLink.kind === 'friend') {
      const params = { friendCode: pendingLink.friendCode };
      navigation.navigate('Tabs', { screen: 'Friends', params }, { pop: true });
      return;
    }
    // A tap on the session's last notification must not close its summary.
    if (isRouteOpen(navigation, 'FocusSummary', pendingLink.spaceId)) return;
    openSpace(navigation, pendingLink.spaceId);
  }, [clearLink, navigation, pendingLink]);
}

function useAlertToasts(navigation: Navigation) {
  const { t } = useTranslation();
  const { onAlert } = useUserStores();
  useEffect(
    () =>
      onAlert(({ spaceId, body }) => {
        if (isRouteOpen(navigation, 'Space', spaceId)) return;
        Toast.show({
          type: 'info',
          text1: body,
          text2: t('common.alertHint'),
          visibilityTime: ALERT_TOAST_DURATION_MS,
          onPress: () => openSpace(navigation, spaceId),
        });
      }),
    [navigation, onAlert, t],
  );
  // An alert must not stay on screen after sign-out.
  useEffect(() => () => Toast.hide(), []);
}

/** The summary waits until the user has left an editor. */
function useFocusSummary(navigation: Navigation) {
  const endedSession = useFocus((state) => state.endedSession);
  const clearEndedSession = useFocus((state) => state.clearEndedSession);
  const isEditorOpen = useIsEditorOpen(navigation);
  useEffect(() => {
    if (!endedSession || isEditorOpen) return;
    clearEndedSession();
    navigation.navigate('FocusSummary', endedSession);
  }, [clearEndedSession, endedSession, isEditorOpen, navigation]);
}

/** Navigates in response to events from outside the screens. */
export function NavigationEffects({ navigation }: { navigation: Navigation }) {
  usePendingLink(navigation);
  useAlertToasts(navigation);
  useFocusSummary(navigation);
  return null;
}
