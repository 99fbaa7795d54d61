import { Linking } from 'react-native';
import type { Emitter } from '@/services/emitter';
import { createBufferedEmitter } from './createBufferedEmitter';

/** Emits each URL that opens the app, starting with the launch URL. */
export function createLinkEmitter(): Emitter<string> {
  const emitter = createBufferedEmitter();
  Linking.addEventListener('url', ({ url }) => emitter.emit(url));
  void Linking.getInitialURL().then((url) => {
    if (url) emitter.emit(url);
  });
  return emitter;
}
