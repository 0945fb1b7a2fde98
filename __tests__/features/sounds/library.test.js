import { screen } from '@testing-library/react-native';
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { buildSound } from '../../../dev/sampleData/buildSound';
import { HOUR_MS } from '../../../src/constants/time';
import { enterText } from '../../support/editorSteps';
import { readStoredRecords, START_TIME } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';
import { deleteSound, getTriggerFileNames, renderSoundLibrary } from '../../support/soundSteps';

const bell = buildSound({ name: 'Bell' });
const buildAlarmInHours = (hourCount, fields) =>
  buildAlarm({ fireAt: START_TIME + hourCount * HOUR_MS, ...fields });

async function renameBell(name) {
  await pressButton('Rename Bell');
  enterText('Sound name', name);
  await pressButton('Save');
}

test('an empty library explains what to add', async () => {
  await renderSoundLibrary();

  expect(screen.getByText('No audio files yet')).toBeVisible();
});

test('a new name is shown and stored', async () => {
  const { adapters } = await renderSoundLibrary({ sounds: [bell] });
  await renameBell('  Door   bell ');

  expect(screen.getByText('Door bell')).toBeVisible();
  expect(readStoredRecords(adapters).sounds).toEqual([{ ...bell, name: 'Door bell' }]);
});

test.each([
  ['   ', 'Enter a name'],
  ['x'.repeat(61), 'Use 60 characters or fewer'],
])('the name %j is refused', async (name, expectedMessage) => {
  const { adapters } = await renderSoundLibrary({ sounds: [bell] });
  await renameBell(name);

  expect(screen.getByText(expectedMessage)).toBeVisible();
  expect(readStoredRecords(adapters).sounds).toEqual([bell]);
});

test.each(['Gong', ' gong ', 'Chime'])('the name %j of another sound is refused', async name => {
  await renderSoundLibrary({ sounds: [bell, buildSound({ name: 'Gong' })] });
  await renameBell(name);

  expect(screen.getByText('Another sound has this name')).toBeVisible();
});

test('a sound can change the case of its own name', async () => {
  await renderSoundLibrary({ sounds: [bell] });
  await renameBell('BELL');

  expect(screen.getByText('BELL')).toBeVisible();
});

test('a failed rename keeps the typed name', async () => {
  const { adapters } = await renderSoundLibrary({ sounds: [bell] });
  adapters.keyValueStorage.controls.setFailure('write');
  await renameBell('Door bell');

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Sound name')).toHaveDisplayValue('Door bell');
});

test('Set as default updates the registered alarms that have no sound of their own', async () => {
  const alarms = [buildAlarmInHours(1), buildAlarmInHours(2, { soundId: 'harp' })];
  const app = await renderSoundLibrary({ sounds: [bell], alarms });
  await pressButton('Set as default: Bell');

  expect(getTriggerFileNames(app)).toEqual([bell.fileUri, 'harp.wav']);
});

describe('deletion', () => {
  const alarms = [
    buildAlarmInHours(-1, { soundId: bell.id, state: 'stopped' }),
    buildAlarmInHours(1, { soundId: bell.id }),
    buildAlarmInHours(2, { soundId: bell.id }),
    buildAlarmInHours(3),
    buildAlarmInHours(4, { soundId: 'harp' }),
  ];
  const renderWithDefault = defaultSoundId =>
    renderSoundLibrary({ sounds: [bell], alarms, settings: { defaultSoundId } });

  test('the confirmation counts the alarms that will still ring with the sound', async () => {
    await renderWithDefault('pulse');
    await pressButton('Delete Bell');

    expect(screen.getByText(/^2 alarms use this sound/)).toBeVisible();
  });

  test('the confirmation counts duplicates once, as the list shows them', async () => {
    const duplicates = [1, 1, 2].map(hourCount =>
      buildAlarmInHours(hourCount, { title: 'Exam', soundId: bell.id }),
    );
    await renderSoundLibrary({ sounds: [bell], alarms: duplicates });
    await pressButton('Delete Bell');

    expect(screen.getByText(/^2 alarms use this sound/)).toBeVisible();
  });

  test('the confirmation for the default sound also counts the alarms without a sound', async () => {
    await renderWithDefault(bell.id);
    await pressButton('Delete Bell');

    expect(screen.getByText(/^3 alarms use this sound.*Chime becomes the default/)).toBeVisible();
  });

  test('Cancel keeps the sound', async () => {
    const { adapters } = await renderWithDefault('pulse');
    await pressButton('Delete Bell');
    await pressButton('Cancel');

    expect(readStoredRecords(adapters).sounds).toEqual([bell]);
  });

  test('the registered alarms go back to the default sound', async () => {
    const app = await renderWithDefault('pulse');
    await deleteSound('Bell');

    expect(getTriggerFileNames(app)).toEqual(['pulse.wav', 'pulse.wav', 'pulse.wav', 'harp.wav']);
  });

  test('no record or file refers to the sound afterwards', async () => {
    const { adapters } = await renderWithDefault(bell.id);
    await deleteSound('Bell');

    expect(JSON.stringify(readStoredRecords(adapters))).not.toContain(bell.id);
    expect(adapters.soundFiles.controls.getFileUris()).toEqual([]);
  });

  test('the file is removed only after the registered alarms have stopped using it', async () => {
    const app = await renderWithDefault(bell.id);
    let fileNamesAtRemoval;
    jest.spyOn(app.adapters.soundFiles, 'removeFile').mockImplementation(async () => {
      fileNamesAtRemoval = getTriggerFileNames(app);
    });
    await deleteSound('Bell');

    expect(fileNamesAtRemoval).toEqual(['chime.wav', 'chime.wav', 'chime.wav', 'harp.wav']);
  });

  test('a failed write is shown and keeps the file', async () => {
    const { adapters } = await renderWithDefault('pulse');
    adapters.keyValueStorage.controls.setFailure('write');
    await deleteSound('Bell');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(await adapters.soundFiles.listFileNames()).toEqual([bell.fileUri]);
  });

  test('a file whose removal failed is removed at the next launch', async () => {
    const app = await renderWithDefault('pulse');
    jest.spyOn(app.adapters.soundFiles, 'removeFile').mockRejectedValueOnce(new Error('EBUSY'));
    await deleteSound('Bell');
    await app.restart();

    expect(app.adapters.soundFiles.controls.getFileUris()).toEqual([]);
  });
});
