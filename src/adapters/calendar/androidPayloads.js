// Reads the Android payloads of react-native-calendar-events. Provider columns arrive as strings.
import { toIsoString } from '../../utils/zonedTime';

const STATUS_CANCELED = '2';
const ATTENDEE_STATUS_DECLINED = '2';
const ATTENDEE_STATUS_INVITED = '3';
const METHOD_EMAIL = '2';
const METHOD_SMS = '3';
const MINUTES_DEFAULT = -1;

// The provider does not expose the calendar app's default. This is the default of AOSP Calendar.
const DEFAULT_OFFSET_MINUTES = -10;

export const androidPayloadReader = {
  blockedStatuses: ['restricted'],

  isAttended: payload =>
    payload.status !== STATUS_CANCELED && payload.selfAttendeeStatus !== ATTENDEE_STATUS_DECLINED,

  isUnanswered: payload =>
    payload.selfAttendeeStatus === ATTENDEE_STATUS_INVITED && payload.isOrganizer !== '1',

  // Only an edited occurrence has `syncId`, which is the `rowSyncId` of its series.
  getStableId: payload => payload.uid || payload.syncId || payload.rowSyncId,

  // The provider stores an all-day date as midnight UTC.
  getDateKey: timestamp => toIsoString(timestamp).slice(0, 10),

  getOccurrence(payload) {
    // An edited occurrence is a row of its own that refers to its series.
    if (payload.originalInstanceTime) {
      const seriesId = payload.originalId ?? payload.id;
      return { seriesId, originalStartAt: Number(payload.originalInstanceTime) };
    }
    if (payload.recurrence || payload.rdate) {
      return { seriesId: payload.id, originalStartAt: Date.parse(payload.startDate) };
    }
    return null;
  },

  isTimedAlert: ({ method }) => method !== METHOD_EMAIL && method !== METHOD_SMS,

  // The library adds the provider's "minutes before" to the start, so the sign is inverted.
  getOffsetMinutes(minutesAfterStart, isAllDay) {
    if (minutesAfterStart === MINUTES_DEFAULT) {
      return isAllDay ? 0 : DEFAULT_OFFSET_MINUTES;
    }
    return 0 - minutesAfterStart;
  },
};
