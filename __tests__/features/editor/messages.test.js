import { screen } from '@testing-library/react-native';
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { APPOINTMENT_MESSAGE } from '../../../dev/sampleData/messages';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../../src/constants/limits';
import {
  enterText,
  isEditorOpen,
  openAlarm,
  pressSave,
  renderNewAlarm,
} from '../../support/editorSteps';
import { actOnDevice, readStoredRecords, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';

const FORM_LINK = 'https://forms.milllanedental.example/health/48213';
const OVERSIZED_TEXT = 'a '.repeat(10_001);
const REFUSAL = 'That text is too long. Paste or share up to 20,000 characters.';

function shareText({ adapters }, text) {
  return actOnDevice(() => adapters.sharedText.controls.share(text));
}

describe('a pasted message', () => {
  test('gets a short title, its first time and link, and goes to the notes', async () => {
    const { readAlarms } = await renderNewAlarm();

    enterText('Title', APPOINTMENT_MESSAGE);
    await pressSave();

    const [alarm] = readAlarms();
    expect(alarm).toMatchObject({ fireAt: '2027-01-19T14:45:00.000Z', notes: APPOINTMENT_MESSAGE });
    expect(alarm.title.length).toBeLessThan(MAX_TITLE_LENGTH);
    expect(alarm.link).not.toContain('unsubscribe');
  });

  test('with only a date sets that date and keeps the hour', async () => {
    const { readAlarms } = await renderNewAlarm();

    enterText('Title', 'Your parcel comes on 19 January 2027.\nSomeone must sign for it.');
    await pressSave();

    expect(readAlarms()).toMatchObject([{ fireAt: '2027-01-19T11:00:00.000Z' }]);
  });

  test('keeps its line breaks, because the title is a multiline input', async () => {
    await renderNewAlarm();

    expect(screen.getByLabelText('Title').props).toMatchObject({
      multiline: true,
      submitBehavior: 'blurAndSubmit',
    });
  });

  test('of one line leaves no line break in the title', async () => {
    await renderNewAlarm();

    enterText('Title', 'Dentist\r\n');

    expect(screen.getByLabelText('Title')).toHaveProp('value', 'Dentist ');
  });

  test('offers its other time and its links', async () => {
    const { readAlarms } = await renderNewAlarm();
    enterText('Title', APPOINTMENT_MESSAGE);

    await pressButton(/4 Feb, 09:15$/, 'radio');
    await pressButton('Use link: forms.milllanedental.example', 'radio');
    await pressSave();

    expect(readAlarms()).toMatchObject([{ fireAt: '2027-02-04T09:15:00.000Z', link: FORM_LINK }]);
  });

  test('names a link that cancels by its address', async () => {
    await renderNewAlarm();

    enterText('Title', APPOINTMENT_MESSAGE);

    expect(screen.getByRole('radio', { name: /example\/unsubscribe/ })).not.toBeChecked();
  });

  test('keeps the link and the notes that were already typed', async () => {
    await renderNewAlarm();
    enterText('Link', 'example.org');
    enterText('Notes', 'Bring the X-ray');

    enterText('Title', APPOINTMENT_MESSAGE);

    expect(screen.getByLabelText('Link')).toHaveDisplayValue('example.org');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(
      `Bring the X-ray\n\n${APPOINTMENT_MESSAGE}`,
    );
  });

  test('says when the notes cannot hold all of it', async () => {
    const { readAlarms } = await renderNewAlarm();

    enterText('Title', `${APPOINTMENT_MESSAGE}\n${'Terms apply. '.repeat(400)}`);
    expect(screen.getByText(/cut to 2,000 characters/)).toBeOnTheScreen();
    await pressSave();

    expect(readAlarms()[0].notes.length).toBeGreaterThan(MAX_NOTES_LENGTH - 2);
  });

  test('does not move a stored alarm', async () => {
    const alarm = buildAlarm({ title: 'Dentist', fireAt: '2027-01-11T14:00Z' });
    const { adapters } = await renderApp({ alarms: [alarm] });
    await openAlarm('Dentist');

    enterText('Title', APPOINTMENT_MESSAGE);
    await pressSave();

    expect(readStoredRecords(adapters).alarms).toMatchObject([{ fireAt: alarm.fireAt }]);
  });

  test('over 20,000 characters is refused at once and changes nothing', async () => {
    await renderNewAlarm();
    enterText('Title', 'Dentist');

    enterText('Title', OVERSIZED_TEXT);

    expect(screen.getByRole('alert', { name: REFUSAL })).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dentist');
  });
});

describe('shared text', () => {
  test('prefills the Editor on a cold launch and saves nothing', async () => {
    const { adapters } = await renderApp({
      setUpDevice: ({ sharedText }) => sharedText.controls.share(APPOINTMENT_MESSAGE),
    });

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(APPOINTMENT_MESSAGE);
    expect(readStoredRecords(adapters).alarms).toEqual([]);
  });

  test('is read like a typed line in a running app', async () => {
    const app = await renderApp();

    await shareText(app, 'Call mum at 3');
    await pressSave();

    expect(readStoredRecords(app.adapters).alarms).toMatchObject([
      { title: 'Call mum', fireAt: '2027-01-10T15:00:00.000Z' },
    ]);
  });

  test('leaves an open draft to return to', async () => {
    const app = await renderNewAlarm();
    enterText('Title', 'Half-written');

    await shareText(app, 'Call mum at 3');
    await pressSave();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Half-written');
    expect(app.readAlarms()).toMatchObject([{ title: 'Call mum' }]);
  });

  test('closes an open dialog, which would cover its Editor', async () => {
    const app = await renderNewAlarm();
    enterText('Title', 'Half-written');
    await pressButton('Close');

    await shareText(app, 'Call mum at 3');

    expect(screen.queryByText('Discard', { includeHiddenElements: true })).toBeNull();
  });

  test('waits for the end of the first run', async () => {
    const app = await renderApp({ settings: { onboardingDone: false } });
    await shareText(app, 'Call mum at 3');
    expect(isEditorOpen()).toBe(false);

    await pressButton('Allow alarms');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Call mum at 3');
  });

  test('over 20,000 characters is refused', async () => {
    const app = await renderApp();

    await shareText(app, OVERSIZED_TEXT);

    expect(screen.getByRole('alert', { name: REFUSAL })).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  });
});
