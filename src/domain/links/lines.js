// Sorts the lines of an invitation by their form, which is the same in every language.
import { hasCallWord } from './labels';
import { isPasscodeLine } from './passcodes';

const MAX_TECHNICAL_LINE_LENGTH = 160;
const SEPARATOR = /^(?:[-_─━—=~:.*•·#+] ?){3,}$|^-{3,}\(.*\)-{3,}$|^--$/;
// An id or a phone number of nine digits or more, at the start of the line or after its label.
const LONG_NUMBER = /(?:^(?:[•*-]|\(\w+\))?|[:：])[\s\u202a]*(\+?)\(?\d(?:[\s().-]{0,2}\d){8}/;
const DIAL_STRING =
  /\d{6}(?:@|,,)|\d#|\bsips?:|\b\d{1,3}(?:\.\d{1,3}){3}\b|@[\w.-]*\.(?:webex\.com|vc)\b/;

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

function hasDialInDetails(text) {
  const number = LONG_NUMBER.exec(text);
  // An international number after a label such as "Sam's mobile:" is a person's.
  const isPersonalNumber = number?.[1] && number.index > 0 && !hasCallWord(text);
  return (number !== null && !isPersonalNumber) || DIAL_STRING.test(text);
}

/** True for a meeting id, a passcode, a dial-in number, a room system's address or a help link. */
export function isTechnicalLine(line) {
  const { text, links } = line;
  if (links.length > 0) {
    return isAuxiliaryLine(line);
  }
  return (
    text.length <= MAX_TECHNICAL_LINE_LENGTH && (hasDialInDetails(text) || isPasscodeLine(text))
  );
}
