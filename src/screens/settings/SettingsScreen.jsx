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
import { selectEnabledCalendarCount } from '../../store/calendars/selectors';
import { selectDefaultSoundName, selectImportedSoundCount } from '../../store/sounds/selectors';
import { PermissionRows } from './components/PermissionRows';
import { ReadinessCard } from './components/ReadinessCard';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const defaultSoundName = useSelector(selectDefaultSoundName);
  const soundCount = useSelector(selectImportedSoundCount);
  const calendarCount = useSelector(selectEnabledCalendarCount);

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
            value={defaultSoundName}
            onPress={() => navigation.navigate(ROUTES.defaultSound)}
          />
          <ListRow
            icon={faMusic}
            title={t('settings.soundLibrary')}
            value={t('settings.fileCount', { count: soundCount })}
            onPress={() => navigation.navigate(ROUTES.soundLibrary)}
          />
          <ListRow
            icon={faArrowsRotate}
            title={t('settings.calendarSync')}
            value={t('settings.calendarCount', { count: calendarCount })}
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
