import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import { calendarToggleRequested } from '../../../store/calendars/actions';
import { useRequest } from '../../../store/useRequest';
import { CalendarRow } from './CalendarRow';

/** `sections` is `[{ heading, calendars }]`. A section without calendars is omitted. */
export function CalendarSections({ sections }) {
  const { t } = useTranslation();
  const { sendRequest } = useRequest();
  // The dialog keeps its text while it fades out.
  const [confirmation, setConfirmation] = useState({ isVisible: false, alarmCount: 0 });
  const closeDialog = () => setConfirmation({ ...confirmation, isVisible: false });

  const saveToggle = toggle => sendRequest(calendarToggleRequested(toggle));

  function handleToggle(toggle, alarmCount) {
    if (!toggle.enabled && alarmCount > 0) {
      setConfirmation({ isVisible: true, toggle, alarmCount });
    } else {
      saveToggle(toggle);
    }
  }

  function handleConfirm() {
    closeDialog();
    saveToggle(confirmation.toggle);
  }

  return (
    <>
      {sections
        .filter(({ calendars }) => calendars.length > 0)
        .map(({ heading, calendars }) => (
          <View key={calendars[0].calendarId}>
            <SectionHeading title={heading} />
            <RowGroup>
              {calendars.map(calendar => (
                <CalendarRow
                  key={calendar.calendarId}
                  calendar={calendar}
                  onToggle={handleToggle}
                />
              ))}
            </RowGroup>
          </View>
        ))}
      <ConfirmDialog
        isVisible={confirmation.isVisible}
        isDestructive
        icon={faCalendarXmark}
        title={t('sync.turnOff.title', { title: confirmation.toggle?.title })}
        message={t('sync.turnOff.message', { count: confirmation.alarmCount })}
        confirmLabel={t('sync.turnOff.confirm')}
        onConfirm={handleConfirm}
        onCancel={closeDialog}
      />
    </>
  );
}
