import { call, getContext, put, putResolve, select } from 'redux-saga/effects';
import { createSoundName } from '../../domain/sounds/names';
import {
  getDurationError,
  getFormatError,
  getSizeError,
  getSoundFormat,
} from '../../domain/sounds/validation';
import { i18n } from '../../localization/i18n';
import { toIsoString } from '../../utils/zonedTime';
import { attemptAdapterCall } from '../core/adapterEffects';
import { RequestError } from '../core/requests';
import { waitUntilLoaded } from '../storage/records';
import { previewStopRequested, soundSaveRequested } from './actions';
import { selectSoundRecords } from '../sounds/selectors';
import { importStatusChanged } from '../sounds/slice';

function throwOnError(errorCode) {
  if (errorCode) {
    throw new RequestError(errorCode);
  }
}

/** Calls an adapter method and fails the request with `errorCode` when the method rejects. */
function* callOrFail(errorCode, ...adapterCall) {
  const { value, error } = yield call(attemptAdapterCall, ...adapterCall);
  if (error) {
    throw new RequestError(error.code === 'DISK_FULL' ? 'diskFull' : errorCode, { cause: error });
  }
  return value;
}

/** Runs the cheap checks first, so that an oversized file is never decoded. */
function* copyValidFile(pickedFile, id) {
  const { canDecodeCaf } = yield getContext('soundFiles');
  const format = getSoundFormat(pickedFile);
  throwOnError(getFormatError(format, canDecodeCaf));
  throwOnError(getSizeError(pickedFile.sizeBytes));

  const file = { pickedUri: pickedFile.uri, id, format };
  const { uri, sizeBytes } = yield call(callOrFail, 'copyFailed', 'soundFiles', 'stageFile', file);
  throwOnError(getSizeError(sizeBytes));

  const durationSec = yield call(callOrFail, 'undecodableFile', 'audioPlayer', 'readDuration', uri);
  throwOnError(getDurationError(durationSec));

  const fileUri = yield call(callOrFail, 'copyFailed', 'soundFiles', 'storeFile', file);
  return { fileUri, durationSec, sizeBytes };
}

function* addSound(pickedFile) {
  const idGenerator = yield getContext('idGenerator');
  const clock = yield getContext('clock');
  const id = idGenerator.createId();
  const storedFile = yield call(copyValidFile, pickedFile, id);

  const name = createSoundName({
    fileName: pickedFile.name,
    fallbackName: i18n.t('sounds.untitled'),
    existingNames: (yield select(selectSoundRecords)).map(sound => sound.name),
  });
  const createdAt = toIsoString(clock.getTime());
  const sound = { id, name, ...storedFile, kind: 'imported', createdAt };

  const { error } = yield putResolve(soundSaveRequested(sound));
  if (error) {
    yield call(attemptAdapterCall, 'soundFiles', 'removeFile', sound.fileUri);
    throw new RequestError(error);
  }
  return id;
}

export function* importSound() {
  yield call(waitUntilLoaded);
  yield put(previewStopRequested());
  yield put(importStatusChanged('picking'));
  try {
    const pickedFile = yield call(callOrFail, 'pickerFailed', 'soundFiles', 'pickFile');
    if (!pickedFile) {
      return { error: null, soundId: null };
    }
    yield put(importStatusChanged('copying'));
    return { error: null, soundId: yield call(addSound, pickedFile) };
  } finally {
    yield call(attemptAdapterCall, 'soundFiles', 'clearStagedFiles');
    yield put(importStatusChanged('idle'));
  }
}
