// Calendar notes are plain text or HTML, and nothing says which. Plain text has angle brackets
// too (<https://…>, <name@host>), which an HTML parser would drop as tags.
import { replaceText } from './textReplacement';

const BLOCK_NAMES = 'p|div|li|ul|ol|tr|table|h1|h2|h3|h4|h5|h6|blockquote|section|body|pre';
const OTHER_NAMES = 'br|hr|a|b|i|u|em|strong|span|font|img|wbr|td|html|html-blob|style|script';

const KNOWN_TAG = new RegExp(`</?(?:${BLOCK_NAMES}|${OTHER_NAMES})(?:\\s[^<>]*|/)?>`, 'i');
const TAG_NAME = /^(?:\/?[a-z][a-z\d-]*(?::[a-z]+)?(?=\s|\/?$)|[!?])/i;
const COMMENT = /<!--[^]*?(?:-->|$)/g;
const HREF = /\s(?:href|HREF)\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s>]+))/;
const ALT = /\salt="([^"]*)"/i;
const INVISIBLE_TEXT = /^(?:[\s\u200b]|&nbsp;)*$/;

export function isHtml(text) {
  return text.includes('<') && KNOWN_TAG.test(text);
}

function writeText(output, text) {
  // Line breaks in a block's source are formatting. Google Calendar writes real ones outside blocks.
  const isFormatted = output.blockDepth > 0 && !output.isPreformatted && text.includes('\n');
  const visibleText = isFormatted ? text.replace(/\s+/g, ' ') : text;
  if (output.anchor) {
    output.anchor.text += visibleText;
  } else if (output.hasOpenLine) {
    output.text += visibleText;
  } else if (visibleText.trim() !== '') {
    // A leading line break repeats the one that the tag before it has made.
    output.text += output.bullet + (visibleText[0] === '\n' ? visibleText.slice(1) : visibleText);
    output.bullet = '';
    output.hasOpenLine = true;
  }
}

function closeAnchor(output) {
  const { anchor } = output;
  output.anchor = null;
  if (anchor && !INVISIBLE_TEXT.test(anchor.text)) {
    const label = anchor.text === anchor.href ? ' ' : anchor.text.trimEnd();
    writeText(output, `${label}<${anchor.href}>${anchor.text.endsWith(' ') ? ' ' : ''}`);
  }
}

// A browser encodes a space in a URL and ignores a tab or a line break.
function encodeHref(href) {
  const oneLineHref = replaceText(replaceText(href.trim(), '\n', ''), '\t', '');
  return replaceText(oneLineHref, ' ', '%20');
}

function openAnchor(output, tag) {
  closeAnchor(output);
  const match = HREF.exec(tag);
  const href = match && encodeHref(match[1] ?? match[2] ?? match[3]);
  output.anchor = href ? { href, text: '' } : null;
}

function breakLine(output) {
  if (!output.anchor) {
    output.text += '\n';
    output.hasOpenLine = false;
  }
}

function endOpenLine(output) {
  if (output.hasOpenLine) {
    breakLine(output);
  }
}

function openBlock(output, tag) {
  endOpenLine(output);
  output.blockDepth += 1;
  output.isPreformatted ||= tag.startsWith('pre') || tag.includes('pre-wrap');
}

function openListItem(output, tag) {
  openBlock(output, tag);
  output.bullet = '• ';
}

function closeBlock(output) {
  endOpenLine(output);
  output.blockDepth = Math.max(0, output.blockDepth - 1);
  output.isPreformatted = false;
}

// An image shows only as the label of an anchor, in square brackets.
function writeImage(output, tag) {
  if (output.anchor) {
    writeText(output, `[${ALT.exec(tag)?.[1] ?? ''}]`);
  }
}

const separateCells = output => writeText(output, ' ');

const hideText = output => Object.assign(output, { isHidden: true });
const showText = output => Object.assign(output, { isHidden: false });
const ignoreTag = () => {};

const HANDLER_BY_TAG_NAME = new Map([
  ...BLOCK_NAMES.split('|').flatMap(name => [
    [name, openBlock],
    [`/${name}`, closeBlock],
  ]),
  ...['style', 'script', 'title'].flatMap(name => [
    [name, hideText],
    [`/${name}`, showText],
  ]),
  ['li', openListItem],
  ['a', openAnchor],
  ['/a', closeAnchor],
  ['br', breakLine],
  ['hr', endOpenLine],
  ['img', writeImage],
  ['/td', separateCells],
  ['/th', separateCells],
]);

/** Returns the handler for the text `tag` between angle brackets, or null when it is no tag. */
function findHandler(tag) {
  const name = TAG_NAME.exec(tag)?.[0].toLowerCase();
  return name ? (HANDLER_BY_TAG_NAME.get(name) ?? ignoreTag) : null;
}

/**
 * Returns `html` as mail programs write it in plain text: one line per block, and each visible
 * anchor as `text<href>`. Character references stay encoded. The line breaks of `html` must be LF.
 */
export function convertHtmlToText(html) {
  const output = {
    text: '',
    hasOpenLine: false,
    bullet: '',
    anchor: null,
    blockDepth: 0,
    isPreformatted: false,
    isHidden: false,
  };
  // A document repeats a few tags, and matching each of them again would take most of the time.
  const handlerByTag = new Map();
  const parts = (html.includes('<!--') ? html.replace(COMMENT, '') : html).split('<');
  writeText(output, parts[0]);
  for (let index = 1; index < parts.length; index += 1) {
    const part = parts[index];
    const tagLength = part.indexOf('>');
    const tag = tagLength === -1 ? '' : part.slice(0, tagLength);
    let handleTag = handlerByTag.get(tag);
    if (handleTag === undefined) {
      handleTag = findHandler(tag);
      handlerByTag.set(tag, handleTag);
    }
    handleTag?.(output, tag);
    if (!output.isHidden && (!handleTag || tagLength + 1 < part.length)) {
      writeText(output, handleTag ? part.slice(tagLength + 1) : `<${part}`);
    }
  }
  closeAnchor(output);
  return output.text;
}
