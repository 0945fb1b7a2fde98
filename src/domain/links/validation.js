import { removeInvisibleCharacters } from '../../utils/textNormalization';
import { parseLink } from './parsing';

const DELIMITED_TEXT = /^(?:<.*>|["'“„‘«].*["'”“’»])$/s;
const BARE_DOMAIN_START = /^[^/?#@:]+(?::\d+)?(?:$|[/?#])/;
const TOP_LEVEL_DOMAIN = /\.(?:[a-z]{2,}|xn--[a-z\d-]+)$/;

function removeDelimiters(text) {
  const trimmedText = removeInvisibleCharacters(text).trim();
  return DELIMITED_TEXT.test(trimmedText) ? trimmedText.slice(1, -1).trim() : trimmedText;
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
