import { findMeeting } from './conferences';
import { getMapLabel, isMapLink } from './maps';
import { parseLink, removeWwwPrefix } from './parsing';
import { unwrapLink } from './wrappers';

/**
 * Returns `{ kind, label, host }` for a stored or detected `url`. `label` is the meeting service,
 * the place or the site. A wrapped link is described by its destination. An international host
 * stays in Punycode, so that it cannot pass for a host that it resembles.
 */
export function describeLink(url) {
  const link = parseLink(url);
  if (!link) {
    return { kind: 'web', label: url, host: url };
  }
  const target = unwrapLink(link);
  const host = removeWwwPrefix(target.host) || target.scheme;
  const meeting = findMeeting(target);
  if (meeting) {
    return { kind: 'video', label: meeting.name, host };
  }
  if (isMapLink(target)) {
    return { kind: 'location', label: getMapLabel(target), host };
  }
  return { kind: 'web', label: host, host };
}
