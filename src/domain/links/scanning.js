import { MEETING_APP_BY_SCHEME } from '../../constants/conferenceHosts';
import { parseBareDomainInProse } from './bareDomains';
import { cutAtPipe, trimSurroundingText } from './boundaries';
import { parseLink } from './parsing';
import { foldCase } from './patterns';

// Every link has a period or a colon before two letters or a slash. Matching that character first and
// then widening to the whole word skips ordinary prose, where most of the time would go. A sticky
// pattern skips it in one loop, which is faster on Hermes than a new attempt at each character.
const WORD_WITH_LINK_HINT = /(?:[^.:]*[.:])+?(?=[a-zA-Z]{2}|\/)(?<=(\S*))(\S*)/y;
const WORD_WITH_SLASH = /[^/]*\/(?<=(\S*))(\S*)/y;
const SEPARATOR_BEFORE_LINK = /[,;(|\u2e80-\ud7ff](?=https?:\/\/)/g;

// Letters of other scripts. Typographic and CJK punctuation, symbols and emoji end a link.
const LETTERS = String.raw`\u00c0-\u060b\u0620-\u1fff\u3005\u3040-\ud7ff`;
const PATH_TEXT = String.raw`[!#-;=?-\[\]^_a-z|~\u2013${LETTERS}]*`;
// Unencoded JSON in braces occurs in Teams links.
const PATH = String.raw`${PATH_TEXT}(?:\{[^\s<>{}]*\}${PATH_TEXT})*`;
const APP_SCHEMES = [...MEETING_APP_BY_SCHEME.keys()].join('|');

const WEB_URL = String.raw`https?://[\w.:@%\[\]${LETTERS}-]+(?:[/?#]${PATH})?`;
const APP_URL = String.raw`\b(?:${APP_SCHEMES}):(?=/)${PATH}`;
// Not the host of an email address, a file path, a longer word or another scheme's URL.
const BARE_DOMAIN =
  String.raw`(?<![\w@/\\%+=\u00c0-\u1fff-]|[\w-]\.)(?:[a-z\d\u00c0-\u024f][a-z\d\u00c0-\u024f-]{0,62}\.){1,8}` +
  String.raw`[a-z]{2,24}(?![\w@+\u00c0-\u024f-]|\.\w|://)(?::\d{2,5})?(?:[/?#]${PATH})?`;
// Consumed whole, so that a host or a URL inside it is not offered.
const OTHER_URL = String.raw`(?:://|\b(?:javascript|vbscript|data|file|intent|blob|view-source|mailto|sips?):)[^\s<>]*`;
// Outlook writes an image as '[url]' in plain text, and escaped HTML keeps its attributes.
const IMAGE = String.raw`\[https?://[^\s[\]?]+\.(?:png|jpe?g|gif|svg|webp)(?:\?[^\s[\]]*)?\]|\bsrc=[^\s<>]*`;

// Matched against lower-case text, because the 'i' flag makes these ranges several times slower.
const LINK_CANDIDATE = new RegExp(
  `(${WEB_URL}|${APP_URL})|${OTHER_URL}|${IMAGE}|(${BARE_DOMAIN})`,
  'g',
);

// Parsing is the costly step. Each form has its own limit, so that text full of file names or
// domains cannot hide a later join link.
const MAX_COUNT_BY_FORM = { url: 300, domainWithPath: 20, domain: 10 };

function parseCandidate({ 0: matchedText, 1: absoluteUrl, index }, word, wordStart) {
  const candidate = cutAtPipe(word.slice(index, index + matchedText.length));
  const precedingCharacter = word[index - 1];
  const isDelimited = precedingCharacter === '<' && word[index + candidate.length] === '>';
  const text = isDelimited ? candidate : trimSurroundingText(candidate, precedingCharacter);
  const link = absoluteUrl ? parseLink(text) : parseBareDomainInProse(text);
  const start = wordStart + index;
  const margin = isDelimited ? 1 : 0;
  return link && { link, start: start - margin, end: start + text.length + margin };
}

function separateUrls(word) {
  const hasSeveralUrls = word.includes('://', word.indexOf('://') + 1);
  return hasSeveralUrls ? word.replace(SEPARATOR_BEFORE_LINK, ' ') : word;
}

// String.prototype.matchAll compiles a copy of the pattern on each call.
function findMatchFrom(text, pattern, index) {
  pattern.lastIndex = index;
  return index < text.length ? pattern.exec(text) : null;
}

function getForm({ 1: absoluteUrl, 2: bareDomain }) {
  if (bareDomain) {
    return bareDomain.includes('/') ? 'domainWithPath' : 'domain';
  }
  return absoluteUrl ? 'url' : null;
}

function scanWord(word, wordStart, { occurrences, remainingCounts }) {
  const lowerCaseWord = foldCase(word);
  let match = findMatchFrom(lowerCaseWord, LINK_CANDIDATE, 0);
  while (match) {
    const form = getForm(match);
    if (form && remainingCounts[form] > 0) {
      remainingCounts[form] -= 1;
      occurrences.push(parseCandidate(match, word, wordStart));
    }
    match = findMatchFrom(lowerCaseWord, LINK_CANDIDATE, match.index + match[0].length);
  }
}

/**
 * Returns `{ link, start, end }` for each link in the plain `text`, in order. `link` is parsed, and
 * the indexes include its angle brackets.
 */
export function scanLinks(text) {
  const scan = { occurrences: [], remainingCounts: { ...MAX_COUNT_BY_FORM } };
  let match = findMatchFrom(text, WORD_WITH_LINK_HINT, 0);
  while (match && scan.remainingCounts.url > 0) {
    const word = match[1] + match[2];
    const wordStart = match.index + match[0].length - word.length;
    const isEmailAddress = word.includes('@') && !word.includes('/');
    if (!isEmailAddress) {
      scanWord(separateUrls(word), wordStart, scan);
    }
    const nextWord = scan.remainingCounts.domain > 0 ? WORD_WITH_LINK_HINT : WORD_WITH_SLASH;
    match = findMatchFrom(text, nextWord, wordStart + word.length);
  }
  return scan.occurrences.filter(Boolean);
}
