// Reduces an invitation to the text that a person wrote. A line of uncertain origin is kept.
import { MAX_NOTES_LENGTH } from '../../constants/limits';
import { replaceLinks } from '../links/fields';
import { findGeneratedBlocks } from '../links/generatedBlocks';
import { findServiceNames, isCallLabel, isGenericLabel } from '../links/labels';
import {
  findCallLink,
  getLineLabel,
  isHelpLine,
  isSeparatorLine,
  splitLines,
} from '../links/lines';
import { foldCase } from '../links/patterns';

// Mail programs write an image as '[cid:…]' or as its address in square brackets.
const IMAGE_PLACEHOLDER =
  /\[(?:cid:[^\s[\]]*|https?:\/\/[^\s[\]]*)?\]|<(?:mailto|tel|sip):[^<>\s]*>/g;
const ONLY_PUNCTUATION = /^[\s.,:;|•*<>()[\]-]*$/;
const MAX_LINK_LABEL_LENGTH = 60;
// A code point takes up to two characters, and no more than the limit is stored.
const MAX_WRITTEN_LENGTH = 2 * MAX_NOTES_LENGTH;

// "Join Zoom Meeting", "Zoom:" and the like say nothing that the Open button does not.
function isRedundantLinkLabel(label) {
  return (
    label.length <= MAX_LINK_LABEL_LENGTH &&
    (isCallLabel(foldCase(label)) || findServiceNames(label).length > 0) &&
    isGenericLabel(label)
  );
}

/** Returns how many lines are generated, counting back from `line`: 0, 1, or 2 with its heading. */
function countGeneratedLines(line, previousLine) {
  if (line.links.length === 0) {
    return isSeparatorLine(line) ? 1 : 0;
  }
  const heading = previousLine?.links.length === 0 ? previousLine.text : '';
  const label = getLineLabel(line);
  const isBareLink = ONLY_PUNCTUATION.test(label);
  if (isHelpLine(line, isBareLink ? heading : label)) {
    return /[?？:：]$/.test(heading) ? 2 : 1;
  }
  if (findCallLink(line)) {
    return isBareLink && isRedundantLinkLabel(heading)
      ? 2
      : Number(isBareLink || isRedundantLinkLabel(label));
  }
  return Number(isBareLink && !/[:：]$/.test(heading));
}

function listWrittenLines(field) {
  const lines = splitLines(field);
  const isGenerated = lines.map(() => false);
  for (const { firstIndex, lastIndex } of findGeneratedBlocks(lines)) {
    isGenerated.fill(true, firstIndex, lastIndex + 1);
  }
  lines.forEach((line, index) => {
    if (line.text && !isGenerated[index]) {
      const previousIndex = lines[index - 1]?.text ? index - 1 : index - 2;
      const count = countGeneratedLines(line, lines[previousIndex]);
      isGenerated[index] = count > 0;
      if (count === 2) {
        isGenerated[previousIndex] = true;
      }
    }
  });
  return lines.filter((line, index) => !isGenerated[index]);
}

// An anchor, 'text<target>', is reduced to its text.
function formatLine({ text, links }, formatLink) {
  return replaceLinks(text, links, (link, linkText) => {
    const isAnchorTarget = linkText[0] === '<' && /[^\s:：]/.test(text[link.start - 1] ?? '');
    return isAnchorTarget ? '' : formatLink(link, linkText);
  });
}

const removeAngleBrackets = (link, linkText) => linkText.replace(/^<|>$| ?<.*/g, '');

/** Returns the text of the parsed `field` that a person wrote. `formatLink` writes each link in it. */
export function extractWrittenText(field, formatLink = removeAngleBrackets) {
  return listWrittenLines(field)
    .map(line => (line.links.length > 0 ? formatLine(line, formatLink) : line.text))
    .join('\n')
    .trimStart()
    .slice(0, MAX_WRITTEN_LENGTH)
    .replace(IMAGE_PLACEHOLDER, '')
    .replace(/[ \u00a0]{2,}|\u00a0/g, ' ')
    .replace(/\n{3,}/g, '\n\n');
}
