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

  // `key` resets the selection when a press on another alarm's notification changes `alarmId`.
  return (
    <AlertScreen
      key={alarmId}
      initialAlarmId={alarmId}
      onMinimize={() => dispatch(alertClosed())}
    />
  );
}
