/* global atob */
// Mail filters and calendars replace a link with a redirect that carries the original URL.
import { decodePercentEscapes, parseLink } from './parsing';

const MAX_WRAPPER_DEPTH = 5;
const BASE64_URL_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

function decodeBase64Url(text) {
  // A length of 4n + 1 is the only input from this alphabet that makes atob throw.
  if (text.length % 4 === 1) {
    return null;
  }
  const bytes = atob(text.replace(/-/g, '+').replace(/_/g, '/'));
  const toEscape = byte => `%${byte.charCodeAt(0).toString(16).padStart(2, '0')}`;
  return decodePercentEscapes(Array.from(bytes, toEscape).join(''));
}

function decodeProofpointV2(encodedUrl) {
  return decodePercentEscapes(encodedUrl.replace(/-/g, '%').replace(/_/g, '/'));
}

// '*' stands for one removed character and '**' plus a base64 digit for a run of them.
function decodeProofpointV3(maskedUrl, encodedCharacters) {
  const removedCharacters = Array.from(decodeBase64Url(encodedCharacters) ?? '');
  let usedCount = 0;
  const url = maskedUrl.replace(/\*(?:\*([\w-]))?/g, (mask, runDigit) => {
    const startIndex = usedCount;
    usedCount += runDigit ? BASE64_URL_ALPHABET.indexOf(runDigit) + 2 : 1;
    return removedCharacters.slice(startIndex, usedCount).join('');
  });
  return usedCount > removedCharacters.length ? null : url.replace(/^(https?:\/)(?!\/)/, '$1/');
}

const PROOFPOINT_HOST = /^urldefense\.(?:com|us|proofpoint\.com)$/;

// `decode` receives the capture groups of `path`.
const WRAPPERS = [
  {
    host: /(?:^|\.)safelinks\.protection\.(?:outlook\.com|office365\.us|partner\.outlook\.cn)$/,
    path: /[?&]url=([^&#]+)/,
    decode: decodePercentEscapes,
  },
  {
    host: /^(?:www\.)?google\.(?:com|(?:com?\.)?[a-z]{2})$/,
    path: /^\/url\?(?:[^#]*?&)??(?:q|url)=([^&#]+)/,
    decode: decodePercentEscapes,
  },
  { host: PROOFPOINT_HOST, path: /^\/v1\/url\?u=([^&#]+)/, decode: decodePercentEscapes },
  { host: PROOFPOINT_HOST, path: /^\/v2\/url\?u=([^&#]+)/, decode: decodeProofpointV2 },
  { host: PROOFPOINT_HOST, path: /^\/v3\/__(.+)__;([\w-]*)/, decode: decodeProofpointV3 },
];

// One test rules out nearly every host, which saves one test per wrapper.
const ANY_WRAPPER_HOST = new RegExp(WRAPPERS.map(({ host }) => host.source).join('|'));

function unwrapOnce(link) {
  if (!ANY_WRAPPER_HOST.test(link.host)) {
    return null;
  }
  for (const { host, path, decode } of WRAPPERS) {
    const match = host.test(link.host) && path.exec(link.path);
    if (match) {
      return parseLink(decode(match[1], match[2]) ?? '');
    }
  }
  return null;
}

/** Returns the parsed link that `link` redirects to, or `link` itself when it is no wrapper. */
export function unwrapLink(link, remainingDepth = MAX_WRAPPER_DEPTH) {
  const target = remainingDepth > 0 && unwrapOnce(link);
  return target ? unwrapLink(target, remainingDepth - 1) : link;
}
