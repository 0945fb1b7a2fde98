import { call, put, select } from 'redux-saga/effects';
import { DEFAULT_SOUND_ID } from '../../constants/systemSounds';
import { planEvents } from '../../domain/events/plan';
import { getSoundNameError, normalizeSoundName } from '../../domain/sounds/names';
import { attemptAdapterCall } from '../core/adapters';
import { runPlanner } from '../events/planning';
import { writePlanUntilFailure } from '../events/writes';
import { refreshTriggers } from '../scheduler/triggers';
import { RequestError } from '../core/requests';
import { updateSettings } from '../settings/sagas';
import { selectDefaultSoundId } from '../settings/selectors';
import { removeRecordOrRollBack, writeRecordOrRollBack } from '../storage/records';
import {
  defaultSoundChangeRequested,
  missingSoundsUpdateRequested,
  soundDeleteRequested,
  soundRenameRequested,
  soundSaveRequested,
} from './actions';
import {
  selectOtherSoundNames,
  selectPlayableSound,
  selectSoundRecordById,
} from '../sounds/selectors';
import { missingSoundsChanged, soundChosen, soundRemoved, soundSaved } from '../sounds/slice';

function* saveSound(sound) {
  const previousSound = yield select(selectSoundRecordById, sound.id);
  yield call(writeRecordOrRollBack, 'sound', sound, previousSound);
  yield put(soundSaved(sound));
}

function* renameSound({ id, name: text }) {
  const sound = yield select(selectSoundRecordById, id);
  const name = normalizeSoundName(text);
  const otherNames = yield select(selectOtherSoundNames, id);
  const errorCode = sound ? getSoundNameError(name, otherNames) : 'unexpected';
  if (errorCode) {
    throw new RequestError(errorCode);
  }
  yield call(saveSound, { ...sound, name });
}

function* changeDefaultSound(defaultSoundId) {
  if (!(yield select(selectPlayableSound, defaultSoundId))) {
    throw new RequestError('unexpected');
  }
  yield put(soundChosen());
  yield call(updateSettings, { defaultSoundId });
  yield call(refreshTriggers);
}

/** The file is deleted last, so that an interrupted deletion leaves no alarm without its sound. */
function* deleteSound(id) {
  const sound = yield select(selectSoundRecordById, id);
  if (!sound) {
    return;
  }
  if ((yield select(selectDefaultSoundId)) === id) {
    yield call(changeDefaultSound, DEFAULT_SOUND_ID);
  }

  const plan = yield call(runPlanner, (records, context) => {
    const usingEvents = records.events.filter(event => event.soundId === id);
    const events = usingEvents.map(event => ({ ...event, soundId: null }));
    return planEvents(records, { events }, context);
  });
  yield call(writePlanUntilFailure, plan);

  yield call(removeRecordOrRollBack, 'sound', sound);
  yield put(soundRemoved(id));
  // After a failure, the next file scan removes the file.
  yield attemptAdapterCall(({ soundFiles }) => soundFiles.removeFile(sound.fileUri));
}

function* updateMissingSounds(missingIds) {
  yield put(missingSoundsChanged(missingIds));
  yield call(refreshTriggers);
}

export const soundMutationHandlers = {
  [defaultSoundChangeRequested.type]: changeDefaultSound,
  [missingSoundsUpdateRequested.type]: updateMissingSounds,
  [soundDeleteRequested.type]: deleteSound,
  [soundRenameRequested.type]: renameSound,
  [soundSaveRequested.type]: saveSound,
};
