// A link's label is the text that tells the reader what the link opens.
import {
  AUXILIARY_WORDS,
  CALL_HEADING_WORDS,
  CALL_WORDS,
  ENTRY_WORDS,
  HOST_LINK_WORDS,
  JOIN_WORDS,
  LABEL_FILLER_WORDS,
  LATIN_NAME_BY_SERVICE_NAME,
  LINK_PREPOSITIONS,
  LINK_WORDS,
  MATERIAL_WORDS,
  MESSENGER_WORDS,
  POINTER_WORDS,
  SERVICE_WORDS,
  VENUE_WORDS,
  VIDEO_CALL_WORDS,
} from '../../constants/invitationWords';
import { createWordPattern, foldCase, joinWords } from './patterns';

const MAX_LABEL_LENGTH = 120;
// "Join here" leads into a call, whereas "Join our running club on Saturdays" does not.
const MAX_WORDS_WITHOUT_CALL_WORD = 4;

const JOIN = createWordPattern(JOIN_WORDS);
const ENTRY = createWordPattern(ENTRY_WORDS);
const LINK = createWordPattern(LINK_WORDS);
const CALL = createWordPattern(`${CALL_WORDS} ${SERVICE_WORDS}`);
const CALL_WITHOUT_SERVICE = createWordPattern(CALL_WORDS);
const MESSENGER = createWordPattern(MESSENGER_WORDS);
const VIDEO_CALL = createWordPattern(VIDEO_CALL_WORDS);
const CALL_HEADING = new RegExp(
  `^[\\s*•-]*${joinWords(CALL_HEADING_WORDS)}(?: ?${joinWords(POINTER_WORDS)})?[\\s*:：(→–-]*$`,
);
const POINTER = createWordPattern(POINTER_WORDS);
const FINAL_PREPOSITION = new RegExp(` ${joinWords(LINK_PREPOSITIONS)}[\\s:]*$`);
const VENUE = createWordPattern(VENUE_WORDS);
const MATERIAL = createWordPattern(MATERIAL_WORDS);
const AUXILIARY = createWordPattern(AUXILIARY_WORDS);
const HOST_LINK = createWordPattern(HOST_LINK_WORDS);
const SERVICE = createWordPattern(
  [SERVICE_WORDS, ...Object.entries(LATIN_NAME_BY_SERVICE_NAME).flat()].join(' '),
  'g',
);
const LABEL_STEM = createWordPattern(
  [
    AUXILIARY_WORDS,
    VIDEO_CALL_WORDS,
    JOIN_WORDS,
    ENTRY_WORDS,
    LINK_WORDS,
    CALL_WORDS,
    SERVICE_WORDS,
  ].join(' '),
  'g',
);
const STEM_MASK = '\0';
const LABEL_FILLER = new RegExp(
  `^${joinWords(LABEL_FILLER_WORDS)}$|^(?=[\\u4e00-\\u9fff])${joinWords(LABEL_FILLER_WORDS)}+$`,
);
const WORD = /[\0a-z\u00c0-\u060b\u0621-\u1fff]+|[\u3040-\ud7ff]+/g;
const DEVICE = /\b(?:computer|browser|pc|link|lien|enlace)\b|ссылк|链接|رابط/;
// In "Join 10 minutes before the start", neither "minutes" nor "before" refers to a document.
const DURATION =
  /(?:\d|\b(?:few|five|ten|fifteen|quelques|cinq|dix|unos|cinco|diez|qualche|cinque|dieci))\s?min[a-z.]*(?: (?:before|avant|antes|prima))?/g;

const LETTER = /[a-z\u00c0-\u1fff\u3040-\ud7ff]/i;
const FINAL_PHONE_NUMBER = /\+\d[\d ()-]{6,}\s*$/;
const SENTENCE_BOUNDARY = /[.!?;|]\s|[。！？；]/g;

function splitSentences(line) {
  return line.replace(SENTENCE_BOUNDARY, '\n').split('\n');
}

function getLastSentence(text) {
  return splitSentences(text).findLast(sentence => LETTER.test(sentence)) ?? '';
}

/**
 * Returns the lower-case label of a link between the texts `before` and `after`: the sentence that
 * leads up to it, on its line or the line above, and the rest of that sentence where it is needed.
 */
export function getLinkLabel(before, after) {
  const lines = foldCase(before.slice(-MAX_LABEL_LENGTH)).split('\n');
  const ownLine = lines[lines.length - 1];
  const leadingText = getLastSentence(lines.findLast(line => LETTER.test(line)) ?? '');
  // "Join by phone +44 20 7946 0000" labels its number and not the link on the next line.
  if (!LETTER.test(ownLine) && FINAL_PHONE_NUMBER.test(leadingText)) {
    return '';
  }
  if (LETTER.test(ownLine) && !POINTER.test(leadingText)) {
    return leadingText;
  }
  const restOfLine = foldCase(after.slice(0, MAX_LABEL_LENGTH)).split('\n', 1)[0];
  return leadingText + splitSentences(restOfLine)[0];
}

// "Guests from other offices can join here" and "… can join at" point to the link and name
// nothing else to join, whereas "Click here to join our running club" does.
function endsWithJoinInstruction(label) {
  const joinIndex = label.search(JOIN);
  const precedingWord = label.slice(0, joinIndex).trim().split(' ').at(-1);
  const instruction = label.slice(joinIndex);
  const pointsToLink =
    POINTER.test(`${precedingWord} ${instruction}`) || FINAL_PREPOSITION.test(instruction);
  return pointsToLink && isGenericLabel(instruction);
}

function isJoinLabel(label) {
  const countWords = () => label.split(' ').filter(word => LETTER.test(word)).length;
  return (
    JOIN.test(label) &&
    (countWords() <= MAX_WORDS_WITHOUT_CALL_WORD ||
      DEVICE.test(label) ||
      endsWithJoinInstruction(label))
  );
}

// "Access link" leads into a call, whereas "Access link for the payroll portal" does not.
function isEntryLinkLabel(label) {
  return LINK.test(label) && ENTRY.test(label) && isGenericLabel(label);
}

function isChatLabel(label) {
  return MESSENGER.test(label) && !CALL_WITHOUT_SERVICE.test(label) && !VIDEO_CALL.test(label);
}

/** True if the lower-case `label` presents its link as the way into a call. */
export function isCallLabel(label) {
  const leadsIntoCall = namesCall(label)
    ? JOIN.test(label) || ENTRY.test(label) || LINK.test(label)
    : isJoinLabel(label) || isEntryLinkLabel(label);
  return (
    (leadsIntoCall || VIDEO_CALL.test(label) || CALL_HEADING.test(label)) &&
    !isMaterialLabel(label) &&
    !isChatLabel(label)
  );
}

/** True if the lower-case `label` has a word for a call or the name of a call service. */
export function namesCall(label) {
  return CALL.test(label);
}

/** True if the lower-case `label` names an agenda, a recording, a form or the like. */
export function isMaterialLabel(label) {
  return MATERIAL.test(label) && MATERIAL.test(label.replace(DURATION, ''));
}

/** True if the lower-case `label` says that the event takes place at its link. */
export function isVenueLabel(label) {
  return VENUE.test(label) && !isMaterialLabel(label);
}

/** True if the lower-case `label` addresses the meeting's host and not its attendees. */
export function isHostLabel(label) {
  return HOST_LINK.test(label);
}

export function isAuxiliaryLabel(label) {
  return AUXILIARY.test(label);
}

/**
 * True if `text` has only the words that label a call or a help link, as "Join Zoom Meeting" does.
 * Any other word, as in "Prepare Zoom budget", can be a person's.
 */
export function isGenericLabel(text) {
  const words = foldCase(text).replace(LABEL_STEM, STEM_MASK).match(WORD) ?? [];
  return words.every(word => word.includes(STEM_MASK) || LABEL_FILLER.test(word));
}

/** Returns the lower-case Latin names of the call services that `text` mentions. */
export function findServiceNames(text) {
  const names = foldCase(text).match(SERVICE) ?? [];
  return names.map(name => LATIN_NAME_BY_SERVICE_NAME[name] ?? name);
}

/** True if `text` mentions joining, a call or a call service. */
export function hasCallWord(text) {
  const lowerCaseText = foldCase(text);
  return namesCall(lowerCaseText) || JOIN.test(lowerCaseText);
}
