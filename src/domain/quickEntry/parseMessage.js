import { MAX_NOTES_LENGTH } from '../../constants/limits';
import { truncateText } from '../../utils/textTruncation';
import { detectLinks } from '../links/detection';
import { getGrammar } from './grammar';
import { MAX_MESSAGE_LENGTH, readMessage } from './messageText';

export { isMessage, MAX_MESSAGE_LENGTH } from './messageText';

const MAX_TIME_COUNT = 6;

/**
 * Returns `{ title, notes, times: [{ startAt, timeZone }], links }` for pasted or shared `text`,
 * with the best time and link first, or `{ error: 'textTooLong' }`.
 */
export function parseMessage(text, { now, timeZone, locale }) {
  if (text.length > MAX_MESSAGE_LENGTH) {
    return { error: 'textTooLong' };
  }
  const { title, mentions } = readMessage(text, getGrammar(locale), { now, timeZone });
  const times = mentions
    .filter(
      ({ startAt }, index) =>
        startAt !== null && mentions.findIndex(other => other.startAt === startAt) === index,
    )
    .slice(0, MAX_TIME_COUNT)
    .map(mention => ({ startAt: mention.startAt, timeZone: mention.timeZone }));
  return {
    title,
    notes: truncateText(text.trim(), MAX_NOTES_LENGTH),
    times,
    links: detectLinks({ notes: text }),
  };
}
