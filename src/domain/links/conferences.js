import {
  CONFERENCE_SERVICES,
  MEETING_APP_BY_SCHEME,
  NON_JOIN_PATH,
  NON_JOIN_SUBDOMAIN,
} from '../../constants/conferenceHosts';
import { decodePercentEscapes, isWebScheme, removeWwwPrefix } from './parsing';

const PATH_WITHOUT_QUERY = /^\/[^?#]+/;
const PASSCODE = /[?&#](?:p|pw|pwd|passcode|password|pin|wpk|tk)[=-][^&#]/i;

const entryByDomain = new Map(
  CONFERENCE_SERVICES.flatMap(service =>
    service.hosts.map(pattern => {
      const domain = pattern.replace('*.', '');
      return [domain, { service, domain, coversSubdomains: domain !== pattern }];
    }),
  ),
);

/** Returns the `{ service, domain }` of the table's entry that covers `host`, or undefined. */
function findHostEntry(host) {
  let entry = entryByDomain.get(host);
  for (
    let index = host.indexOf('.');
    !entry && index !== -1;
    index = host.indexOf('.', index + 1)
  ) {
    const parentEntry = entryByDomain.get(host.slice(index + 1));
    entry = parentEntry?.coversSubdomains ? parentEntry : undefined;
  }
  return entry;
}

function findWebMeeting(link) {
  const host = removeWwwPrefix(link.host);
  const entry = findHostEntry(host);
  if (!entry || NON_JOIN_SUBDOMAIN.test(host) || NON_JOIN_PATH.test(link.path)) {
    return null;
  }
  const { name, joinPath, hasGlobalIds, hostPrefix = '' } = entry.service;
  const meetingPath = (joinPath ?? PATH_WITHOUT_QUERY).exec(link.path)?.[0];
  // Without a path, a customer's subdomain is a room and the service's own host is its home page.
  const isRoomHost = !joinPath && host !== entry.domain;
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
  const isServiceHost = !hosts || findHostEntry(host)?.service.hosts === hosts;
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
