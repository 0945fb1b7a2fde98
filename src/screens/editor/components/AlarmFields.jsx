import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import { isTimeChanged } from '../../../domain/editor/form';
import { getLinkChoices } from '../../../domain/editor/linkChoices';
import { DetailsCard } from './DetailsCard';
import { RecentTitles } from './RecentTitles';
import { SourceCard } from './SourceCard';
import { TimeCard } from './TimeCard';
import { TimeSuggestions } from './TimeSuggestions';

/** `alarmForm` is the result of `useAlarmForm`. */
export function AlarmFields({ alarmForm, draft, errorMessages, fieldRefs }) {
  const { t } = useTranslation();
  const { state, actions, payload } = alarmForm;
  const { initialForm, form, message } = state;
  const { time, timings, source } = form;
  const schedule = useMemo(() => ({ time, timings, source }), [time, timings, source]);
  const linkChoices = useMemo(
    () => message?.urls ?? draft?.links.map(({ url }) => url) ?? getLinkChoices(initialForm),
    [message, draft, initialForm],
  );
  const isNewManualAlarm = form.isNew && !source;

  return (
    <>
      <TextField
        // A single-line input removes the line breaks of a pasted message.
        multiline
        submitBehavior="blurAndSubmit"
        ref={fieldRefs.title}
        label={t('editor.title')}
        placeholder={t(isNewManualAlarm ? 'editor.entry.placeholder' : 'editor.titlePlaceholder')}
        value={form.title}
        error={errorMessages.title}
        onChangeText={actions.changeTitle}
        // Over a prefilled form the keyboard would hide the time and the link.
        autoFocus={!form.title}
        enterKeyHint="done"
      />
      {isNewManualAlarm && !form.title && <RecentTitles onSelect={actions.changeTitle} />}
      <TimeSuggestions state={state} actions={actions} />
      <TimeCard
        ref={fieldRefs.time}
        inputRef={fieldRefs.timeInput}
        alarmId={form.alarmId}
        eventId={form.eventId}
        followedCalendarId={source && !form.isDetached ? source.calendarId : null}
        schedule={schedule}
        isTimeChanged={isTimeChanged(payload)}
        error={errorMessages.time}
        actions={actions}
      />
      <DetailsCard
        link={form.link}
        notes={form.notes}
        soundId={form.soundId}
        linkChoices={linkChoices}
        linkError={errorMessages.link}
        notesError={errorMessages.notes}
        fieldRefs={fieldRefs}
        onChangeFields={actions.setFields}
      />
      {source && (
        <SourceCard
          source={source}
          isDetached={form.isDetached}
          onChangeDetached={isDetached => actions.setFields({ isDetached })}
        />
      )}
    </>
  );
}
