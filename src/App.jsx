import { useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider, useDispatch, useSelector } from 'react-redux';
import { AppProviders } from './AppProviders';
import { IdGeneratorContext } from './context/IdGeneratorContext';
import { RootStack } from './stacks/RootStack';
import { selectRingingAlerts } from './store/alert/selectors';
import { appLaunched, firstScreenRendered } from './store/device/actions';
import { selectStorageStatus } from './store/storage/selectors';

// After this time a slow load shows the list's loading state in place of the splash.
const SPLASH_TIMEOUT_MS = 1000;

// Mounted outside the error boundary, so that the splash never covers the fallback's Stop.
function AppLifecycle() {
  const dispatch = useDispatch();
  const hasContent = useSelector(
    state => selectStorageStatus(state) !== 'loading' || selectRingingAlerts(state).length > 0,
  );

  useEffect(() => {
    dispatch(appLaunched());
  }, [dispatch]);

  useEffect(() => {
    const hideSplash = () => dispatch(firstScreenRendered());
    if (hasContent) {
      hideSplash();
      return undefined;
    }
    const timer = setTimeout(hideSplash, SPLASH_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [dispatch, hasContent]);

  return null;
}

export function App({ store, clock, idGenerator }) {
  const isDark = useColorScheme() === 'dark';
  return (
    <Provider store={store}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <AppLifecycle />
      <GestureHandlerRootView>
        <IdGeneratorContext value={idGenerator}>
          <AppProviders clock={clock}>
            <RootStack />
          </AppProviders>
        </IdGeneratorContext>
      </GestureHandlerRootView>
    </Provider>
  );
}
