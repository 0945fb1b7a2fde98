import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { ICON_BY_SOURCE } from '../../../constants/iconMaps';
import { ROUTES } from '../../../constants/routes';
import { importAccessRequested, importReadRequested } from '../../../store/import/actions';
import { LaterEventsButton } from './LaterEventsButton';

const APPEARANCE_BY_STATUS = {
  failed: { icon: faTriangleExclamation, tone: 'danger' },
  blocked: { icon: faLock, tone: 'warning' },
};

function PrimaryButton({ source, status }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();

  if (status === 'failed') {
    return <Button label={t('common.retry')} onPress={() => dispatch(importReadRequested())} />;
  }
  if (status === 'denied' || status === 'blocked') {
    const requestAccess = () => dispatch(importAccessRequested(source));
    return <Button label={t('import.grantAccess')} onPress={requestAccess} />;
  }
  const openEditor = () => navigation.navigate(ROUTES.editor);
  return <Button icon={faPlus} label={t('common.newAlarm')} onPress={openEditor} />;
}

/** What a list without rows shows in each `status`. */
export function ImportPlaceholder({ source, status, pageCount }) {
  const { t } = useTranslation();
  if (status === 'loading') {
    return <LoadingState className="mx-5" label={t(`import.${source}.loading`)} />;
  }
  return (
    <EmptyState
      className="mx-5"
      icon={ICON_BY_SOURCE[source]}
      {...APPEARANCE_BY_STATUS[status]}
      title={t(`import.${source}.${status}.title`)}
      message={t(`import.${source}.${status}.message`)}
    >
      <PrimaryButton source={source} status={status} />
      {status === 'ready' && pageCount > 0 && <LaterEventsButton pageCount={pageCount} />}
    </EmptyState>
  );
}
