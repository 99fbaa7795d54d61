import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { getErrorDetails } from '@/domain/errors';
import { formatError } from '@/locales/formatError';

/** Returns a rejection handler for failures that have no field to appear beside. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  return useCallback(
    (error) =>
      Toast.show({
        type: 'error',
        text1: formatError(t, getErrorDetails(error)),
      }),
    [t],
  );
}
