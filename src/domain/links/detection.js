import { findMeeting, hasPasscode } from './conferences';
import { createMapSearchUrl, isMapLink } from './maps';
import { decodePercentEscapes, parseLink, removeWwwPrefix } from './parsing';
import { scanLinks } from './scanning';
import { normalizeLink } from './validation';
import { unwrapLink } from './wrappers';
import { getLocationQuery } from './locationQuery';

const MAX_FIELD_LENGTH = 200000;
const ORIGINS = ['url', 'location', 'notes', 'title'];
// In 'Crypto.com Arena', the domain is part of the venue's name.
const DOMAIN_IN_VENUE_NAME = /(?:^|\s)[A-Z][a-z]+\.com(?= [A-Z])/g;

/** Returns the part of an event's field that is read, or '' when the field is not text. */
export function readField(value) {
  return typeof value === 'string' ? value.slice(0, MAX_FIELD_LENGTH) : '';
}

function findLinksInLocation(text) {
  const links = scanLinks(text.replace(DOMAIN_IN_VENUE_NAME, ''));
  const query = links.length === 0 && getLocationQuery(text);
  return query ? [parseLink(createMapSearchUrl(query))] : links;
}

function findLinksInField(text, origin) {
  // The URL field holds one link and no prose, so its last characters are not punctuation.
  const wholeUrl = origin === 'url' && normalizeLink(text);
  if (wholeUrl) {
    return [parseLink(wholeUrl)];
  }
  return origin === 'location' ? findLinksInLocation(text) : scanLinks(text);
}

// Copies that differ only in scheme, 'www.', a default port, percent-encoding or a trailing slash
// open the same page.
function getPageKey({ host, port, path }) {
  const pathWithoutSlash = path.endsWith('/') ? path.slice(0, -1) : path.replace('/?', '?');
  return `${removeWwwPrefix(host)}:${port}${decodePercentEscapes(pathWithoutSlash) ?? pathWithoutSlash}`;
}

function classifyLink(link) {
  const target = unwrapLink(link);
  const meeting = findMeeting(target);
  if (meeting) {
    return { key: meeting.id, url: target.url, kind: 'video' };
  }
  // The wrapper stays, because it is the organization's check of an unknown site.
  return { key: getPageKey(target), url: link.url, kind: isMapLink(link) ? 'location' : 'web' };
}

function getRank({ kind, origin }) {
  if (kind === 'video') {
    return 0;
  }
  if (origin === 'url') {
    return 1;
  }
  return kind === 'location' || origin === 'location' ? 2 : 3;
}

/**
 * Returns the `{ url, kind, origin }` links of an event or a reminder without duplicates, best
 * first: join links, the event's URL, its location, then the rest. Any field may be null.
 */
export function detectLinks(source) {
  const linkByKey = new Map();
  for (const origin of ORIGINS) {
    const text = readField(source[origin]);
    for (const link of text ? findLinksInField(text, origin) : []) {
      const { key, url, kind } = classifyLink(link);
      const earlierCopy = linkByKey.get(key);
      if (!earlierCopy || (hasPasscode(url) && !hasPasscode(earlierCopy.url))) {
        linkByKey.set(key, { url, kind, origin });
      }
    }
  }
  return [...linkByKey.values()].sort((first, second) => getRank(first) - getRank(second));
}
