import { MAX_NOTES_LENGTH } from '../../constants/limits';
import { detectLinks } from '../links/detection';

// Notes at the length limit are truncated, and their last word can be part of a link.
function removeTruncatedWord(notes) {
  return notes.length < MAX_NOTES_LENGTH ? notes : notes.replace(/(?:^|\s)\S+$/, '');
}

/** Returns the URLs to offer for a stored alarm's form: its own, its source's calls, then the others. */
export function getLinkChoices({ title, link, notes, source }) {
  const { link: sourceLink, alternativeLink, location } = source?.content ?? {};
  const links = detectLinks(
    { title, location, notes: removeTruncatedWord(notes) },
    { isLimitedToChoices: true },
  );
  const urls = [link, sourceLink, alternativeLink, ...links.map(({ url }) => url)];
  return [...new Set(urls.filter(Boolean))];
}
