import { decodeCharacterReferences } from '../../utils/characterReferences';
import { convertHtmlToText, isHtml } from '../../utils/htmlText';
import { normalizeLineBreaks } from '../../utils/textNormalization';
import { replaceText } from '../../utils/textReplacement';
import { classifyFieldLink, classifyLinks } from './classification';
import { getLocationQuery } from './locationQuery';
import { createMapSearchUrl } from './maps';
import { parseLink } from './parsing';
import { normalizeLink } from './validation';

const MAX_FIELD_LENGTH = 200000;
const INLINE_IMAGE = /data:[\w+./-]{1,60};base64,[\w+/=]*(?:\r?\n[\w+/=]{40}[\w+/=]*)*/g;
// Mail programs wrap long lines, and only angle brackets show that a link continues.
const WRAPPED_LINK = /<https?:\/\/[^<>\s]+(?:\n ?[^<>\s]+)+>/g;
const INVISIBLE_BREAKS = ['\u00ad', '\u200b', '\u2060'];
// In 'Crypto.com Arena', the domain is part of the venue's name.
const DOMAIN_IN_VENUE_NAME = /^[A-Z][a-z]+\.com [A-Z]/;

const EMPTY_FIELD = { text: '', links: [] };

/** Returns the part of an event's field that is read, or '' when the field is not text. */
export function readField(value) {
  if (typeof value !== 'string') {
    return '';
  }
  const text = value.includes(';base64,') ? value.replace(INLINE_IMAGE, '') : value;
  return text.slice(0, MAX_FIELD_LENGTH);
}

/** Returns `{ text, links }` for plain `text`, with the links of `classifyLinks`. */
export function parsePlainText(text) {
  return { text, links: classifyLinks(text) };
}

function joinWrappedLinks(text) {
  return text.includes('<http')
    ? text.replace(WRAPPED_LINK, link => link.replace(/\s/g, ''))
    : text;
}

function removeInvisibleBreaks(text) {
  return INVISIBLE_BREAKS.reduce((result, character) => replaceText(result, character, ''), text);
}

function parseTextField(value) {
  const rawText = normalizeLineBreaks(readField(value));
  if (!rawText) {
    return EMPTY_FIELD;
  }
  const text = isHtml(rawText) ? convertHtmlToText(rawText) : joinWrappedLinks(rawText);
  return parsePlainText(removeInvisibleBreaks(decodeCharacterReferences(text)));
}

// The URL field holds one link and no prose, so its last characters are not punctuation.
function parseUrlField(value) {
  const url = normalizeLink(value);
  return url ? { text: '', links: [classifyFieldLink(parseLink(url))] } : parseTextField(value);
}

function parseLocationField(value) {
  const field = parseTextField(value);
  const { text } = field;
  const links = field.links.filter(({ start }) => !DOMAIN_IN_VENUE_NAME.test(text.slice(start)));
  const query = text && getLocationQuery(removeLinks(text, links));
  const mapLinks =
    query && links.every(({ role }) => role === 'auxiliary')
      ? [classifyFieldLink(parseLink(createMapSearchUrl(query)))]
      : [];
  return { text, links: [...mapLinks, ...links], query: query || null };
}

/** Returns `text` with `getReplacement(link, linkText)` in place of each of `links`, which are in order. */
export function replaceLinks(text, links, getReplacement) {
  const parts = links.map(
    (link, index) =>
      text.slice(links[index - 1]?.end ?? 0, link.start) +
      getReplacement(link, text.slice(link.start, link.end)),
  );
  return parts.join('') + text.slice(links.at(-1)?.end ?? 0);
}

function removeLinks(text, links) {
  return replaceLinks(text, links, () => ';');
}

/**
 * Returns `{ text, links }` for each field of an event or a reminder, in the order of precedence.
 * The location also has `query`, the place that it names or null.
 */
export function parseFields(source) {
  return {
    url: parseUrlField(source.url),
    location: parseLocationField(source.location),
    notes: parseTextField(source.notes),
    title: parseTextField(source.title),
  };
}
