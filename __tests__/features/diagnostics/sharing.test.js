import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import appInfo from '../../../src/constants/appInfo.json';
import { HOUR_MS } from '../../../src/constants/time';
import { renderApp, START_TIME } from '../../support/renderApp';
import { openSettingsRow, pressButton } from '../../support/screenSteps';

async function shareDiagnostics(options) {
  const { adapters } = await renderApp(options);
  await openSettingsRow('On the Dot');
  await pressButton(/^Share diagnostics/);
  return adapters.shareSheet.controls.getSharedItems();
}

test('the report starts with the versions, the permissions and the readiness', async () => {
  const [{ title, text }] = await shareDiagnostics({
    alarms: [buildAlarm({ fireAt: START_TIME + HOUR_MS })],
  });

  expect(title).toBe('On the Dot diagnostics');
  expect(text.split('\n').slice(0, 6)).toEqual([
    `On the Dot ${appInfo.version} diagnostics`,
    'created: 2027-01-10T10:00:00.000Z (Europe/London)',
    Platform.select({
      android: 'system: Android 16 (API 36), Google Pixel 9',
      ios: 'system: iOS 26.1, phone',
    }),
    'permissions: alarms=granted calendar=undetermined',
    Platform.select({
      android:
        'readiness: ringsInSilentMode=true showsFullScreen=true fullScreen=ok alarmVolume=ok doNotDisturb=ok batteryRestriction=ok hibernation=ok',
      ios: 'readiness: ringsInSilentMode=true showsFullScreen=true',
    }),
    'storage: status=ready alarmCount=1 upcomingCount=1 unreadableCount=0 enabledCalendarCount=0',
  ]);
});

test('the report ends with both logs', async () => {
  const [{ text }] = await shareDiagnostics({
    alarms: [buildAlarm({ fireAt: START_TIME + HOUR_MS })],
  });

  expect(text).toMatch(/\nEvents\n[^]*processStarted[^]*\nTriggers\n\S+ triggerRegistered/);
});

test('the report explains storage that cannot be read', async () => {
  const [{ text }] = await shareDiagnostics({
    setUpDevice: ({ keyValueStorage }) => keyValueStorage.controls.setFailure('read'),
  });

  expect(text).toContain('storage: status=failed');
  expect(text).toContain('adapterFailed adapterName=keyValueStorage methodName=getAllEntries');
});

test('a share sheet that cannot open shows a toast', async () => {
  await shareDiagnostics({ setUpDevice: ({ shareSheet }) => shareSheet.controls.setFailing(true) });

  expect(screen.getByText("Couldn't share the diagnostics. Try again.")).toBeOnTheScreen();
});
