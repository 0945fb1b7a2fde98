// Drives the real store and sagas through random steps and faults, and checks the invariants after
// each step. MODEL_STEP_COUNT and MODEL_SEED select a longer or another run.
import fc from 'fast-check';
import { createSimulation } from './alarmModel/simulation';
import { deviceArbitrary, runStep, stepArbitrary } from './alarmModel/steps';

// MAX_STEPS_PER_RUN steps never reach the real MAX_SCHEDULED_ALARMS.
jest.mock('../../src/constants/limits', () => ({
  ...jest.requireActual('../../src/constants/limits'),
  MAX_SCHEDULED_ALARMS: 8,
}));

const STEP_COUNT = Number(process.env.MODEL_STEP_COUNT ?? 8000);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const MAX_STEPS_PER_RUN = 100;
// Shrinking a failure can take minutes.
const TIMEOUT_MS = 600000 + STEP_COUNT * 50;

test(
  `the invariants hold for at least ${STEP_COUNT} steps from seed ${SEED}`,
  async () => {
    let stepCount = 0;
    const property = fc.asyncProperty(
      deviceArbitrary,
      fc.array(stepArbitrary, { maxLength: MAX_STEPS_PER_RUN, size: 'max' }),
      async (deviceOptions, steps) => {
        const simulation = await createSimulation(deviceOptions);
        try {
          for (const step of steps) {
            await runStep(simulation, step);
            stepCount += 1;
          }
        } finally {
          simulation.kill();
        }
      },
    );
    for (let batchIndex = 0; stepCount < STEP_COUNT; batchIndex += 1) {
      const seed = SEED * 100000 + batchIndex;
      await fc.assert(property, { seed, numRuns: 50, unbiased: true, includeErrorInReport: true });
    }
    expect(stepCount).toBeGreaterThanOrEqual(STEP_COUNT);
  },
  TIMEOUT_MS,
);
