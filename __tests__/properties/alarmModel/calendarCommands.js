// What organisers and calendar providers do.
import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '../../../src/constants/time';
import { getDateKey, toIsoString } from '../../../src/utils/zonedTime';
import { isStartSnooze } from './alarmStates';
import { getAlignedTime, indexArbitrary, pickItem, rareFlagArbitrary } from './arbitraries';
import {
  CALL_LINK,
  createMeeting,
  findMeeting,
  isAllDay,
  isInReadRange,
  listSeriesMeetings,
  NO_CHOICES,
  publishRows,
  updateChoices,
} from './meetings';
import { allowImmediateFiring, deleteConfirmedFieldsAt } from './rows';
import { CALENDARS, TIME_ZONES } from './simulation';
import { calendarArbitrary } from './syncCommands';

const MAX_CURRENT_MEETINGS = 5;
const ALERT_SHIFT_MINUTES = 7;

const listCurrentMeetings = ({ model }) => model.meetings.slice(-MAX_CURRENT_MEETINGS);

function formatStart(simulation, minutes, isDate) {
  return toIsoString(getAlignedTime(simulation, minutes)).slice(0, isDate ? 10 : undefined);
}

/**
 * Applies `getChanges(meeting)` to all of `meetings`, or to none. Without a stable id in a listed
 * row, a new row with a new title or start is another meeting, so that change is left out.
 */
function changeMeetings(simulation, meetings, kind, getChanges) {
  const isIdentifiable = meeting => {
    const kinds = [kind, ...meeting.unsyncedChanges];
    const nextMeeting = { ...meeting, ...getChanges(meeting) };
    const isListed = meeting.hasStableId && isInReadRange(nextMeeting, simulation.getTime());
    const hasNewIdentity = kinds.includes('identity') && (!isListed || kinds.includes('split'));
    return !(hasNewIdentity && (kinds.includes('row') || kinds.includes('split')));
  };
  for (const meeting of meetings.every(isIdentifiable) ? meetings : []) {
    const changes = getChanges(meeting);
    if ('start' in changes) {
      // A snooze until the start follows the move.
      deleteConfirmedFieldsAt(simulation, Date.parse(meeting.start));
      allowImmediateFiring(simulation, meeting);
    }
    Object.assign(meeting, changes);
    meeting.unsyncedChanges.add(kind);
    meeting.earliestStartTime = Math.min(meeting.earliestStartTime, Date.parse(meeting.start));
  }
}

function addMeetings(simulation, { minutes, isDate, occurrenceCount, calendar, ...fields }) {
  const { meetings } = simulation.model;
  const seriesTitle = `Series ${meetings.length}.`;
  for (let index = 0; index < occurrenceCount; index += 1) {
    const start = formatStart(simulation, minutes + (index * DAY_MS) / MINUTE_MS, isDate);
    const seriesFields = {
      uid: seriesTitle,
      seriesTitle,
      title: seriesTitle,
      originalStart: start,
    };
    meetings.push(
      createMeeting(`m${meetings.length}`, {
        ...fields,
        ...(occurrenceCount > 1 && seriesFields),
        start,
        calendarIds: [calendar.id],
      }),
    );
  }
  changeMeetings(simulation, meetings.slice(0, -MAX_CURRENT_MEETINGS), 'details', () => ({
    status: 'deleted',
  }));
}

export function moveMeeting(simulation, meeting, { minutes }) {
  const start = formatStart(simulation, minutes, isAllDay(meeting));
  const isTaken = simulation.model.meetings.some(
    other =>
      other.seriesTitle && other.seriesTitle === meeting.seriesTitle && other.start === start,
  );
  const isOwnStartSnooze = alarm =>
    isStartSnooze(alarm) && findMeeting(simulation, alarm) === meeting;
  // The user asked for another ring, so a late alarm is valid if the meeting returns to that start.
  simulation
    .getStoredAlarms()
    .filter(isOwnStartSnooze)
    .forEach(({ sourceStartAt }) => meeting.rungStarts.delete(sourceStartAt));
  changeMeetings(simulation, isTaken ? [] : [meeting], 'identity', () => ({ start }));
}

function renameMeeting(simulation, meeting) {
  changeMeetings(simulation, [meeting], 'identity', ({ title }) => ({ title: `${title} again` }));
}

function changeDetails(simulation, meeting, { details }) {
  changeMeetings(simulation, [meeting], 'details', () => details);
  // Nothing tells which of the new alerts stands for a deleted one.
  meeting.isIndeterminate ||= 'offsets' in details && meeting.choices.deletedOffsets.length > 0;
}

function shiftAlerts(simulation, meeting) {
  const shift = offsets => offsets.map(offset => offset - ALERT_SHIFT_MINUTES);
  changeMeetings(simulation, [meeting], 'details', ({ offsets }) => ({ offsets: shift(offsets) }));
  updateChoices(meeting, { deletedOffsets: shift(meeting.choices.deletedOffsets) });
}

function reinsertRows(simulation, meeting) {
  changeMeetings(simulation, listSeriesMeetings(simulation, meeting), 'row', ({ rowVersion }) => ({
    rowVersion: rowVersion + 1,
  }));
}

/** Moves the meeting to another calendar, or gives it a copy in a second one. */
function changeCalendars(simulation, meeting, { calendarIds }) {
  const meetings = listSeriesMeetings(simulation, meeting);
  // An import is not followed into a calendar that is off.
  const losesImportedRow = other =>
    other.choices.isImported && other.calendarIds.some(id => !calendarIds.includes(id));
  if (!meetings.some(losesImportedRow)) {
    changeMeetings(simulation, meetings, 'row', () => ({ calendarIds }));
  }
}

/** "This and following events": a new series, with new ids, at another time of the same days. */
function splitSeries(simulation, meeting, { shiftMinutes }) {
  const series = listSeriesMeetings(simulation, meeting);
  const meetings = series.slice(series.indexOf(meeting));
  const shiftStart = ({ start }) => toIsoString(Date.parse(start) + shiftMinutes * MINUTE_MS);
  const keepsDays = other =>
    !isAllDay(other) &&
    other.start === other.originalStart &&
    TIME_ZONES.every(
      zone =>
        getDateKey(Date.parse(other.start), zone) ===
        getDateKey(Date.parse(shiftStart(other)), zone),
    );
  if (series.every(keepsDays)) {
    const uid = `${meeting.uid}/${meeting.key}`;
    changeMeetings(simulation, meetings, 'split', other => ({
      uid,
      start: shiftStart(other),
      originalStart: shiftStart(other),
    }));
  }
}

/** True for an occurrence that has something to lose in a split. */
const hasSeriesState = ({ seriesTitle, choices, skipIds, rungStarts }) =>
  seriesTitle !== null && (choices !== NO_CHOICES || skipIds.length > 0 || rungStarts.size > 0);

function createProviderCommand(weight, parameters, applyChange) {
  function run(simulation, change) {
    applyChange(simulation, change);
    publishRows(simulation);
  }
  return { weight, parameters, runsWithoutProcess: true, run };
}

function createMeetingCommand(weight, parameters, applyChange, isEligible = () => true) {
  const allParameters = { index: indexArbitrary, ...parameters };
  return createProviderCommand(weight, allParameters, (simulation, { index, ...change }) => {
    const meeting = pickItem(listCurrentMeetings(simulation).filter(isEligible), index);
    return meeting && applyChange(simulation, meeting, change);
  });
}

// A start that is nearer than the first alert makes a late event.
export const startArbitrary = fc.constantFrom(
  ...[-10, 1, 8, 10, 20, 20, 60, 60, 1020, 1440, 3000, 80000, 100000, 200000],
);
const offsetsArbitrary = fc.constantFrom([], [0], [-15], [-15], [0, -15], [-15, -1440]);
const linkArbitrary = fc.constantFrom(null, CALL_LINK, 'https://example.org/agenda');
const detailsArbitrary = fc.oneof(
  fc.record({ offsets: offsetsArbitrary }),
  fc.record({ link: linkArbitrary }),
  fc.record({ isUnanswered: fc.boolean() }),
  fc.record({ status: fc.constantFrom('confirmed', 'deleted', 'declined', 'cancelledByTitle') }),
);
const [WORK_ID, PERSONAL_ID] = CALENDARS.map(({ id }) => id);

export const CALENDAR_COMMANDS = {
  addMeetings: createProviderCommand(
    8,
    {
      minutes: startArbitrary,
      isDate: rareFlagArbitrary,
      occurrenceCount: fc.constantFrom(1, 1, 3),
      calendar: calendarArbitrary,
      offsets: offsetsArbitrary,
      link: linkArbitrary,
      hasStableId: fc.boolean(),
      isUnanswered: rareFlagArbitrary,
    },
    addMeetings,
  ),
  moveMeeting: createMeetingCommand(8, { minutes: startArbitrary }, moveMeeting),
  renameMeeting: createMeetingCommand(1, {}, renameMeeting),
  changeDetails: createMeetingCommand(5, { details: detailsArbitrary }, changeDetails),
  shiftAlerts: createMeetingCommand(2, {}, shiftAlerts),
  reinsertRows: createMeetingCommand(3, {}, reinsertRows),
  changeCalendars: createMeetingCommand(
    3,
    { calendarIds: fc.constantFrom([WORK_ID, PERSONAL_ID], [WORK_ID], [PERSONAL_ID]) },
    changeCalendars,
  ),
  splitSeries: createMeetingCommand(
    5,
    { shiftMinutes: fc.constantFrom(30, 30, 0) },
    splitSeries,
    hasSeriesState,
  ),
};
