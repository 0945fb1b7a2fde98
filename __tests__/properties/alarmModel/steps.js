// One step is a command, an optional fault during it, and the check of the invariants.
import fc from 'fast-check';
import { syncRequested } from '../../../src/store/calendars/actions';
import { CALENDAR_COMMANDS } from './calendarCommands';
import { DEVICE_COMMANDS, openApp } from './deviceCommands';
import { EDIT_COMMANDS } from './editCommands';
import {
  assertConfirmedChangesStored,
  assertDueAlarmsRing,
  assertFiringsAllowed,
  assertTriggersMatch,
  recordDueAlarms,
} from './invariants';
import { LIST_COMMANDS } from './listCommands';
import { assertSilencedMeetingsStaySilent } from './meetingInvariants';
import {
  applyElapsedTime,
  attributeAlarms,
  markUnidentifiableMeetings,
  recordAlarmsBeforeRing,
} from './meetings';
import { READ_COMMANDS } from './readCommands';
import { RESPONSE_COMMANDS } from './responseCommands';
import { allowRingingAgain } from './rows';
import { SNOOZE_COMMANDS } from './snoozeCommands';
import { SYNC_COMMANDS, syncNow } from './syncCommands';

const USER_COMMANDS = {
  ...EDIT_COMMANDS,
  ...LIST_COMMANDS,
  ...RESPONSE_COMMANDS,
  ...SNOOZE_COMMANDS,
};
const SYNCED_COMMANDS = {
  ...EDIT_COMMANDS,
  ...LIST_COMMANDS,
  ...CALENDAR_COMMANDS,
  ...READ_COMMANDS,
};
const COMMANDS = {
  ...USER_COMMANDS,
  ...CALENDAR_COMMANDS,
  ...READ_COMMANDS,
  ...SYNC_COMMANDS,
  ...DEVICE_COMMANDS,
};

const commandArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, { weight, parameters }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), ...parameters }),
  })),
);

const faultArbitrary = fc.record({
  type: fc.constantFrom('failure', 'deathBefore', 'deathAfter'),
  callIndex: fc.nat(18),
});

export const stepArbitrary = fc.record({
  command: commandArbitrary,
  fault: fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, faultArbitrary),
  overlapsSync: fc.constantFrom(false, false, false, true),
  syncsAfter: fc.boolean(),
});

export const deviceArbitrary = fc.record({
  platform: fc.constantFrom('android', 'ios', 'iosLegacy'),
  systemLimit: fc.constantFrom(null, 4),
});

async function checkInvariants(simulation) {
  await simulation.waitUntilIdle();
  const storedAlarms = simulation.getStoredAlarms();
  attributeAlarms(simulation, storedAlarms);
  applyElapsedTime(simulation);
  markUnidentifiableMeetings(simulation);
  assertFiringsAllowed(simulation, storedAlarms);
  recordAlarmsBeforeRing(simulation, storedAlarms);
  recordDueAlarms(simulation, storedAlarms);
  assertConfirmedChangesStored(simulation, storedAlarms);
  assertSilencedMeetingsStaySilent(simulation, storedAlarms);
  const isPermitted = (await simulation.device.alarmScheduler.getPermission()) === 'granted';
  if (simulation.model.isReconciled && isPermitted) {
    await assertTriggersMatch(simulation, storedAlarms);
    assertDueAlarmsRing(simulation, storedAlarms);
  }
}

export async function runStep(simulation, step) {
  const { name, ...parameters } = step.command;
  simulation.setFault(null);
  if (!simulation.isRunning() && !COMMANDS[name].runsWithoutProcess) {
    await openApp(simulation);
    await checkInvariants(simulation);
  }
  simulation.setFault(step.fault);
  simulation.overlapsSync = step.overlapsSync && name in USER_COMMANDS && simulation.isRunning();
  if (simulation.overlapsSync) {
    simulation.dispatch(syncRequested());
  }
  const alerts = simulation.system.getAlerts();
  await COMMANDS[name].run(simulation, parameters);
  if (simulation.hasFaulted && name in USER_COMMANDS) {
    // Silencing precedes the write, so a process that dies in between has no record of the press.
    allowRingingAgain(simulation, alerts);
  }
  await checkInvariants(simulation);
  if (step.syncsAfter && name in SYNCED_COMMANDS && simulation.isRunning()) {
    await syncNow(simulation);
    await checkInvariants(simulation);
  }
}
