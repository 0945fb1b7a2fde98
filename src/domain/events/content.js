import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import { truncateText } from '../../utils/textTruncation';
import { normalizeNotes, normalizeTitle } from '../alarms/validation';
import { convertHtmlToText, isHtml } from '../../utils/htmlText';
import { detectLinks, readField } from '../links/detection';
import { getLocationQuery } from '../links/locationQuery';

// A newsletter pasted into an event can hold hundreds of links, and nobody chooses among those.
const MAX_LINK_CHOICES = 20;

function fitText(text, maxLength) {
  return text ? truncateText(text, maxLength).trimEnd() : null;
}

/** Returns `title` as one line within the alarm's limit, or null when it is empty. */
export function extractSourceTitle(title) {
  return fitText(normalizeTitle(readField(title)), MAX_TITLE_LENGTH);
}

function extractNotes(notes) {
  const text = readField(notes);
  return fitText(normalizeNotes(isHtml(text) ? convertHtmlToText(text) : text), MAX_NOTES_LENGTH);
}

/**
 * Returns the `{ title, notes, links }` that an alarm takes from an event or a reminder. Links
 * are detected before truncation. `title` and `notes` are plain text, or null when empty.
 */
export function extractSourceContent(source) {
  const links = detectLinks(source).slice(0, MAX_LINK_CHOICES);
  return {
    title: extractSourceTitle(source.title),
    notes: extractNotes(source.notes),
    link: links[0]?.url ?? null,
    links,
    location: getLocationQuery(readField(source.location)),
    passcode: null,
    alternativeLink: links.filter(({ kind }) => kind === 'video')[1]?.url ?? null,
  };
}
