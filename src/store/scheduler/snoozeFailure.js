import { put } from 'redux-saga/effects';
import { i18n } from '../../localization/i18n';
import { attemptAdapterCall, isAppActive } from '../core/adapters';
import { createErrorNotice } from '../notices/slice';
import { snoozeFailed } from './actions';

/** A press on the system's alert opens no screen, so an inactive app posts a notification. */
export function* reportSnoozeFailure(title) {
  yield put(snoozeFailed(title));
  if (yield isAppActive()) {
    yield put(createErrorNotice('schedulingFailed'));
    return;
  }
  const notice = {
    id: 'snoozeFailed',
    title: i18n.t('notification.snoozeFailed.title'),
    body: i18n.t('notification.snoozeFailed.body', { title }),
  };
  yield attemptAdapterCall(({ notifier }) => notifier.showNotice(notice));
}
