// The Swift module, the adapters that call it and its test fake must use the same identifiers.
import { execFileSync } from 'node:child_process';
import { lightPalette } from '../../src/constants/palette';
import { createFakeIosAlarmSystem } from '../support/native/fakeIosAlarmSystem';
import { readText } from '../support/projectFiles';
import { findCaptures, getPropertyNames, getTypeBody, SWIFT_SOURCE } from '../support/swiftSource';

const readAdapters = names => names.map(name => readText(`src/adapters/${name}.js`)).join('\n');

const alarmKitAdapterSource = readAdapters(['alarmKitAlarms', 'alarmKitScheduler']);

function findCalledFunctions(source) {
  const functionNames = new Set(findCaptures(source, /AlarmSystem\.(\w+)\(/g));
  functionNames.delete('addListener');
  return functionNames;
}

test('JavaScript requires the module by its Swift name', () => {
  const [moduleName] = findCaptures(SWIFT_SOURCE, /^\s*Name\("(\w+)"\)/gm);
  expect(readText('modules/alarm-system/index.js')).toContain(`('${moduleName}')`);
});

test('the Swift defines exactly the functions that the adapters call', () => {
  const source = alarmKitAdapterSource + readAdapters(['reminderSource', 'soundFiles']);
  const definedFunctions = new Set(findCaptures(SWIFT_SOURCE, /Function\("(\w+)"\)/g));
  expect(findCalledFunctions(source)).toEqual(definedFunctions);
});

test('the availability check is synchronous', () => {
  expect(SWIFT_SOURCE).toMatch(/\sFunction\("isAlarmKitAvailable"\)/);
});

test('the Swift declares and sends the event that the adapter listens to', () => {
  const [eventName] = findCaptures(alarmKitAdapterSource, /addListener\('(\w+)'/g);
  expect(findCaptures(SWIFT_SOURCE, /(?:Events|sendEvent)\("(\w+)"\)/g)).toEqual([
    eventName,
    eventName,
  ]);
});

test('the Swift throws the error code that the adapter handles', () => {
  const [errorCode] = findCaptures(alarmKitAdapterSource, /error\.code !== '(\w+)'/g);
  expect(SWIFT_SOURCE).toContain(`code: "${errorCode}"`);
});

test('each action kind has an App Intent that performs it', () => {
  const intentSource = readText('ios/OnTheDot/AlarmIntents.swift');
  const actionKinds = ['stop', 'open', 'snooze'];
  expect(findCaptures(getTypeBody('AlarmActionKind'), /case (\w+)/g)).toEqual(actionKinds);
  expect(findCaptures(intentSource, /performAction\(\.(\w+)/g)).toEqual(actionKinds);
});

test('a reminder record has every key that the adapter reads', () => {
  const [keyList] = findCaptures(
    readAdapters(['reminderSource']),
    /function convertReminderPayload\(\{ (.+) \}\)/g,
  );
  expect(getPropertyNames('ReminderRecord')).toEqual([...keyList.split(', '), 'completed'].sort());
});

test('the fake returns the keys of the Swift payloads', async () => {
  const { module, controls } = createFakeIosAlarmSystem();
  const request = { id: 'a', fireAt: 0, buttonAction: 'snooze', snoozeDurationMs: 1 };
  await module.scheduleSystemAlarm(JSON.stringify(request));
  controls.deliverDueAlarms();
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
