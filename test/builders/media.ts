import sharp from 'sharp';

const WAV_HEADER_BYTES = 44;
const WAV_SAMPLE_RATE_HZ = 8000;

/** A plain-coloured image, ready to be encoded in any format. */
export function buildImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } }).jpeg();
}

/** A mono, 8-bit WAV file. `getAmplitude` returns -1 to 1; the default is silence. */
export function buildWav(durationS: number, getAmplitude: (timeS: number) => number = () => 0) {
  const sampleCount = Math.round(durationS * WAV_SAMPLE_RATE_HZ);
  const file = Buffer.alloc(WAV_HEADER_BYTES + sampleCount);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Length of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channel count
  file.writeUInt32LE(WAV_SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(WAV_SAMPLE_RATE_HZ, 28); // Bytes per second
  file.writeUInt16LE(1, 32); // Bytes per sample
  file.writeUInt16LE(8, 34); // Bits per sample
  file.write('data', 36);
  file.writeUInt32LE(sampleCount, 40);
  for (let index = 0; index < sampleCount; index += 1) {
    file[WAV_HEADER_BYTES + index] = 128 + 127 * getAmplitude(index / WAV_SAMPLE_RATE_HZ);
  }
  return file;
}
