import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner';
import { createCalendarSyncParams, ROUTES } from '../../../constants/routes';
import { selectShouldSuggestSync } from '../../../store/import/selectors';
import { importRefreshRequested } from '../../../store/import/slice';
import { useProblems } from '../../../store/readiness/hooks';

export function ImportNotices({ source, isStale }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const shouldSuggestSync = useSelector(state => selectShouldSuggestSync(state, source));
  // Without the stored alarms, no row can say Added.
  const storageProblem = useProblems().find(({ id }) => id === 'storageUnreadable');

  return (
    <>
      {storageProblem && (
        <Banner
          className="mt-3"
          tone={storageProblem.tone}
          title={storageProblem.title}
          message={t('import.storageUnreadable')}
          onPress={storageProblem.fix}
        />
      )}
      {isStale && (
        <Banner
          className="mt-3"
          title={t('import.stale.title')}
          message={t('import.stale.message')}
          onPress={() => dispatch(importRefreshRequested())}
        />
      )}
      {shouldSuggestSync && (
        <Banner
          className="mt-3"
          tone="primary"
          icon={faArrowsRotate}
          title={t('import.syncSuggestion.title')}
          message={t('import.syncSuggestion.message')}
          onPress={() => navigation.navigate(ROUTES.settings, createCalendarSyncParams())}
        />
      )}
    </>
  );
}
