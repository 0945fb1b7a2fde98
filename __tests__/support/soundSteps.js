import { Platform } from 'react-native';
import { renderApp } from './renderApp';
import { openSettingsRow, pressButton } from './screenSteps';

export const SHORT_MP3 = { name: 'School bell.mp3', sizeBytes: 192000, durationSec: 12 };

/** Takes the options of `renderApp`, and stores a file for each of `sounds`. */
export function renderAppWithSounds({ sounds = [], setUpDevice, ...options } = {}) {
  return renderApp({
    ...options,
    sounds,
    setUpDevice(adapters) {
      adapters.soundFiles.controls.addFiles(sounds);
      return setUpDevice?.(adapters);
    },
  });
}

export async function renderSoundLibrary(options) {
  const app = await renderAppWithSounds(options);
  await openSettingsRow('Sound library');
  return app;
}

export function openSoundSheet() {
  return pressButton(/^Sound, /);
}

export function chooseSound(name) {
  return pressButton(new RegExp(`^${name},`), 'radio');
}

/** Presses "Add audio file" and picks `file`. Null cancels the picker. */
export function addAudioFile({ adapters }, file) {
  adapters.soundFiles.controls.setNextPick(file);
  return pressButton(/^Add audio file/);
}

export async function deleteSound(name) {
  await pressButton(`Delete ${name}`);
  await pressButton('Delete');
}

/** Returns the file name of each registered trigger's sound, in fire order. */
export function getTriggerFileNames({ adapters }) {
  return adapters.alarmScheduler.controls.getPendingTriggers().map(({ sound }) => sound.fileName);
}

export function getPlayingFileName({ adapters }) {
  return adapters.audioPlayer.controls.getPlayingFileName();
}

/** Returns the name under which the platform stores an imported mp3. */
export function getStoredFileName(soundId) {
  return `${soundId}.${Platform.OS === 'ios' ? 'caf' : 'mp3'}`;
}
