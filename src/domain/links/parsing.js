// React Native's global URL accepts invalid input and misreads hosts, so the parser is imported.
import { URL } from 'whatwg-url-minimum';
import { MEETING_APP_BY_SCHEME } from '../../constants/conferenceHosts';

const MAX_LINK_LENGTH = 8192;
const MAX_AUTHORITY_LENGTH = 512;

const LINK_START = /^([a-zA-Z][a-zA-Z-]*):(?:\/\/([^/?#]*))?/;
// A link pasted after a typed 'https://'.
const REPEATED_SCHEME = /^(?:https?:\/\/)+(?=[a-z-]+:\/\/)/i;
// Nearly every link matches this pattern, which is three times as fast as the next on Hermes.
const VISIBLE_ASCII = /^[!-~]+$/;
// eslint-disable-next-line no-control-regex
const NO_SPACE_OR_CONTROL = /^[^\s\u0000-\u001f\u007f]+$/;
const ASCII_DOMAIN = /^(?:[a-z\d-]{1,63}\.){1,8}[a-z]{2,63}$/;
// The parser's Punycode conversion takes quadratic time in the length of a label.
const OVERLONG_LABEL = /(?:^|[.@])[^.@]{70}[^@]*$/;
const VALID_HOSTNAME = /^(?:[\w-]+(?:\.[\w-]+)*|\[[\da-f:]+\])$/;

export function isWebScheme(scheme) {
  return scheme === 'https' || scheme === 'http';
}

/** Returns the `{ host, port }` that a browser connects to, or null when `authority` is invalid. */
function parseAuthority(authority) {
  // Such a domain is its own host, and the parser costs more than the rest of link detection.
  if (ASCII_DOMAIN.test(authority)) {
    return { host: authority, port: '' };
  }
  if (authority.length > MAX_AUTHORITY_LENGTH || OVERLONG_LABEL.test(authority)) {
    return null;
  }
  // A backslash ends the host here, but no longer once it is percent-encoded for opening.
  if (authority.includes('\\')) {
    return null;
  }
  const parsedUrl = URL.parse(`https://${authority}`);
  const host = parsedUrl?.hostname.replace(/\.$/, '');
  return host && VALID_HOSTNAME.test(host) && !isWebScheme(host)
    ? { host, port: parsedUrl.port }
    : null;
}

/**
 * Returns `{ url, scheme, host, port, path }` for an absolute http, https or meeting-app URL, else
 * null. `path` includes the query and the fragment. `url` differs from `text` only in a repeated
 * scheme and in the case of the scheme and the host, because services sign their URLs and
 * compare passcodes byte for byte.
 */
export function parseLink(text) {
  const parts = text.length <= MAX_LINK_LENGTH && LINK_START.exec(text);
  if (!parts || !(VISIBLE_ASCII.test(text) || NO_SPACE_OR_CONTROL.test(text))) {
    return null;
  }
  const scheme = parts[1].toLowerCase();
  const authority = parts[2] ?? '';
  const path = text.slice(parts[0].length);
  if (authority.endsWith(':') && REPEATED_SCHEME.test(text)) {
    return parseLink(text.replace(REPEATED_SCHEME, ''));
  }
  const { host, port } = parseAuthority(authority.toLowerCase()) ?? { host: '', port: '' };

  if (isWebScheme(scheme) && host) {
    const hostIndex = authority.lastIndexOf('@') + 1;
    const userInfo = authority.slice(0, hostIndex);
    const url = `${scheme}://${userInfo}${authority.slice(hostIndex).toLowerCase()}${path}`;
    return { url, scheme, host, port, path };
  }
  if (MEETING_APP_BY_SCHEME.has(scheme) && /\w/.test(authority + path)) {
    return { url: scheme + text.slice(scheme.length), scheme, host, port, path };
  }
  return null;
}

/** Returns `text` with its percent escapes decoded, or null when they are malformed. */
export function decodePercentEscapes(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return null;
  }
}

export function removeWwwPrefix(host) {
  return host.startsWith('www.') ? host.slice(4) : host;
}
