// Sorts the lines of an invitation by their form, which is the same in every language.
import { hasCallWord } from './labels';
import { isPasscodeLine } from './passcodes';

const MAX_TECHNICAL_LINE_LENGTH = 160;
const SEPARATOR = /^(?:[-_─━—=~:.*•·#+] ?){3,}$|^-{3,}\(.*\)-{3,}$|^--$/;
// An id or a phone number of nine digits or more.
const LONG_NUMBER = String.raw`[\s\u202a]*\+?\(?(\d(?:[\s().-]{0,2}\d){8})`;
const LEADING_NUMBER = new RegExp(String.raw`^(?:[•*-]|\(\w+\))?${LONG_NUMBER}`);
const LABELLED_NUMBER = new RegExp(`[:：]${LONG_NUMBER}`);
const DIAL_IN_LABEL = /\b(?:id\b|access|dial|toll)/i;
// A door code also ends in '#', but is shorter. An IP address inside a sentence is a person's.
const DIAL_STRING =
  /\d{6}(?:@|,,)|(?:\d\s?){6}#|\bsips?:|(?:^[•*\s-]*|[:：]\s*)\d{1,3}(?:\.\d{1,3}){3}\b|@[\w.-]*\.(?:webex\.com|vc)\b/;

/**
 * Returns the trimmed lines of the parsed `field` as `{ text, links }`. The indexes of each link
 * refer to the text of its line.
 */
export function splitLines({ text, links }) {
  let lineStart = 0;
  let linkIndex = 0;
  return text.split('\n').map(rawLine => {
    const offset = lineStart + rawLine.length - rawLine.trimStart().length;
    const lineLinks = [];
    lineStart += rawLine.length + 1;
    for (; linkIndex < links.length && links[linkIndex].start < lineStart; linkIndex += 1) {
      const link = links[linkIndex];
      lineLinks.push({ ...link, start: link.start - offset, end: link.end - offset });
    }
    return { text: rawLine.trim(), links: lineLinks };
  });
}

export function isSeparatorLine({ text }) {
  return SEPARATOR.test(text);
}

export function findCallLink({ links }) {
  return links.find(({ role }) => role === 'call');
}

function getProseLength({ text, links }) {
  return links.reduce((length, { start, end }) => length - (end - start), text.length);
}

export function isAuxiliaryLine(line) {
  return (
    line.links.length > 0 &&
    line.links.every(({ role }) => role === 'auxiliary') &&
    getProseLength(line) <= MAX_TECHNICAL_LINE_LENGTH
  );
}

// A number after a label such as "Sam's mobile:" or "Case number:" is a person's.
function hasDialInDetails(text) {
  const hasCallNumber =
    LABELLED_NUMBER.test(text) && (hasCallWord(text) || DIAL_IN_LABEL.test(text));
  return hasCallNumber || DIAL_STRING.test(text);
}

/** True if the line starts with a long number, as a dial-in number and a person's number both do. */
export function isNumberLine({ text, links }) {
  return (
    links.length === 0 && text.length <= MAX_TECHNICAL_LINE_LENGTH && LEADING_NUMBER.test(text)
  );
}

/** True if the line has a copy of the link `call`, or its meeting id after a label in any language. */
export function repeatsCall(line, call) {
  const digits = LABELLED_NUMBER.exec(line.text)?.[1].replace(/\D/g, '');
  return (
    findCallLink(line)?.key === call.key || (digits !== undefined && call.url.includes(digits))
  );
}

/** True for a meeting id, a passcode, a dial string, a room system's address or a help link. */
export function isTechnicalLine(line) {
  const { text, links } = line;
  if (links.length > 0) {
    return isAuxiliaryLine(line);
  }
  return (
    text.length <= MAX_TECHNICAL_LINE_LENGTH && (hasDialInDetails(text) || isPasscodeLine(text))
  );
}
