import { call, put, take, takeEvery } from 'redux-saga/effects';
import { OPEN_LINK_TIMEOUT_MS } from '../../constants/limits';
import { attemptAdapterCall, callAdapter, getTime } from '../core/adapters';
import { appForegrounded } from '../device/actions';
import { createErrorNotice } from '../notices/slice';
import { alertLinkOpenFinished, alertLinkOpenRequested, linkOpenRequested } from './actions';

function* openLink(url) {
  const { error } = yield attemptAdapterCall(({ linkOpener }) => linkOpener.openLink(url));
  if (error) {
    yield put(createErrorNotice('linkFailed'));
  }
}

/** The system opens links only for an active app on an unlocked phone. */
function* openAlertLink({ url, pressedAt }) {
  if (!(yield callAdapter(({ appLifecycle }) => appLifecycle.isActive()))) {
    yield take(appForegrounded.type);
  }
  // A press that JavaScript sees much later must not start a call by surprise.
  const now = yield getTime();
  if (now - pressedAt <= OPEN_LINK_TIMEOUT_MS) {
    const { value: isUnlocked } = yield attemptAdapterCall(({ lockScreen }) =>
      lockScreen.requestUnlock(),
    );
    if (isUnlocked !== false) {
      yield call(openLink, url);
    }
  }
}

export function* watchLinks() {
  yield takeEvery(linkOpenRequested.type, ({ payload: url }) => openLink(url));

  // A press that was answered without its record is applied again once storage loads.
  const openedTriggerIds = new Set();
  yield takeEvery(alertLinkOpenRequested.type, function* openAlertLinkOnce({ payload }) {
    if (!openedTriggerIds.has(payload.triggerId)) {
      openedTriggerIds.add(payload.triggerId);
      yield call(openAlertLink, payload);
    }
    yield put(alertLinkOpenFinished());
  });
}
