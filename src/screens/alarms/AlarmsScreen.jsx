import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { DeleteAlarmDialog } from '../../components/DeleteAlarmDialog';
import { Screen } from '../../components/Screen';
import { ROUTES } from '../../constants/routes';
import { alarmDeleteRequested } from '../../store/alarms/actions';
import { useRequest } from '../../store/useRequest';
import { AlarmList } from './components/AlarmList';

export function AlarmsScreen({ navigation }) {
  const { sendRequest } = useRequest();
  // The alarm outlives isVisible, so the dialog keeps its text while it fades out.
  const [deletion, setDeletion] = useState(null);
  const openDialog = useCallback(alarm => setDeletion({ alarm, isVisible: true }), []);
  const closeDialog = () => setDeletion({ ...deletion, isVisible: false });
  const editAlarm = useCallback(
    alarm => navigation.navigate(ROUTES.editor, { alarmId: alarm.id }),
    [navigation],
  );

  function deleteAlarm() {
    closeDialog();
    sendRequest(alarmDeleteRequested(deletion.alarm.id), { key: 'common.alarmDeleted' });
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
      {deletion && (
        <DeleteAlarmDialog {...deletion} onConfirm={deleteAlarm} onCancel={closeDialog} />
      )}
    </Screen>
  );
}
