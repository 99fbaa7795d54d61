import type { TFunction } from 'i18next';
import type { ErrorDetails } from '@/domain/errors';
import { SPACE_CAPACITY } from '@/domain/limits';
import { MINUTE_MS } from '@/domain/time';

export function formatError(t: TFunction, details: ErrorDetails): string {
  const { reason, issue, retryAfterMs, remainingAttempts } = details;
  if (issue)
    return t(`errors.issue.${issue}`, { maxLength: details.maxLength ?? 0 });
  if (reason === 'space-full') {
    const { spaceType = 'room' } = details;
    return t(`errors.spaceFull.${spaceType}`, {
      capacity: SPACE_CAPACITY[spaceType],
    });
  }
  if (retryAfterMs) {
    const count = Math.ceil(retryAfterMs / MINUTE_MS);
    return t('errors.retryInMinutes', { count });
  }
  if (remainingAttempts) {
    return t('errors.attemptsLeft', { count: remainingAttempts });
  }
  return t(`errors.reason.${reason}`);
}
