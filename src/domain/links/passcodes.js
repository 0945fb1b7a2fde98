import { OTHER_PASSCODE_WORDS, PASSCODE_WORDS } from '../../constants/invitationWords';
import { foldDigits } from '../../utils/textFolding';
import { normalizePastedText } from '../../utils/textNormalization';
import { hasPasscode } from './conferences';
import { createWordPattern } from './patterns';

// "Meeting password (guests): 480 213". A value that ends in '#' is keyed in on a phone.
const VALUE = String.raw`(\d{3,4}(?: \d{3,4}){1,2}|[!-'*+\--~]{3,32}?)(?=[.,]?(?:[ \t]*(?:$|[\r\n(（)|])))`;
const NUMERIC_VALUE = String.raw`([a-z]*\d[a-z\d]{3,15})(?![\w#@]| \d)`;
const LABELLED_PASSCODE = new RegExp(
  `(?:${createWordPattern(PASSCODE_WORDS).source}|^code)` +
    String.raw`(?:[^:：\n\d]{0,24}[:：]\s*${VALUE}|(?: is| [-–])?[ :：]+${NUMERIC_VALUE})`,
  'gim',
);
// In a language without listed words, the passcode is the single value below the meeting id.
const VALUE_BELOW_MEETING_ID =
  /[:：]\s*\d(?: ?\d){8,15}\s*\n[^:：\n\d]{2,30}[:：]\s*((?=[a-z]*\d)[a-z\d]{6,10})[ \t\r]*$/im;
const OTHER_PASSCODE = createWordPattern(OTHER_PASSCODE_WORDS, 'i');
const MAX_TEXT_BEFORE_LABEL = 24;
const MAX_DISTANCE_BEFORE_LINK = 120;
const MAX_DISTANCE_AFTER_LINK = 500;

function findLabelledPasscode(text) {
  LABELLED_PASSCODE.lastIndex = 0;
  for (let match; (match = LABELLED_PASSCODE.exec(text));) {
    const value = match[1] ?? match[2];
    const lineStart = text.lastIndexOf('\n', match.index) + 1;
    const labelStart = Math.max(lineStart, match.index - MAX_TEXT_BEFORE_LABEL);
    const label = text.slice(labelStart, LABELLED_PASSCODE.lastIndex - value.length);
    if (!OTHER_PASSCODE.test(label) && !/^\d[\d ]*#$|:\/\//.test(value)) {
      return value;
    }
  }
  return null;
}

function findPasscode(rawText) {
  const text = foldDigits(normalizePastedText(rawText));
  return findLabelledPasscode(text) ?? VALUE_BELOW_MEETING_ID.exec(text)?.[1] ?? null;
}

// A passcode follows its link, so the text after another call's link belongs to that call.
function getTextOfCall(key, { text, links }) {
  const calls = links.filter(({ role }) => role === 'call');
  const ownIndex = calls.findIndex(call => call.key === key);
  const nextCall = calls.find((call, index) => index > ownIndex && call.key !== key);
  const callStart = calls[ownIndex]?.start ?? 0;
  const precedingText =
    ownIndex === 0 ? text.slice(0, callStart).slice(-MAX_DISTANCE_BEFORE_LINK) : '';
  const followingText = text.slice(calls[ownIndex]?.end ?? 0, nextCall?.start);
  return `${followingText.slice(0, MAX_DISTANCE_AFTER_LINK)}\n${precedingText}`;
}

/** Returns the attendees' passcode or PIN in the parsed `fields` if the call's `url` lacks it, or null. */
export function findCallPasscode({ key, url }, fields) {
  return hasPasscode(url)
    ? null
    : findPasscode(fields.map(field => getTextOfCall(key, field)).join('\n'));
}

/** True if the line `text` is a label and a passcode, without a sentence around them. */
export function isPasscodeLine(text) {
  return (
    /^[^.!?。]{2,40}[:：]\s*\S+(?:\s\d+)*(?: ?[(（].*)?$/.test(text) && findPasscode(text) !== null
  );
}
