/* eslint-env browser */
// Gives the fakes a real file chooser and real playback when they run in the preview.
import { del, get, set } from 'idb-keyval';

// A file that a scenario only declares has no content, so a bundled tone stands in for it.
const SUBSTITUTE_TONE_FILE_NAME = 'harp.wav';

export const isBrowser = () => typeof document !== 'undefined';

/** Resolves to the chosen `File`, or to null when the user cancels. */
export function chooseFile() {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'audio/*,.caf',
      onchange: () => resolve(input.files[0] ?? null),
      oncancel: () => resolve(null),
    });
    input.click();
  });
}

export const saveBlob = set;
export const removeBlob = del;

/** Resolves to a URL for the content of a fake disk entry. */
export async function getAudioUrl({ blobId, toneFileName = SUBSTITUTE_TONE_FILE_NAME }) {
  return blobId ? URL.createObjectURL(await get(blobId)) : `/assets/assets/sounds/${toneFileName}`;
}

function waitForAudioEvent(audio, eventName) {
  return new Promise((resolve, reject) => {
    audio.addEventListener(eventName, resolve);
    audio.addEventListener('error', () => reject(new Error(`Cannot decode url=${audio.src}`)));
  });
}

export async function measureDuration(entry) {
  const audio = new Audio(await getAudioUrl(entry));
  await waitForAudioEvent(audio, 'loadedmetadata');
  return audio.duration;
}

/** Plays a fake disk entry to its end, or until the promise `stopped` resolves. */
export async function playAudio(entry, stopped) {
  const audio = new Audio(await getAudioUrl(entry));
  try {
    await Promise.race([Promise.all([audio.play(), waitForAudioEvent(audio, 'ended')]), stopped]);
  } finally {
    audio.pause();
  }
}
