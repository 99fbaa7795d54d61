import * as z from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '@/domain/time';
import type { Unsubscribe } from '@/services/emitter';
import type { Observer } from '@/services/firebase/Backend';
import type { UserContext } from './context';
import { createTimer } from './lifetime';

const SAVE_DELAY_MS = SECOND_MS / 2;

export interface CachedListState<Item> {
  items: Item[];
  /** `cache` until the listener has delivered its first result. */
  source: 'none' | 'cache' | 'server';
  /** The device time at which `items` was last known to be current. */
  updatedAtMs: number;
  /** True while the listener is being retried. */
  hasError: boolean;
}

/** A live list that starts from the copy last stored on the device. */
export function createCachedListStore<Item>(
  { createUserValue, device, lifetime }: UserContext,
  name: string,
  itemSchema: z.ZodType<Item>,
  watchItems: (observer: Observer<Item[]>) => Unsubscribe,
) {
  const storedList = createUserValue(
    name,
    z.object({ items: z.array(itemSchema), updatedAtMs: z.number() }),
  );
  const saveTimer = createTimer(lifetime);
  const store = createStore<CachedListState<Item>>(() => ({
    items: [],
    source: 'none',
    updatedAtMs: 0,
    hasError: false,
  }));

  function saveList() {
    const { items, updatedAtMs } = store.getState();
    void storedList.save({ items, updatedAtMs });
  }

  void storedList.load().then((list) => {
    if (list && store.getState().source === 'none') {
      store.setState({ ...list, source: 'cache' });
    }
  });
  lifetime.add(
    watchItems({
      onValue(items) {
        const isFirstResult = store.getState().source !== 'server';
        store.setState({
          items,
          source: 'server',
          updatedAtMs: Date.now(),
          hasError: false,
        });
        saveTimer.schedule(saveList, isFirstResult ? 0 : SAVE_DELAY_MS);
      },
      onError: () => store.setState({ hasError: true }),
    }),
  );
  lifetime.add(
    device.isOnline.subscribe((isOnline) => {
      if (isOnline || store.getState().source !== 'server') return;
      store.setState({ updatedAtMs: Date.now() });
      saveList();
    }),
  );
  return store;
}
