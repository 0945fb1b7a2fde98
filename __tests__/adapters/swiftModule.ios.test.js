// No test can run the Swift. These compare its source with what the adapters send, and with the
// fakes that the other adapter tests run against.
import { createAlarmKitDevice } from './createAlarmKitDevice';
import { createReminderSource } from '../../src/adapters/calendar/reminderSource';
import { createAlarmKitScheduler } from '../../src/adapters/scheduler/alarmKit/scheduler';
import { createFakeIosAlarmSystem } from '../support/native/fakeIosAlarmSystem';
import { createFakeReminderModule } from '../support/native/fakeReminderModule';
import { installFakeSoundModules } from '../support/native/fakeSoundModules';
import { findCaptures, getPropertyNames, SWIFT_SOURCE } from '../support/swiftSource';
import { buildTrigger } from './buildTrigger';

test('the fakes have exactly the functions of the Swift', () => {
  const fakeFunctions = {
    ...createFakeIosAlarmSystem().module,
    ...createFakeReminderModule().module,
    transcodeSound: installFakeSoundModules().transcodeSound,
  };

  // Expo gives every module `addListener`.
  expect(new Set(Object.keys(fakeFunctions))).toEqual(
    new Set(['addListener', ...findCaptures(SWIFT_SOURCE, /Function\("(\w+)"\)/g)]),
  );
});

test('only the availability check is synchronous, in the Swift and in the fake', () => {
  const { module } = createFakeIosAlarmSystem();

  const functionNames = findCaptures(SWIFT_SOURCE, /\sFunction\("(\w+)"\)/g);

  expect(functionNames.map(name => module[name]())).toEqual([true]);
});

test('the Swift declares and sends the event that the adapter listens to', () => {
  const addListener = jest.spyOn(createAlarmKitDevice().nativeModule, 'addListener');

  const unsubscribe = createAlarmKitScheduler().subscribe(() => {});
  unsubscribe();

  const [[eventName]] = addListener.mock.calls;
  expect(findCaptures(SWIFT_SOURCE, /(?:Events|sendEvent)\("(\w+)"\)/g)).toEqual([
    eventName,
    eventName,
  ]);
});

test('the fake rejects an alarm beyond the limit with an error code of the Swift', async () => {
  const { module, controls } = createFakeIosAlarmSystem();
  controls.setAlarmLimit(0);

  const { code } = await module
    .scheduleSystemAlarm(JSON.stringify(buildTrigger(1)))
    .catch(error => error);

  expect(findCaptures(SWIFT_SOURCE, /code: "(\w+)"/g)).toContain(code);
});

test('the adapter reads exactly the properties of a Swift reminder', async () => {
  const readKeys = new Set();
  const payload = new Proxy(
    { id: 'A1', dueDate: 0 },
    {
      get(target, key) {
        readKeys.add(key);
        return target[key];
      },
    },
  );
  createAlarmKitDevice().nativeModule.getReminders = async () => [payload];

  await createReminderSource().getReminders();

  expect([...readKeys].sort()).toEqual(getPropertyNames('ReminderRecord'));
});
