import { getContext, select } from 'redux-saga/effects';
import { isInSkippedSeries } from '../../domain/events/ringRules';
import { createTextScanner } from '../../domain/events/source';
import { getWeekRange, readWeekEvents } from '../../domain/sync/ringChoices';
import { i18n } from '../../localization/i18n';
import { readEventsInRange } from '../calendars/access';
import { getTime } from '../core/adapters';
import { RequestError } from '../core/requests';
import { runInSlices } from '../core/timeSlicing';
import { selectTimeZone } from '../device/selectors';
import { getEventContext } from '../events/planning';
import { selectAllEvents } from '../events/selectors';

function* readDeviceEvents(calendarId) {
  const range = getWeekRange(yield getTime());
  try {
    return yield readEventsInRange([calendarId], range, yield select(selectTimeZone));
  } catch (error) {
    throw new RequestError('readFailed', { cause: error });
  }
}

/** Returns the `events` of the next seven days, without skipped series, for `summarizeRingChoice`. */
export function* listWeekEvents(calendarId) {
  const deviceEvents = yield* readDeviceEvents(calendarId);
  const { scanText } = createTextScanner((yield getContext('scanCache')).results);
  const untitledTitle = i18n.t('common.untitledEvent');
  const storedEvents = yield select(selectAllEvents);
  const events = yield runInSlices(
    readWeekEvents(deviceEvents, { storedEvents, untitledTitle, scanText }),
  );
  const context = yield* getEventContext();
  return { error: null, events: events.filter(event => !isInSkippedSeries(event, context)) };
}
