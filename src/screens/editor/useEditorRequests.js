import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useClock } from '../../context/ClockContext';
import { isTimeChanged } from '../../domain/editor/form';
import { alarmDeleteRequested, alarmSaveRequested } from '../../store/alarms/actions';
import { selectIsAlarmPermitted } from '../../store/device/selectors';
import { noticePosted } from '../../store/notices/slice';
import { formatTimeSpan } from '../../utils/timeSpanFormat';

/**
 * Saves `payload` or deletes its alarm. `onInvalid(fieldErrors)` receives the errors of a Save that
 * fails validation. Any other failure leaves its code in `errorCode`.
 */
export function useEditorRequests(payload, onInvalid) {
  const dispatch = useDispatch();
  const clock = useClock();
  const isAlarmPermitted = useSelector(selectIsAlarmPermitted);
  const [{ status, errorCode }, setProgress] = useState({ status: 'idle' });
  // A second tap can arrive before the render that disables the button.
  const isLockedRef = useRef(false);

  async function sendRequest(request, onSuccess) {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setProgress({ status: 'pending' });
    const { error, fieldErrors, ...result } = await dispatch(request);
    if (!error) {
      onSuccess?.(result);
      setProgress({ status: 'finished' });
      return;
    }
    isLockedRef.current = false;
    setProgress({ status: 'idle', errorCode: fieldErrors ? null : error });
    if (fieldErrors) {
      onInvalid(fieldErrors);
    }
  }

  function getSaveNotice(nextFireAt) {
    if (!isTimeChanged(payload) || nextFireAt === null) {
      return { key: 'editor.notices.saved' };
    }
    if (!isAlarmPermitted) {
      return { key: 'editor.notices.savedWithoutPermission', tone: 'error' };
    }
    const span = formatTimeSpan(nextFireAt - clock.getTime());
    return { key: 'editor.notices.scheduled', values: { span } };
  }

  function saveAlarm() {
    sendRequest(alarmSaveRequested(payload), ({ nextFireAt }) =>
      dispatch(noticePosted({ tone: 'success', ...getSaveNotice(nextFireAt) })),
    );
  }

  function deleteAlarm() {
    sendRequest(alarmDeleteRequested(payload.id));
  }

  return { status, errorCode, saveAlarm, deleteAlarm };
}
