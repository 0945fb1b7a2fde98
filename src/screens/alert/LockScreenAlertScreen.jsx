import { useSelector } from 'react-redux';
import { selectResponseFailure, selectRingingAlerts } from '../../store/alert/selectors';
import { AlertScreen } from './AlertScreen';
import { ResponseFailure } from './components/ResponseFailure';

/** The lock screen has no toast, so a failed Snooze or Open gets a screen once nothing else rings. */
export function LockScreenAlertScreen() {
  const isRinging = useSelector(selectRingingAlerts).length > 0;
  const failure = useSelector(selectResponseFailure);
  return failure === null || isRinging ? <AlertScreen /> : <ResponseFailure failure={failure} />;
}
