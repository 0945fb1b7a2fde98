import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faMusic } from '@fortawesome/free-solid-svg-icons/faMusic';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeading } from '../../components/SectionHeading';
import { TabHeader } from '../../components/TabHeader';
import appInfo from '../../constants/appInfo.json';
import { ROUTES } from '../../constants/routes';
import {
  selectCalendarsWithoutAlerts,
  selectEnabledCalendarCount,
} from '../../store/calendars/selectors';
import { selectDefaultSoundName, selectImportedSoundCount } from '../../store/sounds/selectors';
import { selectIsStorageReady } from '../../store/storage/selectors';
import { PermissionRows } from './components/PermissionRows';
import { ReadinessCard } from './components/ReadinessCard';
import { useResumeDateKey } from './useResumeDateKey';

function useCalendarSyncValue() {
  const { t } = useTranslation();
  const count = useSelector(selectEnabledCalendarCount);
  const withoutAlertsCount = useSelector(selectCalendarsWithoutAlerts).length;
  const isPaused = useResumeDateKey() !== null;
  if (count > 0 && isPaused) {
    return t('settings.calendarsPaused');
  }
  return count > 0 && withoutAlertsCount === count
    ? t('settings.calendarsWithoutAlerts')
    : t('settings.calendarCount', { count });
}

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const defaultSoundName = useSelector(selectDefaultSoundName);
  const soundCount = useSelector(selectImportedSoundCount);
  const calendarSyncValue = useCalendarSyncValue();
  // Before a successful load, these values are the store's defaults.
  const isLoaded = useSelector(selectIsStorageReady);

  return (
    <Screen>
      <ScreenScrollView hasTabBar>
        <TabHeader title={t('settings.title')} />
        <ReadinessCard />
        <SectionHeading title={t('settings.sections.alarms')} />
        <RowGroup>
          <ListRow
            icon={faBell}
            title={t('settings.defaultSound')}
            value={isLoaded && defaultSoundName}
            onPress={() => navigation.navigate(ROUTES.defaultSound)}
          />
          <ListRow
            icon={faMusic}
            title={t('settings.soundLibrary')}
            value={isLoaded && t('settings.fileCount', { count: soundCount })}
            onPress={() => navigation.navigate(ROUTES.soundLibrary)}
          />
          <ListRow
            icon={faArrowsRotate}
            title={t('settings.calendarSync')}
            value={isLoaded && calendarSyncValue}
            onPress={() => navigation.navigate(ROUTES.calendarSync)}
          />
        </RowGroup>
        <SectionHeading title={t('settings.sections.permissions')} />
        <PermissionRows />
        <SectionHeading title={t('settings.sections.about')} />
        <RowGroup>
          <ListRow
            icon={faCircleInfo}
            title={t('common.appName')}
            value={appInfo.version}
            onPress={() => navigation.navigate(ROUTES.about)}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
