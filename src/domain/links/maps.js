import { URL } from 'whatwg-url-minimum';
import { truncateText } from '../../utils/textTruncation';
import { GOOGLE_DOMAIN } from './googleDomains';
import { decodePercentEscapes, removeWwwPrefix } from './parsing';
import { combinePatterns } from './patterns';

// Both platforms hand this URL to the Google Maps app when it is installed, else to the browser.
const MAP_SEARCH_URL = 'https://www.google.com/maps/search/?api=1&query=';
const MAX_QUERY_LENGTH = 300;
const UNPAIRED_SURROGATE =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;
const QUERY_PARAMETERS = ['query', 'q', 'name', 'address', 'destination', 'daddr'];

// `pattern` is tested against the host, without 'www.', followed by the path.
const MAP_SERVICES = [
  {
    name: 'Google Maps',
    pattern: new RegExp(
      String.raw`^(?:${GOOGLE_DOMAIN}/maps|maps\.${GOOGLE_DOMAIN}|maps\.app\.goo\.gl|goo\.gl/maps)(?:$|[/?#])`,
    ),
  },
  { name: 'Apple Maps', pattern: /^maps\.apple(?:\.com)?(?:$|[/?#])/ },
  { name: 'OpenStreetMap', pattern: /^(?:openstreetmap|osm)\.org(?:$|[/?#])/ },
  { name: 'Bing Maps', pattern: /^bing\.com\/maps(?:$|[/?#])/ },
  { name: 'Waze', pattern: /^(?:ul\.)?waze\.com\/(?:ul|live-map)(?:$|[/?#])/ },
  { name: 'what3words', pattern: /^(?:what3words\.com|w3w\.co)\/./ },
];
const ANY_MAP_SERVICE = combinePatterns(MAP_SERVICES.map(({ pattern }) => pattern));

export function createMapSearchUrl(query) {
  // encodeURIComponent throws on an unpaired surrogate.
  const encodableQuery = truncateText(query, MAX_QUERY_LENGTH).replace(UNPAIRED_SURROGATE, '');
  return MAP_SEARCH_URL + encodeURIComponent(encodableQuery);
}

export function isMapLink({ host, path }) {
  return ANY_MAP_SERVICE.test(removeWwwPrefix(host) + path);
}

/** Returns the place that the parsed map `link` names, or else the name of its service. */
export function getMapLabel({ url, host, path }) {
  const searchParams = URL.parse(url)?.searchParams;
  const query = QUERY_PARAMETERS.map(name => searchParams?.get(name)?.trim()).find(Boolean);
  const placeSegment = /^\/maps\/(?:place|search)\/([^/?#@]+)/.exec(path)?.[1] ?? '';
  return (
    query ||
    decodePercentEscapes(placeSegment.replace(/\+/g, ' ')) ||
    MAP_SERVICES.find(({ pattern }) => pattern.test(removeWwwPrefix(host) + path)).name
  );
}
