// The Swift module must agree with the JavaScript and with the app target.
// __tests__/adapters/swiftModule.ios.test.js compares it with the adapters.
import { execFileSync } from 'node:child_process';
import { AlarmSystem } from '../../modules/alarm-system';
import { EARLY_DELIVERY_TOLERANCE_MS } from '../../src/constants/limits';
import { lightPalette } from '../../src/constants/palette';
import { createFakeIosAlarmSystem } from '../support/native/fakeIosAlarmSystem';
import { readText } from '../support/projectFiles';
import { findCaptures, getPropertyNames, getTypeBody, SWIFT_SOURCE } from '../support/swiftSource';

jest.mock('expo', () => ({ requireNativeModule: name => ({ name }) }));

test('JavaScript requires the module by its Swift name', () => {
  expect(findCaptures(SWIFT_SOURCE, /^\s*Name\("(\w+)"\)/gm)).toEqual([AlarmSystem.name]);
});

test('each action kind has an App Intent that performs it', () => {
  const intentSource = readText('ios/OnTheDot/AlarmIntents.swift');
  const actionKinds = ['stop', 'open', 'snooze'];
  expect(findCaptures(getTypeBody('AlarmActionKind'), /case (\w+)/g)).toEqual(actionKinds);
  expect(findCaptures(intentSource, /performAction\(\.(\w+)/g)).toEqual(actionKinds);
});

test('the fake returns the keys of the Swift payloads', async () => {
  const { module, controls } = createFakeIosAlarmSystem();
  const request = { id: 'a', fireAt: Date.now(), buttonAction: 'snooze', snoozeDurationMs: 1 };
  await module.scheduleSystemAlarm(JSON.stringify(request));
  controls.deliverEarly('a');
  controls.pressAction('a', 'snooze');

  const [alarm] = JSON.parse(await module.getSystemAlarms(null));
  const [action] = JSON.parse(await module.getPendingActions());
  expect([alarm, action, action.nextTrigger].map(payload => Object.keys(payload).sort())).toEqual(
    ['SystemAlarm', 'PendingAction', 'NextTrigger'].map(getPropertyNames),
  );
});

test('the tint of the system alert is the green of the in-app alert', () => {
  const hexBytes = findCaptures(SWIFT_SOURCE, /(?:red|green|blue): (\d+)\.0 \/ 255/g).map(byte =>
    Number(byte).toString(16).padStart(2, '0'),
  );
  expect(`#${hexBytes.join('').toUpperCase()}`).toBe(lightPalette.alertBottom);
});

test('the Swift stores its state where it is readable before the first unlock', () => {
  expect(SWIFT_SOURCE).toContain('.noFileProtection');
  expect(SWIFT_SOURCE).not.toMatch(/UserDefaults[.(]/);
});

test('AlarmKit is weak-linked', () => {
  const podspec = readText('modules/alarm-system/ios/AlarmSystem.podspec');
  expect(podspec).toContain("s.weak_frameworks = 'AlarmKit'");
});

test('the Swift and the store agree on when a delivery is early', () => {
  const [literal] = findCaptures(SWIFT_SOURCE, /earlyDeliveryToleranceMs: Double = ([\d_]+)/g);
  expect(Number(literal.replaceAll('_', ''))).toBe(EARLY_DELIVERY_TOLERANCE_MS);
});

test('autolinking lists the pod and its module class', () => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'apple', '--json'],
    { encoding: 'utf8' },
  );
  const [className] = findCaptures(SWIFT_SOURCE, /class (\w+): Module/g);
  expect(JSON.parse(output).modules).toContainEqual(
    expect.objectContaining({
      swiftModuleNames: ['AlarmSystem'],
      modules: [expect.objectContaining({ class: className })],
    }),
  );
});
