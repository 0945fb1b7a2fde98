import { decodeHTMLStrict } from 'entities/decode';
import { MEETING_APP_BY_SCHEME } from '../../constants/conferenceHosts';
import { exposeLinkTargets, isHtml } from '../../utils/htmlText';
import { parseBareDomainInProse } from './bareDomains';
import { cutAtPipe, trimSurroundingText } from './boundaries';
import { parseLink } from './parsing';

// Every link has a period or a colon before two letters or a slash. Matching that character first and
// then widening to the whole word skips ordinary prose, where most of the time would go.
const WORD_WITH_LINK_HINT = /[.:](?=[a-zA-Z]{2}|\/)(?<=(\S*))(\S*)/g;
// Mail programs wrap long lines, and only angle brackets show that a link continues.
const WRAPPED_LINK = /<https?:\/\/[^<>\s]+(?:\r?\n ?[^<>\s]+)+>/g;
const INVISIBLE_BREAK = /[\u00ad\u200b\u2060]/g;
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

const LINK_CANDIDATE = new RegExp(
  `(${WEB_URL}|${APP_URL})|${OTHER_URL}|${IMAGE}|(${BARE_DOMAIN})`,
  'gi',
);

function parseCandidate({ 1: absoluteUrl, 2: bareDomain, index, input }) {
  if (!absoluteUrl && !bareDomain) {
    return null;
  }
  const candidate = cutAtPipe(absoluteUrl ?? bareDomain);
  const precedingCharacter = input[index - 1];
  const isDelimited = precedingCharacter === '<' && input[index + candidate.length] === '>';
  const text = isDelimited ? candidate : trimSurroundingText(candidate, precedingCharacter);
  return absoluteUrl ? parseLink(text) : parseBareDomainInProse(text);
}

// An anchor's text is often its target cut short with an ellipsis.
function isAbbreviation(link, previousLink, word) {
  return (word.endsWith('...') || word.endsWith('…')) && previousLink?.url.startsWith(link.url);
}

function joinWrappedLinks(text) {
  return text.replace(WRAPPED_LINK, link => link.replace(/\s/g, ''));
}

function prepareWord(rawWord) {
  // Strict decoding needs the semicolon, so a query parameter such as '&copy=1' is kept.
  const decodedWord = rawWord.includes(';') ? decodeHTMLStrict(rawWord) : rawWord;
  const word = decodedWord.replace(INVISIBLE_BREAK, '');
  const hasSeveralUrls = word.includes('://', word.indexOf('://') + 1);
  return hasSeveralUrls ? word.replace(SEPARATOR_BEFORE_LINK, '$& ') : word;
}

// String.prototype.matchAll compiles a copy of the pattern on each call.
function findMatches(text, globalPattern) {
  const matches = [];
  for (let match = globalPattern.exec(text); match; match = globalPattern.exec(text)) {
    matches.push(match);
  }
  return matches;
}

/** Returns the parsed links in plain-text or HTML `text`, in order. They may repeat. */
export function scanLinks(text) {
  const plainText = isHtml(text) ? exposeLinkTargets(text) : joinWrappedLinks(text);
  const words = findMatches(plainText, WORD_WITH_LINK_HINT).map(match => match[1] + match[2]);
  const links = [];
  words.forEach((rawWord, index) => {
    const isRepeatOfAnchorTarget = words[index - 1] === `<${rawWord}>`;
    const word = isRepeatOfAnchorTarget ? '' : prepareWord(rawWord);
    findMatches(word, LINK_CANDIDATE).forEach(match => {
      const link = parseCandidate(match);
      if (link && !isAbbreviation(link, links[links.length - 1], word)) {
        links.push(link);
      }
    });
  });
  return links;
}
