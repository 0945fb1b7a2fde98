/* global atob */
// Mail filters and calendars replace a link with a redirect that carries the original URL.
import { isLookAlikeHost } from './conferences';
import { GOOGLE_DOMAIN } from './googleDomains';
import { decodePercentEscapes, parseLink } from './parsing';
import { combinePatterns } from './patterns';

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

function decodeSophos(encodedUrl) {
  const base64Text = decodePercentEscapes(encodedUrl)?.replace(/[=]+$/, '') ?? '';
  return /^[\w+/-]+$/.test(base64Text) ? decodeBase64Url(base64Text) : null;
}

/**
 * Returns a pattern for the query parameter `name`. A server never receives the fragment, and
 * which value of a repeated parameter it uses is unknown.
 */
function createParameterPattern(name, pathPrefix = '[^?#]*') {
  const otherParameters = `(?:(?!${name}=)[^&#]*&)*`;
  const restOfQuery = `(?:&(?!${name}=)[^&#]*)*(?:$|#)`;
  return new RegExp(`^${pathPrefix}\\?${otherParameters}${name}=([^&#]+)${restOfQuery}`);
}

const PROOFPOINT_HOST = /^urldefense\.(?:com|us|proofpoint\.com)$/;

// `decode` receives the capture groups of `path`. The default is percent-decoding.
const WRAPPERS = [
  {
    host: /^(?:[\w-]+\.)?safelinks\.protection\.(?:outlook\.com|office365\.us|partner\.outlook\.cn)$/,
    path: createParameterPattern('url'),
  },
  {
    host: /^(?:statics\.teams\.cdn\.office\.net|[\w-]+\.(?:check\.)?trendmicro\.com|\w+\.content\.exclaimer\.net)$/,
    path: createParameterPattern('url'),
  },
  {
    host: new RegExp(String.raw`^(?:www\.)?${GOOGLE_DOMAIN}$`),
    path: createParameterPattern('(?:q|url)', '/url'),
  },
  { host: /^linkprotect\.cudasvc\.com$/, path: createParameterPattern('a', '/url') },
  {
    host: /^(?:clicktime\.symantec|protect2\.fireeye|link\.edgepilot|scanmail\.trustwave|l\.facebook)\.com$/,
    path: createParameterPattern('u'),
  },
  { host: /^secure-web\.cisco\.com$/, path: /^\/[^/?#]+\/(http[^?#]+)/ },
  {
    host: /^[\w-]+\.protection\.sophos\.com$/,
    path: createParameterPattern('u'),
    decode: decodeSophos,
  },
  {
    host: /^(?:protect\.checkpoint\.com|(?:url\.)?avanan\.(?:click|url-protection\.com))$/,
    path: /^\/v\d\/(?:r\d+\/)?___([^#]+)___\./,
    decode: url => url,
  },
  { host: PROOFPOINT_HOST, path: createParameterPattern('u', '/v1/url') },
  {
    host: PROOFPOINT_HOST,
    path: createParameterPattern('u', '/v2/url'),
    decode: decodeProofpointV2,
  },
  { host: PROOFPOINT_HOST, path: /^\/v3\/__([^#]+)__;([\w-]*)/, decode: decodeProofpointV3 },
];

const MIMECAST_HOST = /^(?:protect-\w+\.mimecast|url\.[\w.]+\.mimecastprotect)\.com$/;
const MIMECAST_DOMAIN = createParameterPattern('domain');

// Webmail, social sites and mail filters redirect from hosts that no list covers. They have a page
// such as /redirect or /away.php, or the target in the parameter `u` or `url`.
const REDIRECT_PAGE =
  /^[^?#]*(?:\/(?:dereferrer|redir(?:ect)?|away|link)(?:\.\w+|\/)?\?|\?(?:[^#]*&)?u(?:rl)?=http)/;
const QUERY = /\?([^#]*)/;
const URL_PARAMETER = /^[^=]+=(https?(?::|%3a).+)/i;

const ANY_WRAPPER_HOST = combinePatterns(WRAPPERS.map(({ host }) => host));

function unwrapOnce(link) {
  if (!ANY_WRAPPER_HOST.test(link.host)) {
    return null;
  }
  for (const { host, path, decode = decodePercentEscapes } of WRAPPERS) {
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

/** Returns the parsed link in the query of any site's redirect page, or null unless it has one URL. */
export function findRedirectTarget({ host, path }) {
  if (!REDIRECT_PAGE.test(path) || isLookAlikeHost(host)) {
    return null;
  }
  const parameters = QUERY.exec(path)[1].split('&');
  const encodedUrls = parameters.flatMap(parameter => URL_PARAMETER.exec(parameter)?.[1] ?? []);
  const target = encodedUrls.length === 1 && parseLink(decodePercentEscapes(encodedUrls[0]) ?? '');
  return target ? unwrapLink(target) : null;
}

/** Returns the host that a wrapper names although it hides its target's URL, or else ''. */
export function getHiddenTargetHost({ host, path }) {
  return (MIMECAST_HOST.test(host) && MIMECAST_DOMAIN.exec(path)?.[1]) || '';
}
