// Without a scheme, "figures.zip", "setup.py" and "at ten.It" all have the form of a domain with a
// registered suffix, so the complete suffix list would not help.
import { findMeeting } from './conferences';
import { parseLink } from './parsing';

const UNAMBIGUOUS_SUFFIX =
  /\.(?:com|org|net|edu|gov|int|info|biz|io|co|dev|eu|uk|de|fr|nl|ch|se|dk|fi|ie|es|pt|cz|ru|ua|ca|au|nz|jp|cn|kr|tw|hk|sg|br|mx|za|tv|(?:com?|org|ac|edu|gov)\.[a-z]{2})$/;
const SUFFIX_VALID_WITH_PATH =
  /[a-z][^.]*\.(?:[a-z]{2}|app|page|link|site|live|online|cloud|tech|xyz|gle|health|events|travel)$/;
const SOURCE_FILE_SUFFIX = /\.(?:js|ts|md|py|rb|rs|sh|cs|kt|gz)$/;
const CAPITALIZED_SUFFIX = /^[^/?#]*\.[A-Z][a-z]+$/;
const PRODUCT_NAME = /^(?:asp|vb|ado)\.net$/;

function isLikelyDomain(text, { host, path }) {
  if (host.startsWith('www.')) {
    return host.includes('.', 4);
  }
  if (UNAMBIGUOUS_SUFFIX.test(host)) {
    return !CAPITALIZED_SUFFIX.test(text) && !PRODUCT_NAME.test(host);
  }
  return /^\/./.test(path) && SUFFIX_VALID_WITH_PATH.test(host) && !SOURCE_FILE_SUFFIX.test(host);
}

/** Returns the parsed https link for `text` from prose, or null when it is probably no domain. */
export function parseBareDomainInProse(text) {
  const link = parseLink(`https://${text}`);
  return link && (isLikelyDomain(text, link) || findMeeting(link)) ? link : null;
}
