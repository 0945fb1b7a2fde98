import { fireEvent, screen } from '@testing-library/react-native';
import { buildAlarmIn } from '../../support/alertSteps';
import { openAlarm } from '../../support/editorSteps';
import { actOnDevice } from '../../support/renderApp';
import { getButton, openSettingsRow } from '../../support/screenSteps';
import {
  addAudioFile,
  chooseSound,
  openSoundSheet,
  renderAppWithSounds,
  SHORT_MP3,
} from '../../support/soundSteps';

/** Starts an import that waits in the decoder. Returns the function that lets it finish. */
async function startSlowImport(app) {
  let resolveDuration;
  jest.spyOn(app.adapters.audioPlayer, 'readDuration').mockReturnValue(
    new Promise(resolve => {
      resolveDuration = resolve;
    }),
  );
  await addAudioFile(app, SHORT_MP3);
  return () => actOnDevice(() => resolveDuration(SHORT_MP3.durationSec));
}

test('a default chosen during an import stays, and the file is added', async () => {
  const app = await renderAppWithSounds();
  await openSettingsRow('Default sound');
  const finishImport = await startSlowImport(app);
  await chooseSound('Marimba');
  await finishImport();

  expect(screen.getByRole('radio', { name: /^Marimba/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /^School bell/ })).not.toBeChecked();
});

test("an alarm's sound chosen in the reopened sheet during an import stays", async () => {
  const app = await renderAppWithSounds({ alarms: [buildAlarmIn(60)] });
  await openAlarm('Review');
  await openSoundSheet();
  const finishImport = await startSlowImport(app);
  await actOnDevice(() => fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1)));
  await openSoundSheet();
  await chooseSound('Marimba');
  await finishImport();

  expect(getButton('Sound, Marimba')).toBeOnTheScreen();
});
