// Sorts the lines of an invitation by their form, which is the same in every language.
import { isProviderPage } from './auxiliaryLinks';
import { replaceLinks } from './fields';
import { hasCallWord, isAuxiliaryLabel, isGenericLabel } from './labels';
import { isPasscodeLine } from './passcodes';
import { foldCase } from './patterns';

const MAX_TECHNICAL_LINE_LENGTH = 160;
const MAX_HELP_ANCHOR_LENGTH = 24;
// The period of an abbreviation such as 'Tel.' ends no sentence.
const COMPLETE_STATEMENT = /[^\s.]{4}\.\s|。./;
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

/** Returns the text of the line without its links. */
export function getLineLabel({ text, links }) {
  return replaceLinks(text, links, () => '').trim();
}

export function isAuxiliaryLine({ links }) {
  return links.length > 0 && links.every(({ role }) => role === 'auxiliary');
}

/** True for "Need help? …". The address alone does not decide: "Cancel gym: …" is a person's. */
export function isHelpLine(line, label) {
  const isShortAnchor = line.text.endsWith('>') && label.length <= MAX_HELP_ANCHOR_LENGTH;
  return (
    isAuxiliaryLine(line) &&
    (isShortAnchor || (isAuxiliaryLabel(foldCase(label)) && isGenericLabel(label)))
  );
}

// The service's own host identifies its help link in a language without listed words.
function isProviderLine(line, label) {
  return (
    isAuxiliaryLine(line) &&
    line.links.every(({ target }) => isProviderPage(target)) &&
    !COMPLETE_STATEMENT.test(label)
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
  const label = getLineLabel(line);
  if (label.length > MAX_TECHNICAL_LINE_LENGTH) {
    return false;
  }
  return line.links.length > 0
    ? isHelpLine(line, label) || isProviderLine(line, label)
    : hasDialInDetails(label) || isPasscodeLine(label);
}
