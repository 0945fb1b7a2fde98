import { getGrammar } from './grammar';
import { MAX_MESSAGE_LENGTH, readMessage } from './messageText';

export { isMessage, MAX_MESSAGE_LENGTH } from './messageText';

const MAX_TIME_COUNT = 6;

/**
 * Returns `{ title, times: [{ startAt, timeZone }], dateKey }` for pasted or shared `text`, with
 * the best time first, or `{ error: 'textTooLong' }`. `dateKey` is set when the best mention is a
 * date without a time.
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
  const dateKey = mentions[0]?.startAt === null ? mentions[0].dateKey : null;
  return { title, times, dateKey };
}
