// The notes lie between 390 and 2,000 Hz, which a phone speaker reproduces well. `boostDb` is the gain
// that the limiter adds to bring the tones to a similar loudness.

/** A partial is `[frequency ratio, amplitude, decay time constant in seconds]`. */
function createInstrument(envelope, partials) {
  return {
    ...envelope,
    partials: partials.map(([ratio, amplitude, decaySec]) => ({ ratio, amplitude, decaySec })),
  };
}

/** Reads one step for each word of `pattern`. A step is a pitch, a chord ('C5+E5') or a rest ('.'). */
function createNotes(pattern, { stepSec, durationSec }) {
  return pattern.split(/\s+/).flatMap((step, index) => {
    const pitches = step === '.' ? [] : step.split('+');
    const gain = 1 / Math.sqrt(pitches.length);
    return pitches.map(pitch => ({ pitch, startSec: index * stepSec, durationSec, gain }));
  });
}

const chime = {
  loopSec: 4,
  boostDb: 5,
  instrument: createInstrument({ attackSec: 0.004, releaseSec: 0.15 }, [
    [1, 1, 0.5],
    [2, 0.4, 0.35],
    [2.76, 0.22, 0.2],
    [4.07, 0.14, 0.12],
    [5.4, 0.07, 0.06],
  ]),
  notes: createNotes('E6 C6 D6 G5 . G5 D6 E6 C6', { stepSec: 0.34, durationSec: 2.5 }),
};

const beacon = {
  loopSec: 2,
  boostDb: 1,
  instrument: createInstrument({ attackSec: 0.012, releaseSec: 0.06 }, [
    [1, 1, 0.9],
    [2, 0.18, 0.4],
    [3, 0.12, 0.3],
  ]),
  notes: createNotes('A5 E6 . A5 E6', { stepSec: 0.3, durationSec: 0.34 }),
};

const marimba = {
  loopSec: 4,
  boostDb: 7,
  instrument: createInstrument({ attackSec: 0.003, releaseSec: 0.1 }, [
    [1, 1, 0.16],
    [4, 0.45, 0.05],
    [9.9, 0.12, 0.015],
  ]),
  notes: createNotes('F5+C6 . A5 C6 . A5 D6 . C6 . A5+F6 . D5+A5 . F5 A5 . F5 C6 . A5 G5 F5+C6', {
    stepSec: 0.15,
    durationSec: 0.8,
  }),
};

const pulse = {
  loopSec: 1,
  boostDb: 0,
  instrument: createInstrument({ attackSec: 0.006, releaseSec: 0.03 }, [
    [1, 1],
    [2, 0.1],
    [3, 0.2],
  ]),
  notes: createNotes('B6 B6 B6 B6', { stepSec: 0.15, durationSec: 0.12 }),
};

const sunrise = {
  loopSec: 6,
  boostDb: 5,
  instrument: createInstrument({ attackSec: 0.22, releaseSec: 0.5 }, [
    [1, 1, 2],
    [1.004, 0.3, 2],
    [2, 0.4, 1.5],
    [3, 0.2, 1.2],
    [4, 0.08, 0.8],
  ]),
  notes: createNotes('A4+D5+F#5 B4+E5+G5 D5+F#5+A5 D5+G5+B5 F#5+A5+D6 A5+D6+F#6', {
    stepSec: 0.85,
    durationSec: 1.45,
  }),
};

const harp = {
  loopSec: 4,
  boostDb: 6,
  instrument: createInstrument({ attackSec: 0.005, releaseSec: 0.15 }, [
    [1, 1, 0.45],
    [2, 0.55, 0.25],
    [3, 0.3, 0.14],
    [4, 0.15, 0.09],
    [5, 0.08, 0.06],
  ]),
  notes: createNotes(
    'G4 B4 D5 E5 G5 B5 D6 E6 G6 . . . . . . . A4 C5 E5 G5 A5 C6 E6 G6 A6 . . G6+D6+B5',
    { stepSec: 0.11, durationSec: 2 },
  ),
};

module.exports = { chime, beacon, marimba, pulse, sunrise, harp };
