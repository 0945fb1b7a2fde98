import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faShareNodes } from '@fortawesome/free-solid-svg-icons/faShareNodes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionHeading } from '../../components/SectionHeading';
import { SubScreenHeader } from '../../components/SubScreenHeader';
import appInfo from '../../constants/appInfo.json';
import licenses from '../../constants/licenses.json';
import { diagnosticsShareRequested } from '../../store/diagnostics/actions';
import { useRequest } from '../../store/notices/useRequest';
import { LicenseRow } from './components/LicenseRow';

export function AboutScreen({ navigation }) {
  const { t } = useTranslation();
  const { sendRequest, isPending } = useRequest();
  return (
    <Screen>
      <SubScreenHeader title={t('settings.about.title')} onBack={() => navigation.goBack()} />
      <ScreenScrollView>
        <View className="items-center pt-2">
          <View className="mb-3 rounded-card bg-alert-middle p-3">
            <BrandMark color="white" dotColor="accent" />
          </View>
          <AppText size="time" weight="bold">
            {t('common.appName')}
          </AppText>
          <AppText size="label" color="textSecondary">
            {t('settings.about.version', { version: appInfo.version })}
          </AppText>
        </View>
        <SectionHeading title={t('settings.about.privacy')} />
        <RowGroup>
          <ListRow
            icon={faLock}
            title={t('settings.about.alarmsTitle')}
            subtitle={t('settings.about.alarmsMessage')}
          />
          <ListRow
            icon={faCalendar}
            title={t('settings.about.calendarTitle')}
            subtitle={t('settings.about.calendarMessage')}
          />
          <ListRow
            icon={faEyeSlash}
            title={t('settings.about.trackingTitle')}
            subtitle={t('settings.about.trackingMessage')}
          />
        </RowGroup>
        <SectionHeading title={t('settings.about.troubleshooting')} />
        <RowGroup>
          <ListRow
            icon={faShareNodes}
            title={t('settings.about.diagnosticsTitle')}
            subtitle={t('settings.about.diagnosticsMessage')}
            disabled={isPending}
            onPress={() => sendRequest(diagnosticsShareRequested())}
          />
        </RowGroup>
        <SectionHeading title={t('settings.about.licenses')} />
        <RowGroup>
          {licenses.map(license => (
            <LicenseRow key={license.id} {...license} />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}
