import { i18n } from '../../localization/i18n';
import { getEventContent, isAllDay } from '../../domain/events/record';
import { createTimeFormat } from '../../utils/timeFormat';
import { getDateKey } from '../../utils/zonedTime';
import { attemptAdapterCall, getDeviceLocale, isAppActive } from '../core/adapters';

function formatStart(event, locale) {
  const { formatDateKey, formatClockTime } = createTimeFormat(locale);
  if (isAllDay(event)) {
    return formatDateKey(event.startAt);
  }
  // "Today" would be wrong in a notification that is read on a later day.
  const startTime = Date.parse(event.startAt);
  return i18n.t('common.dayAndTime', {
    day: formatDateKey(getDateKey(startTime, locale.timeZone)),
    time: formatClockTime(startTime),
  });
}

function getMessageKey({ event, change }) {
  if (change === 'moved') {
    return event.fixedForStartAt === null ? 'moved' : 'movedFromFixedTime';
  }
  return {
    calendar: 'removed',
    calendarSync: 'removedWithAlarm',
    reminder: 'reminderCompleted',
  }[event.source];
}

/** Tells the user of changes that sync finds in the background, where no row can show them. */
export function* notifyOfChanges(notableChanges) {
  if (yield isAppActive()) {
    return;
  }
  for (const { event, change } of notableChanges) {
    const locale = yield getDeviceLocale();
    const notice = {
      id: `event:${event.id}`,
      title: getEventContent(event).title,
      body: i18n.t(`notification.eventChanges.${getMessageKey({ event, change })}`, {
        start: formatStart(event, locale),
      }),
    };
    yield attemptAdapterCall(({ notifier }) => notifier.showNotice(notice));
  }
}
