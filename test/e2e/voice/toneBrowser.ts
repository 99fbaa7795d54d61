import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { encodeWav } from '@/scripts/encodeWav';
import { getLaunchOptions } from '../support/browser';

export const SAMPLE_RATE_HZ = 48_000;
const AMPLITUDE = 0.4;
/** Noise suppression attenuates a steady tone, so it pulses at the rate of syllables. */
const PULSE_RATE_HZ = 4;

/** Returns one second of a tone, which Chromium loops. */
function synthesizeTone(toneHz: number) {
  return Array.from({ length: SAMPLE_RATE_HZ }, (_, index) => {
    const seconds = index / SAMPLE_RATE_HZ;
    const envelope = Math.sin(Math.PI * PULSE_RATE_HZ * seconds) ** 2;
    return AMPLITUDE * envelope * Math.sin(2 * Math.PI * toneHz * seconds);
  });
}

/** Launches a Chromium whose microphone plays `toneHz`, a multiple of 100, or else `samples`. */
export async function launchToneBrowser(
  toneHz: number,
  outputDirectory: string,
  samples = synthesizeTone(toneHz),
) {
  const wavPath = path.join(outputDirectory, `tone-${toneHz}.wav`);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(wavPath, encodeWav(samples, SAMPLE_RATE_HZ));
  return chromium.launch(
    getLaunchOptions([
      `--use-file-for-fake-audio-capture=${wavPath}`,
      // Without a capture, the candidates would be multicast DNS names.
      '--disable-features=WebRtcHideLocalIpsWithMdns',
    ]),
  );
}
