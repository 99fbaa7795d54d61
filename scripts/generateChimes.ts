// Synthesises the WAV files in assets/chimes: npm run assets:chimes
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Chime } from '@/services/device/Device';
import { encodeWav } from './encodeWav';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/chimes');
const SAMPLE_RATE_HZ = 22_050;
/** -6 dBFS, which leaves headroom for the call audio that a chime mixes with. */
const PEAK_AMPLITUDE = 0.5;
const ATTACK_SECONDS = 0.008;
const FADE_OUT_SECONDS = 0.4;

/** Upper partials decay faster, as in a struck metal bar. */
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decayRatio: 1 },
  { frequencyRatio: 2, gain: 0.25, decayRatio: 0.5 },
  { frequencyRatio: 4, gain: 0.08, decayRatio: 0.2 },
];

interface Melody {
  midiNotes: number[];
  noteIntervalSeconds: number;
  /** The time constant of the fundamental's exponential decay. */
  decaySeconds: number;
  durationSeconds: number;
}

const MELODIES: Record<Chime, Melody> = {
  // A slow descending fifth: D5, G4.
  work: {
    midiNotes: [74, 67],
    noteIntervalSeconds: 0.34,
    decaySeconds: 0.42,
    durationSeconds: 1.8,
  },
  // A quick ascending triad: G5, B5, D6.
  break: {
    midiNotes: [79, 83, 86],
    noteIntervalSeconds: 0.15,
    decaySeconds: 0.32,
    durationSeconds: 1.5,
  },
  // A longer phrase that resolves to the tonic: G4, D5, G5, B5, A5, G5.
  finish: {
    midiNotes: [67, 74, 79, 83, 81, 79],
    noteIntervalSeconds: 0.19,
    decaySeconds: 0.36,
    durationSeconds: 2.4,
  },
};

/** A raised-cosine ramp from 0 to 1 as `progress` goes from 0 to 1. */
function getRampGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

function getNoteSample(
  midiNote: number,
  seconds: number,
  decaySeconds: number,
): number {
  if (seconds < 0) return 0;
  const frequencyHz = 440 * 2 ** ((midiNote - 69) / 12);
  let sample = 0;
  for (const { frequencyRatio, gain, decayRatio } of PARTIALS) {
    const envelope = gain * Math.exp(-seconds / (decaySeconds * decayRatio));
    const phase = 2 * Math.PI * frequencyHz * frequencyRatio * seconds;
    sample += envelope * Math.sin(phase);
  }
  return sample * getRampGain(seconds / ATTACK_SECONDS);
}

function synthesizeMelody(melody: Melody): number[] {
  const sampleCount = Math.round(melody.durationSeconds * SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const seconds = sampleIndex / SAMPLE_RATE_HZ;
    let sample = 0;
    for (const [noteIndex, midiNote] of melody.midiNotes.entries()) {
      const noteSeconds = seconds - noteIndex * melody.noteIntervalSeconds;
      sample += getNoteSample(midiNote, noteSeconds, melody.decaySeconds);
    }
    const remainingSeconds = melody.durationSeconds - seconds;
    return sample * getRampGain(remainingSeconds / FADE_OUT_SECONDS);
  });
  const peak = Math.max(...samples.map(Math.abs));
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}

for (const [chime, melody] of Object.entries(MELODIES)) {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${chime}.wav`);
  writeFileSync(
    outputPath,
    encodeWav(synthesizeMelody(melody), SAMPLE_RATE_HZ),
  );
}
