import { faCalendarXmark } from '@fortawesome/free-solid-svg-icons/faCalendarXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeading } from '../../../components/SectionHeading';
import { useDialogState } from '../../../hooks/useDialogState';
import { calendarToggleRequested } from '../../../store/calendars/actions';
import { useRequest } from '../../../store/notices/useRequest';
import { CalendarRow } from './CalendarRow';
import { RingForRow } from './RingForRow';

/**
 * `sections` is `[{ heading, calendars }]`. A section without calendars is omitted. With
 * `onEditRingFor(calendar)`, each enabled calendar has a "Ring for" row.
 */
export function CalendarSections({ sections, onEditRingFor }) {
  const { t } = useTranslation();
  const { sendRequest } = useRequest();
  const { subject, isVisible, openDialog, closeDialog } = useDialogState({ alarmCount: 0 });

  const saveToggle = toggle => sendRequest(calendarToggleRequested(toggle));

  function requestToggle(toggle, alarmCount) {
    if (!toggle.enabled && alarmCount > 0) {
      openDialog({ toggle, alarmCount });
    } else {
      saveToggle(toggle);
    }
  }

  function handleConfirm() {
    closeDialog();
    saveToggle(subject.toggle);
  }

  return (
    <>
      {sections
        .filter(({ calendars }) => calendars.length > 0)
        .map(({ heading, calendars }) => (
          <View key={calendars[0].calendarId}>
            <SectionHeading title={heading} />
            <RowGroup>
              {calendars.flatMap(calendar => [
                <CalendarRow
                  key={calendar.calendarId}
                  calendar={calendar}
                  onToggle={requestToggle}
                />,
                calendar.enabled && onEditRingFor && (
                  <RingForRow
                    key={`${calendar.calendarId}/ringFor`}
                    calendar={calendar}
                    onPress={() => onEditRingFor(calendar)}
                  />
                ),
              ])}
            </RowGroup>
          </View>
        ))}
      <ConfirmDialog
        isVisible={isVisible}
        isDestructive
        icon={faCalendarXmark}
        title={t('sync.turnOff.title', { title: subject.toggle?.title })}
        message={t('sync.turnOff.message', { count: subject.alarmCount })}
        confirmLabel={t('sync.turnOff.confirm')}
        onConfirm={handleConfirm}
        onCancel={closeDialog}
      />
    </>
  );
}
