import { screen } from '@testing-library/react-native';
import {
  enterText,
  getCheckedRingTimes,
  getTriggerTimes,
  openAlarm,
  pressSave,
} from '../../support/editorSteps';
import { pressButton } from '../../support/screenSteps';
import {
  EVENT,
  moveEvent,
  renderWithEvent,
  replaceRingTime,
  ZOOM_LINK,
} from '../../support/sourceEventSteps';

async function editSyncedAlarm(event) {
  const app = await renderWithEvent({ event, isSynced: true });
  await openAlarm(EVENT.title);
  return app;
}

describe('a synced alarm', () => {
  test('shows its real lead time as selected', async () => {
    await editSyncedAlarm({ alarms: [{ relativeOffset: -45 }] });

    expect(getCheckedRingTimes()).toEqual(['45 min before']);
  });

  test('offers the other call of its event, and no help link', async () => {
    const notes = [
      `Join ${ZOOM_LINK}`,
      'If that fails: https://meet.google.com/abc-defg-hij',
      'Need help? https://support.zoom.us/hc/en-us',
    ].join('\n');

    await editSyncedAlarm({ notes });

    const choices = screen.getAllByRole('radio', { name: /^Use link/ });
    expect(choices.map(choice => choice.props.accessibilityLabel).sort()).toEqual([
      'Use link: Meet',
      'Use link: Zoom',
    ]);
  });

  test('counts a lead time from the new start when its event moves meanwhile', async () => {
    const app = await editSyncedAlarm();
    await moveEvent(app, '2027-01-14T16:00:00.000Z');
    expect(screen.getByText('Starts: Thu, January 14, 4:00 PM')).toBeOnTheScreen();

    await replaceRingTime('10 min before', '5 min before');
    await pressSave();

    expect(getTriggerTimes(app)).toEqual(['2027-01-14T15:55:00.000Z']);
  });

  test('closes without a question after a move that sync made', async () => {
    const app = await editSyncedAlarm();
    await moveEvent(app, '2027-01-14T16:00:00.000Z');

    await pressButton('Close');

    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('stays where it is after detaching when its event moves', async () => {
    const app = await editSyncedAlarm();
    await pressButton('Detach from source');
    await pressSave();

    await moveEvent(app, '2027-01-14T16:00:00.000Z');

    expect(getTriggerTimes(app)).toEqual(['2027-01-12T13:50:00.000Z']);
  });

  test('stays one alarm through a sync after its lead time changes', async () => {
    const app = await editSyncedAlarm();
    await replaceRingTime('10 min before', '1 hour before');
    await pressSave();

    await app.moveToForeground();

    expect(app.readAlarms()).toMatchObject([{ fireAt: '2027-01-12T13:00:00.000Z' }]);
  });

  test('is not recreated by sync after detaching', async () => {
    const app = await editSyncedAlarm();
    await pressButton('Detach from source');
    await pressSave();

    await app.moveToForeground();

    expect(app.readAlarms()).toMatchObject([{ source: 'manual' }]);
  });

  test('stays synced and unedited when detaching is undone', async () => {
    const { readAlarms } = await editSyncedAlarm();

    await pressButton('Detach from source');
    await pressButton('Undo detach');
    await pressSave();

    expect(readAlarms()).toMatchObject([
      { source: 'calendarSync', userEdited: false, contentEdited: false },
    ]);
  });

  test('keeps a move that sync made while the Editor was open', async () => {
    const app = await editSyncedAlarm();
    enterText('Notes', 'Bring the prototype');
    await moveEvent(app, '2027-01-12T16:00:00.000Z');

    await pressSave();

    expect(app.readAlarms()).toMatchObject([
      { notes: 'Bring the prototype', fireAt: '2027-01-12T15:50:00.000Z', userEdited: false },
    ]);
  });
});
