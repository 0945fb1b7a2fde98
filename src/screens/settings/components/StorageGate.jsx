import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { ScreenScrollView } from '../../../components/ScreenScrollView';
import { useProblems } from '../../../store/readiness/hooks';
import { selectIsStorageReady } from '../../../store/storage/selectors';

function StoragePlaceholder() {
  const { t } = useTranslation();
  const problem = useProblems().find(({ id }) => id === 'storageUnreadable');
  if (!problem) {
    return <LoadingState />;
  }
  const { icon, tone, message, actionLabel, fix } = problem;
  return (
    <EmptyState icon={icon} tone={tone} title={t('settings.loadFailed')} message={message}>
      <Button label={actionLabel} onPress={fix} />
    </EmptyState>
  );
}

/** Renders `children` once storage is loaded. Before that, the store's defaults look like no data. */
export function StorageGate({ children }) {
  return useSelector(selectIsStorageReady) ? (
    children
  ) : (
    <ScreenScrollView>
      <StoragePlaceholder />
    </ScreenScrollView>
  );
}
