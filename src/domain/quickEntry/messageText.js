import { MAX_TITLE_LENGTH } from '../../constants/limits';
import { normalizeLineBreaks, normalizePastedText } from '../../utils/textNormalization';
import { findMentions } from './mentions';
import { createMessageTitle } from './titles';

export const MAX_MESSAGE_LENGTH = 20000;
const MAX_EXCERPT_LENGTH = 2500;
const OPENING_LENGTH = 500;
const CONTEXT_SENTENCE_COUNT = 2;
const SENTENCE = /[^]{1,300}?(?:\. |[\n。]\s*|$)|[^]{1,300}\s|[^]{300}/g;
const CLOCK_HINT =
  /[\d٠-٩](?:[:.][\d٠-٩]{2}(?![\d.])| ?(?:[ap]\.?m|h|uhr)\b|h\d)|点|\b(?:at|um|las|alle) \d|noon/i;
// Chat apps write bold and italic text as *Friday* and _Friday_.
const EMPHASIS = /(?<!\S)([*_])([^\s*_][^\n*_]{0,80})\1(?!\w)/g;

/** Returns `text` with single spaces, with LF line breaks and without emphasis markers. */
export function normalizeEntryText(text) {
  return normalizeLineBreaks(normalizePastedText(text))
    .replace(/[ \t]+/g, ' ')
    .replace(EMPHASIS, '$2');
}

/** Tells a pasted or shared message from a typed line. */
export function isMessage(text) {
  const trimmedText = text.trim();
  return (
    trimmedText.length > MAX_TITLE_LENGTH ||
    normalizeLineBreaks(trimmedText).includes('\n') ||
    /https?:\/\//i.test(trimmedText)
  );
}

/** Bounds the work on a long `text`: keeps its opening and the sentences around its clock times. */
function createExcerpt(text) {
  if (text.length <= MAX_EXCERPT_LENGTH) {
    return text;
  }
  const sentences = text.match(SENTENCE);
  const hasHint = sentences.map(sentence => CLOCK_HINT.test(sentence));
  let excerpt = '';
  let offset = 0;
  sentences.forEach((sentence, index) => {
    const neighbours = hasHint.slice(
      Math.max(0, index - CONTEXT_SENTENCE_COUNT),
      index + CONTEXT_SENTENCE_COUNT + 1,
    );
    const isRelevant = offset < OPENING_LENGTH || neighbours.includes(true);
    if (isRelevant && excerpt.length + sentence.length <= MAX_EXCERPT_LENGTH) {
      excerpt += sentence;
    }
    offset += sentence.length;
  });
  return excerpt;
}

/** Returns the short `title` of the message `text` and its `mentions` that are still ahead. */
export function readMessage(text, grammar, { now, timeZone }) {
  const excerpt = createExcerpt(normalizeEntryText(text).replace(/https?:\/\/\S+/g, 'https://_'));
  const mentions = findMentions(excerpt, grammar, { now, timeZone }).filter(
    ({ startAt, isProbablyPast }) => startAt === null || (startAt > now && !isProbablyPast),
  );
  return { title: createMessageTitle(excerpt, mentions[0]?.phrases ?? [], grammar), mentions };
}
