// A generated block is the text that a call service adds to an invitation: a join link with a
// heading, ids, dial-in numbers and help links, often between two separator lines.
import { INVITATION_WORDS } from '../../constants/invitationWords';
import { findServiceNames, hasCallWord, isCallLabel, isGenericLabel } from './labels';
import {
  findCallLink,
  isAuxiliaryLine,
  isNumberLine,
  isSeparatorLine,
  isTechnicalLine,
  repeatsCall,
} from './lines';
import { createWordPattern, foldCase } from './patterns';

// Only Google Calendar, Apple Calendar and Zoom's add-ons write these separators.
const PROVIDER_FENCE = /^(?:-::~[:~-]+|-{4}\(.*\)-{4}|-{3}={3}-{3}|─{10}|~={10,}~)$/;
// Teams and Skype write these, but people do too.
const LONG_FENCE = /^(?:_{50,}|\.{50,})$/;
// Webex opens with a sentence such as "-- Do not delete or change any of the following text. --".
const DECORATED_SENTENCE = /^[-=~]{1,6} ?[^-=~].{10,}[.。] ?[-=~]{1,6}$/;
const INVITATION = createWordPattern(INVITATION_WORDS, 'i');
const LABELLED_VALUE = /^[^:：]{1,20}[:：]/;
const SENTENCE_END = /[.!?。！？]$/;

const MAX_HEADER_LINE_COUNT = 5;
const MAX_HEADING_LENGTH = 120;
const MAX_HEADING_RUN = 3;
const MAX_BLOCK_LINE_COUNT = 200;

const isFence = ({ text }) => PROVIDER_FENCE.test(text) || LONG_FENCE.test(text);
const namesService = ({ text }) => findServiceNames(text).length > 0;

function isShortText({ text, links }) {
  return links.length === 0 && text.length <= MAX_HEADING_LENGTH;
}

/** Returns the indexes of the nearest lines with text above `index`, down to `minIndex`. */
function listHeaderIndexes(lines, index, minIndex) {
  const indexes = [];
  for (let next = index - 1; next >= minIndex && indexes.length < MAX_HEADER_LINE_COUNT; next--) {
    if (lines[next].text) {
      indexes.push(next);
    }
  }
  return indexes;
}

/** Returns the index of the block's last technical line, or `index` when it has none. */
function findLastIndex(lines, index) {
  const call = findCallLink(lines[index]);
  let lastIndex = index;
  let headings = [];
  for (let next = index + 1; next < lines.length && headings.length <= MAX_HEADING_RUN; next++) {
    const line = lines[next];
    if (!line.text || (isSeparatorLine(line) && !isFence(line))) {
      continue;
    }
    // A phone number directly below the link is a person's unless a technical line precedes it.
    const isDialInNumber = lastIndex > index && isNumberLine(line);
    if (isTechnicalLine(line) || isDialInNumber || (call && repeatsCall(line, call))) {
      // Only the heading directly above a technical line needs no word about calls.
      const isHeading = ({ text }, position) =>
        (position === headings.length - 1 && !SENTENCE_END.test(text)) || hasCallWord(text);
      if (!headings.every(isHeading)) {
        break;
      }
      lastIndex = next;
      headings = [];
    } else if (isShortText(line) && !isFence(line)) {
      headings.push(line);
    } else {
      break;
    }
  }
  return lastIndex;
}

function findFencedBlock(lines, fenceIndex) {
  const section = lines.slice(fenceIndex + 1, fenceIndex + MAX_BLOCK_LINE_COUNT);
  const closingOffset = section.findIndex(isFence);
  const body = closingOffset === -1 ? section : section.slice(0, closingOffset);
  const header = body.filter(({ text }) => text).slice(0, MAX_HEADER_LINE_COUNT);
  // Notes that were stored without their link targets still name the service.
  const anchor = header.find(findCallLink) ?? header.find(namesService);
  const isGenerated =
    anchor &&
    (PROVIDER_FENCE.test(lines[fenceIndex].text) ||
      ((anchor === header[0] || namesService(header[0])) &&
        body.some(line => isTechnicalLine(line) || isNumberLine(line))));
  if (!isGenerated) {
    return null;
  }
  const lastIndex =
    closingOffset === -1
      ? findLastIndex(lines, fenceIndex + 1 + body.indexOf(anchor))
      : fenceIndex + 1 + closingOffset;
  return { firstIndex: fenceIndex, lastIndex, isFenced: true };
}

// "Sam is inviting you to a Zoom meeting." is followed by the topic and the time.
function findInvitationIndex(lines, headerIndexes) {
  const index = headerIndexes.find(next => !LABELLED_VALUE.test(lines[next].text));
  const line = lines[index];
  return line && isShortText(line) && INVITATION.test(line.text) && hasCallWord(line.text)
    ? index
    : undefined;
}

function isJoinHeading(line) {
  const isTitle = !SENTENCE_END.test(line.text) && namesService(line) && line.text.length <= 40;
  return isShortText(line) && (isTitle || isCallLabel(foldCase(line.text)));
}

function findFirstIndex(lines, index, minIndex) {
  const headerIndexes = listHeaderIndexes(lines, index, minIndex);
  const countHeadings = isHeading =>
    [...headerIndexes, -1].findIndex(
      next => !lines[next] || !(isHeading(lines[next]) || isTechnicalLine(lines[next])),
    );
  const otherIndexes = headerIndexes.slice(countHeadings(isJoinHeading));
  if (DECORATED_SENTENCE.test(lines[otherIndexes[0]]?.text ?? '')) {
    return otherIndexes[0];
  }
  // Without a provider's opening sentence, a heading with other words can be a person's.
  const genericCount = countHeadings(line => isJoinHeading(line) && isGenericLabel(line.text));
  return findInvitationIndex(lines, otherIndexes) ?? headerIndexes[genericCount - 1] ?? index;
}

// A line that continues after its link, or that has a whole sentence before it, is a person's.
function isLabelAndLink({ text, links }) {
  const label = text.slice(0, links[0].start);
  return links.at(-1).end >= text.length - 1 && !/[.!?]\s|[。！？]/.test(label);
}

// Help links alone do not make a block of a person's line such as "If that fails: https://…".
function isWrittenLinkWithHelp([{ text, links }, ...followingLines]) {
  const label = text.slice(0, links[0].start);
  return (
    label.trim() !== '' &&
    !hasCallWord(label) &&
    followingLines.filter(isTechnicalLine).every(isAuxiliaryLine) &&
    followingLines.some(isAuxiliaryLine)
  );
}

function findUnfencedBlock(lines, index, minIndex) {
  const lastIndex = findLastIndex(lines, index);
  if (lastIndex === index || isWrittenLinkWithHelp(lines.slice(index, lastIndex + 1))) {
    return null;
  }
  const firstIndex = isLabelAndLink(lines[index])
    ? findFirstIndex(lines, index, minIndex)
    : index + 1;
  return { firstIndex, lastIndex, isFenced: false };
}

/** Returns the `{ firstIndex, lastIndex, isFenced }` of each generated block in `lines`. */
export function findGeneratedBlocks(lines) {
  const blocks = [];
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index];
    const minIndex = blocks.length > 0 ? blocks[blocks.length - 1].lastIndex + 1 : 0;
    const block = findCallLink(line)
      ? findUnfencedBlock(lines, index, minIndex)
      : isFence(line) && findFencedBlock(lines, index);
    if (block) {
      blocks.push(block);
      index = block.lastIndex;
    }
  }
  return blocks;
}
