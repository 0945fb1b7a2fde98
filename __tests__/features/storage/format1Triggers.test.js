// Triggers and presses that the format 1 release left in the system, read by the real adapters.
import { createFormat1Phone, parseTime, SCHEDULERS } from '../../support/format1Phone';
import { SECOND_MS } from '../../../src/constants/time';
import { selectAllAlarms } from '../../../src/store/alarms/selectors';
import { selectRingingAlerts } from '../../../src/store/alert/selectors';

describe.each(SCHEDULERS)('with %s', scheduler => {
  let phone;

  async function deliverWithoutProcess(dayAndTime) {
    jest.setSystemTime(parseTime(dayAndTime));
    await phone.deliverDueAlerts();
  }

  function pressWithoutProcess(title, kind) {
    const { id } = phone.getDeliveredAlerts().find(alert => alert.title === title);
    return phone.pressAction(id, kind);
  }

  /** iOS hands a notification press to JavaScript a second after the launch. */
  async function launchAndReceivePresses() {
    const app = await phone.launch();
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    return app;
  }

  const findAlarm = (app, title) =>
    app.select(selectAllAlarms).find(alarm => alarm.title === title);

  beforeEach(async () => {
    phone = await createFormat1Phone(scheduler);
  });

  test('a trigger that fires before the first launch is shown as ringing', async () => {
    await deliverWithoutProcess('10T11:20');
    const app = await launchAndReceivePresses();
    expect(app.select(selectRingingAlerts)).toMatchObject([{ title: 'Parking meter' }]);
  });

  test('Stop on an old trigger stops its alarm', async () => {
    await deliverWithoutProcess('10T11:20');
    await pressWithoutProcess('Parking meter', 'stop');
    const app = await launchAndReceivePresses();
    expect(findAlarm(app, 'Parking meter').state).toBe('stopped');
  });

  test('Snooze on an old trigger rings once more, 5 minutes later', async () => {
    await deliverWithoutProcess('10T11:20');
    await pressWithoutProcess('Parking meter', 'snooze');
    await launchAndReceivePresses();
    const alerts = phone.getSchedule().filter(({ title }) => title === 'Parking meter');
    const launchDelayMs = scheduler === 'iosNotifications' ? SECOND_MS : 0;
    expect(alerts).toMatchObject([{ fireAt: parseTime('10T11:25') + launchDelayMs }]);
  });

  test('Open on the old trigger of a snooze opens its link', async () => {
    await deliverWithoutProcess('10T11:05');
    await pressWithoutProcess('Release call', 'open');
    await launchAndReceivePresses();
    expect(phone.adapters.linkOpener.controls.getOpenedLinks()).toEqual([
      'https://example.zoom.us/j/00055500012',
    ]);
  });

  test('a missed alarm stays missed', async () => {
    const app = await launchAndReceivePresses();
    expect(findAlarm(app, 'Call the clinic')).toMatchObject({ state: 'missed', dismissedAt: null });
  });

  if (scheduler === 'iosNotifications') {
    test('Stop on a notification delivered before the upgrade stops its alarm', async () => {
      await pressWithoutProcess('Tea', 'stop');
      const app = await launchAndReceivePresses();
      expect(findAlarm(app, 'Tea').state).toBe('stopped');
    });
  } else {
    test('a Stop that native code stored before the upgrade is applied', async () => {
      const app = await launchAndReceivePresses();
      expect(findAlarm(app, 'Tea').state).toBe('stopped');
    });

    test('a Snooze that native code stored before the upgrade is applied once', async () => {
      (await launchAndReceivePresses()).kill();
      const app = await launchAndReceivePresses();
      expect(findAlarm(app, 'Laundry')).toMatchObject({
        fireAt: '2027-01-10T11:07:00.000Z',
        snoozeCount: 1,
      });
    });
  }
});
