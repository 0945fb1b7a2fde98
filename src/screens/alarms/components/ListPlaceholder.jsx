import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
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

/** What the list shows in place of rows: the loading, failed or empty state. */
export function ListPlaceholder({ onCreate, onImport }) {
  const { t } = useTranslation();
  const status = useSelector(selectStorageStatus);
  if (status === 'loading') {
    return <LoadingState label={t('alarms.loading')} />;
  }
  return (
    <View className="grow justify-center">
      {status === 'failed' ? (
        <LoadFailure />
      ) : (
        <EmptyState title={t('alarms.empty.title')} message={t('alarms.empty.message')}>
          <Button label={t('common.newAlarm')} icon={faPlus} onPress={onCreate} />
          <Button
            label={t('alarms.empty.import')}
            icon={faCalendarPlus}
            variant="secondary"
            onPress={onImport}
          />
        </EmptyState>
      )}
    </View>
  );
}
