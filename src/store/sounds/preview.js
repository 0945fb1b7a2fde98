import { call, put, race, select, take } from 'redux-saga/effects';
import { DEFAULT_SOUND_ID } from '../../constants/systemSounds';
import { attemptAdapterCall, callAdapter } from '../adapterEffects';
import { selectRingingAlerts } from '../alert/selectors';
import { appBackgrounded } from '../device/actions';
import { noticePosted } from '../notices/slice';
import { previewStopRequested } from './actions';
import { selectSoundResolver } from './selectors';
import { previewEnded, previewStarted } from './slice';

/** Returns whether the file could be played. */
function* playFile(sound) {
  const uri = yield call(callAdapter, 'soundFiles', 'getUri', sound);
  const { error } = yield call(attemptAdapterCall, 'audioPlayer', 'play', uri);
  return !error;
}

/** Substitutes the default sound for an unreadable file, and the bundled tone for that. */
function* playWithFallback(soundId) {
  const resolveSound = yield select(selectSoundResolver);
  const sounds = [soundId, null, DEFAULT_SOUND_ID].map(resolveSound);
  const [requestedSound, ...fallbackSounds] = new Map(
    sounds.map(sound => [sound.fileName, sound]),
  ).values();

  if (yield call(playFile, requestedSound)) {
    return;
  }
  const key = fallbackSounds.length > 0 ? 'sounds.playingDefault' : 'sounds.previewFailed';
  yield put(noticePosted({ key, tone: 'error' }));
  for (const sound of fallbackSounds) {
    if (yield call(playFile, sound)) {
      return;
    }
  }
}

function* waitForNewAlert() {
  const initialIds = new Set((yield select(selectRingingAlerts)).map(alert => alert.id));
  do {
    yield take('*');
  } while ((yield select(selectRingingAlerts)).every(alert => initialIds.has(alert.id)));
}

export function* runPreview({ payload: soundId }) {
  yield put(previewStarted(soundId));
  yield race([
    call(playWithFallback, soundId),
    call(waitForNewAlert),
    take([previewStopRequested, appBackgrounded]),
  ]);
  yield call(callAdapter, 'audioPlayer', 'stop');
  yield put(previewEnded());
}
