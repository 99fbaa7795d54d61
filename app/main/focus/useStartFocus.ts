import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import type { FocusSettings } from '@/domain/focusSettings';
import { useAction } from '@/hooks/useAction';
import { useFocus } from '@/hooks/useStores';

/** Starts a session, or says that the user joined one that started first. */
export function useStartFocus(onStarted?: () => void) {
  const { t } = useTranslation();
  const startFocus = useFocus((state) => state.startFocus);
  return useAction(async ({ workMin, breakMin, cycles }: FocusSettings) => {
    const outcome = await startFocus({ workMin, breakMin, cycles });
    if (outcome === 'joined') {
      Toast.show({ type: 'info', text1: t('focus.setup.joined') });
    }
    onStarted?.();
  });
}
