const { Buffer } = require('node:buffer');
const { SAMPLE_RATE, renderLoop } = require('./synthesis');

// An iOS notification plays its sound once and accepts less than 30 seconds. Every loop length
// divides this duration.
const TONE_DURATION_SEC = 24;
const BYTES_PER_SAMPLE = 2;
const PCM_FORMAT_TAG = 1;

function createMonoWavHeader(dataSize) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + dataSize, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(PCM_FORMAT_TAG, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataSize, 40);
  return header;
}

/** Returns the bytes of a mono 16-bit PCM wav file that repeats the loop of `score`. */
function createToneFile(score) {
  const loop = renderLoop(score);
  const data = Buffer.alloc(TONE_DURATION_SEC * SAMPLE_RATE * BYTES_PER_SAMPLE);
  for (let index = 0; index < TONE_DURATION_SEC * SAMPLE_RATE; index += 1) {
    data.writeInt16LE(Math.round(loop[index % loop.length] * 32767), index * BYTES_PER_SAMPLE);
  }
  return Buffer.concat([createMonoWavHeader(data.length), data]);
}

module.exports = { createToneFile };
