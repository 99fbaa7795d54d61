import { createEmitter, type Emitter } from '@/services/emitter';
import type { VoiceChannel, VoiceEvents } from './VoiceChannel';

export interface VoiceEventSource {
  on: VoiceChannel['on'];
  /** Emits `value` unless it equals the previous value of `eventName`. */
  publish<Name extends keyof VoiceEvents>(
    eventName: Name,
    value: VoiceEvents[Name],
  ): void;
  /** Emits empty `participants` and `speaking`, and forgets the last `status`. */
  reset(): void;
}

export function createVoiceEventSource(): VoiceEventSource {
  const emitters: { [Name in keyof VoiceEvents]: Emitter<VoiceEvents[Name]> } =
    {
      participants: createEmitter(),
      speaking: createEmitter(),
      status: createEmitter(),
    };
  const previousJson: Record<keyof VoiceEvents, string | null> = {
    participants: '{}',
    speaking: '[]',
    status: null,
  };

  const publish: VoiceEventSource['publish'] = (eventName, value) => {
    const json = JSON.stringify(value);
    if (json === previousJson[eventName]) return;
    previousJson[eventName] = json;
    emitters[eventName].emit(value);
  };

  return {
    on: (eventName, listener) => emitters[eventName].subscribe(listener),
    publish,
    reset() {
      publish('participants', {});
      publish('speaking', []);
      previousJson.status = null;
    },
  };
}
