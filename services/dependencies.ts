import type { Device } from './device/Device';
import type { FirebaseServices } from './firebase/FirebaseServices';
import type { PushGateway } from './push/PushGateway';
import type { VoiceChannel } from './voice/VoiceChannel';

/** What an entry point hands to `<App>`. */
export interface AppDependencies {
  firebase: FirebaseServices;
  voiceChannel: VoiceChannel;
  pushGateway: PushGateway;
  device: Device;
}
