import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { CHART_DAY_COUNT, groupRecordsByDay } from '@/domain/focusHistory';
import { createLocalCalendar } from '@/domain/localDay';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { useServerTime } from '@/hooks/useServerTime';
import { useDevice, useIsOnline, useUserStores } from '@/hooks/useStores';
import { createRecordListStore } from '@/stores/focus/recordListStore';

const PAGE_SIZE = 30;
/** Twice the chart's length: a record is dated by its session's start, which may precede the stay by days. */
const CHART_LOOKBACK_MS = 2 * CHART_DAY_COUNT * DAY_MS;
/** Every time zone's midnight is on a UTC quarter hour. */
const DATE_STEP_MS = 15 * MINUTE_MS;

export type History = ReturnType<typeof useHistoryDays>;

/** Loads focus records and groups them by local day. A failed page is retried on reconnection. */
export function useHistoryDays(extent: 'chart' | 'all') {
  const { focusRecords } = useUserStores();
  const timeZone = useDevice().getTimeZone();
  const isOnline = useIsOnline();
  const nowMs = useServerTime(0, DATE_STEP_MS);
  const [store] = useState(() =>
    createRecordListStore(
      focusRecords.load,
      extent === 'chart'
        ? { fromMs: nowMs - CHART_LOOKBACK_MS }
        : { maxCount: PAGE_SIZE },
    ),
  );
  const { records, ...listState } = useStore(store);

  useEffect(() => {
    const state = store.getState();
    if (isOnline && (!state.records || state.error)) void state.loadNextPage();
  }, [isOnline, store]);

  const calendar = useMemo(() => createLocalCalendar(timeZone), [timeZone]);
  const days = useMemo(
    () => records && groupRecordsByDay(records, calendar),
    [calendar, records],
  );
  return { ...listState, days, today: calendar.getDay(nowMs) };
}
