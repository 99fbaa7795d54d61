/** Host candidates of all interfaces arrive within a few milliseconds. */
export const INITIAL_BATCH_MS = 10;
export const INITIAL_TIMEOUT_MS = 500;
export const LATE_BATCH_MS = 100;

export interface CandidateCollector {
  add(candidate: string): void;
  /**
   * Resolves once the local description holds its first candidates. Those are
   * not passed to `onLateCandidates`.
   */
  waitForInitialCandidates(): Promise<void>;
  cancel(): void;
}

/**
 * Minimises signals: host candidates travel inside the SDP, which does not wait
 * for an ICE server, and the rest follow in batches.
 */
export function createCandidateCollector(
  onLateCandidates: (candidates: string[]) => void,
): CandidateCollector {
  let batch: string[] = [];
  let flushTimer: ReturnType<typeof setTimeout> | undefined;
  let resolveInitial: (() => void) | null = null;

  function flushBatch() {
    if (resolveInitial) resolveInitial();
    else onLateCandidates(batch);
    resolveInitial = null;
    batch = [];
  }

  function scheduleFlush(delayMs: number) {
    clearTimeout(flushTimer);
    flushTimer = setTimeout(flushBatch, delayMs);
  }

  return {
    add(candidate) {
      batch.push(candidate);
      if (batch.length > 1) return;
      scheduleFlush(resolveInitial ? INITIAL_BATCH_MS : LATE_BATCH_MS);
    },
    waitForInitialCandidates: () =>
      new Promise((resolve) => {
        batch = [];
        resolveInitial = resolve;
        scheduleFlush(INITIAL_TIMEOUT_MS);
      }),
    cancel: () => clearTimeout(flushTimer),
  };
}
