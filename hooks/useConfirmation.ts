import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from './useAction';

/** Drives a `ConfirmDialog` for `perform`. It closes on success, and stays open for a retry on failure. */
export function useConfirmation(perform: () => Promise<unknown>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const action = useAction(async () => {
    await perform();
    setIsVisible(false);
  });
  return {
    openDialog() {
      action.clearError();
      setIsVisible(true);
    },
    dialogProps: {
      isVisible,
      cancelLabel: t('common.cancel'),
      isPending: action.isPending,
      errorMessage: action.errorText,
      onConfirm: () => void action.run(),
      onCancel: () => setIsVisible(false),
    },
  };
}
