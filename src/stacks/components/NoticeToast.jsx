import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { ToastCard } from '../../components/ToastCard';
import { deletionUndoRequested, seriesSkipRequested } from '../../store/alarms/actions';
import { useRequest } from '../../store/notices/useRequest';

/** The toast of `notice`. After a deletion it offers Undo, and Skip series for an occurrence. */
export function NoticeToast({ message, notice: { tone, values, deletion }, isVisible }) {
  const { t } = useTranslation();
  const { sendRequest } = useRequest();

  const createAction = (labelKey, request, successNotice) => ({
    label: t(labelKey),
    onPress() {
      // The toast still receives the second tap of a double tap while it slides out.
      if (isVisible) {
        Toast.hide();
        sendRequest(request(deletion.alarmId), successNotice);
      }
    },
  });
  const actions = [
    deletion?.canSkipSeries &&
      createAction('common.deletion.skipSeries', seriesSkipRequested, {
        key: 'common.deletion.seriesSkipped',
        values,
      }),
    deletion && createAction('common.deletion.undo', deletionUndoRequested),
  ].filter(Boolean);

  return (
    <ToastCard
      message={message}
      isError={tone === 'error'}
      isVisible={isVisible}
      actions={actions}
    />
  );
}
