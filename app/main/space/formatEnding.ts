import type { TFunction } from 'i18next';
import type { IconName } from '@/components/Icon';
import type { CallEndReason } from '@/domain/callEnd';

export interface EndingText {
  icon: IconName;
  title: string;
  message: string;
}

const ICONS: Record<CallEndReason, IconName> = {
  'space-deleted': 'trash-outline',
  'no-access': 'lock-closed-outline',
  replaced: 'phone-portrait-outline',
  expired: 'time-outline',
  'connection-lost': 'cellular-outline',
};

export function formatEnding(t: TFunction, reason: CallEndReason): EndingText {
  const isRefusal = reason === 'space-deleted' || reason === 'no-access';
  return {
    icon: ICONS[reason],
    title: isRefusal
      ? t(`errors.reason.${reason}`)
      : t(`space.ending.${reason}.title`),
    message: t(`space.ending.${reason}.message`),
  };
}
