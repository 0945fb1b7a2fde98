// What the system holds for the app follows a change of language, and no decision depends on it.
import { alarmDeleteRequested } from '../../../src/store/alarms/actions';
import { selectUpcomingAlarms } from '../../../src/store/alarms/selectors';
import germanCommon from '../../../src/localization/de/common.json';
import germanNotification from '../../../src/localization/de/notification.json';
import { startApp } from '../../support/alarmRequests';
import { buildEvent, createSyncOptions } from '../../support/calendarSyncSteps';

const changeToGerman = app => app.adapters.deviceLocale.controls.set({ languageTag: 'de-DE' });

async function startWithEvent(fields) {
  const app = await startApp(createSyncOptions({ events: [buildEvent(fields)] }));
  await app.moveToForeground();
  return app;
}

describe('a registered alarm', () => {
  const [expectedPrefix] = germanNotification.startsIn.split('{{');
  let app;

  const getBodies = () => app.system.getPendingTriggers().map(trigger => trigger.body);

  beforeEach(async () => {
    app = await startWithEvent({ alarms: [{ relativeOffset: -10 }] });
    changeToGerman(app);
  });

  test.each([
    ['a return to the app', () => app.moveToForeground()],
    ['a background task', () => app.run(app.adapters.backgroundTask.controls.run)],
    ['a headless launch', () => app.restart()],
  ])('is translated after %s', async (_description, runApp) => {
    await runApp();

    expect(getBodies()).toEqual([expect.stringContaining(expectedPrefix)]);
  });
});

describe('an untitled event', () => {
  test('takes the title of the new language', async () => {
    const app = await startWithEvent({ id: 'row-1', title: '' });

    changeToGerman(app);
    await app.moveToForeground();

    expect(app.select(selectUpcomingAlarms)).toMatchObject([{ title: germanCommon.untitledEvent }]);
  });

  test('keeps its alarm deleted when its row id changes too', async () => {
    const app = await startWithEvent({ id: 'row-1', title: '' });
    await app.dispatch(alarmDeleteRequested(app.select(selectUpcomingAlarms)[0].id));

    changeToGerman(app);
    app.adapters.calendarSource.controls.setEvents([buildEvent({ id: 'row-2', title: '' })]);
    await app.moveToForeground();

    expect(app.getTriggerTimes()).toEqual([]);
  });
});
