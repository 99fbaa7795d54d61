import type { Unsubscribe } from '@/services/emitter';

/** Collects the subscriptions and timers that end together. */
export interface Lifetime {
  add(cleanup: Unsubscribe): void;
  end(): void;
  hasEnded(): boolean;
}

export function createLifetime(): Lifetime {
  const cleanups: Unsubscribe[] = [];
  let hasEnded = false;
  return {
    add(cleanup) {
      if (hasEnded) cleanup();
      else cleanups.push(cleanup);
    },
    end() {
      hasEnded = true;
      for (const cleanup of cleanups.splice(0).reverse()) cleanup();
    },
    hasEnded: () => hasEnded,
  };
}

/** At most one pending timeout, which is cancelled when `lifetime` ends. */
export function createTimer(lifetime: Lifetime) {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const cancel = () => clearTimeout(timeoutId);
  lifetime.add(cancel);
  return {
    cancel,
    schedule(callback: () => void, delayMs: number) {
      cancel();
      if (!lifetime.hasEnded()) timeoutId = setTimeout(callback, delayMs);
    },
  };
}
