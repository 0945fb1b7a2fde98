// Reads the iOS payloads of react-native-calendar-events.
import { getDateKey } from '../../utils/zonedTime';

// An edited occurrence has its own `id`. Its other identifiers are the series' plus this suffix.
const OCCURRENCE_SUFFIX = /\/RID=.*$/;

const LOCATION_PROXIMITIES = ['enter', 'leave'];

export const iosPayloadReader = {
  blockedStatuses: ['denied', 'restricted'],

  isAttended: payload => !payload.isCancelled && !payload.isDeclined,

  isUnanswered: payload => Boolean(payload.isPending) && !payload.isOrganizer,

  getStableId: payload => payload.externalIdentifier?.replace(OCCURRENCE_SUFFIX, ''),

  // EventKit gives an all-day date as midnight in the device's zone.
  getDateKey,

  getOccurrence(payload) {
    if (!payload.recurrence && !payload.isDetached) {
      return null;
    }
    return {
      seriesId: payload.eventIdentifier?.replace(OCCURRENCE_SUFFIX, '') ?? payload.id,
      originalStartAt: Date.parse(payload.occurrenceDate ?? payload.startDate),
    };
  },

  isTimedAlert: alert => !LOCATION_PROXIMITIES.includes(alert.structuredLocation?.proximity),

  getOffsetMinutes: minutesAfterStart => minutesAfterStart,
};
