import { screen } from '@testing-library/react-native';
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { buildCalendarRecord, WORK_CALENDAR } from '../../../dev/sampleData/buildCalendarEvent';
import { buildSound } from '../../../dev/sampleData/buildSound';
import { HOUR_MS } from '../../../src/constants/time';
import { soundDeleteRequested } from '../../../src/store/soundLibrary/actions';
import { toIsoString } from '../../../src/utils/zonedTime';
import { openAlarm, pressSave } from '../../support/editorSteps';
import { actOnDevice, readStoredRecords, START_TIME } from '../../support/renderApp';
import { openSettingsRow, pressButton } from '../../support/screenSteps';
import {
  addAudioFile,
  chooseSound,
  getPlayingFileName,
  getTriggerFileNames,
  openSoundSheet,
  renderAppWithSounds,
  SHORT_MP3,
} from '../../support/soundSteps';

const bell = buildSound({ name: 'Bell' });
const exam = buildAlarm({ title: 'Exam', fireAt: START_TIME + HOUR_MS });

describe('Default sound screen', () => {
  async function renderDefaultSound() {
    const app = await renderAppWithSounds({ alarms: [exam] });
    await openSettingsRow('Default sound');
    return app;
  }
  const getSelectedOption = () => screen.getByRole('radio', { checked: true });

  test('a new default reaches the registered alarms', async () => {
    const app = await renderDefaultSound();
    await chooseSound('Marimba');

    expect(getTriggerFileNames(app)).toEqual(['marimba.wav']);
  });

  test('a new default shows in Settings after a restart', async () => {
    const app = await renderDefaultSound();
    await chooseSound('Marimba');
    await app.restart();
    await pressButton('Settings', 'tab');

    expect(screen.getByRole('button', { name: 'Default sound, Marimba' })).toBeVisible();
  });

  test('an added file becomes the default', async () => {
    await addAudioFile(await renderDefaultSound(), SHORT_MP3);

    expect(getSelectedOption()).toHaveAccessibleName(/^School bell/);
  });

  test('a failed write is shown and keeps the previous default', async () => {
    const { adapters } = await renderDefaultSound();
    adapters.keyValueStorage.controls.setFailure('write');
    await chooseSound('Marimba');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(getSelectedOption()).toHaveAccessibleName(/^Chime/);
  });
});

describe('Editor', () => {
  async function renderEditor(soundId) {
    const alarms = [{ ...exam, soundId }];
    const settings = { defaultSoundId: 'pulse' };
    const app = await renderAppWithSounds({ sounds: [bell], alarms, settings });
    await openAlarm('Exam');
    return app;
  }

  async function saveSound(name) {
    await openSoundSheet();
    await chooseSound(name);
    await pressSave();
  }

  test('a chosen tone reaches the system', async () => {
    const app = await renderEditor(null);
    await saveSound('Harp');

    expect(getTriggerFileNames(app)).toEqual(['harp.wav']);
  });

  test('choosing Default stores a sound id of null', async () => {
    const { adapters } = await renderEditor(bell.id);
    await saveSound('Default');

    expect(readStoredRecords(adapters).alarms[0].soundId).toBeNull();
  });

  test.each([
    [null, 'pulse.wav'],
    [bell.id, bell.fileUri],
  ])('Preview sound plays the sound of soundId=%s', async (soundId, expectedFileName) => {
    const app = await renderEditor(soundId);
    await pressButton('Preview sound');

    expect(getPlayingFileName(app)).toBe(expectedFileName);
  });

  test('closing the Editor ends its preview', async () => {
    const app = await renderEditor(null);
    await pressButton('Preview sound');
    await pressButton('Close');

    expect(getPlayingFileName(app)).toBeNull();
  });

  test('closing the sheet ends its preview', async () => {
    const app = await renderEditor(null);
    await openSoundSheet();
    await pressButton('Preview Harp');
    await chooseSound('Harp');

    expect(getPlayingFileName(app)).toBeNull();
  });

  test('a sound that is deleted while the Editor is open resolves to the default', async () => {
    const app = await renderEditor('harp');
    await openSoundSheet();
    await chooseSound('Bell');
    await actOnDevice(() => app.store.dispatch(soundDeleteRequested(bell.id)));
    expect(screen.getByRole('button', { name: 'Sound, Default (Pulse)' })).toBeVisible();
    await pressSave();

    expect(getTriggerFileNames(app)).toEqual(['pulse.wav']);
  });

  test('a synced alarm keeps its own sound when its event moves', async () => {
    const createEvent = startAt => ({
      id: 'review',
      calendarId: WORK_CALENDAR.id,
      title: 'Review',
      startDate: toIsoString(startAt),
      alarms: [{ relativeOffset: 0 }],
    });
    const app = await renderAppWithSounds({
      sounds: [bell],
      calendars: [buildCalendarRecord(WORK_CALENDAR)],
      setUpDevice({ calendarSource: { controls } }) {
        controls.setPermission('granted');
        controls.setCalendars([WORK_CALENDAR]);
        controls.setEvents([createEvent(START_TIME + HOUR_MS)]);
      },
    });
    await openAlarm('Review');
    await saveSound('Bell');
    app.adapters.calendarSource.controls.setEvents([createEvent(START_TIME + 3 * HOUR_MS)]);
    await app.moveToForeground();

    expect(app.adapters.alarmScheduler.controls.getPendingTriggers()).toMatchObject([
      { fireAt: START_TIME + 3 * HOUR_MS, sound: { kind: 'imported', fileName: bell.fileUri } },
    ]);
  });
});
