// A meeting moves after the user has tapped Ring at start. Independent steps rarely get this far.
import assert from 'node:assert/strict';
import { DAY_MS } from '../../../src/constants/time';
import { selectRingingAlerts } from '../../../src/store/alert/selectors';
import { getFireTime, isPending, isScheduled, isStartSnooze } from './alarmStates';
import { indexArbitrary, pickItem } from './arbitraries';
import { moveMeeting, startArbitrary } from './calendarCommands';
import { isAtCapacity } from './invariants';
import { findMeeting, publishRows } from './meetings';
import { pressButton } from './responseCommands';
import { isLateAlarm, isSyncable, listTimings, readSettings } from './ringTimes';
import { syncNow } from './syncCommands';

const listAlarms = (simulation, meeting) =>
  simulation.getStoredAlarms().filter(alarm => findMeeting(simulation, alarm) === meeting);

/** A meeting that is still ahead rings for its new start, and gets no late alarm beside its snooze. */
function assertSnoozeFollowed(simulation, meeting, alarmsBefore) {
  const settings = readSettings(simulation);
  const startTime = Date.parse(meeting.start);
  const alarms = listAlarms(simulation, meeting);
  const mustRing =
    isSyncable(meeting, settings) &&
    listTimings(meeting, settings).length > 0 &&
    startTime > Math.max(settings.now, settings.pauseEnd) &&
    startTime < settings.now + 60 * DAY_MS &&
    !isAtCapacity(simulation.getStoredAlarms());
  const willRing = alarm => isPending(alarm) || isScheduled(alarm) || alarm.state === 'alerting';
  assert(!mustRing || alarms.some(willRing), `${meeting.key} lost its ring at the start`);
  const isNewLateAlarm = alarm =>
    isLateAlarm(simulation, alarm) && !alarmsBefore.some(({ id }) => id === alarm.id);
  const ringsTwice = alarms.some(isStartSnooze) && alarms.some(isNewLateAlarm);
  assert(!ringsTwice, `${meeting.key} has a late alarm beside its snooze`);
}

const isBeforeMeeting = (simulation, alarm) =>
  findMeeting(simulation, alarm) && alarm.fireAt < alarm.sourceStartAt;

function advanceToAlert(simulation, { index }) {
  const delays = simulation
    .getStoredAlarms()
    .filter(alarm => isScheduled(alarm) && isBeforeMeeting(simulation, alarm))
    .map(alarm => getFireTime(alarm) - simulation.getTime())
    .filter(delay => delay > 0 && delay < DAY_MS);
  simulation.device.clock.controls.advance(pickItem(delays, index) ?? 0);
}

async function snoozeAndMoveMeeting(simulation, { index, minutes }) {
  const alerts = simulation.select(selectRingingAlerts);
  const alarm = pickItem(
    alerts.filter(alert => isBeforeMeeting(simulation, alert)),
    index,
  );
  await pressButton(simulation, alarm, 'ringAtStart');
  const alarmsBefore = simulation.getStoredAlarms();
  if (alarmsBefore.some(other => other.id === alarm?.id && isStartSnooze(other))) {
    const meeting = findMeeting(simulation, alarm);
    moveMeeting(simulation, meeting, { minutes });
    publishRows(simulation);
    if ((await syncNow(simulation)) && !meeting.isIndeterminate) {
      assertSnoozeFollowed(simulation, meeting, alarmsBefore);
    }
  }
}

export const SNOOZE_COMMANDS = {
  advanceToAlert: { weight: 4, parameters: { index: indexArbitrary }, run: advanceToAlert },
  snoozeAndMoveMeeting: {
    weight: 6,
    parameters: { index: indexArbitrary, minutes: startArbitrary },
    run: snoozeAndMoveMeeting,
  },
};
