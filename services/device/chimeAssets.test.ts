import { readFileSync } from 'node:fs';
import path from 'node:path';

const WAV_HEADER_BYTES = 44;

function readChime(chime) {
  const wav = readFileSync(
    path.join(__dirname, `../../assets/chimes/${chime}.wav`),
  );
  const samples = Array.from(
    { length: (wav.length - WAV_HEADER_BYTES) / 2 },
    (_, index) => wav.readInt16LE(WAV_HEADER_BYTES + index * 2) / 0x7fff,
  );
  return { samples, sampleRateHz: wav.readUInt32LE(24) };
}

const getPeak = (samples) => Math.max(...samples.map(Math.abs));
const getDifferences = (samples) =>
  samples.slice(1).map((sample, index) => sample - samples[index]);

describe.each(['work', 'break', 'finish'])('%s.wav', (chime) => {
  const { samples, sampleRateHz } = readChime(chime);

  test('peaks at -6 dBFS', () => {
    expect(getPeak(samples)).toBeCloseTo(0.5);
  });

  test('starts and ends in silence', () => {
    expect(
      getPeak([...samples.slice(0, 3), ...samples.slice(-100)]),
    ).toBeLessThan(0.001);
  });

  test('has no discontinuity', () => {
    // A step of height h has a second difference of h; these tones stay below 0.12.
    expect(getPeak(getDifferences(getDifferences(samples)))).toBeLessThan(0.12);
  });

  test('is shorter than 3 s', () => {
    expect(samples.length / sampleRateHz).toBeLessThan(3);
  });
});
