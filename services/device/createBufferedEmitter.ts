import type { Emitter } from '@/services/emitter';

/**
 * An emitter that keeps the latest value emitted while it had no listener and
 * delivers it once, in a microtask after the next `subscribe`. A link or
 * notification that launches the app arrives before any screen has subscribed.
 */
export function createBufferedEmitter(): Emitter<string> {
  const listeners = new Set<(value: string) => void>();
  let bufferedValue: string | null = null;

  function flushBuffer(): void {
    if (bufferedValue === null || listeners.size === 0) return;
    const value = bufferedValue;
    bufferedValue = null;
    for (const listener of [...listeners]) listener(value);
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      void Promise.resolve().then(flushBuffer);
      return () => void listeners.delete(listener);
    },
    emit(value) {
      bufferedValue = value;
      flushBuffer();
    },
  };
}
