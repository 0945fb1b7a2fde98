import { parseLink } from './parsing';

// Chat apps and web pages add direction marks and zero-width characters to copied text.
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;
const BARE_DOMAIN_START = /^[^/?#@:]+(?::\d+)?(?:$|[/?#])/;
const TOP_LEVEL_DOMAIN = /\.(?:[a-z]{2,}|xn--[a-z\d-]+)$/;

function removeDelimiters(text) {
  const trimmedText = text.replace(INVISIBLE_CHARACTERS, '').trim();
  return /^(?:<.*>|".*")$/s.test(trimmedText) ? trimmedText.slice(1, -1).trim() : trimmedText;
}

function parseBareDomain(text) {
  const link = BARE_DOMAIN_START.test(text) ? parseLink(`https://${text}`) : null;
  return link && TOP_LEVEL_DOMAIN.test(link.host) ? link : null;
}

/** Returns the URL to store for typed or pasted `text`, or null when it is not a valid link. */
export function normalizeLink(text) {
  if (typeof text !== 'string') {
    return null;
  }
  const candidate = removeDelimiters(text);
  return (parseLink(candidate) ?? parseBareDomain(candidate))?.url ?? null;
}
