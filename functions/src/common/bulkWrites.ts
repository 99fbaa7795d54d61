import type {
  Query,
  QueryDocumentSnapshot,
  WriteBatch,
} from 'firebase-admin/firestore';

const BATCH_SIZE = 300;

/**
 * Applies `write` to every match of `query`, one batch at a time. `write` must
 * make its document stop matching, or the loop does not terminate.
 */
export async function drainQuery<Data>(
  query: Query<Data>,
  write: (batch: WriteBatch, snapshot: QueryDocumentSnapshot<Data>) => void,
): Promise<void> {
  for (;;) {
    const { docs } = await query.limit(BATCH_SIZE).get();
    const batch = query.firestore.batch();
    for (const snapshot of docs) write(batch, snapshot);
    if (docs.length > 0) await batch.commit();
    if (docs.length < BATCH_SIZE) return;
  }
}

export function deleteMatches(query: Query): Promise<void> {
  return drainQuery(query, (batch, { ref }) => batch.delete(ref));
}
