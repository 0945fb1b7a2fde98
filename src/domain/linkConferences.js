import {
  CONFERENCE_SERVICES,
  MEETING_APP_BY_SCHEME,
  NON_JOIN_PATH,
  NON_JOIN_SUBDOMAIN,
} from '../constants/conferenceHosts';
import { decodePercentEscapes, isWebScheme, removeWwwPrefix } from './linkParsing';

const PATH_WITHOUT_QUERY = /^\/[^?#]+/;
const PASSCODE = /[?&#](?:p|pw|pwd|passcode|password|pin|wpk|tk)[=-][^&#]/i;

const serviceByHostPattern = new Map(
  CONFERENCE_SERVICES.flatMap(service => service.hosts.map(pattern => [pattern, service])),
);

/** Returns the entry of a `hosts` list in the table that covers `host`, or null. */
function findHostPattern(host) {
  if (serviceByHostPattern.has(host)) {
    return host;
  }
  const dottedHost = `.${host}`;
  for (let index = 0; index !== -1; index = dottedHost.indexOf('.', index + 1)) {
    const pattern = `*${dottedHost.slice(index)}`;
    if (serviceByHostPattern.has(pattern)) {
      return pattern;
    }
  }
  return null;
}

function findWebMeeting(link) {
  const host = removeWwwPrefix(link.host);
  const hostPattern = findHostPattern(host);
  if (!hostPattern || NON_JOIN_SUBDOMAIN.test(host) || NON_JOIN_PATH.test(link.path)) {
    return null;
  }
  const { name, joinPath, hasGlobalIds, hostPrefix = '' } = serviceByHostPattern.get(hostPattern);
  const meetingPath = (joinPath ?? PATH_WITHOUT_QUERY).exec(link.path)?.[0];
  // Without a path, a customer's subdomain is a room and the service's own host is its home page.
  const isRoomHost = !joinPath && hostPattern !== host && hostPattern !== `*.${host}`;
  if (!host.startsWith(hostPrefix) || !(meetingPath || isRoomHost)) {
    return null;
  }
  const path = (meetingPath ?? '').replace(/\/$/, '');
  return { name, id: (hasGlobalIds ? name : host) + (decodePercentEscapes(path) ?? path) };
}

function findAppMeeting({ url, scheme, host, path }) {
  const { name, joinPath, hosts } = MEETING_APP_BY_SCHEME.get(scheme);
  if (!joinPath) {
    return { name, id: url };
  }
  const meetingPath = joinPath.exec(path)?.[0];
  const isServiceHost = !hosts || hosts.includes(findHostPattern(host));
  return meetingPath && isServiceHost ? { name, id: scheme + meetingPath } : null;
}

/**
 * Returns `{ name, id }` when the parsed `link` joins a meeting, else null. `name` is the
 * service's, and `id` is equal for copies of one join link with and without a passcode.
 */
export function findMeeting(link) {
  return isWebScheme(link.scheme) ? findWebMeeting(link) : findAppMeeting(link);
}

export function hasPasscode(url) {
  return PASSCODE.test(url);
}
