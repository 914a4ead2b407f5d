import { TONE_END_SEC, TONE_FILE_DURATION_SEC } from '../../src/adapters/audio/toneTiming';
import type { Melody } from './melodies';

/** More than twice the highest second harmonic, 2.8 kHz. */
const SAMPLE_RATE_HZ = 8000;

/** Bluetooth hearing aids drop the start of a sound, and digital silence may not wake them. */
const LEAD_IN = { frequencyHz: 440, durationSec: 0.3, amplitude: 0.04 };
const NOTE_AMPLITUDE = 0.85;
const SECOND_HARMONIC_RATIO = 0.3;
const ATTACK_SEC = 0.01;

const WAV_HEADER_BYTES = 44;
/** 8-bit PCM is unsigned. */
const PCM_ZERO_LEVEL = 128;

function synthesizeNote({ frequencyHz, durationSec, amplitude }: typeof LEAD_IN): number[] {
  return Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, sampleIndex) => {
    const timeSec = sampleIndex / SAMPLE_RATE_HZ;
    const phase = 2 * Math.PI * frequencyHz * timeSec;
    const attackGain = Math.min(1, timeSec / ATTACK_SEC);
    const releaseGain = 1 - (timeSec / durationSec) ** 2;
    const waveform = Math.sin(phase) + SECOND_HARMONIC_RATIO * Math.sin(2 * phase);
    return amplitude * attackGain * releaseGain ** 2 * waveform;
  });
}

/** Returns samples from -1 to 1. */
export function synthesizeMelody({ frequenciesHz, noteDurationSec }: Melody): number[] {
  const notes = frequenciesHz.map((frequencyHz) => ({
    frequencyHz,
    durationSec: noteDurationSec,
    amplitude: NOTE_AMPLITUDE,
  }));
  const samples = [LEAD_IN, ...notes].flatMap(synthesizeNote);
  const durationSec = samples.length / SAMPLE_RATE_HZ;
  if (durationSec > TONE_END_SEC) {
    throw new RangeError(`durationSec must be at most ${TONE_END_SEC}, received ${durationSec}`);
  }
  return samples;
}

/** Encodes mono 8-bit PCM, padded with silence to `TONE_FILE_DURATION_SEC`. */
export function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(TONE_FILE_DURATION_SEC * SAMPLE_RATE_HZ, PCM_ZERO_LEVEL);
  data.set(samples.map((sample) => PCM_ZERO_LEVEL + Math.round(sample * (PCM_ZERO_LEVEL - 1))));

  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + data.length, 4); // Remaining size
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Format: PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ, 28); // Bytes per second
  header.writeUInt16LE(1, 32); // Bytes per frame
  header.writeUInt16LE(8, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}
