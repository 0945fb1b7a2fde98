import { useSelector } from 'react-redux';
import { selectIsAlertPresented } from '../store/alert/selectors';

/** Returns true while the in-app alert covers the other screens. */
export function useIsAlertPresented() {
  return useSelector(selectIsAlertPresented);
}
