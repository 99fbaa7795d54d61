import {
  type DocumentReference,
  onSnapshot,
  type Query,
} from 'firebase/firestore';
import { SECOND_MS } from '@/domain/time';
import type { Unsubscribe } from '@/services/emitter';
import { logFailure } from '@/services/logFailure';
import type { Observer } from './Backend';

const RESUBSCRIBE_DELAY_MS = 3 * SECOND_MS;
// Without metadata changes, the server's confirmation of a cached result raises no event.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

type Convert<Data, Model> = (id: string, data: Data) => Model;

/** Firestore cancels a listener after an error; this subscribes again. */
function subscribeWithRetry(
  subscribe: (onError: (error: unknown) => void) => Unsubscribe,
  observer: Observer<never>,
): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(handleError);

  function handleError(error: unknown) {
    logFailure('A Firestore listener')(error);
    retryTimer = setTimeout(() => {
      unsubscribe = subscribe(handleError);
    }, RESUBSCRIBE_DELAY_MS);
    observer.onError?.();
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

/** Reports null only when the server confirms that the document is missing. */
export function watchDocument<Data, Model>(
  reference: DocumentReference,
  convert: Convert<Data, Model>,
  observer: Observer<Model | null>,
): Unsubscribe {
  return subscribeWithRetry(
    (onError) =>
      onSnapshot(
        reference,
        LISTEN_OPTIONS,
        (snapshot) => {
          if (snapshot.exists()) {
            observer.onValue(convert(snapshot.id, snapshot.data() as Data));
          } else if (!snapshot.metadata.fromCache) {
            observer.onValue(null);
          }
        },
        onError,
      ),
    observer,
  );
}

/**
 * Reports nothing until the server has answered, so that an empty offline result
 * never replaces stored data. Unchanged documents keep their model's identity.
 */
export function watchQuery<Data, Model>(
  query: Query,
  convert: Convert<Data, Model>,
  observer: Observer<Model[]>,
): Unsubscribe {
  return subscribeWithRetry((onError) => {
    const modelsById = new Map<string, Model>();
    let hasReported = false;
    return onSnapshot(
      query,
      LISTEN_OPTIONS,
      (snapshot) => {
        const changes = snapshot.docChanges();
        for (const { type, doc } of changes) {
          if (type === 'removed') modelsById.delete(doc.id);
          else modelsById.set(doc.id, convert(doc.id, doc.data() as Data));
        }
        if (hasReported ? changes.length > 0 : !snapshot.metadata.fromCache) {
          hasReported = true;
          observer.onValue([...modelsById.values()]);
        }
      },
      onError,
    );
  }, observer);
}
