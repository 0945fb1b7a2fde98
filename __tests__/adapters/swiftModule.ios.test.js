// No test can run the Swift. These compare its source with what the adapters send, and with the
// fakes that the other adapter tests run against.
import { createAlarmKitDevice } from './createAlarmKitDevice';
import { createCalendarChanges } from '../../src/adapters/calendar/calendarChanges';
import { createReminderSource } from '../../src/adapters/calendar/reminderSource';
import { createSharedText } from '../../src/adapters/device/sharedText';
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

test('the Swift declares and sends the events that the adapters listen to', () => {
  const addListener = jest.spyOn(createAlarmKitDevice().nativeModule, 'addListener');

  for (const adapter of [
    createAlarmKitScheduler(),
    createCalendarChanges(),
    createSharedText({}),
  ]) {
    const unsubscribe = adapter.subscribe(() => {});
    unsubscribe();
  }

  const eventNames = new Set(addListener.mock.calls.map(([eventName]) => eventName));
  const [declaredList] = findCaptures(SWIFT_SOURCE, /Events\((.+)\)/g);
  expect(new Set(findCaptures(declaredList, /"(\w+)"/g))).toEqual(eventNames);
  expect(new Set(findCaptures(SWIFT_SOURCE, /eventName: "(\w+)"/g))).toEqual(eventNames);
});

test('the adapter stores an action with exactly the properties that the Swift decodes', async () => {
  const storeAction = jest.spyOn(createAlarmKitDevice().nativeModule, 'storeAction');
  const nextTrigger = { id: 'next', fireAt: 2 };

  const trigger = buildTrigger(1);
  await createAlarmKitScheduler().storeAction({
    kind: 'snooze',
    trigger,
    pressedAt: 1,
    nextTrigger,
  });

  const action = JSON.parse(storeAction.mock.calls[0][0]);
  expect(Object.keys(action).sort()).toEqual(getPropertyNames('PendingAction'));
  expect(Object.keys(action.request).sort()).toEqual(getPropertyNames('TriggerPayload'));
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
