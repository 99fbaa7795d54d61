import { createStore } from 'zustand/vanilla';
import { type ErrorDetails, getErrorDetails } from '@/domain/errors';
import type { FocusRecord } from '@/domain/models';
import type {
  FocusRecordRange,
  UserDatabase,
} from '@/services/firebase/Backend';

export interface RecordListState {
  /** Newest first; null until the first page has loaded. */
  records: FocusRecord[] | null;
  hasNextPage: boolean;
  isLoading: boolean;
  /** Why the latest page failed. */
  error: ErrorDetails | null;
  /** Never rejects. Ignored while loading and after the last page. */
  loadNextPage(): Promise<void>;
}

/** The focus records in `range`, `range.maxCount` at a time, or all at once without it. */
export function createRecordListStore(
  loadRecords: UserDatabase['loadFocusRecords'],
  range: Omit<FocusRecordRange, 'beforeMs'>,
) {
  return createStore<RecordListState>((set, get) => ({
    records: null,
    hasNextPage: true,
    isLoading: false,
    error: null,
    async loadNextPage() {
      const { records, hasNextPage, isLoading } = get();
      if (isLoading || !hasNextPage) return;
      set({ isLoading: true, error: null });
      try {
        const beforeMs = records?.at(-1)?.startedAtMs;
        const page = await loadRecords({ ...range, beforeMs });
        set({
          records: [...(records ?? []), ...page],
          hasNextPage: page.length === range.maxCount,
          isLoading: false,
        });
      } catch (error) {
        set({ error: getErrorDetails(error), isLoading: false });
      }
    },
  }));
}
