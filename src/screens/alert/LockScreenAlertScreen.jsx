import { useSelector } from 'react-redux';
import { selectFailedSnoozeTitle, selectRingingAlerts } from '../../store/alert/selectors';
import { AlertScreen } from './AlertScreen';
import { SnoozeFailure } from './components/SnoozeFailure';

/** The lock screen has no toast, so it shows SnoozeFailure once no other alarm is ringing. */
export function LockScreenAlertScreen() {
  const isRinging = useSelector(selectRingingAlerts).length > 0;
  const failedSnoozeTitle = useSelector(selectFailedSnoozeTitle);
  return failedSnoozeTitle === null || isRinging ? (
    <AlertScreen />
  ) : (
    <SnoozeFailure alarmTitle={failedSnoozeTitle} />
  );
}
