import { shallowEqual } from 'react-redux';
import { call, putResolve, select } from 'redux-saga/effects';
import { attemptAdapterCall } from '../core/adapters';
import { selectIsStorageReady, selectUnreadableRecords } from '../storage/selectors';
import { missingSoundsUpdateRequested } from './actions';
import { selectMissingSoundIds, selectSoundRecords } from '../sounds/selectors';

function* removeOrphanFiles(fileNames, sounds) {
  // An unreadable sound record may own any of the files.
  if ((yield select(selectUnreadableRecords)).some(record => record.kind === 'sound')) {
    return;
  }
  const ownedFileNames = new Set(sounds.map(sound => sound.fileUri));
  for (const fileName of fileNames.filter(name => !ownedFileNames.has(name))) {
    yield attemptAdapterCall(({ soundFiles }) => soundFiles.removeFile(fileName));
  }
}

/**
 * Compares the files with the records. It marks the sounds that have no file, as after a restore
 * on another phone, and removes the files of an interrupted import or deletion. The next scan
 * repeats any step that fails.
 */
export function* scanSoundFiles() {
  if (!(yield select(selectIsStorageReady))) {
    return;
  }
  const { value: fileNames } = yield attemptAdapterCall(({ soundFiles }) =>
    soundFiles.listFileNames(),
  );
  if (!fileNames) {
    return;
  }

  const sounds = yield select(selectSoundRecords);
  const storedFileNames = new Set(fileNames);
  const missingIds = sounds
    .filter(sound => !storedFileNames.has(sound.fileUri))
    .map(({ id }) => id);
  if (!shallowEqual(missingIds, yield select(selectMissingSoundIds))) {
    yield putResolve(missingSoundsUpdateRequested(missingIds));
  }

  yield call(removeOrphanFiles, fileNames, sounds);
  yield attemptAdapterCall(({ soundFiles }) => soundFiles.clearStagedFiles());
}
