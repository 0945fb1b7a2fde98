import { call, put, putResolve, select } from 'redux-saga/effects';
import { createSoundName } from '../../domain/sounds/names';
import {
  getDurationError,
  getFormatError,
  getSizeError,
  getSoundFormat,
} from '../../domain/sounds/validation';
import { createRecord } from '../../domain/storage/schema';
import { i18n } from '../../localization/i18n';
import { toIsoString } from '../../utils/zonedTime';
import { attemptAdapterCall, callAdapter, getPlanContext } from '../core/adapters';
import { RequestError } from '../core/requests';
import { waitUntilLoaded } from '../storage/records';
import { previewStopRequested, soundSaveRequested } from './actions';
import { selectOtherSoundNames } from '../sounds/selectors';
import { importStatusChanged } from '../sounds/slice';

function throwOnError(errorCode) {
  if (errorCode) {
    throw new RequestError(errorCode);
  }
}

/**
 * Fails the request with `errorCode` when `adapterCall` rejects.
 * @param {string} errorCode
 * @param {import('../core/adapters').AdapterCall} adapterCall
 */
function* callOrFail(errorCode, adapterCall) {
  const { value, error } = yield attemptAdapterCall(adapterCall);
  if (error) {
    throw new RequestError(error.code === 'DISK_FULL' ? 'diskFull' : errorCode, { cause: error });
  }
  return value;
}

/** Runs the cheap checks first, so that an oversized file is never decoded. */
function* copyValidFile(pickedFile, id) {
  const canDecodeCaf = yield callAdapter(({ soundFiles }) => soundFiles.canDecodeCaf);
  const format = getSoundFormat(pickedFile);
  throwOnError(getFormatError(format, canDecodeCaf));
  throwOnError(getSizeError(pickedFile.sizeBytes));

  const file = { pickedUri: pickedFile.uri, id, format };
  const { uri, sizeBytes } = yield callOrFail('copyFailed', ({ soundFiles }) =>
    soundFiles.stageFile(file),
  );
  throwOnError(getSizeError(sizeBytes));

  const durationSec = yield callOrFail('undecodableFile', ({ audioPlayer }) =>
    audioPlayer.readDuration(uri),
  );
  throwOnError(getDurationError(durationSec));

  const fileUri = yield callOrFail('copyFailed', ({ soundFiles }) => soundFiles.storeFile(file));
  return { fileUri, durationSec, sizeBytes };
}

function* addSound(pickedFile) {
  const { now, createId } = yield getPlanContext();
  const id = createId();
  const storedFile = yield call(copyValidFile, pickedFile, id);

  const name = createSoundName({
    fileName: pickedFile.name,
    fallbackName: i18n.t('sounds.untitled'),
    existingNames: yield select(selectOtherSoundNames, id),
  });
  const createdAt = toIsoString(now);
  const sound = createRecord('sound', { id, name, ...storedFile, createdAt });

  const { error } = yield putResolve(soundSaveRequested(sound));
  if (error) {
    yield attemptAdapterCall(({ soundFiles }) => soundFiles.removeFile(sound.fileUri));
    throw new RequestError(error);
  }
  return id;
}

export function* importSound() {
  yield call(waitUntilLoaded);
  yield put(previewStopRequested());
  yield put(importStatusChanged('picking'));
  try {
    const pickedFile = yield callOrFail('pickerFailed', ({ soundFiles }) => soundFiles.pickFile());
    if (!pickedFile) {
      return { error: null, soundId: null };
    }
    yield put(importStatusChanged('copying'));
    return { error: null, soundId: yield call(addSound, pickedFile) };
  } finally {
    yield attemptAdapterCall(({ soundFiles }) => soundFiles.clearStagedFiles());
    yield put(importStatusChanged('idle'));
  }
}
