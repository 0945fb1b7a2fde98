import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useClock } from '../../context/ClockContext';
import { alarmDeleteRequested, alarmSaveRequested } from '../../store/alarms/actions';
import { selectIsAlarmPermitted } from '../../store/device/selectors';
import { noticePosted } from '../../store/notices/slice';
import { formatTimeSpan } from '../../utils/timeSpanFormat';

/**
 * Saves or deletes the alarm of `useAlarmForm`. `onInvalid(fieldErrors)` receives the errors of a
 * Save that fails validation. Any other failure leaves its code in `errorCode`.
 */
export function useEditorRequests({ id, form, values, changedFields, isTimeChanged }, onInvalid) {
  const dispatch = useDispatch();
  const clock = useClock();
  const isAlarmPermitted = useSelector(selectIsAlarmPermitted);
  const [{ status, errorCode }, setProgress] = useState({ status: 'idle' });
  // A second tap can arrive before the render that disables the button.
  const isLockedRef = useRef(false);

  async function sendRequest(request, notice) {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    setProgress({ status: 'pending' });
    const { error, fieldErrors } = await dispatch(request);
    if (!error) {
      dispatch(noticePosted({ tone: 'success', ...notice }));
      setProgress({ status: 'finished' });
      return;
    }
    isLockedRef.current = false;
    setProgress({ status: 'idle', errorCode: fieldErrors ? null : error });
    if (fieldErrors) {
      onInvalid(fieldErrors);
    }
  }

  function getSaveNotice() {
    if (!isTimeChanged) {
      return { key: 'editor.notices.saved' };
    }
    if (!isAlarmPermitted) {
      return { key: 'editor.notices.savedWithoutPermission', tone: 'error' };
    }
    const span = formatTimeSpan(form.time.fireAt - clock.getTime());
    return { key: 'editor.notices.scheduled', values: { span } };
  }

  function saveAlarm() {
    const { isDetached } = form;
    sendRequest(alarmSaveRequested({ id, values, changedFields, isDetached }), getSaveNotice());
  }

  function deleteAlarm() {
    sendRequest(alarmDeleteRequested(id), { key: 'common.alarmDeleted' });
  }

  return { status, errorCode, saveAlarm, deleteAlarm };
}
