import {
  CONFERENCE_SERVICES,
  MEETING_APP_BY_SCHEME,
  NON_JOIN_PATH,
  NON_JOIN_SUBDOMAIN,
  SELF_HOSTED_SERVERS,
} from '../../constants/conferenceHosts';
import { decodePercentEscapes, isWebScheme, removeWwwPrefix } from './parsing';

const PATH_WITHOUT_QUERY = /^\/[^?#]+/;
const MEETING_NUMBER_PATH = /^\/j\/\d{9}/;
const PASSCODE = /[?&#](?:p|pw|pwd|passcode|password|pin|wpk|tk)[=-][^&#]/i;

const EMBEDDED_DOMAIN = /\.(?:com|si)\.[^.]+\./;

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

/** True for a host such as 'meet.google.com.example.org', which imitates another domain. */
export function isLookAlikeHost(host) {
  return EMBEDDED_DOMAIN.test(host);
}

/** True if `host` belongs to a known call service or is one of its help sites. */
export function isServiceOrHelpHost(host) {
  return findHostEntry(host.replace(NON_JOIN_SUBDOMAIN, '')) !== undefined;
}

/** True if `host` belongs to a known call service and is not one of its help sites. */
export function isServiceHost(host) {
  return findHostEntry(host) !== undefined && !NON_JOIN_SUBDOMAIN.test(host);
}

/** True if the parsed link is a page about a call, such as its recording or its registration. */
export function isNonJoinPage({ host, path }) {
  // A service's support staff hold their meetings on its support subdomain.
  const isHelpSite = NON_JOIN_SUBDOMAIN.test(host) && !MEETING_NUMBER_PATH.test(path);
  return isHelpSite || NON_JOIN_PATH.test(path);
}

// The host is the meeting's name, because anyone can put any product's path on any host.
function findSelfHostedMeeting(host, path) {
  const server = SELF_HOSTED_SERVERS.find(
    ({ host: hostPattern, joinPath }) => (hostPattern?.test(host) ?? true) && joinPath.test(path),
  );
  if (!server || isLookAlikeHost(host)) {
    return null;
  }
  const id = host + server.joinPath.exec(path)[0];
  return { name: host, id, serviceHint: `${server.name} ${host}`, isStandingRoom: false };
}

function findServiceMeeting(link, host, entry) {
  const { name, joinPath, roomPath, hasGlobalIds, hostPrefix = '' } = entry.service;
  const meetingPath = (joinPath ?? PATH_WITHOUT_QUERY).exec(link.path)?.[0];
  // Without a path, a customer's subdomain is a room and the service's own host is its home page.
  const isRoomHost = !joinPath && host !== entry.domain;
  if (!host.startsWith(hostPrefix) || !(meetingPath || isRoomHost)) {
    return null;
  }
  const path = (meetingPath ?? '').replace(/\/$/, '');
  const meetingNumber = hasGlobalIds && /\/(\d+)$/.exec(path)?.[1];
  return {
    name,
    id: (hasGlobalIds ? name : host) + (meetingNumber || (decodePercentEscapes(path) ?? path)),
    // Calendly's path ends in the service that it redirects to.
    serviceHint: `${name} ${path.slice(path.lastIndexOf('/'))}`,
    isStandingRoom: Boolean(roomPath?.test(link.path)),
  };
}

function findWebMeeting(link) {
  const host = removeWwwPrefix(link.host);
  const entry = findHostEntry(host);
  const meeting = entry
    ? findServiceMeeting(link, host, entry)
    : findSelfHostedMeeting(host, link.path);
  return meeting && !isNonJoinPage(link) ? meeting : null;
}

function findAppMeeting({ url, scheme, host, path }) {
  const { name, joinPath, hosts } = MEETING_APP_BY_SCHEME.get(scheme);
  if (!joinPath) {
    return { name, id: url, serviceHint: name };
  }
  const meetingPath = joinPath.exec(path)?.[0];
  const isOwnHost = !hosts || findHostEntry(host)?.service.hosts === hosts;
  return meetingPath && isOwnHost ? { name, id: scheme + meetingPath, serviceHint: name } : null;
}

/**
 * Returns `{ name, id, serviceHint, isStandingRoom }` when the parsed `link` joins a meeting, else
 * null. `name` is the service's, and `id` is equal for copies of one join link with and without a
 * passcode. A standing room is a personal room or a community, which outlasts the event.
 */
export function findMeeting(link) {
  return isWebScheme(link.scheme) ? findWebMeeting(link) : findAppMeeting(link);
}

export function hasPasscode(url) {
  return PASSCODE.test(url);
}
