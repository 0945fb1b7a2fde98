import { isCancellationUrl } from './auxiliaryLinks';
import { hasPasscode } from './conferences';
import { parseFields } from './fields';
import { findGeneratedBlocks } from './generatedBlocks';
import { findServiceNames, hasCallWord, isMaterialLabel, isVenueLabel } from './labels';
import { splitLines } from './lines';

const KIND_BY_ROLE = { call: 'video', map: 'location', page: 'web', auxiliary: 'web' };
// A newsletter pasted into an event can hold hundreds of links, and nobody chooses among those.
const MAX_CHOICE_COUNT = 20;

// A copy that is known to be a call replaces one that is not, such as its repeat in the location.
function isBetterCopy(copy, earlierCopy) {
  return copy.role === earlierCopy.role
    ? hasPasscode(copy.url) && !hasPasscode(earlierCopy.url)
    : copy.role === 'call' || earlierCopy.role === 'auxiliary';
}

function mergeCopies(fields) {
  const linkByKey = new Map();
  Object.keys(fields).forEach(origin => {
    fields[origin].links.forEach(link => {
      const earlierCopy = linkByKey.get(link.key);
      if (!earlierCopy || isBetterCopy(link, earlierCopy)) {
        const firstOrigin = earlierCopy?.firstOrigin ?? origin;
        linkByKey.set(link.key, { ...link, origin, firstOrigin });
      }
    });
  });
  return Array.from(linkByKey.values());
}

/** Returns `{ keys, isFenced }` for each generated block, with the keys of the links in it. */
function listBlocks(notes) {
  const lines = splitLines(notes);
  return findGeneratedBlocks(lines).map(({ firstIndex, lastIndex, isFenced }) => ({
    keys: lines.slice(firstIndex, lastIndex + 1).flatMap(line => line.links.map(({ key }) => key)),
    isFenced,
  }));
}

/** Sorts different `calls` by the first criterion in which they differ, then by their position. */
function rankCalls(calls, fields) {
  const serviceNames = findServiceNames(fields.location.text);
  const blocks = listBlocks(fields.notes);
  const isInBlock = (call, { keys }) => keys.includes(call.key);
  const criteria = [
    ({ firstOrigin }) => firstOrigin === 'url' || firstOrigin === 'location',
    call => findServiceNames(call.serviceHint).some(name => serviceNames.includes(name)),
    call => blocks.some(block => block.isFenced && isInBlock(call, block)),
    call => blocks.some(block => isInBlock(call, block)),
    call => !call.isStandingRoom,
  ];
  const [firstCall, ...otherCalls] = calls
    .map(call => ({ call, score: criteria.reduce((sum, meets) => 2 * sum + meets(call), 0) }))
    .sort((first, second) => second.score - first.score)
    .map(({ call }) => call);
  // Teams writes two addresses of one meeting into its block.
  const ownBlocks = blocks.filter(block => block.isFenced && isInBlock(firstCall, block));
  return [firstCall, ...otherCalls.filter(call => !ownBlocks.some(own => isInBlock(call, own)))];
}

function getPageRank({ role, firstOrigin }) {
  if (role === 'auxiliary') {
    return 3;
  }
  if (firstOrigin === 'url') {
    return 0;
  }
  return role === 'map' || firstOrigin === 'location' ? 1 : 2;
}

// An online event without a recognized call most likely has its call among the other pages.
function getLabelRank({ getLabel }, isOnlineEvent) {
  const label = getLabel();
  if (isVenueLabel(label)) {
    return 0;
  }
  if (!isOnlineEvent || isMaterialLabel(label)) {
    return 3;
  }
  return hasCallWord(label) ? 1 : 2;
}

/**
 * Returns the links of the parsed `fields` without duplicates, best first: calls, the event's URL,
 * its location, other pages, then auxiliary links.
 */
export function rankLinks(fields) {
  const links = mergeCopies(fields);
  const calls = links.filter(({ role }) => role === 'call');
  const { location } = fields;
  const isOnlineEvent = location.text !== '' && !location.query && location.links.length === 0;
  const compareLabels = (first, second) =>
    getLabelRank(first, isOnlineEvent) - getLabelRank(second, isOnlineEvent);
  const pages = links
    .filter(({ role }) => role !== 'call')
    .sort(
      (first, second) =>
        getPageRank(first) - getPageRank(second) ||
        (calls.length === 0 ? compareLabels(first, second) : 0),
    );
  return [...(calls.length > 1 ? rankCalls(calls, fields) : calls), ...pages];
}

export function toDetectedLink({ url, role, origin }) {
  return { url, kind: KIND_BY_ROLE[role], origin };
}

/** Returns the ranked `links` that a user can choose from, without help and signature links. */
export function filterLinkChoices(links) {
  return links
    .filter(({ role, url }) => role !== 'auxiliary' || isCancellationUrl(url))
    .slice(0, MAX_CHOICE_COUNT);
}

/**
 * Returns the `{ url, kind, origin }` links of an event or a reminder, best first. Any field of
 * `source` may be null. `isLimitedToChoices` applies `filterLinkChoices`.
 */
export function detectLinks(source, { isLimitedToChoices = false } = {}) {
  const links = rankLinks(parseFields(source));
  return (isLimitedToChoices ? filterLinkChoices(links) : links).map(toDetectedLink);
}
