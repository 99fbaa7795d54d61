import * as z from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import {
  DEFAULT_FOCUS_SETTINGS,
  focusSettingsSchema,
  focusSignalSchema,
} from '@/domain/focusSettings';
import { type Language, languageSchema } from '@/domain/language';
import type { Device } from '@/services/device/Device';
import { createStoredValue } from '@/services/storedValue';

const preferencesSchema = z.object({
  /** Null follows the device. */
  languageChoice: languageSchema.nullable(),
  focusSignal: focusSignalSchema,
  lastFocusSettings: focusSettingsSchema,
});
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesState extends Preferences {
  isLoaded: boolean;
  /** The language in effect. */
  language: Language;
  updatePreferences(changes: Partial<Preferences>): void;
}

export type PreferencesStore = ReturnType<typeof createPreferencesStore>;

/** Preferences of this device, which outlast sign-out. */
export function createPreferencesStore(device: Device) {
  const storedPreferences = createStoredValue(
    device.storage,
    'engawa/preferences',
    preferencesSchema,
  );

  const store = createStore<PreferencesState>(() => ({
    isLoaded: false,
    language: device.getLanguage(),
    languageChoice: null,
    focusSignal: 'sound',
    lastFocusSettings: DEFAULT_FOCUS_SETTINGS,
    updatePreferences(changes) {
      applyChanges(changes);
      void storedPreferences.save(preferencesSchema.parse(store.getState()));
    },
  }));

  function applyChanges(changes: Partial<PreferencesState>) {
    const { languageChoice } = { ...store.getState(), ...changes };
    store.setState({
      ...changes,
      language: languageChoice ?? device.getLanguage(),
    });
  }

  void storedPreferences
    .load()
    .then((preferences) => applyChanges({ ...preferences, isLoaded: true }));
  // Android keeps the app running when the system language changes.
  device.isForeground.subscribe(() => applyChanges({}));
  return store;
}
