import { call, put, race, select, take } from 'redux-saga/effects';
import { DEFAULT_SOUND_ID } from '../../constants/systemSounds';
import { attemptAdapterCall, callAdapter } from '../core/adapters';
import { selectRingingAlerts } from '../alert/selectors';
import { appBackgrounded } from '../device/actions';
import { noticePosted } from '../notices/slice';
import { previewStopRequested } from './actions';
import { selectSoundResolver } from '../sounds/selectors';
import { previewEnded, previewStarted } from '../sounds/slice';

/** Substitutes the default sound for an unreadable file, and the bundled tone for that. */
function* playWithFallback(soundId) {
  const resolveSound = yield select(selectSoundResolver);
  const sounds = [soundId, null, DEFAULT_SOUND_ID].map(resolveSound);
  const uris = yield callAdapter(({ soundFiles }) => sounds.map(sound => soundFiles.getUri(sound)));
  for (const uri of new Set(uris)) {
    if (uri !== uris[0]) {
      yield put(noticePosted({ key: 'sounds.playingDefault', tone: 'error' }));
    }
    const { error } = yield attemptAdapterCall(({ audioPlayer }) => audioPlayer.play(uri));
    if (!error) {
      return;
    }
  }
  yield put(noticePosted({ key: 'sounds.previewFailed', tone: 'error' }));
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
  yield callAdapter(({ audioPlayer }) => audioPlayer.stop());
  yield put(previewEnded());
}
