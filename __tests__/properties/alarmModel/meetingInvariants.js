// After a successful sync, the alarms of each meeting are those that it should have.
import assert from 'node:assert/strict';
import { DAY_MS, MINUTE_MS } from '../../../src/constants/time';
import { selectAlarmEvent, selectAlarmStatus } from '../../../src/store/events/selectors';
import {
  getFireTime,
  getFiringKey,
  isEvictable,
  isPending,
  isScheduled,
  isStartSnooze,
  isSynced,
  isUnfired,
} from './alarmStates';
import { wasPlannedAtCapacity } from './invariants';
import {
  findMeeting,
  isFixed,
  isAllDay,
  isInReadRange,
  READ_AFTER_MS,
  READ_BEFORE_MS,
} from './meetings';
import {
  getFixedOffset,
  getRingTime,
  isNight,
  isSyncable,
  isTimingAhead,
  listEnabledCalendars,
  listTimings,
  readSettings,
} from './ringTimes';
import { TIME_ZONES } from './simulation';

const WINDOW_MS = 60 * DAY_MS;

/** A fixed time that has passed may follow a move as the lead time that it had. */
function listAllowedTimes({ id, fireAt }, meeting, settings) {
  const { start, rungStarts } = meeting;
  const timings = listTimings(meeting, settings).flatMap(timing =>
    timing.hasPassed ? [timing, ...TIME_ZONES.map(zone => getFixedOffset(timing, zone))] : timing,
  );
  const times = timings.map(timing => getRingTime(start, timing, settings.timeZone));
  const hasMissedTime = times.some(time => time <= Math.max(settings.now, settings.pauseEnd));
  const lateTimes = [Date.parse(start) - MINUTE_MS, Date.parse(start), ...meeting.moveSyncTimes];
  if (hasMissedTime && isAllDay(meeting)) {
    // An alarm whose time has passed in the new zone stays at its time in the previous one.
    return TIME_ZONES.flatMap(zone => timings.map(timing => getRingTime(start, timing, zone)));
  }
  // A meeting that has rung gets no late alarm, but keeps one that it had.
  const canBeLate = !rungStarts.has(start) || meeting.keysBeforeRing.has(getFiringKey(id, fireAt));
  return hasMissedTime && canBeLate ? [...times, ...lateTimes] : times;
}

function assertNightRule(alarm, meeting, { timeZone }, status) {
  const shouldMute =
    isSynced(alarm) &&
    meeting.isUnanswered &&
    !meeting.choices.isNightAllowed &&
    !alarm.userEdited &&
    isNight(getFireTime(alarm), timeZone);
  assert.equal(alarm.state === 'muted', shouldMute, `Night rule for ${meeting.key}`);
  assert.equal(status === 'notAccepted', shouldMute, `Night status for ${meeting.key}`);
}

function assertAlarmAllowed(simulation, alarm, meeting, settings) {
  const name = `Alarm at ${alarm.fireAt} of ${meeting.key}`;
  const status = simulation.select(selectAlarmStatus, alarm.id);
  if (isSynced(alarm)) {
    assert(isSyncable(meeting, settings), `${name} outlives its meeting, calendar or series`);
    const isPaused = getFireTime(alarm) < settings.pauseEnd && !alarm.userEdited;
    assert(!isPaused, `${name} rings during the pause`);
  } else if (meeting.status !== 'confirmed') {
    assert.equal(status, 'eventRemoved', `${name} does not say that its meeting is gone`);
    return;
  }
  assert(
    listAllowedTimes(alarm, meeting, settings).includes(getFireTime(alarm)),
    `${name} has a time that the meeting does not ring at`,
  );
  assertNightRule(alarm, meeting, settings, status);
  const { title, link, choices } = meeting;
  assert.deepEqual(
    { title: alarm.title, link: alarm.link, soundId: alarm.soundId },
    { title, link, soundId: null, ...choices.editedFields },
    `${name} has the wrong content`,
  );
}

/** A missed alarm counts, because its row says so, unless a wrong clock skipped it. */
const hasFired = (alarm, now) =>
  !isPending(alarm) &&
  (!['missed', 'cancelled'].includes(alarm.state) || alarm.alertedAt || getFireTime(alarm) <= now);

function assertMeetingRings(meeting, alarms, settings, capacityCutoff) {
  const { key, start, choices } = meeting;
  const { now, timeZone } = settings;
  const earliestTime = choices.isImported ? now + 1 : Math.max(now + 1, settings.pauseEnd);
  const isInWindow = time => time <= now + WINDOW_MS && time < capacityCutoff;
  const isAhead = timing => isTimingAhead(meeting, timing, settings);
  const timings = listTimings(meeting, settings);
  const times = timings.map(timing => getRingTime(start, timing, timeZone));
  const firedAlarms = alarms.filter(alarm => hasFired(alarm, now));

  timings.forEach((timing, index) => {
    const hasAlarm =
      [...alarms.filter(isPending), ...firedAlarms].map(getFireTime).includes(times[index]) ||
      firedAlarms.some(
        alarm => alarm.sourceStartAt === start && alarm.sourceAlertOffsetMin === timing,
      );
    assert(
      hasAlarm || timing.hasPassed || !isAhead(timing) || !isInWindow(times[index]),
      `${key} has no alarm at ${new Date(times[index]).toISOString()}`,
    );
  });

  const haveAllPassed = timings.length > 0 && !timings.some(isAhead);
  const startTime = Date.parse(start);
  if (haveAllPassed && !isAllDay(meeting) && startTime >= earliestTime && isInWindow(startTime)) {
    const hasRung = firedAlarms.some(
      alarm => alarm.sourceStartAt >= start || (alarm.userEdited && timings.some(isFixed)),
    );
    assert(hasRung || alarms.some(isPending), `${key} is ahead, has not rung and will not ring`);
  }
}

/** Returns the time from which the capacity may leave an alarm out. */
function getCapacityCutoff(alarms, now) {
  return wasPlannedAtCapacity(alarms, now)
    ? Math.max(0, ...alarms.filter(isEvictable).map(getFireTime))
    : Infinity;
}

/** Sync no longer reads an event that started days ago. A snooze keeps the start that it rang for. */
function isStillRead(simulation, alarm, now) {
  const { startAt = alarm.sourceStartAt } = simulation.select(selectAlarmEvent, alarm.id) ?? {};
  return [startAt, alarm.sourceStartAt].every(start => Date.parse(start) >= now - READ_BEFORE_MS);
}

/** Call it after a sync that read every enabled calendar. */
export function assertAlarmsMatchMeetings(simulation, storedAlarms) {
  const settings = readSettings(simulation);
  const { now } = settings;
  const capacityCutoff = getCapacityCutoff(storedAlarms, now);
  // An occurrence has no lookup by id, so one that sync does not list counts as deleted until it does.
  const isCheckable = meeting =>
    !meeting.isIndeterminate &&
    (meeting.seriesTitle === null || Date.parse(meeting.start) < now + READ_AFTER_MS);
  for (const meeting of simulation.model.meetings.filter(isCheckable)) {
    const alarms = storedAlarms.filter(alarm => findMeeting(simulation, alarm) === meeting);
    const followedAlarms = alarms.filter(
      alarm => getFireTime(alarm) > now && isStillRead(simulation, alarm, now),
    );
    followedAlarms
      .filter(isPending)
      .forEach(alarm => assertAlarmAllowed(simulation, alarm, meeting, settings));
    const isGone = meeting.status !== 'confirmed';
    if (isGone && listEnabledCalendars(meeting, settings).length === meeting.calendarIds.length) {
      const isSnoozed = alarm => isSynced(alarm) && isScheduled(alarm) && !isUnfired(alarm);
      assert(!followedAlarms.some(isSnoozed), `The snooze of ${meeting.key} outlives it`);
    }
    if (meeting.choices.isImported ? !isGone : isSyncable(meeting, settings)) {
      for (const { fireAt } of followedAlarms.filter(isStartSnooze)) {
        assert.equal(
          fireAt,
          meeting.start,
          `${meeting.key} rings at a start that it no longer has`,
        );
      }
      assertMeetingRings(meeting, alarms, settings, capacityCutoff);
    }
  }
}

/** Records that the app now knows the current rows and start of each listed meeting. */
export function markMeetingsSynced(simulation) {
  const settings = readSettings(simulation);
  for (const meeting of simulation.model.meetings) {
    const isRead = listEnabledCalendars(meeting, settings).length === meeting.calendarIds.length;
    if (isRead && meeting.status === 'confirmed' && isInReadRange(meeting, settings.now)) {
      meeting.unsyncedChanges.clear();
      meeting.earliestStartTime = Date.parse(meeting.start);
    }
  }
}

/** Holds at every step: nothing brings back the alarm of a meeting that the user silenced. */
export function assertSilencedMeetingsStaySilent(simulation, storedAlarms) {
  for (const alarm of storedAlarms.filter(isPending)) {
    const meeting = findMeeting(simulation, alarm);
    const isSilenced = meeting?.choices.timings?.length === 0 && !meeting.isIndeterminate;
    assert(!isSilenced, `Silenced meeting ${meeting?.key} has an alarm at ${alarm.fireAt}`);
  }
}
