import { createElement } from 'react';
import { TextInput } from 'react-native';
import { interceptBack } from '@/services/device/interceptBack';
import { createEmitter } from '@/services/emitter';

function createSignal(initialValue) {
  const changes = createEmitter();
  let value = initialValue;
  return {
    getValue: () => value,
    subscribe: changes.subscribe,
    setValue(newValue) {
      value = newValue;
      changes.emit(value);
    },
  };
}

function createPermission(initialStatus) {
  let status = initialStatus;
  return {
    getStatus: async () => status,
    request: jest.fn(async () => {
      if (status === 'undetermined') status = 'granted';
      return status;
    }),
    setStatus: (newStatus) => (status = newStatus),
  };
}

/** `onChangeText` on this input picks a time. */
function TimePicker({ value, accessibilityLabel, onChange }) {
  return createElement(TextInput, {
    value,
    accessibilityLabel,
    onChangeText: onChange,
  });
}

/** An in-memory `Device` whose actions are Jest mocks. */
export function createFakeDevice({
  isOnline = true,
  language = 'en',
  microphone = 'granted',
  notifications = 'granted',
  signInProviders = [],
  storedItems = new Map(),
} = {}) {
  const links = createEmitter();
  let idCount = 0;
  return {
    platform: 'ios',
    storedItems,
    storage: {
      getItem: async (key) => storedItems.get(key) ?? null,
      setItem: async (key, value) => void storedItems.set(key, value),
      removeItem: async (key) => void storedItems.delete(key),
      getAllKeys: async () => [...storedItems.keys()],
    },
    isOnline: createSignal(isOnline),
    isForeground: createSignal(true),
    microphone: createPermission(microphone),
    notifications: {
      permission: createPermission(notifications),
      present: jest.fn(async () => {}),
      replaceScheduled: jest.fn(async () => {}),
      dismissAll: jest.fn(async () => {}),
      onOpen: createEmitter().subscribe,
    },
    signInProviders,
    getLanguage: () => language,
    getTimeZone: () => 'Asia/Tokyo',
    uses24HourClock: () => false,
    createId: () => `id-${++idCount}`,
    playChime: jest.fn(async () => {}),
    playHaptic: jest.fn(),
    announce: jest.fn(),
    setKeepAwake: jest.fn(),
    pickAvatar: jest.fn(async () => null),
    copyText: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    onLink: links.subscribe,
    openLink: links.emit,
    interceptBack,
    TimePicker,
    SheetTextInput: TextInput,
  };
}
