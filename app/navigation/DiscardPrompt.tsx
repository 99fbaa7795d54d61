import {
  useRoute,
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useMainNavigation } from './useMainNavigation';

/** While `hasChanges`, asks before any navigation removes the enclosing screen. */
export function DiscardPrompt({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { key } = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  /** A link may have pushed other screens, which would hide the dialog. */
  function popCoveringScreens() {
    const { routes } = navigation.getState();
    const coveringCount =
      routes.length - 1 - routes.findIndex((route) => route.key === key);
    if (coveringCount > 0) navigation.pop(coveringCount);
  }

  usePreventRemove(hasChanges, ({ data }) => {
    popCoveringScreens();
    setBlockedAction(data.action);
  });

  function discardChanges() {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== undefined}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
