import { useCallback } from 'react';
import { View } from 'react-native';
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
    sendRequest(alarmDeleteRequested(alarmToDelete.id), { key: 'common.alarmDeleted' });
  }

  return (
    <Screen>
      <View className="flex-1">
        <AlarmList
          onCreate={() => navigation.navigate(ROUTES.editor, {})}
          onImport={() => navigation.navigate(ROUTES.import)}
          onEdit={editAlarm}
          onDelete={openDialog}
        />
      </View>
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
