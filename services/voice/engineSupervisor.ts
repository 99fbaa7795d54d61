import { SECOND_MS } from '@/domain/time';
import type { CallEvent, EngineHost } from './engineProtocol';

export const ENGINE_LOAD_TIMEOUT_MS = 10 * SECOND_MS;

export interface EngineSupervisor {
  /** Loads a new page if the last one died. Rejects after `ENGINE_LOAD_TIMEOUT_MS`. */
  waitUntilReady(): Promise<void>;
}

/** Tracks whether the page in `engineHost` can take commands. */
export function createEngineSupervisor(
  engineHost: EngineHost,
  listeners: {
    onCallEvent(callId: number, event: CallEvent): void;
    onTerminated(): void;
  },
): EngineSupervisor {
  let pageState: 'loading' | 'ready' | 'dead' = 'loading';

  engineHost.subscribe((event) => {
    switch (event.type) {
      case 'ready': {
        // A second `ready` means that the OS reloaded the page and its call is gone.
        const wasReady = pageState === 'ready';
        pageState = 'ready';
        if (wasReady) listeners.onTerminated();
        return;
      }
      case 'terminated':
        pageState = 'dead';
        return listeners.onTerminated();
      case 'call-event':
        return listeners.onCallEvent(event.callId, event.event);
    }
  });

  return {
    async waitUntilReady() {
      if (pageState === 'ready') return;
      await new Promise<void>((resolve, reject) => {
        const timer = setTimeout(() => {
          unsubscribe();
          pageState = 'dead';
          reject(
            new Error(
              `The voice engine did not load within ${ENGINE_LOAD_TIMEOUT_MS} ms`,
            ),
          );
        }, ENGINE_LOAD_TIMEOUT_MS);
        const unsubscribe = engineHost.subscribe((event) => {
          if (event.type !== 'ready') return;
          clearTimeout(timer);
          unsubscribe();
          resolve();
        });
        if (pageState === 'dead') {
          pageState = 'loading';
          engineHost.reload();
        }
      });
    },
  };
}
