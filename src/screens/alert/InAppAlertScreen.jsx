import { useDispatch } from 'react-redux';
import { alertClosed } from '../../store/alert/actions';
import { AlertScreen } from './AlertScreen';

export function InAppAlertScreen() {
  const dispatch = useDispatch();
  return <AlertScreen onMinimize={() => dispatch(alertClosed())} />;
}
