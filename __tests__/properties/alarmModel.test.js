// Drives the real store and sagas through random steps and faults, and checks the invariants after
// each step. MODEL_STEP_COUNT and MODEL_SEED select a longer or another run.
import fc from 'fast-check';
import { syncRequested } from '../../src/store/calendars/actions';
import { CALENDAR_COMMANDS } from './alarmModel/calendarCommands';
import { DEVICE_COMMANDS, openApp } from './alarmModel/deviceCommands';
import { EDIT_COMMANDS } from './alarmModel/editCommands';
import {
  assertConfirmedChangesStored,
  assertDeletedAlertsStayDeleted,
  assertFiringsAllowed,
  assertTriggersMatch,
} from './alarmModel/invariants';
import { RESPONSE_COMMANDS } from './alarmModel/responseCommands';
import { createSimulation } from './alarmModel/simulation';

// MAX_STEPS_PER_RUN steps never reach the real MAX_SCHEDULED_ALARMS.
jest.mock('../../src/constants/limits', () => ({
  ...jest.requireActual('../../src/constants/limits'),
  MAX_SCHEDULED_ALARMS: 6,
}));

const STEP_COUNT = Number(process.env.MODEL_STEP_COUNT ?? 8000);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const MAX_STEPS_PER_RUN = 100;
const TIMEOUT_MS = 60000 + STEP_COUNT * 20;
const USER_COMMANDS = { ...EDIT_COMMANDS, ...RESPONSE_COMMANDS };
const COMMANDS = { ...USER_COMMANDS, ...CALENDAR_COMMANDS, ...DEVICE_COMMANDS };

const commandArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight, parameters }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), ...parameters }),
  })),
);

const faultArbitrary = fc.record({
  type: fc.constantFrom('failure', 'deathBefore', 'deathAfter'),
  callIndex: fc.nat(14),
});

const stepArbitrary = fc.record({
  command: commandArbitrary,
  fault: fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, faultArbitrary),
  overlapsSync: fc.constantFrom(false, false, false, true),
});

const deviceArbitrary = fc.record({
  platform: fc.constantFrom('android', 'ios', 'iosLegacy'),
  systemLimit: fc.constantFrom(null, 4),
});

async function runStep(simulation, { command: { name, ...parameters }, fault, overlapsSync }) {
  simulation.setFault(null);
  if (!simulation.isRunning() && !COMMANDS[name].runsWithoutProcess) {
    await openApp(simulation);
  }
  simulation.setFault(fault);
  if (overlapsSync && name in USER_COMMANDS && simulation.isRunning()) {
    simulation.dispatch(syncRequested());
  }
  await COMMANDS[name].run(simulation, parameters);
  await simulation.waitUntilIdle();

  const storedAlarms = simulation.getStoredAlarms();
  assertFiringsAllowed(simulation);
  assertConfirmedChangesStored(simulation, storedAlarms);
  assertDeletedAlertsStayDeleted(simulation, storedAlarms);
  const isPermitted = (await simulation.device.alarmScheduler.getPermission()) === 'granted';
  if (simulation.model.isReconciled && isPermitted) {
    await assertTriggersMatch(simulation, storedAlarms);
  }
}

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
