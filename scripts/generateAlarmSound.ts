/** Synthesises the anchor alarm: two alternating tones in the range where small speakers are loud. */
import { mkdirSync, writeFileSync } from 'node:fs';

const SAMPLE_RATE_HZ = 16_000;
/** iOS replaces a notification sound of more than 30 s with its default. */
const DURATION_SEC = 8;
const PULSE_SEC = 0.25;
const TONE_SEC = 0.21;
const FADE_SEC = 0.005;
const FREQUENCIES_HZ = [988, 1319];
const HEADER_SIZE = 44;

function getSample(timeSec: number): number {
  const frequencyHz = FREQUENCIES_HZ[Math.floor(timeSec / PULSE_SEC) % 2] ?? 0;
  const pulseTimeSec = timeSec % PULSE_SEC;
  const envelope = Math.max(
    0,
    Math.min(1, pulseTimeSec / FADE_SEC, (TONE_SEC - pulseTimeSec) / FADE_SEC),
  );
  const phase = 2 * Math.PI * frequencyHz * timeSec;
  return envelope * (Math.sin(phase) + Math.sin(3 * phase) / 3);
}

function encodeMonoWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(HEADER_SIZE);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_SIZE - 8 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per sample
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

const samples = Int16Array.from(
  { length: SAMPLE_RATE_HZ * DURATION_SEC },
  (_, index) => 32_767 * getSample(index / SAMPLE_RATE_HZ),
);
mkdirSync('assets/sounds', { recursive: true });
writeFileSync('assets/sounds/anchor_alarm.wav', encodeMonoWav(samples));
