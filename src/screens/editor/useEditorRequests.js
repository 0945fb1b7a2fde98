import { useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useClock } from '../../context/ClockContext';
import { alarmDeleteRequested, alarmSaveRequested } from '../../store/alarms/actions';
import { selectIsAlarmPermitted } from '../../store/device/selectors';
import { noticePosted } from '../../store/notices/slice';
import { formatTimeSpan } from '../../utils/timeSpanFormat';

/** Saves or deletes the alarm of `useAlarmForm`. A failure leaves its code in `errorCode`. */
export function useEditorRequests({ id, form, values, changedFields, isTimeChanged }) {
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
    const { error } = await dispatch(request);
    if (error) {
      isLockedRef.current = false;
      setProgress({ status: 'idle', errorCode: error });
    } else {
      dispatch(noticePosted({ tone: 'success', ...notice }));
      setProgress({ status: 'finished' });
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
