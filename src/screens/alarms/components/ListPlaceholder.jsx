import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { LoadingState } from '../../../components/LoadingState';
import { RowGroup } from '../../../components/RowGroup';
import { createCalendarSyncParams, ROUTES } from '../../../constants/routes';
import { selectEnabledCalendarCount } from '../../../store/calendars/selectors';
import { loadRetryRequested } from '../../../store/storage/actions';
import { selectStorageStatus } from '../../../store/storage/selectors';
import { useRequest } from '../../../store/notices/useRequest';

function LoadFailure() {
  const { t } = useTranslation();
  const { sendRequest, isPending } = useRequest();
  return (
    <EmptyState
      icon={faTriangleExclamation}
      tone="danger"
      title={t('alarms.loadFailed.title')}
      message={t('alarms.loadFailed.message')}
    >
      <Button
        label={t('common.retry')}
        isLoading={isPending}
        onPress={() => sendRequest(loadRetryRequested())}
      />
    </EmptyState>
  );
}

/** Renders nothing once a calendar syncs. */
function SyncSuggestion() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasSyncedCalendar = useSelector(selectEnabledCalendarCount) > 0;
  return hasSyncedCalendar ? null : (
    <RowGroup>
      <ListRow
        icon={faArrowsRotate}
        title={t('alarms.empty.sync')}
        subtitle={t('alarms.empty.syncHint')}
        onPress={() => navigation.navigate(ROUTES.settings, createCalendarSyncParams())}
      />
    </RowGroup>
  );
}

function NoAlarms() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <EmptyState title={t('alarms.empty.title')} message={t('alarms.empty.message')}>
        <Button
          label={t('common.newAlarm')}
          icon={faPlus}
          onPress={() => navigation.navigate(ROUTES.editor, {})}
        />
        <Button
          label={t('alarms.empty.import')}
          icon={faCalendarPlus}
          variant="secondary"
          onPress={() => navigation.navigate(ROUTES.import)}
        />
      </EmptyState>
      <SyncSuggestion />
    </>
  );
}

/** What the list shows in place of rows: the loading, failed or empty state. */
export function ListPlaceholder() {
  const { t } = useTranslation();
  const status = useSelector(selectStorageStatus);
  if (status === 'loading') {
    return <LoadingState label={t('alarms.loading')} className="px-5" />;
  }
  return (
    <View className="grow justify-center gap-3 px-5">
      {status === 'failed' ? <LoadFailure /> : <NoAlarms />}
    </View>
  );
}

/** What Upcoming shows in place of rows while another section has some. */
export function NothingUpcomingRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup className="mb-2.5">
      <ListRow
        icon={faPlus}
        title={t('alarms.nothingUpcoming')}
        subtitle={t('alarms.nothingUpcomingHint')}
        onPress={() => navigation.navigate(ROUTES.editor, {})}
      />
    </RowGroup>
  );
}
