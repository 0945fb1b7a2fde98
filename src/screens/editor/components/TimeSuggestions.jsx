import { useClockValue } from '../../../context/ClockContext';
import { getFormToSave } from '../../../domain/editor/editorState';
import { getStartTime } from '../../../domain/editor/form';
import { getAlternativeTime } from '../../../domain/editor/titleInput';
import { EventStartBar } from './EventStartBar';
import { MessageSummary } from './MessageSummary';
import { QuickTimeChips } from './QuickTimeChips';
import { RecognizedEntry } from './RecognizedEntry';

/** What lies between the title and the pickers. The chips give way to a time that has an origin. */
export function TimeSuggestions({ state, actions }) {
  const { form, entry, message } = state;
  const hasUpcomingSource = useClockValue(now => Boolean(form.source) && getStartTime(form) > now);

  if (entry) {
    return (
      <RecognizedEntry
        title={getFormToSave(state).title}
        time={form.time}
        alternativeTime={getAlternativeTime(state)}
        onPickAlternative={actions.pickOtherHalfOfDay}
        onReject={actions.rejectEntry}
      />
    );
  }
  return (
    <>
      {message && <MessageSummary message={message} time={form.time} onPick={actions.pickTime} />}
      {hasUpcomingSource && <EventStartBar source={form.source} />}
      {!hasUpcomingSource && !message?.times.length && (
        <QuickTimeChips time={form.time} actions={actions} />
      )}
    </>
  );
}
