import { screen } from '@testing-library/react-native';
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { buildSound } from '../../../dev/sampleData/buildSound';
import { HOUR_MS } from '../../../src/constants/time';
import { getRecordKey } from '../../../src/domain/storage/encoding';
import { renderApp, START_TIME } from '../../support/renderApp';
import { openSettingsRow } from '../../support/screenSteps';
import { getTriggerFileNames, renderAppWithSounds } from '../../support/soundSteps';

const bell = buildSound({ name: 'Bell' });
const alarms = [buildAlarm({ fireAt: START_TIME + HOUR_MS, soundId: bell.id })];

test('an alarm whose file is missing is registered with the default sound', async () => {
  const app = await renderApp({ alarms, sounds: [bell], settings: { defaultSoundId: 'harp' } });

  expect(getTriggerFileNames(app)).toEqual(['harp.wav']);
});

test('a missing default sound falls back to the bundled tone', async () => {
  const app = await renderApp({ alarms, sounds: [bell], settings: { defaultSoundId: bell.id } });

  expect(getTriggerFileNames(app)).toEqual(['chime.wav']);
});

test('the library marks a sound whose file is missing', async () => {
  await renderApp({ sounds: [bell] });
  await openSettingsRow('Sound library');

  expect(screen.getByText('File missing')).toBeVisible();
});

test('an alarm regains its sound when the file returns', async () => {
  const app = await renderApp({ alarms, sounds: [bell] });
  app.adapters.soundFiles.controls.addFiles([bell]);
  await app.moveToForeground();

  expect(getTriggerFileNames(app)).toEqual([bell.fileUri]);
});

test('a failed directory read changes no alarm', async () => {
  const app = await renderAppWithSounds({ alarms, sounds: [bell] });
  jest.spyOn(app.adapters.soundFiles, 'listFileNames').mockRejectedValue(new Error('EIO'));
  await app.moveToForeground();

  expect(getTriggerFileNames(app)).toEqual([bell.fileUri]);
});

test.each([
  [
    'an unreadable record',
    controls => controls.addEntries([[getRecordKey('sound', bell.id), '{']]),
  ],
  ['a failed load', controls => controls.setFailure('read')],
])('%s does not cost the sound its file', async (_, damageStorage) => {
  const app = await renderAppWithSounds({
    sounds: [bell],
    setUpDevice: ({ keyValueStorage }) => damageStorage(keyValueStorage.controls),
  });
  await app.moveToForeground();

  expect(await app.adapters.soundFiles.listFileNames()).toEqual([bell.fileUri]);
});
