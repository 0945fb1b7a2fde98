import {
  isAuxiliaryAddress,
  isCancellationUrl,
  isGeneralPage,
  isInSignature,
} from './auxiliaryLinks';
import { findMeeting, hasPasscode, isNonJoinPage, isServiceHost } from './conferences';
import {
  getLinkLabel,
  isAuxiliaryLabel,
  isCallLabel,
  isHostLabel,
  isMaterialLabel,
  namesCall,
} from './labels';
import { isMapLink } from './maps';
import { decodePercentEscapes, removeWwwPrefix } from './parsing';
import { scanLinks } from './scanning';
import { findRedirectTarget, getHiddenTargetHost, unwrapLink } from './wrappers';

// "Join the club" leads to such a page, whose address identifies no meeting.
const MEMBERSHIP_PATH = /\/(?:join(?:-us)?|sign-?up|members(?:hip)?|subscribe)\/?(?:$|\?utm_)/i;

// Copies that differ only in scheme, 'www.', a default port, percent-encoding or a trailing slash
// open the same page.
function getPageKey({ host, port, path }) {
  const pathWithoutSlash = path.endsWith('/') ? path.slice(0, -1) : path.replace('/?', '?');
  return `${removeWwwPrefix(host)}:${port}${decodePercentEscapes(pathWithoutSlash) ?? pathWithoutSlash}`;
}

function resolveLink({ link, start, end }) {
  const target = unwrapLink(link);
  const meeting = findMeeting(target);
  // An unlisted redirect page can be a sign-in step, so it is skipped only for a known join address.
  const redirectTarget = meeting ? null : findRedirectTarget(target);
  const redirectMeeting = redirectTarget && findMeeting(redirectTarget);
  return redirectMeeting
    ? { link, target: redirectTarget, meeting: redirectMeeting, start, end }
    : { link, target, meeting, start, end };
}

// In `text<target>` the target counts, unless a mail filter has hidden it and the text is intact.
function chooseAnchorLink(shown, actual, isAbbreviated) {
  const isShownBetter =
    shown.meeting &&
    !isAbbreviated &&
    (!actual.meeting || (hasPasscode(shown.target.url) && !hasPasscode(actual.target.url)));
  return { ...(isShownBetter ? shown : actual), start: shown.start, end: actual.end };
}

function resolveLinks(text) {
  const links = [];
  scanLinks(text)
    .map(resolveLink)
    .forEach(link => {
      const previous = links[links.length - 1];
      const gap =
        previous && text[link.start] === '<' ? text.slice(previous.end, link.start) : null;
      if (gap !== null && text[previous.start] !== '<' && /^(?: |\.{3}|…)?$/.test(gap)) {
        links[links.length - 1] = chooseAnchorLink(previous, link, gap.trim() !== '');
      } else {
        links.push(link);
      }
    });
  return links;
}

function isLabelledCall(label, target) {
  return (
    isCallLabel(label) &&
    !isNonJoinPage(target) &&
    (!MEMBERSHIP_PATH.test(target.path) || namesCall(label))
  );
}

/** Returns 'call', 'auxiliary' or 'page' for a link whose address is not a join link. */
function getRoleOfPage({ link, target, start }, text, getLabel) {
  if (isAuxiliaryAddress(link, target)) {
    return 'auxiliary';
  }
  const label = getLabel();
  if (isAuxiliaryLabel(label)) {
    return 'auxiliary';
  }
  if (isLabelledCall(label, target)) {
    return 'call';
  }
  if (isGeneralPage(target) && isInSignature(text, start)) {
    return 'auxiliary';
  }
  const hiddenHost = getHiddenTargetHost(target);
  return hiddenHost && isServiceHost(hiddenHost) && !isMaterialLabel(label) ? 'call' : 'page';
}

// Webex follows the attendees' link with one of the same form but another id for the host.
function isHostLink({ target, meeting }, links, getLabel) {
  const firstLink = links.find(link => link.meeting && link.target.host === target.host);
  return firstLink.meeting.id !== meeting.id && isHostLabel(getLabel());
}

function getRole(resolvedLink, links, text, getLabel) {
  const { target, meeting, start } = resolvedLink;
  if (!meeting) {
    return isMapLink(target) ? 'map' : getRoleOfPage(resolvedLink, text, getLabel);
  }
  const isSignature =
    meeting.isStandingRoom && isInSignature(text, start) && !isCallLabel(getLabel());
  return isSignature || isHostLink(resolvedLink, links, getLabel) ? 'auxiliary' : 'call';
}

function createClassifiedLink({ link, target, meeting, start, end }, role, getLabel) {
  const isCall = role === 'call';
  return {
    key: meeting?.id ?? getPageKey(target),
    // The wrapper stays on other links, because it is the organization's check of an unknown site.
    url: isCall ? target.url : link.url,
    target,
    role,
    isStandingRoom: Boolean(meeting?.isStandingRoom),
    serviceHint: isCall ? (meeting?.serviceHint ?? `${getLabel()} ${target.url}`) : '',
    getLabel,
    start,
    end,
  };
}

/**
 * Returns the links of the plain `text` in order, with repeats. `role` is 'call', 'map', 'page' or
 * 'auxiliary', `key` is equal for copies of one link, `target` is the parsed destination,
 * `serviceHint` is text that names a call's service, `getLabel()` returns the link's label, and
 * `start` and `end` are indexes into `text`.
 */
export function classifyLinks(text) {
  return resolveLinks(text).map((link, index, links) => {
    const getLabel = () =>
      getLinkLabel(
        text.slice(links[index - 1]?.end ?? 0, link.start),
        text.slice(link.end, links[index + 1]?.start),
      );
    return createClassifiedLink(link, getRole(link, links, text, getLabel), getLabel);
  });
}

function getFieldRole({ target, meeting }) {
  if (meeting) {
    return 'call';
  }
  if (isMapLink(target)) {
    return 'map';
  }
  return isCancellationUrl(target.url) ? 'auxiliary' : 'page';
}

/** Classifies the parsed `link` that fills a field, where a help page or a profile is the subject. */
export function classifyFieldLink(link) {
  const resolvedLink = resolveLink({ link, start: 0, end: 0 });
  return createClassifiedLink(resolvedLink, getFieldRole(resolvedLink), () => '');
}
