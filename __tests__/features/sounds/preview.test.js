import { act, screen } from '@testing-library/react-native';
import { buildAlarm } from '../../../dev/sampleData/buildAlarm';
import { buildSound } from '../../../dev/sampleData/buildSound';
import { MINUTE_MS, SECOND_MS } from '../../../src/constants/time';
import { START_TIME } from '../../support/renderApp';
import { pressButton } from '../../support/screenSteps';
import { addAudioFile, getPlayingFileName, renderSoundLibrary } from '../../support/soundSteps';

const bell = buildSound({ name: 'Bell', durationSec: 2 });
const gong = buildSound({ name: 'Gong' });
const alarms = [buildAlarm({ fireAt: START_TIME + MINUTE_MS })];

async function renderPlayingBell() {
  const app = await renderSoundLibrary({ sounds: [bell, gong], alarms });
  await pressButton('Preview Bell');
  return app;
}

test('a preview plays the file and shows that it is playing', async () => {
  const app = await renderPlayingBell();

  expect(getPlayingFileName(app)).toBe(bell.fileUri);
  expect(screen.getByText('Playing')).toBeVisible();
});

test('a second preview replaces the first', async () => {
  const app = await renderPlayingBell();
  await pressButton('Preview Gong');

  expect(getPlayingFileName(app)).toBe(gong.fileUri);
  expect(screen.getByRole('button', { name: /^Stop preview/ })).toHaveAccessibleName(/Gong/);
});

test.each([
  ['the user stops it', () => pressButton('Stop preview of Bell')],
  ['the sound ends', () => act(() => jest.advanceTimersByTimeAsync(2 * SECOND_MS))],
  ['its screen closes', () => pressButton('Back')],
  ['the app goes to the background', app => app.moveToBackground()],
  ['an alarm fires', app => app.advanceClock(MINUTE_MS)],
  ['the file picker opens', app => addAudioFile(app, null)],
  ['the user starts to delete the sound', () => pressButton('Delete Bell')],
])('a preview ends when %s', async (_, causeEnd) => {
  const app = await renderPlayingBell();
  await causeEnd(app);

  expect(getPlayingFileName(app)).toBeNull();
  expect(screen.queryByText('Playing', { includeHiddenElements: true })).toBeNull();
});

test('an unreadable file plays the default sound and says so', async () => {
  const app = await renderSoundLibrary({ sounds: [bell], settings: { defaultSoundId: 'harp' } });
  app.adapters.soundFiles.controls.addFiles([{ ...bell, durationSec: null }]);
  await pressButton('Preview Bell');

  expect(getPlayingFileName(app)).toBe('harp.wav');
  expect(screen.getByText(/the default sound plays instead/)).toBeOnTheScreen();
});

test('a preview that no sound can replace is reported as failed', async () => {
  const app = await renderSoundLibrary({ sounds: [bell] });
  jest.spyOn(app.adapters.audioPlayer, 'play').mockRejectedValue(new Error('No audio session'));
  await pressButton('Preview Bell');

  expect(screen.getByText(/Couldn't play the sound/)).toBeOnTheScreen();
});
