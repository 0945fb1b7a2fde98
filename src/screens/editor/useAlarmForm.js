import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { useClock } from '../../context/ClockContext';
import { useIdGenerator } from '../../context/IdGeneratorContext';
import { validateTextLengths } from '../../domain/alarms/validation';
import {
  createSavePayload,
  isTimeChanged,
  setFormTime,
  toggleTiming,
} from '../../domain/editor/form';
import { selectEditorForm } from '../../store/events/selectors';
import { toIsoString } from '../../utils/zonedTime';

/** Holds the Editor's form for the route parameters `alarmId`, `draft`, or neither. */
export function useAlarmForm({ alarmId, draft }) {
  const store = useStore();
  const clock = useClock();
  const idGenerator = useIdGenerator();

  // Read once: sync or firing can change the stored alarm, and must not change what the user sees.
  const [initialForm] = useState(() =>
    selectEditorForm(store.getState(), {
      alarmId,
      draft,
      newId: idGenerator.createId(),
      now: clock.getTime(),
    }),
  );
  const [form, setForm] = useState(initialForm);
  const [saveErrors, setSaveErrors] = useState({});
  const payload = useMemo(() => createSavePayload(initialForm, form), [initialForm, form]);

  // Both setters are stable, so that typing does not render the pickers, nor a wheel the fields.
  const setField = useCallback((field, value) => {
    setForm(currentForm => ({ ...currentForm, [field]: value }));
    setSaveErrors(errors => ({ ...errors, [field]: null }));
  }, []);

  // `getNextTime(time, now)` receives the latest time, because two wheels can move at once.
  const updateTime = useCallback(
    getNextTime => {
      const now = clock.getTime();
      setForm(currentForm => setFormTime(currentForm, getNextTime(currentForm.time, now)));
      setSaveErrors(errors => ({ ...errors, time: null }));
    },
    [clock],
  );

  function toggleLeadTime(timing) {
    setForm(currentForm =>
      toggleTiming({ ...currentForm, timings: [toIsoString(currentForm.time.fireAt)] }, timing),
    );
    setSaveErrors(errors => ({ ...errors, time: null }));
  }

  return {
    isNew: form.isNew,
    initialForm,
    form,
    payload,
    changedFields: payload.changedFields,
    isTimeChanged: isTimeChanged(payload),
    toggleLeadTime,
    // An over-long paste is reported at once, and the other errors on Save.
    errors: { ...saveErrors, ...validateTextLengths(payload.values) },
    setField,
    updateTime,
    setSaveErrors,
  };
}
