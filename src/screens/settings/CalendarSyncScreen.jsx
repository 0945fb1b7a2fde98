import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { LoadingState } from '../../components/LoadingState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { calendarSyncOpened } from '../../store/calendars/actions';
import {
  selectCalendarAvailability,
  selectCalendarGroups,
  selectEnabledCalendars,
} from '../../store/calendars/selectors';
import { CalendarSections } from './components/CalendarSections';
import { CalendarUnavailableState } from './components/CalendarUnavailableState';
import { CapacityNote } from './components/CapacityNote';
import { PauseRow } from './components/PauseRow';
import { RingForSheet } from './components/RingForSheet';
import { SettingsSubScreen } from './components/SettingsSubScreen';
import { SkippedSeries } from './components/SkippedSeries';
import { SyncGuide } from './components/SyncGuide';
import { SyncStatusCard } from './components/SyncStatusCard';

function AvailableContent() {
  const { t } = useTranslation();
  const { accounts, unlistedCalendars } = useSelector(selectCalendarGroups);
  const [editedCalendar, setEditedCalendar] = useState(null);
  const sections = [
    ...accounts.map(({ name, calendars }) => ({
      heading: name ?? t('sync.calendar.localAccount'),
      calendars,
    })),
    { heading: t('sync.calendar.unlistedHeading'), calendars: unlistedCalendars },
  ];
  return (
    <>
      <SyncStatusCard onEditRingFor={setEditedCalendar} />
      <CapacityNote />
      <CalendarSections sections={sections} onEditRingFor={setEditedCalendar} />
      {editedCalendar && (
        <RingForSheet calendar={editedCalendar} onClose={() => setEditedCalendar(null)} />
      )}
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
      <CalendarSections sections={[{ heading: t('sync.calendar.unsyncedHeading'), calendars }]} />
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
      <PauseRow />
      <SkippedSeries />
      <SyncGuide />
    </>
  );
}

export function CalendarSyncScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  useEffect(() => {
    dispatch(calendarSyncOpened());
  }, [dispatch]);

  return (
    <SettingsSubScreen title={t('sync.title')}>
      <ScreenScrollView>
        <View className="pt-2">
          <CalendarSyncContent />
        </View>
      </ScreenScrollView>
    </SettingsSubScreen>
  );
}
