import { useCallback, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useClock } from '../../context/ClockContext';
import { useIdGenerator } from '../../context/IdGeneratorContext';
import { createAlarmForm, getAlarmValues, getChangedFields } from '../../domain/editor/form';
import { hasNewFireTime } from '../../domain/alarms/editPlan';
import { validateTextLengths } from '../../domain/alarms/validation';
import { selectAlarmById } from '../../store/alarms/selectors';
import { selectTimeZone } from '../../store/device/selectors';

/** Holds the Editor's form for the route parameters `alarmId`, `draft`, or neither. */
export function useAlarmForm({ alarmId, draft }) {
  const store = useStore();
  const clock = useClock();
  const idGenerator = useIdGenerator();

  // Read once: sync or firing can change the stored alarm, and must not change what the user sees.
  // A new alarm's id is allocated here, so that a repeated Save cannot create a second alarm.
  const [initial] = useState(() => {
    const state = store.getState();
    const alarm = selectAlarmById(state, alarmId);
    const deviceTimeZone = selectTimeZone(state);
    const form = createAlarmForm({ alarm, draft, now: clock.getTime(), deviceTimeZone });
    const id = alarm?.id ?? idGenerator.createId();
    return { id, isNew: !alarm, form, values: getAlarmValues(form) };
  });
  const [form, setForm] = useState(initial.form);
  const [saveErrors, setSaveErrors] = useState({});

  const values = useMemo(() => getAlarmValues(form), [form]);
  const changedFields = getChangedFields(initial.values, values);
  const isTimeChanged = useSelector(state =>
    hasNewFireTime(selectAlarmById(state, initial.id), { values, changedFields }),
  );

  // Both setters are stable, so that typing does not render the pickers, nor a wheel the fields.
  const setField = useCallback((field, value) => {
    setForm(currentForm => ({ ...currentForm, [field]: value }));
    setSaveErrors(errors => ({ ...errors, [field]: null }));
  }, []);

  // `getNextTime(time, now)` receives the latest time, because two wheels can move at once.
  const updateTime = useCallback(
    getNextTime => {
      const now = clock.getTime();
      setForm(currentForm => ({ ...currentForm, time: getNextTime(currentForm.time, now) }));
      setSaveErrors(errors => ({ ...errors, time: null }));
    },
    [clock],
  );

  return {
    id: initial.id,
    isNew: initial.isNew,
    initialForm: initial.form,
    initialValues: initial.values,
    form,
    values,
    changedFields,
    isTimeChanged,
    // An over-long paste is reported at once, and the other errors on Save.
    errors: { ...saveErrors, ...validateTextLengths(values) },
    setField,
    updateTime,
    setSaveErrors,
  };
}
