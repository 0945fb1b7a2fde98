import { select } from 'redux-saga/effects';
import { getRunOutNoticeTime } from '../../domain/sync/runOut';
import { i18n } from '../../localization/i18n';
import { selectUpcomingAlarms } from '../alarms/selectors';
import { selectEnabledCalendarCount, selectPauseEnd, selectSetUntil } from '../calendars/selectors';
import { attemptAdapterCall, getTime } from '../core/adapters';
import { selectTimeZone } from '../device/selectors';
import { selectRegisteredUntil } from '../scheduler/selectors';

const NOTICE_ID = 'runOut';

function createNotice(fireAt) {
  return {
    id: NOTICE_ID,
    fireAt,
    title: i18n.t('notification.runOut.title'),
    body: i18n.t('notification.runOut.body'),
  };
}

/** Keeps one notification scheduled that asks to open the app before its alarms run out. */
export function* updateRunOutNotice() {
  const fireAt = getRunOutNoticeTime({
    upcomingAlarms: yield select(selectUpcomingAlarms),
    registeredUntil: yield select(selectRegisteredUntil),
    setUntil: yield select(selectSetUntil),
    hasEnabledCalendar: (yield select(selectEnabledCalendarCount)) > 0,
    pauseEnd: yield select(selectPauseEnd),
    now: yield getTime(),
    timeZone: yield select(selectTimeZone),
  });
  yield attemptAdapterCall(({ notifier }) =>
    fireAt === null
      ? notifier.cancelNotice(NOTICE_ID)
      : notifier.scheduleNotice(createNotice(fireAt)),
  );
}
