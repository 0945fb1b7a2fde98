// Calendar notes are plain text or HTML, and nothing says which. Plain text has angle brackets
// too (<https://…>, <name@host>), which an HTML parser would drop as tags. No pattern here reads
// past the next '<' without consuming it, so each takes linear time.
import { decodeHTML } from 'entities/decode';

const BLOCK_NAMES = 'br|p|div|li|ul|ol|tr|table|h[1-6]|hr|blockquote|pre|section|body';
const INLINE_NAMES = 'a|b|i|u|em|strong|span|font|img|wbr|td|html|html-blob|style|script';

const KNOWN_TAG = new RegExp(`</?(?:${BLOCK_NAMES}|${INLINE_NAMES})(?:\\s[^<>]*|/)?>`, 'i');
const BLOCK_TAG = new RegExp(`</?(?:${BLOCK_NAMES}|t[dh])(?:\\s[^<>]*|/)?>`, 'gi');
const HIDDEN_CONTENT =
  /<(?:!--[^]*?(?:-->|$)|(style|script|title)[\s>][^]*?(?:<\/\1>|$)|[!?][^<>]*>)/gi;
const ANY_TAG = /<\/?[a-z][a-z\d-]*(?::[a-z]+)?(?:\s[^<>]*|\/)?>/gi;
const ANCHOR_TAG = /<a\s[^<>]*>|<\/a>/gi;
const HREF = /\shref\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]+))/i;

export function isHtml(text) {
  return text.includes('<') && KNOWN_TAG.test(text);
}

// A browser encodes a space in a URL and ignores a tab or a line break.
function encodeHrefSpace(character) {
  return character === ' ' ? '%20' : '';
}

function replaceAnchorTag(tag) {
  const match = HREF.exec(tag);
  const href = match && (match[1] ?? match[2] ?? match[3]);
  return href ? ` <${href.trim().replace(/\s/g, encodeHrefSpace)}> ` : ' ';
}

/**
 * Returns the visible text of `html` with each anchor's target as `<href>`, the form that mail
 * programs use in plain text. Character references stay encoded.
 */
export function exposeLinkTargets(html) {
  return html
    .replace(HIDDEN_CONTENT, '')
    .replace(ANCHOR_TAG, replaceAnchorTag)
    .replace(BLOCK_TAG, '\n')
    .replace(ANY_TAG, '');
}

function replaceBlockTag(tag) {
  if (/^<li/i.test(tag)) {
    return '\r• ';
  }
  if (/^<\/?t[dh]/i.test(tag)) {
    return ' ';
  }
  return /^<br/i.test(tag) ? '\n' : '\r';
}

/** Returns `html` as the user would read it, with one line per block. */
export function convertHtmlToText(html) {
  // Google Calendar mixes anchors with literal line breaks, so those count when no block tag does.
  const hasBlocks = html.search(BLOCK_TAG) !== -1;
  const text = html
    .replace(HIDDEN_CONTENT, '')
    .replace(hasBlocks ? /\s+/g : /[^\S\n]+/g, ' ')
    .replace(BLOCK_TAG, replaceBlockTag)
    .replace(ANY_TAG, '')
    // '\r' marks a block boundary, and adjacent boundaries make one line break.
    .replace(/\r[ \r]*/g, '\n');
  return decodeHTML(text)
    .split('\n')
    .map(line => line.replace(/\s+/g, ' ').trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');
}
