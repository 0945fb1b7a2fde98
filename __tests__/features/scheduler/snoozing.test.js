import { MINUTE_MS } from '../../../src/constants/time';
import { alarmActionRequested } from '../../../src/store/alert/actions';
import { toIsoString } from '../../../src/utils/zonedTime';
import { FIRE_AT, startWithRingingExam } from '../../support/examAlarm';

const LINK = 'https://example.org/call';
const START_AT = FIRE_AT + 8 * MINUTE_MS;

const pressOnRow = (app, kind, fields) =>
  app.dispatch(alarmActionRequested({ kind, alarm: app.getAlarm('exam'), ...fields }));

test('Ring at start rings again when the event starts', async () => {
  const app = await startWithRingingExam('android', { sourceStartAt: toIsoString(START_AT) });
  await app.pressOnAlertScreen('ringAtStart');
  expect(app.getTriggerTimes()).toEqual([START_AT]);
});

test.each([
  ['stop', 'stopped'],
  ['open', 'opened'],
])('%s on a snoozed row ends the snooze', async (kind, expectedState) => {
  const app = await startWithRingingExam('android', { link: LINK });
  await app.pressOnAlertScreen('snooze');
  await pressOnRow(app, kind);
  expect([app.getAlarm('exam').state, app.getTriggerTimes()]).toEqual([expectedState, []]);
});

test("Open with another link opens that link in place of the alarm's", async () => {
  const app = await startWithRingingExam('android', { link: LINK });
  await pressOnRow(app, 'open', { link: 'https://example.org/other' });
  expect(app.adapters.linkOpener.controls.getOpenedLinks()).toEqual(['https://example.org/other']);
});
