import { useCallback } from 'react';
import { DeleteAlarmDialog } from '../../components/DeleteAlarmDialog';
import { Screen } from '../../components/Screen';
import { useDialogState } from '../../hooks/useDialogState';
import { ROUTES } from '../../constants/routes';
import { alarmDeleteRequested } from '../../store/alarms/actions';
import { useRequest } from '../../store/notices/useRequest';
import { AlarmList } from './components/AlarmList';

export function AlarmsScreen({ navigation }) {
  const { sendRequest } = useRequest();
  const { subject: alarmToDelete, isVisible, openDialog, closeDialog } = useDialogState();
  const editAlarm = useCallback(
    alarm => navigation.navigate(ROUTES.editor, { alarmId: alarm.id }),
    [navigation],
  );

  function deleteAlarm() {
    closeDialog();
    sendRequest(alarmDeleteRequested(alarmToDelete.id));
  }

  return (
    <Screen hasTopBar={false}>
      <AlarmList onEdit={editAlarm} onDelete={openDialog} />
      {alarmToDelete && (
        <DeleteAlarmDialog
          alarm={alarmToDelete}
          isVisible={isVisible}
          onConfirm={deleteAlarm}
          onCancel={closeDialog}
        />
      )}
    </Screen>
  );
}
