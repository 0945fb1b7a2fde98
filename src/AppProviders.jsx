import '../global.css';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { PaletteScope } from './components/PaletteScope';
import { ClockContext } from './context/ClockContext';
import { ConventionsContext } from './context/ConventionsContext';
import { ReducedMotionProvider } from './context/ReducedMotionContext';
import { TimeFormatContext } from './context/TimeFormatContext';
import { i18n } from './localization/i18n';
import { getConventions } from './localization/languages';
import { CrashScreen } from './screens/alert/CrashScreen';
import { selectDeviceLocale } from './store/device/selectors';
import { renderFailed } from './store/diagnostics/actions';
import { createTimeFormat } from './utils/timeFormat';

/** What both root components need. It belongs inside the store's Provider. */
export function AppProviders({ clock, children }) {
  const dispatch = useDispatch();
  const { timeZone, uses24HourClock, languageTag } = useSelector(selectDeviceLocale);
  const timeFormat = useMemo(
    () => createTimeFormat({ timeZone, uses24HourClock, languageTag }),
    [timeZone, uses24HourClock, languageTag],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ClockContext value={clock}>
          <TimeFormatContext value={timeFormat}>
            <ConventionsContext value={getConventions(languageTag)}>
              <ReducedMotionProvider>
                <PaletteScope>
                  <ErrorBoundary
                    Fallback={CrashScreen}
                    onError={error => dispatch(renderFailed(error))}
                  >
                    {children}
                  </ErrorBoundary>
                </PaletteScope>
              </ReducedMotionProvider>
            </ConventionsContext>
          </TimeFormatContext>
        </ClockContext>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
