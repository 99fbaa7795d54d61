import { createStore } from 'zustand/vanilla';
import {
  type ClockSample,
  createClockSample,
  selectClockSample,
} from '@/domain/clockOffset';
import { logFailure } from '@/services/logFailure';
import type { UserContext } from './context';

const INITIAL_SAMPLE_COUNT = 5;

export interface ClockState {
  /** Null until the server has answered once. */
  sample: ClockSample | null;
  /** Estimated server time; device time while `sample` is null. */
  getNowMs(): number;
  /** Sends a request whose response carries the server's time, and samples it. */
  sampleRequest<Response extends { serverTimeMs: number }>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response>;
  /** Takes one sample and resolves to the estimated server time. */
  synchronize(): Promise<number>;
}

export type ClockStore = ReturnType<typeof createClockStore>;

interface ClockContext extends Pick<UserContext, 'lifetime'> {
  backend: Pick<UserContext['backend'], 'call'>;
  device: Pick<UserContext['device'], 'isOnline' | 'isForeground'>;
}

export function createClockStore({ backend, device, lifetime }: ClockContext) {
  const store = createStore<ClockState>((set, get) => ({
    sample: null,
    getNowMs: () => Date.now() + (get().sample?.offsetMs ?? 0),
    async sampleRequest(sendRequest) {
      const sentAtMs = Date.now();
      const response = await sendRequest();
      const latest = createClockSample(
        sentAtMs,
        response.serverTimeMs,
        Date.now(),
      );
      const sample = selectClockSample(get().sample, latest);
      if (sample !== get().sample) set({ sample });
      return response;
    },
    async synchronize() {
      await get().sampleRequest(() => backend.call('getServerTime', {}));
      return get().getNowMs();
    },
  }));

  async function takeSamples() {
    const sampleCount = store.getState().sample ? 1 : INITIAL_SAMPLE_COUNT;
    for (let index = 0; index < sampleCount; index++) {
      if (!lifetime.hasEnded()) await store.getState().synchronize();
    }
  }

  function refreshClock() {
    if (device.isOnline.getValue() && device.isForeground.getValue()) {
      takeSamples().catch(logFailure('Sampling the server time'));
    }
  }

  refreshClock();
  lifetime.add(device.isOnline.subscribe(refreshClock));
  lifetime.add(device.isForeground.subscribe(refreshClock));
  return store;
}
