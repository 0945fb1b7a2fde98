import { call, put, putResolve, take, takeEvery } from 'redux-saga/effects';
import { OPEN_LINK_TIMEOUT_MS } from '../../constants/limits';
import { attemptAdapterCall, getTime, isAppActive } from '../core/adapters';
import { appForegrounded } from '../device/actions';
import { createErrorNotice } from '../notices/slice';
import {
  alertLinkOpenFailed,
  alertLinkOpenFinished,
  alertLinkOpenRequested,
  alertLinkRetryRequested,
  linkOpenRequested,
} from './actions';

/** Returns whether an app has taken `url`. */
function* openLink(url) {
  const { error } = yield attemptAdapterCall(({ linkOpener }) => linkOpener.openLink(url));
  if (error) {
    yield put(createErrorNotice('linkFailed'));
  }
  return !error;
}

function* unlockAndOpenLink({ trigger, url }) {
  const { value: isUnlocked } = yield attemptAdapterCall(({ lockScreen }) =>
    lockScreen.requestUnlock(),
  );
  if (isUnlocked === false || !(yield call(openLink, url))) {
    yield putResolve(alertLinkOpenFailed({ trigger, url, isExpired: false }));
  }
}

/** The system opens links only for an active app on an unlocked phone. */
function* openAlertLink({ trigger, url, pressedAt }) {
  if (!(yield isAppActive())) {
    yield take(appForegrounded.type);
  }
  // A press that JavaScript sees much later must not start a call by surprise.
  if ((yield getTime()) - pressedAt > OPEN_LINK_TIMEOUT_MS) {
    yield putResolve(alertLinkOpenFailed({ trigger, url, isExpired: true }));
  } else {
    yield call(unlockAndOpenLink, { trigger, url });
  }
}

function* retryAlertLink({ payload }) {
  yield call(unlockAndOpenLink, payload);
  yield put(alertLinkOpenFinished());
}

export function* watchLinks() {
  yield takeEvery(linkOpenRequested.type, ({ payload: url }) => openLink(url));
  yield takeEvery(alertLinkRetryRequested.type, retryAlertLink);

  // A press that was answered without its record is applied again once storage loads.
  const openedTriggerIds = new Set();
  yield takeEvery(alertLinkOpenRequested.type, function* openAlertLinkOnce({ payload }) {
    if (!openedTriggerIds.has(payload.trigger.id)) {
      openedTriggerIds.add(payload.trigger.id);
      yield call(openAlertLink, payload);
    }
    yield put(alertLinkOpenFinished());
  });
}
