import { faBatteryQuarter } from '@fortawesome/free-solid-svg-icons/faBatteryQuarter';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { faCircleUp } from '@fortawesome/free-solid-svg-icons/faCircleUp';
import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faFileCircleExclamation } from '@fortawesome/free-solid-svg-icons/faFileCircleExclamation';
import { faHourglassHalf } from '@fortawesome/free-solid-svg-icons/faHourglassHalf';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faRotate } from '@fortawesome/free-solid-svg-icons/faRotate';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faVolumeXmark } from '@fortawesome/free-solid-svg-icons/faVolumeXmark';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { createCalendarSyncParams, ROUTES } from '../../constants/routes';
import { createTimeFormat } from '../../utils/timeFormat';
import { getDateKey } from '../../utils/zonedTime';
import { calendarAccessRequested, syncRequested } from '../calendars/actions';
import { alarmPermissionRequested, readinessSettingsRequested } from '../device/actions';
import { selectDeviceLocale } from '../device/selectors';
import { importAccessRequested } from '../import/actions';
import { useRequest } from '../notices/useRequest';
import { reconcileRequested } from '../scheduler/actions';
import { loadRetryRequested } from '../storage/actions';
import { selectProblems } from './selectors';

const createAlarmsTabParams = () => ({ screen: ROUTES.alarms });
const createSyncTabParams = () => ({ screen: ROUTES.settings, params: createCalendarSyncParams() });

const describeCheck = icon => ({ icon, createAction: readinessSettingsRequested });

// The fix is `createAction(id)`, `createRequest()`, whose error is shown, or `createTabParams()`.
const DEFINITIONS_BY_ID = {
  permission: { icon: faBellSlash, createAction: () => alarmPermissionRequested() },
  schedulingFailed: {
    icon: faTriangleExclamation,
    tone: 'danger',
    createRequest: reconcileRequested,
  },
  fullScreen: describeCheck(faExpand),
  alarmVolume: describeCheck(faVolumeXmark),
  batteryRestriction: describeCheck(faBatteryQuarter),
  hibernation: describeCheck(faHourglassHalf),
  doNotDisturb: describeCheck(faMoon),
  xiaomiPermissions: describeCheck(faMobileScreen),
  notificationSound: describeCheck(faVolumeXmark),
  storageUnreadable: {
    icon: faTriangleExclamation,
    tone: 'danger',
    createRequest: loadRetryRequested,
  },
  damagedRecords: { icon: faFileCircleExclamation, createTabParams: createAlarmsTabParams },
  newerRecords: { icon: faCircleUp, createTabParams: createAlarmsTabParams },
  calendarAccess: { icon: faLock, createRequest: calendarAccessRequested },
  syncFailed: { icon: faRotate, createRequest: syncRequested },
  calendarHidden: { icon: faEyeSlash, createTabParams: createSyncTabParams },
  calendarGone: { icon: faCalendarXmark, createTabParams: createSyncTabParams },
  reminderAccess: { icon: faLock, createAction: () => importAccessRequested('reminder') },
};

function formatSyncDate(lastSyncAt, locale) {
  const dateKey = getDateKey(Date.parse(lastSyncAt), locale.timeZone);
  return createTimeFormat(locale).formatDateKey(dateKey);
}

/**
 * Returns each Problem as `{ id, scope, icon, tone, title, noticeTitle, message, actionLabel, fix }`.
 * `noticeTitle` is the title for a place that shows no action button. `selector` returns the Problems.
 */
export function useProblems(selector = selectProblems) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { sendRequest } = useRequest();
  const locale = useSelector(selectDeviceLocale);

  function fixProblem(id) {
    const { createAction, createRequest, createTabParams } = DEFINITIONS_BY_ID[id];
    if (createAction) {
      dispatch(createAction(id));
    } else if (createRequest) {
      sendRequest(createRequest());
    } else {
      navigation.navigate(ROUTES.tabs, createTabParams(), { pop: true });
    }
  }

  return useSelector(selector).map(({ id, scope, count, calendars, lastSyncAt }) => {
    const { icon, tone = 'warning' } = DEFINITIONS_BY_ID[id];
    const key = `settings.problems.${id}`;
    const values = { count, name: calendars?.[0].title || t('sync.calendar.untitled') };
    const title = t(`${key}.${calendars?.length === 1 ? 'titleNamed' : 'title'}`, values);
    return {
      id,
      scope,
      icon,
      tone,
      title,
      noticeTitle: id === 'permission' ? t(`${key}.notice`) : title,
      message: lastSyncAt
        ? t(`${key}.staleMessage`, { date: formatSyncDate(lastSyncAt, locale) })
        : t(`${key}.message`, values),
      actionLabel: t(`${key}.action`),
      fix: () => fixProblem(id),
    };
  });
}
