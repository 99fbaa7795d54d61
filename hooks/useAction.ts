import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ErrorDetails, getErrorDetails } from '@/domain/errors';
import { formatError } from '@/locales/formatError';
import { logFailure } from '@/services/logFailure';

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. Ignored while pending, so a double tap runs once. */
  run(...args: Arguments): Promise<void>;
  isPending: boolean;
  error: ErrorDetails | null;
  errorText: string | undefined;
  clearError(): void;
}

/** Tracks the pending and error state of an asynchronous user action. */
export function useAction<Arguments extends unknown[]>(
  perform: (...args: Arguments) => Promise<unknown>,
  onError?: (error: unknown) => void,
): Action<Arguments> {
  const { t } = useTranslation();
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<ErrorDetails | null>(null);

  async function run(...args: Arguments) {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await perform(...args);
    } catch (cause) {
      const details = getErrorDetails(cause);
      if (details.reason === 'unknown') logFailure('A user action')(cause);
      setError(details);
      onError?.(cause);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return {
    run,
    isPending,
    error,
    errorText: error ? formatError(t, error) : undefined,
    clearError: () => setError(null),
  };
}
