// Additive synthesis of one loop, with no random input, so that every run writes the same bytes.
const SAMPLE_RATE = 16000;
// A partial above this frequency would alias.
const MAX_FREQUENCY_HZ = 0.45 * SAMPLE_RATE;
const PEAK_AMPLITUDE = 10 ** (-1.5 / 20);

const SEMITONES_FROM_A = { C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2 };

/** Converts a pitch such as 'E5' or 'F#6' to hertz. */
function getFrequency(pitch) {
  const [, letter, sharp, octave] = pitch.match(/^([A-G])(#?)(\d)$/);
  return 440 * 2 ** ((SEMITONES_FROM_A[letter] + sharp.length) / 12 + (octave - 4));
}

/** Rises smoothly from 0 at `progress` 0 to 1 at `progress` 1. */
function getFadeGain(progress) {
  return Math.sin((Math.PI / 2) * Math.min(Math.max(progress, 0), 1)) ** 2;
}

/** Adds a note to `samples`. The note fades out before the loop ends, so the loop has no click. */
function addNote(samples, instrument, { pitch, startSec, durationSec, gain }) {
  const { attackSec, releaseSec, partials } = instrument;
  const frequency = getFrequency(pitch);
  const audiblePartials = partials.filter(({ ratio }) => ratio * frequency < MAX_FREQUENCY_HZ);
  const startIndex = Math.round(startSec * SAMPLE_RATE);
  const sampleCount = Math.min(Math.round(durationSec * SAMPLE_RATE), samples.length - startIndex);

  for (let index = 0; index < sampleCount; index += 1) {
    const time = index / SAMPLE_RATE;
    const remainingSec = (sampleCount - index) / SAMPLE_RATE;
    const envelope = gain * getFadeGain(time / attackSec) * getFadeGain(remainingSec / releaseSec);
    for (const { ratio, amplitude, decaySec = Infinity } of audiblePartials) {
      const wave = Math.sin(2 * Math.PI * ratio * frequency * time);
      samples[startIndex + index] += envelope * amplitude * Math.exp(-time / decaySec) * wave;
    }
  }
}

const getMaximum = (first, second) => Math.max(first, second);

/**
 * Lowers the gain around each peak above `threshold`. The gain changes over several milliseconds,
 * so the tone gets louder after normalization without the distortion of clipping.
 */
function limitPeaks(samples, threshold) {
  const radius = Math.round(0.008 * SAMPLE_RATE);
  const getWindow = (values, index) => values.subarray(Math.max(index - radius, 0), index + radius);
  const magnitudes = samples.map(Math.abs);
  const gains = magnitudes.map(
    (_, index) => threshold / getWindow(magnitudes, index).reduce(getMaximum, threshold),
  );
  return samples.map((sample, index) => {
    const window = getWindow(gains, index);
    return (sample * window.reduce((sum, gain) => sum + gain)) / window.length;
  });
}

function scaleToPeak(samples, peakAmplitude) {
  const peak = samples.map(Math.abs).reduce(getMaximum);
  return samples.map(sample => (sample * peakAmplitude) / peak);
}

/** Returns one loop of `score` as samples between -1 and 1. */
function renderLoop({ loopSec, instrument, notes, boostDb }) {
  const samples = new Float64Array(loopSec * SAMPLE_RATE);
  notes.forEach(note => addNote(samples, instrument, note));
  const limited = limitPeaks(scaleToPeak(samples, 1), 10 ** (-boostDb / 20));
  return scaleToPeak(limited, PEAK_AMPLITUDE);
}

module.exports = { SAMPLE_RATE, renderLoop };
