import { createSavePayload, setFormTime } from '../../src/domain/editor/form';
import { createFormTime } from '../../src/domain/editor/formTime';
import { alarmSaveRequested } from '../../src/store/alarms/actions';

/**
 * Returns the request that Save sends after `changes` to `initialForm`. `changes` holds fields of
 * the form, and `fireAt`, a timestamp to set on the pickers.
 */
export function createSaveRequest(initialForm, { fireAt, timeZone, link, notes, ...fields }) {
  const { time } = initialForm;
  const form = {
    ...initialForm,
    ...fields,
    link: link === undefined ? initialForm.link : (link ?? ''),
    notes: notes === undefined ? initialForm.notes : (notes ?? ''),
  };
  const nextTime = createFormTime(fireAt ?? time.fireAt, timeZone ?? time.timeZone);
  return alarmSaveRequested(createSavePayload(initialForm, setFormTime(form, nextTime)));
}
