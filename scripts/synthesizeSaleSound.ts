// Writes assets/sale.wav: three rising strikes of a small bell. Run it with `npx tsx`.
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 44_100;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const DURATION_SECONDS = 1.5;
const ATTACK_SECONDS = 0.002;
const FADE_OUT_SECONDS = 0.3;
const PEAK_AMPLITUDE = 0.85 * 0x7fff;

const STRIKES = [
  { startSeconds: 0, frequencyHz: 1174.66, gain: 0.55, decaySeconds: 0.16 },
  { startSeconds: 0.09, frequencyHz: 1567.98, gain: 0.65, decaySeconds: 0.2 },
  { startSeconds: 0.22, frequencyHz: 2349.32, gain: 1, decaySeconds: 0.36 },
];

// Struck metal has inharmonic partials, and the higher ones decay faster. The detuned one beats.
const PARTIALS = [
  { frequencyRatio: 1, gain: 1 },
  { frequencyRatio: 1.003, gain: 0.35 },
  { frequencyRatio: 2.32, gain: 0.3 },
  { frequencyRatio: 4.25, gain: 0.12 },
];

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getStrikeAmplitude(strike: (typeof STRIKES)[number], timeSeconds: number): number {
  const elapsedSeconds = timeSeconds - strike.startSeconds;
  if (elapsedSeconds < 0) return 0;
  const partialAmplitudes = PARTIALS.map(
    ({ frequencyRatio, gain }) =>
      gain *
      Math.exp((-elapsedSeconds * frequencyRatio) / strike.decaySeconds) *
      Math.sin(2 * Math.PI * strike.frequencyHz * frequencyRatio * elapsedSeconds),
  );
  return strike.gain * Math.min(1, elapsedSeconds / ATTACK_SECONDS) * sumValues(partialAmplitudes);
}

function synthesizeSamples(): number[] {
  const samples = Array.from({ length: DURATION_SECONDS * SAMPLE_RATE_HZ }, (_, index) => {
    const timeSeconds = index / SAMPLE_RATE_HZ;
    const fadeGain = Math.min(1, (DURATION_SECONDS - timeSeconds) / FADE_OUT_SECONDS);
    return fadeGain * sumValues(STRIKES.map((strike) => getStrikeAmplitude(strike, timeSeconds)));
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => Math.round((sample / peak) * PEAK_AMPLITUDE));
}

/** Mono 16-bit linear PCM, which iOS and Android both accept as a notification sound. */
function encodeWav(samples: number[]): Buffer {
  const file = Buffer.alloc(WAV_HEADER_BYTES + samples.length * BYTES_PER_SAMPLE);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // format chunk size
  file.writeUInt16LE(1, 20); // linear PCM
  file.writeUInt16LE(1, 22); // channel count
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  file.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  file.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - WAV_HEADER_BYTES, 40);
  for (const [index, sample] of samples.entries()) {
    file.writeInt16LE(sample, WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE);
  }
  return file;
}

writeFileSync('assets/sale.wav', encodeWav(synthesizeSamples()));
