import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { calendarAccessRequested, calendarListRetried } from '../../../store/calendars/actions';

const DENIED_CONTENT = {
  icon: faCalendarDays,
  titleKey: 'sync.access.title',
  messageKey: 'sync.access.message',
  buttonKey: 'sync.access.grant',
  createAction: calendarAccessRequested,
};

const CONTENT_BY_REASON = {
  denied: DENIED_CONTENT,
  blocked: {
    ...DENIED_CONTENT,
    icon: faLock,
    tone: 'warning',
    titleKey: 'sync.access.blockedTitle',
    messageKey: 'sync.access.blockedMessage',
  },
  empty: {
    icon: faCalendarPlus,
    titleKey: 'sync.empty.title',
    messageKey: 'sync.empty.message',
    buttonKey: 'sync.empty.action',
    createAction: calendarListRetried,
  },
  failed: {
    icon: faTriangleExclamation,
    tone: 'danger',
    titleKey: 'sync.failed.title',
    messageKey: 'sync.failed.message',
    buttonKey: 'common.retry',
    createAction: calendarListRetried,
  },
};

export function CalendarUnavailableState({ reason }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { icon, tone, titleKey, messageKey, buttonKey, createAction } = CONTENT_BY_REASON[reason];
  return (
    <EmptyState icon={icon} tone={tone} title={t(titleKey)} message={t(messageKey)}>
      <Button label={t(buttonKey)} onPress={() => dispatch(createAction())} />
    </EmptyState>
  );
}
