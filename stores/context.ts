import type { i18n as I18n } from 'i18next';
import type * as z from 'zod/v3';
import type { Device } from '@/services/device/Device';
import type { Backend, UserDatabase } from '@/services/firebase/Backend';
import type { PushGateway } from '@/services/push/PushGateway';
import type { StoredValue } from '@/services/storedValue';
import type { VoiceChannel } from '@/services/voice/VoiceChannel';
import type { Lifetime } from './lifetime';
import type { PreferencesStore } from './preferencesStore';

export interface Services {
  backend: Backend;
  voiceChannel: VoiceChannel;
  pushGateway: PushGateway;
  device: Device;
}

export interface AppContext extends Services {
  i18n: I18n;
  preferences: PreferencesStore;
}

/** What the stores of one signed-in user are built from. */
export interface UserContext extends AppContext {
  userId: string;
  database: UserDatabase;
  /** Ends at sign-out. */
  lifetime: Lifetime;
  /** A value on the device that belongs to this user and is removed at sign-out. */
  createUserValue<Value>(
    name: string,
    schema: z.ZodType<Value>,
  ): StoredValue<Value>;
}
