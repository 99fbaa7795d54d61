import { useTranslation } from 'react-i18next';
import { useClockFormat } from '@/hooks/useClockFormat';
import { useSpaces } from '@/hooks/useStores';

/** "As of 1:06 AM" while `isStale`, with the date unless it is today. */
export function useAsOfLabel(isStale: boolean): string | undefined {
  const { t, i18n } = useTranslation();
  const { formatTime } = useClockFormat();
  const updatedAtMs = useSpaces((state) => state.updatedAtMs);
  if (!isStale) return undefined;

  const updatedAt = new Date(updatedAtMs);
  const time = formatTime(updatedAtMs);
  if (updatedAt.toDateString() === new Date().toDateString()) {
    return t('home.asOf', { time });
  }
  const date = updatedAt.toLocaleDateString(i18n.language, {
    month: 'short',
    day: 'numeric',
  });
  return t('home.asOfDate', { date, time });
}
