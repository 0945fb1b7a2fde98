import { call, put } from 'redux-saga/effects';
import { watchAdapter } from '../core/adapters';
import { textShared } from './slice';

function* queueSharedText(text) {
  yield put(textShared(text));
}

export function* watchSharedText() {
  yield call(watchAdapter, ({ sharedText }) => sharedText, queueSharedText);
}
