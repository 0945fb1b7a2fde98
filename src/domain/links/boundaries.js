// In prose, nothing marks the end of a link, and punctuation is valid inside one.
import { findMeeting } from './conferences';
import { parseLink } from './parsing';

const TRAILING_PUNCTUATION = ".,;:!?'*~([–";
// Chinese, Japanese, Korean and Thai put no space after a link. A path segment in those scripts
// starts after a delimiter, whereas the next word of the sentence follows a letter or a digit.
const LINK_BEFORE_UNSPACED_TEXT = /^[!-~]*[a-z\d](?=[\u0e00-\u0e7f\u2e80-\ud7ff])/i;
// Most links have none of the characters at which prose can resume.
const WITHOUT_INNER_BOUNDARY = /^[^,;(|)\]\u0e00-\ud7ff]*$/;
const PUNCTUATION_BEFORE_WORD = /[,;(|][a-zA-Z]/;

function cutAtUnmatchedBracket(text) {
  let depth = 0;
  for (const { 0: bracket, index } of text.matchAll(/[()[\]]/g)) {
    depth += '(['.includes(bracket) ? 1 : -1;
    if (depth < 0) {
      return text.slice(0, index);
    }
  }
  return text;
}

/** A pipe before another parameter is part of the query. Any other starts a label or a table cell. */
export function cutAtPipe(text) {
  const index = text.indexOf('|', text.lastIndexOf('='));
  return index === -1 ? text : text.slice(0, index);
}

// Other URLs can hold ',Paris', but meeting ids and passcodes do not.
function cutAfterJoinLink(text) {
  const index = text.search(PUNCTUATION_BEFORE_WORD);
  const link = index !== -1 && parseLink(text.slice(0, index));
  return link && findMeeting(link) ? text.slice(0, index) : text;
}

function cutAtInnerBoundary(candidate) {
  const text = cutAfterJoinLink(candidate);
  return cutAtUnmatchedBracket(LINK_BEFORE_UNSPACED_TEXT.exec(text)?.[0] ?? text);
}

/** Returns `candidate` without the text at its end that belongs to the sentence around it. */
export function trimSurroundingText(candidate, precedingCharacter) {
  const text = WITHOUT_INNER_BOUNDARY.test(candidate) ? candidate : cutAtInnerBoundary(candidate);
  // A passcode can end in '_', which is Markdown emphasis only when it also opens the link.
  const punctuation =
    precedingCharacter === '_' ? `${TRAILING_PUNCTUATION}_` : TRAILING_PUNCTUATION;
  let endIndex = text.length;
  while (endIndex > 0 && punctuation.includes(text[endIndex - 1])) {
    endIndex -= 1;
  }
  return text.slice(0, endIndex);
}
