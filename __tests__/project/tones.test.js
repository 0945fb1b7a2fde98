import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { SYSTEM_SOUNDS } from '../../src/constants/systemSounds';

const TONES_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');
const GENERATOR_PATH = path.resolve(__dirname, '../../scripts/tones/generate.js');
const HEADER_SIZE = 44;
const FULL_SCALE = 32768;
const { abs, max } = Math;

function decodeSamples(file) {
  const data = Uint8Array.from(file.subarray(HEADER_SIZE));
  return new Int16Array(data.buffer);
}

const toDecibels = amplitude => 20 * Math.log10(amplitude / FULL_SCALE);
const getPeak = samples => samples.reduce((peak, sample) => max(peak, abs(sample)), 0);
const getRms = samples =>
  Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);

test('the directory holds exactly the system sounds', () => {
  const expectedFileNames = SYSTEM_SOUNDS.map(sound => sound.fileUri).sort();
  expect(fs.readdirSync(TONES_DIRECTORY).sort()).toEqual(expectedFileNames);
});

test('the generator reproduces the committed files', () => {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tones-'));
  execFileSync(process.execPath, [GENERATOR_PATH, outputDirectory]);
  const changedFileNames = fs.readdirSync(TONES_DIRECTORY).filter(fileName => {
    const readFile = directory => fs.readFileSync(path.join(directory, fileName));
    return !readFile(outputDirectory).equals(readFile(TONES_DIRECTORY));
  });
  fs.rmSync(outputDirectory, { recursive: true });
  expect(changedFileNames).toEqual([]);
});

describe.each(SYSTEM_SOUNDS)('$fileUri', ({ fileUri, durationSec }) => {
  const file = fs.readFileSync(path.join(TONES_DIRECTORY, fileUri));
  const sampleRate = file.readUInt32LE(24);
  const samples = decodeSamples(file);

  test('is a mono 16-bit PCM wav file', () => {
    expect({
      container: file.toString('ascii', 8, 12),
      formatTag: file.readUInt16LE(20),
      channelCount: file.readUInt16LE(22),
      bitDepth: file.readUInt16LE(34),
    }).toEqual({ container: 'WAVE', formatTag: 1, channelCount: 1, bitDepth: 16 });
  });

  test('has the declared duration, which iOS accepts', () => {
    expect(samples.length / sampleRate).toBe(durationSec);
    expect(durationSec).toBeLessThan(30);
  });

  test('is loud without clipping', () => {
    expect(toDecibels(getRms(samples))).toBeGreaterThan(-12);
    expect(toDecibels(getPeak(samples))).toBeLessThan(-1);
  });

  test('is audible within a quarter of a second', () => {
    expect(toDecibels(getPeak(samples.subarray(0, sampleRate / 4)))).toBeGreaterThan(-6);
  });

  test('is silent on both sides of the loop point', () => {
    const boundarySamples = [...samples.subarray(-16), ...samples.subarray(0, 2)];
    expect(toDecibels(getPeak(boundarySamples))).toBeLessThan(-50);
  });
});
