import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SubScreenHeader } from '../../components/SubScreenHeader';
import { SyncCapacityBanner } from '../../components/SyncCapacityBanner';
import { calendarSyncOpened } from '../../store/calendars/actions';
import {
  selectCalendarAvailability,
  selectCalendarGroups,
  selectEnabledCalendars,
  selectSetUntil,
} from '../../store/calendars/selectors';
import { CalendarSections } from './components/CalendarSections';
import { CalendarUnavailableState } from './components/CalendarUnavailableState';
import { SyncGuide } from './components/SyncGuide';
import { SyncStatusCard } from './components/SyncStatusCard';

function AvailableContent() {
  const { t } = useTranslation();
  const { accounts, unlistedCalendars } = useSelector(selectCalendarGroups);
  const setUntil = useSelector(selectSetUntil);
  const sections = [
    ...accounts.map(({ name, calendars }) => ({
      heading: name ?? t('sync.calendar.localAccount'),
      calendars,
    })),
    { heading: t('sync.calendar.unlistedHeading'), calendars: unlistedCalendars },
  ];
  return (
    <>
      <SyncStatusCard />
      <SyncCapacityBanner setUntil={setUntil} className="mt-3" />
      <CalendarSections sections={sections} />
    </>
  );
}

/** The enabled calendars keep their alarms here, so the user can still turn them off. */
function UnavailableContent({ reason }) {
  const { t } = useTranslation();
  const calendars = useSelector(selectEnabledCalendars);
  return (
    <>
      <CalendarUnavailableState reason={reason} />
      <CalendarSections sections={[{ heading: t('sync.calendar.pausedHeading'), calendars }]} />
    </>
  );
}

function CalendarSyncContent() {
  const { t } = useTranslation();
  const availability = useSelector(selectCalendarAvailability);
  if (availability === 'loading') {
    return <LoadingState label={t('sync.loading')} />;
  }
  return (
    <>
      {availability === 'ready' ? (
        <AvailableContent />
      ) : (
        <UnavailableContent reason={availability} />
      )}
      <SyncGuide />
    </>
  );
}

export function CalendarSyncScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(calendarSyncOpened());
  }, [dispatch]);

  return (
    <Screen>
      <SubScreenHeader title={t('sync.title')} onBack={navigation.goBack} />
      <ScreenScrollView>
        <View className="pt-2">
          <CalendarSyncContent />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
