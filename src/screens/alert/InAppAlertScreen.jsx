import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { alertClosed } from '../../store/alert/actions';
import { selectPresentedAlarmId } from '../../store/alert/selectors';
import { AlertScreen } from './AlertScreen';

// The lock-screen activity blocks Back natively. A listener there would block it in the app too.
function useBlockedBackButton() {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
}

export function InAppAlertScreen() {
  const dispatch = useDispatch();
  const alarmId = useSelector(selectPresentedAlarmId);
  useBlockedBackButton();

  // The Editor's keyboard would cover Stop.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // The key follows a tap on another alarm's notification while the alert is open.
  return (
    <AlertScreen
      key={alarmId}
      initialAlarmId={alarmId}
      onMinimize={() => dispatch(alertClosed())}
    />
  );
}
