// Synthesises assets/sounds/*.wav. Usage: npx tsx dev/scripts/generateSounds.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { getSoundFileName, SOUND_IDS, type SoundId } from '../../src/domain/reminders/sounds';

const OUTPUT_DIRECTORY = join(__dirname, '../../assets/sounds');
const SAMPLE_RATE = 22_050;
const DURATION_SECONDS = 2;
const FADE_OUT_SECONDS = 0.4;
const PEAK_AMPLITUDE = 0.8;
const ECHO = { delaySeconds: 0.13, gain: 0.18 };

interface Instrument {
  /** Pairs of frequency ratio and amplitude. Higher partials decay faster. */
  partials: [number, number][];
  attackSeconds: number;
  decaySeconds: number;
  /** The pitch approaches this multiple of the note's frequency. */
  glideRatio: number;
}

/** `notes` are pairs of start time in seconds and MIDI note number. */
// prettier-ignore
const SCORES: Record<SoundId, Instrument & { notes: [number, number][] }> = {
  chime: {
    partials: [[1, 1], [2.76, 0.3], [5.4, 0.1]],
    attackSeconds: 0.003, decaySeconds: 0.55, glideRatio: 1,
    notes: [[0, 81], [0.28, 88]],
  },
  marimba: {
    partials: [[1, 1], [4, 0.4], [9.2, 0.08]],
    attackSeconds: 0.002, decaySeconds: 0.2, glideRatio: 1,
    notes: [[0, 72], [0.15, 79], [0.3, 76], [0.52, 84]],
  },
  harp: {
    partials: [[1, 1], [2, 0.5], [3, 0.25], [4, 0.1]],
    attackSeconds: 0.004, decaySeconds: 0.45, glideRatio: 1,
    notes: [[0, 62], [0.08, 69], [0.16, 74], [0.24, 76], [0.32, 78], [0.42, 81], [0.56, 86]],
  },
  droplet: {
    partials: [[1, 1]],
    attackSeconds: 0.003, decaySeconds: 0.06, glideRatio: 2,
    notes: [[0, 74], [0.3, 79], [0.47, 83]],
  },
  sunrise: {
    partials: [[1, 1], [1.004, 0.6], [2, 0.3], [3, 0.1]],
    attackSeconds: 0.25, decaySeconds: 0.7, glideRatio: 1,
    notes: [[0, 65], [0.2, 72], [0.4, 79], [0.6, 81]],
  },
  birdsong: {
    partials: [[1, 1], [2, 0.05]],
    attackSeconds: 0.02, decaySeconds: 0.035, glideRatio: 1.4,
    notes: [[0, 96], [0.16, 96], [0.5, 100], [0.59, 98], [0.68, 100], [0.77, 98], [1, 101]],
  },
};

const GLIDE_SECONDS = 0.05;

function getNoteSample(instrument: Instrument, noteNumber: number, seconds: number): number {
  if (seconds < 0) return 0;
  const { partials, attackSeconds, decaySeconds, glideRatio } = instrument;
  // The integral of a pitch ratio that moves exponentially from 1 to `glideRatio`.
  const glidedSeconds =
    glideRatio * seconds -
    (glideRatio - 1) * GLIDE_SECONDS * (1 - Math.exp(-seconds / GLIDE_SECONDS));
  const phase = 2 * Math.PI * 440 * 2 ** ((noteNumber - 69) / 12) * glidedSeconds;
  const sample = partials.reduce(
    (sum, [ratio, amplitude]) =>
      sum + amplitude * Math.sin(ratio * phase) * Math.exp((-seconds * ratio) / decaySeconds),
    0,
  );
  return sample * Math.min(1, seconds / attackSeconds);
}

function renderSamples(soundId: SoundId): number[] {
  const score = SCORES[soundId];
  const getDrySample = (seconds: number) =>
    score.notes.reduce(
      (sum, [start, note]) => sum + getNoteSample(score, note, seconds - start),
      0,
    );
  return Array.from({ length: SAMPLE_RATE * DURATION_SECONDS }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const sample = getDrySample(seconds) + ECHO.gain * getDrySample(seconds - ECHO.delaySeconds);
    return sample * Math.min(1, (DURATION_SECONDS - seconds) / FADE_OUT_SECONDS);
  });
}

/** 16-bit mono linear PCM, which both platforms accept for notifications. */
function encodeWave(samples: number[]): Buffer {
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const pcm = Int16Array.from(samples, (sample) => (sample / peak) * PEAK_AMPLITUDE * 0x7fff);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + pcm.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(pcm.byteLength, 40);
  return Buffer.concat([header, Buffer.from(pcm.buffer)]);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const soundId of SOUND_IDS) {
  const path = join(OUTPUT_DIRECTORY, getSoundFileName(soundId));
  writeFileSync(path, encodeWave(renderSamples(soundId)));
}
