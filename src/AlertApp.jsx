// The root of Android's lock-screen activity. It loads no navigator and no gesture or animation
// library, because every import here delays the alert on a cold start.
import { useEffect } from 'react';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { AppProviders } from './AppProviders';
import { LockScreenAlertScreen } from './screens/alert/LockScreenAlertScreen';
import { lockScreenAlertEmptied, lockScreenAlertOpened } from './store/alert/actions';
import { selectIsAlertFinished } from './store/alert/selectors';

// Mounted outside the error boundary, so that the fallback's Stop also closes the activity.
function AlertLifecycle() {
  const dispatch = useDispatch();
  const isFinished = useSelector(selectIsAlertFinished);

  useEffect(() => {
    dispatch(lockScreenAlertOpened());
  }, [dispatch]);

  useEffect(() => {
    if (isFinished) {
      dispatch(lockScreenAlertEmptied());
    }
  }, [dispatch, isFinished]);

  return null;
}

export function AlertApp({ store, clock }) {
  return (
    <Provider store={store}>
      <AlertLifecycle />
      <AppProviders clock={clock}>
        <LockScreenAlertScreen />
      </AppProviders>
    </Provider>
  );
}
