import { call, select, takeEvery } from 'redux-saga/effects';
import appInfo from '../../constants/appInfo.json';
import { formatReport } from '../../domain/diagnostics/report';
import { i18n } from '../../localization/i18n';
import { callAdapter, getTime, logEvent } from '../core/adapters';
import { RequestError, respondWith } from '../core/requests';
import { selectTimeZone } from '../device/selectors';
import { diagnosticsShareRequested, renderFailed } from './actions';
import { selectStatusByTopic } from './selectors';

function* buildReport() {
  return formatReport({
    time: yield getTime(),
    appVersion: appInfo.version,
    system: yield callAdapter(({ systemInfo }) => systemInfo.read()),
    timeZone: yield select(selectTimeZone),
    statusByTopic: yield select(selectStatusByTopic),
    logs: yield callAdapter(({ logger }) => logger.readLogs()),
  });
}

function* shareDiagnostics() {
  try {
    const title = i18n.t('settings.about.diagnosticsSubject');
    const text = yield call(buildReport);
    yield callAdapter(({ shareSheet }) => shareSheet.shareText({ title, text }));
  } catch (error) {
    throw new RequestError('shareFailed', { cause: error });
  }
}

export function* watchDiagnostics() {
  yield logEvent('processStarted', { appVersion: appInfo.version });
  yield takeEvery(diagnosticsShareRequested.type, respondWith(shareDiagnostics));
  yield takeEvery(renderFailed.type, function* logRenderFailure({ payload: error }) {
    yield logEvent('renderFailed', { error });
  });
}
