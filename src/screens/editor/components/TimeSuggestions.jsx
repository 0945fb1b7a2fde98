import { useClockValue } from '../../../context/ClockContext';
import { getFormToSave } from '../../../domain/editor/editorState';
import { getStartTime } from '../../../domain/editor/form';
import { getAlternativeTime } from '../../../domain/editor/titleInput';
import { EventStartBar } from './EventStartBar';
import { MessageSummary } from './MessageSummary';
import { QuickTimeChips } from './QuickTimeChips';
import { RecognizedEntry } from './RecognizedEntry';

/** Shown below the title. The chips are hidden when the title, a message or an event gives a time. */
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
