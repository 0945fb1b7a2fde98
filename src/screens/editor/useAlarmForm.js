import { useEffect, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useClock } from '../../context/ClockContext';
import { useIdGenerator } from '../../context/IdGeneratorContext';
import { useTimeFormat } from '../../context/TimeFormatContext';
import { validateTextLengths } from '../../domain/alarms/validation';
import {
  createEditorState,
  followEvent,
  getFormToSave,
  pickClock,
  pickDate,
  pickDelay,
  pickTime,
  pickTimeZone,
  pickTiming,
  setFields,
} from '../../domain/editor/editorState';
import { createSavePayload } from '../../domain/editor/form';
import { changeTitle, pickOtherHalfOfDay, rejectEntry } from '../../domain/editor/titleInput';
import { MAX_MESSAGE_LENGTH } from '../../domain/quickEntry/parseMessage';
import { selectAlarmEvent, selectEditorForm } from '../../store/events/selectors';

const TEXT_TOO_LONG_ERROR = { code: 'textTooLong', count: MAX_MESSAGE_LENGTH };

/** The value of each field in the form of a save payload, whose change clears that field's error. */
function getFieldValues({ title, link, notes, startAt, timings }) {
  return { title, link, notes, time: [startAt, ...timings].join() };
}

/** Holds the Editor's state for the route parameters `alarmId`, `draft`, `sharedText`, or none. */
export function useAlarmForm({ alarmId, draft, sharedText }) {
  const store = useStore();
  const clock = useClock();
  const idGenerator = useIdGenerator();
  const { languageTag: locale } = useTimeFormat();

  // Read once: sync or firing can change the stored alarm, and must not change what the user typed.
  const [state, setState] = useState(() => {
    const now = clock.getTime();
    const newId = idGenerator.createId();
    const form = selectEditorForm(store.getState(), { alarmId, draft, newId, now });
    const initialState = createEditorState(form);
    return sharedText ? changeTitle(initialState, sharedText, { now, locale }) : initialState;
  });
  const [rejectedSave, setRejectedSave] = useState({ errors: {} });

  const event = useSelector(storeState => selectAlarmEvent(storeState, alarmId));
  useEffect(() => {
    if (event) {
      setState(currentState => followEvent(currentState, event));
    }
  }, [event]);

  // The actions are stable, so that typing does not render the pickers, nor a wheel the fields.
  const actions = useMemo(() => {
    const bindChange = change => value => {
      const context = { now: clock.getTime(), locale };
      setState(currentState => change(currentState, value, context));
    };
    return {
      changeTitle: bindChange(changeTitle),
      pickClock: bindChange(pickClock),
      pickDate: bindChange(pickDate),
      pickDelay: bindChange(pickDelay),
      pickOtherHalfOfDay: bindChange(pickOtherHalfOfDay),
      pickTime: bindChange(pickTime),
      pickTimeZone: bindChange(pickTimeZone),
      pickTiming: bindChange(pickTiming),
      rejectEntry: bindChange(rejectEntry),
      setFields: bindChange(setFields),
    };
  }, [clock, locale]);

  const payload = useMemo(
    () => createSavePayload(state.initialForm, getFormToSave(state)),
    [state],
  );
  const fieldValues = getFieldValues(payload.values);
  const saveErrors = Object.entries(rejectedSave.errors).filter(
    ([field]) => rejectedSave.fieldValues[field] === fieldValues[field],
  );

  return {
    state,
    actions,
    payload,
    // An over-long paste is reported at once, and the other errors on Save.
    errors: {
      ...Object.fromEntries(saveErrors),
      ...validateTextLengths(payload.values),
      ...(state.isTextTooLong && { title: TEXT_TOO_LONG_ERROR }),
    },
    setSaveErrors: errors => setRejectedSave({ errors, fieldValues }),
  };
}
