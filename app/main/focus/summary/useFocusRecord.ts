import { useEffect, useState } from 'react';
import type { FocusRecord } from '@/domain/models';
import { useUserStores } from '@/hooks/useStores';

/** Undefined while loading; null when the user has no record of the session. */
export function useFocusRecord(
  sessionId: string,
): FocusRecord | null | undefined {
  const { focusRecords } = useUserStores();
  const [record, setRecord] = useState<FocusRecord | null>();
  useEffect(
    () => focusRecords.watch(sessionId, { onValue: setRecord }),
    [focusRecords, sessionId],
  );
  return record;
}
