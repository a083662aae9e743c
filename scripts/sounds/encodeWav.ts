const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const SAMPLE_BYTES = 2;
const MAX_SAMPLE = 0x7fff;

/** Encodes samples from -1 to 1 as a mono 16-bit PCM WAV file. */
export function encodeWav(samples: Float64Array, sampleRateHz: number): Buffer {
  const file = Buffer.alloc(HEADER_BYTES + samples.length * SAMPLE_BYTES);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(FORMAT_CHUNK_BYTES, 16);
  file.writeUInt16LE(PCM_FORMAT, 20);
  file.writeUInt16LE(CHANNEL_COUNT, 22);
  file.writeUInt32LE(sampleRateHz, 24);
  file.writeUInt32LE(sampleRateHz * SAMPLE_BYTES, 28);
  file.writeUInt16LE(SAMPLE_BYTES, 32);
  file.writeUInt16LE(SAMPLE_BYTES * 8, 34);
  file.write('data', 36);
  file.writeUInt32LE(file.length - HEADER_BYTES, 40);
  samples.forEach((sample, index) => {
    file.writeInt16LE(Math.round(sample * MAX_SAMPLE), HEADER_BYTES + index * SAMPLE_BYTES);
  });
  return file;
}
