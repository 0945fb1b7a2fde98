import { getDateKey } from '../../utils/zonedTime';
import { getGrammar } from './grammar';
import { findMentions } from './mentions';
import { isMessage, MAX_MESSAGE_LENGTH, normalizeEntryText, readMessage } from './messageText';
import { createLineTitle } from './titles';

const NO_MENTION = { startAt: null, alternativeStartAt: null, hasDate: false, isDelay: false };

function readLine(text, grammar, clock) {
  const line = normalizeEntryText(text).trim();
  const mentions = findMentions(line, grammar, clock);
  const title =
    mentions.length > 0 ? createLineTitle(line, mentions[0].phrases, grammar) : text.trim();
  return { title, mentions };
}

function readText(text, grammar, clock) {
  if (text.length > MAX_MESSAGE_LENGTH) {
    return { title: '', mentions: [] };
  }
  return isMessage(text) ? readMessage(text, grammar, clock) : readLine(text, grammar, clock);
}

/**
 * Returns the title and the time that `text` names. `startAt` is null without a time, and `dateKey`
 * without a date. `alternativeStartAt` is the other half of the day, where the text leaves it open.
 * `timeZone` is the zone that the text names, or else the given one.
 */
export function parseQuickEntry(text, { now, timeZone: deviceTimeZone, locale }) {
  const { title, mentions } = readText(text, getGrammar(locale), { now, timeZone: deviceTimeZone });
  const {
    startAt,
    alternativeStartAt,
    hasDate,
    isDelay,
    timeZone = deviceTimeZone,
    dateKey = null,
  } = mentions[0] ?? NO_MENTION;
  const hasTime = startAt !== null;
  return {
    title,
    startAt,
    timeZone,
    alternativeStartAt,
    dateKey: hasDate && hasTime ? getDateKey(startAt, timeZone) : dateKey,
    hasDate,
    hasTime,
    isDelay,
  };
}
