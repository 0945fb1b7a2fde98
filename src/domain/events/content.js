import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import { truncateText } from '../../utils/textTruncation';
import { normalizeNotes, normalizeTitle } from '../alarms/validation';
import { filterLinkChoices, rankLinks, toDetectedLink } from '../links/detection';
import { parseFields, readField } from '../links/fields';
import { findCallPasscode } from '../links/passcodes';
import { extractWrittenText } from './notes';

function fitText(text, maxLength) {
  return text ? truncateText(text, maxLength).trimEnd() : null;
}

/** Returns `title` as one line within the alarm's limit, or null when it is empty. */
export function extractSourceTitle(title) {
  return fitText(normalizeTitle(readField(title)), MAX_TITLE_LENGTH);
}

function extractNotes(field) {
  return fitText(normalizeNotes(extractWrittenText(field)), MAX_NOTES_LENGTH);
}

/**
 * Returns what an alarm takes from an event or a reminder. `links` are the `DetectedLink`s worth
 * offering and `link` is the default URL, which is never a cancellation link. `notes` is the text
 * that a person wrote, `passcode` is the call's when `link` lacks it, and `alternativeLink` is the
 * URL of a second call. Each text is plain, or null when it is absent.
 */
export function extractSourceContent(source) {
  const fields = parseFields(source);
  const links = filterLinkChoices(rankLinks(fields));
  const [call, alternativeCall] = links.filter(({ role }) => role === 'call');
  return {
    title: extractSourceTitle(source.title),
    notes: extractNotes(fields.notes),
    link: links.find(({ role }) => role !== 'auxiliary')?.url ?? null,
    links: links.map(toDetectedLink),
    location: extractSourceTitle(fields.location.query),
    passcode: call ? findCallPasscode(call, [fields.location, fields.notes]) : null,
    alternativeLink: alternativeCall?.url ?? null,
  };
}
