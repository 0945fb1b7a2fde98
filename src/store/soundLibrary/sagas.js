import { actionChannel, call, take, takeLatest } from 'redux-saga/effects';
import { appForegrounded } from '../device/actions';
import { respondWith } from '../core/requests';
import { storageLoaded } from '../storage/slice';
import { previewRequested, soundImportRequested } from './actions';
import { importSound } from './fileImport';
import { scanSoundFiles } from './fileScan';
import { runPreview } from './preview';

export function* watchSounds() {
  yield takeLatest(previewRequested, runPreview);

  // Imports and scans run in sequence. The picker foregrounds the app on Android, and a concurrent
  // scan would remove the new file, which has no record yet.
  const fileTasks = yield actionChannel([soundImportRequested, storageLoaded, appForegrounded]);
  while (true) {
    const action = yield take(fileTasks);
    yield soundImportRequested.match(action)
      ? call(respondWith(importSound), action)
      : call(scanSoundFiles);
  }
}
