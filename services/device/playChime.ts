import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import { SECOND_MS } from '@/domain/time';
import type { Chime } from './Device';

const CHIME_ASSETS: Record<Chime, number> = {
  work: require('@/assets/chimes/work.wav'),
  break: require('@/assets/chimes/break.wav'),
  finish: require('@/assets/chimes/finish.wav'),
};
const START_TIMEOUT_MS = 3 * SECOND_MS;
/** Longer than the longest chime. */
const RELEASE_DELAY_MS = 4 * SECOND_MS;

/** `play()` returns normally when the OS refuses playback; only a status event confirms it. */
function startPlayback(player: AudioPlayer): Promise<void> {
  let timeout: ReturnType<typeof setTimeout>;
  return new Promise<void>((resolve, reject) => {
    timeout = setTimeout(() => {
      reject(new Error(`Chime did not start within ${START_TIMEOUT_MS} ms`));
    }, START_TIMEOUT_MS);
    player.addListener('playbackStatusUpdate', ({ playing, error }) => {
      if (error) reject(new Error(`Chime playback failed: ${error}`));
      else if (playing) resolve();
    });
    player.play();
  }).finally(() => clearTimeout(timeout));
}

export async function playChime(chime: Chime): Promise<void> {
  // Without the option, iOS deactivates the audio session after the chime and cuts the call.
  const player = createAudioPlayer(CHIME_ASSETS[chime], {
    keepAudioSessionActive: true,
  });
  try {
    await startPlayback(player);
  } catch (error) {
    player.release();
    throw error;
  }
  setTimeout(() => player.release(), RELEASE_DELAY_MS);
}
