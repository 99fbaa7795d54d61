import { createEmitter } from '@/services/emitter';
import type { DeviceSignal } from './Device';

interface WritableSignal extends DeviceSignal {
  setValue(value: boolean): void;
}

export function createSignal(initialValue: boolean): WritableSignal {
  const emitter = createEmitter<boolean>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    subscribe: emitter.subscribe,
    setValue(value) {
      if (value === currentValue) return;
      currentValue = value;
      emitter.emit(value);
    },
  };
}
