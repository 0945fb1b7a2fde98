import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/TextField';
import { useClockValue } from '../../../context/ClockContext';
import { getLinkChoices, listTimingOptions } from '../../../domain/editor/form';
import { DetailsCard } from './DetailsCard';
import { LeadTimeChips } from './LeadTimeChips';
import { QuickTimeChips } from './QuickTimeChips';
import { SourceCard } from './SourceCard';
import { TimeCard } from './TimeCard';

/** `alarmForm` is the result of `useAlarmForm`. */
export function AlarmFields({ alarmForm, draft, errorMessages, fieldRefs }) {
  const { t } = useTranslation();
  const { initialForm, form, isTimeChanged, setField, updateTime, toggleLeadTime } = alarmForm;
  const { source } = form;
  const links = useMemo(() => draft?.links ?? getLinkChoices(initialForm), [draft, initialForm]);
  const hasLeadTimes = useClockValue(
    now => source !== null && !form.isDetached && listTimingOptions(form, now)[0].fireAt > now,
  );

  return (
    <>
      <TextField
        ref={fieldRefs.title}
        label={t('editor.title')}
        placeholder={t('editor.titlePlaceholder')}
        value={form.title}
        error={errorMessages.title}
        onChangeText={text => setField('title', text)}
        // Over a prefilled form the keyboard would hide the time and the link.
        autoFocus={!initialForm.title}
        enterKeyHint="done"
      />
      {hasLeadTimes ? (
        <LeadTimeChips timings={form.timings} onToggle={toggleLeadTime} />
      ) : (
        <QuickTimeChips time={form.time} onUpdateTime={updateTime} />
      )}
      <TimeCard
        ref={fieldRefs.time}
        time={form.time}
        isTimeChanged={isTimeChanged}
        error={errorMessages.time}
        onUpdateTime={updateTime}
      />
      <DetailsCard
        link={form.link}
        notes={form.notes}
        soundId={form.soundId}
        links={links}
        linkError={errorMessages.link}
        notesError={errorMessages.notes}
        fieldRefs={fieldRefs}
        onChangeField={setField}
      />
      {source && (
        <SourceCard
          title={source.content.title}
          source={source.source}
          sourceStartAt={source.startAt}
          isDetached={form.isDetached}
          onChangeDetached={isDetached => setField('isDetached', isDetached)}
        />
      )}
    </>
  );
}
