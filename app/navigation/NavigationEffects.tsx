import {
  type NavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';
import { SECOND_MS } from '@/domain/time';
import { useAppStores, useFocus, useUserStores } from '@/hooks/useStores';
import type { MainRoutes } from './routes';

const ALERT_TOAST_DURATION_MS = 8 * SECOND_MS;

type Navigation = NavigationContainerRef<MainRoutes>;

function openSpace(navigation: Navigation, spaceId: string) {
  const route = navigation.getCurrentRoute();
  const isOpen = route?.name === 'Space' && route.params.spaceId === spaceId;
  if (!isOpen) navigation.dispatch(StackActions.push('Space', { spaceId }));
}

function usePendingLink(navigation: Navigation) {
  const { pendingLink, clearLink } = useStore(useAppStores().links);
  useEffect(() => {
    if (!pendingLink) return;
    clearLink();
    if (pendingLink.kind === 'space') {
      openSpace(navigation, pendingLink.spaceId);
    } else {
      const params = { friendCode: pendingLink.friendCode };
      navigation.navigate('Tabs', { screen: 'Friends', params }, { pop: true });
    }
  }, [clearLink, navigation, pendingLink]);
}

function useAlertToasts(navigation: Navigation) {
  const { t } = useTranslation();
  const { onAlert } = useUserStores();
  useEffect(
    () =>
      onAlert(({ spaceId, body }) =>
        Toast.show({
          type: 'info',
          text1: body,
          text2: t('common.alertHint'),
          visibilityTime: ALERT_TOAST_DURATION_MS,
          onPress: () => openSpace(navigation, spaceId),
        }),
      ),
    [navigation, onAlert, t],
  );
  // An alert must not stay on screen after sign-out.
  useEffect(() => () => Toast.hide(), []);
}

function useFocusSummary(navigation: Navigation) {
  const endedSession = useFocus((state) => state.endedSession);
  const clearEndedSession = useFocus((state) => state.clearEndedSession);
  useEffect(() => {
    if (!endedSession) return;
    clearEndedSession();
    navigation.navigate('FocusSummary', endedSession);
  }, [clearEndedSession, endedSession, navigation]);
}

/** Navigates in response to events from outside the screens. */
export function NavigationEffects({ navigation }: { navigation: Navigation }) {
  usePendingLink(navigation);
  useAlertToasts(navigation);
  useFocusSummary(navigation);
  return null;
}
