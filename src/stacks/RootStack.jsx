import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { ROUTES } from '../constants/routes';
import { useConventions } from '../context/ConventionsContext';
import { InterruptionContext } from '../context/InterruptionContext';
import { usePalette } from '../hooks/usePalette';
import { selectIsAlertPresented } from '../store/alert/selectors';
import { selectIsOnboardingDone } from '../store/settings/selectors';
import { selectPendingSharedTexts } from '../store/sharedText/slice';
import { selectStorageStatus } from '../store/storage/selectors';
import { ScreenLayout } from './components/ScreenLayout';
import { ToastHost } from './components/ToastHost';
import { MainTabs } from './MainTabs';
import { useSharedTextEditors } from './useSharedTextEditors';

const Stack = createNativeStackNavigator();

const renderLayout = ({ children }) => <ScreenLayout>{children}</ScreenLayout>;

function useNavigationTheme() {
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { backgroundTop } = usePalette();
  return useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background: backgroundTop } }),
    [baseTheme, backgroundTop],
  );
}

export function RootStack() {
  const theme = useNavigationTheme();
  const { direction } = useConventions();
  const containerRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const isAlertPresented = useSelector(selectIsAlertPresented);
  // Before a successful load, the Alarms tab shows the loading or failed state.
  const isFirstRun = useSelector(
    state => selectStorageStatus(state) === 'ready' && !selectIsOnboardingDone(state),
  );

  const isLoading = useSelector(state => selectStorageStatus(state) === 'loading');
  const hasSharedText = useSelector(selectPendingSharedTexts).length > 0;
  useSharedTextEditors(containerRef, isReady && !isLoading && !isFirstRun && !isAlertPresented);

  // The alert route exists only while the alert is presented, so the navigator closes it by itself.
  useEffect(() => {
    if (isReady && isAlertPresented) {
      containerRef.navigate(ROUTES.alert);
    }
  }, [containerRef, isReady, isAlertPresented]);

  return (
    <NavigationContainer
      ref={containerRef}
      theme={theme}
      direction={direction}
      onReady={() => setIsReady(true)}
    >
      <InterruptionContext value={isAlertPresented || hasSharedText}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {isFirstRun ? (
            <Stack.Screen
              name={ROUTES.onboarding}
              getComponent={() =>
                require('../screens/onboarding/OnboardingScreen').OnboardingScreen
              }
              options={{ animation: 'none' }}
            />
          ) : (
            <Stack.Group screenLayout={renderLayout}>
              <Stack.Screen
                name={ROUTES.tabs}
                component={MainTabs}
                options={{ animation: 'fade' }}
              />
              <Stack.Screen
                name={ROUTES.editor}
                getComponent={() => require('../screens/editor/EditorScreen').EditorScreen}
                options={{ presentation: 'modal', animation: 'slide_from_bottom' }}
              />
            </Stack.Group>
          )}
          {isAlertPresented && (
            <Stack.Screen
              name={ROUTES.alert}
              getComponent={() => require('../screens/alert/InAppAlertScreen').InAppAlertScreen}
              options={{
                presentation: 'fullScreenModal',
                animation: 'fade',
                gestureEnabled: false,
              }}
            />
          )}
        </Stack.Navigator>
      </InterruptionContext>
      <ToastHost containerRef={containerRef} />
    </NavigationContainer>
  );
}
