import { createNotifeeDevice } from './createNotifeeDevice';
import { Platform } from 'react-native';
import { createAlarmScheduler } from '../../src/adapters/scheduler/alarmScheduler';
import { createNotifier } from '../../src/adapters/scheduler/notifier';
import { DAY_MS } from '../../src/constants/time';
import { START_TIME } from './buildTrigger';

const NOTICE = { id: 'runOut', title: 'R&D <sync>', body: 'Moved to <b>Thursday' };

let notifee;
let notifier;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  ({ notifee } = createNotifeeDevice());
  notifier = createNotifier();
});

const scheduleNotice = fireAt => notifier.scheduleNotice({ ...NOTICE, fireAt });

test("a notice shows the user's text as text", async () => {
  await notifier.showNotice(NOTICE);
  expect(notifee.state.displayed.get(NOTICE.id)).toMatchObject(
    Platform.select({
      android: { title: 'R&amp;D &lt;sync&gt;', body: 'Moved to &lt;b&gt;Thursday' },
      ios: NOTICE,
    }),
  );
});

test('a scheduled notice replaces the one with its id', async () => {
  const fireAt = START_TIME + 2 * DAY_MS;
  await scheduleNotice(fireAt - DAY_MS);
  await scheduleNotice(fireAt);
  expect(notifee.getScheduledRequests()).toMatchObject([{ trigger: { timestamp: fireAt } }]);
});

test('a cancelled notice is no longer scheduled', async () => {
  await scheduleNotice(START_TIME + DAY_MS);
  await notifier.cancelNotice(NOTICE.id);
  expect(notifee.getScheduledRequests()).toEqual([]);
});

test('the alarm scheduler does not list a notice', async () => {
  await scheduleNotice(START_TIME + DAY_MS);
  expect(await createAlarmScheduler().listTriggers()).toEqual([]);
});
