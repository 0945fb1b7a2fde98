import { DAY_MS, MINUTE_MS } from '../../constants/time';
import { getDateKey, getWallClock, isSupportedTimeZone } from '../../utils/zonedTime';
import { isAmbiguous } from './ambiguity';
import { listDateKeys } from './dateResolution';
import { WORD_END, WORD_START } from './lexicon';
import { getUnreadText, isPartialTime } from './partialTimes';
import { groupPhrases } from './phrases';
import { getSentence, rankPhrase } from './ranking';
import { getRangeStartPeriod, resolveClock } from './timeResolution';
import { listKeyedEntries } from './tokens/entries';
import { tokenize } from './tokens/tokenize';

const MAX_ANCHOR_COUNT = 12;
// A day and month that are further ahead than this passed within the last two months.
const MAX_YEARLESS_LEAD_MS = 305 * DAY_MS;
// Less than the penalty of a deadline or an end time, which does not replace a past main time.
const PAST_PENALTY = 2;
const LAST_NIGHT_HOUR = 2;
// Where people write 17:30, '5:30' is an early start, but '3:30' and '5h' can be the afternoon.
const FIRST_MORNING_HOUR = { withMinutes: 5, withoutMinutes: 7 };

function compileHints({ getLexicon }) {
  const hints = getLexicon(({ periodHints }) => listKeyedEntries(periodHints));
  return { hints, pattern: new RegExp(`${WORD_START}${hints.capture('hint')}${WORD_END}`) };
}

const filterTokens = (phrases, type) =>
  phrases.flatMap(({ tokens }) => tokens.filter(token => token.type === type));
const hasToken = (phrase, type) => filterTokens([phrase], type).length > 0;

function mergeDateTokens(tokens) {
  const isUnresolved = tokens.some(token => token.isUnresolved);
  return tokens.length > 0 ? Object.assign({}, ...tokens, { isUnresolved }) : null;
}

/** Returns the phrase whose date a `phrase` without one has: the nearest, best in its sentence. */
function findDatePhrase(phrase, phrases, isInSentence) {
  const datePhrases = phrases.filter(
    other => hasToken(other, 'date') && (other.anchor || !other.isSuperseded),
  );
  const earlier = datePhrases.filter(other => other.start < phrase.start).reverse();
  const later = datePhrases.filter(other => other.start > phrase.start);
  const laterDates = later.filter(other => !other.anchor);
  const candidates = [
    ...earlier.filter(isInSentence),
    ...laterDates.filter(isInSentence),
    ...earlier,
    ...laterDates,
    ...later,
  ];
  const namesDay = other =>
    filterTokens([other], 'date').some(token => !token.isUnresolved && !token.isNoun);
  return (
    candidates.find(other => other.score >= 0 && (isInSentence(other) || namesDay(other))) ??
    candidates.find(other => isInSentence(other) || namesDay(other))
  );
}

/** Returns `phrase` with the phrases elsewhere in the text that complete it. */
function collectPhrases(phrase, phrases, sentence) {
  const isInSentence = other => other.start >= sentence.start && other.start <= sentence.end;
  const datePhrase = hasToken(phrase, 'date')
    ? phrase
    : findDatePhrase(phrase, phrases, isInSentence);
  const isWeekModifier = other => !other.anchor && other.tokens.every(token => token.isNextWeek);
  const modifiers = phrases.filter(other => isInSentence(other) && isWeekModifier(other));
  return {
    datePhrases: [...new Set([datePhrase ?? [], modifiers].flat())],
    periodPhrases: [
      phrase,
      ...phrases.filter(other => !other.anchor && (isInSentence(other) || other === datePhrase)),
    ],
    zonePhrase: [phrase, ...phrases.filter(other => !other.anchor)].find(other =>
      hasToken(other, 'zone'),
    ),
  };
}

/** A `periodToken` after a range describes its end, which can be in the other half of the day. */
function getAnchorPeriod(anchor, periodToken) {
  const { rangeEnd } = anchor;
  const describesEnd = rangeEnd && periodToken?.start >= rangeEnd.end;
  return describesEnd
    ? getRangeStartPeriod(anchor, rangeEnd, periodToken.period)
    : periodToken?.period;
}

function completeClock(anchor, periodPhrases, sentence, grammar) {
  const { hints, pattern } = grammar.compile(compileHints);
  const hintMatch = pattern.exec(sentence.text);
  const periodToken = periodPhrases
    .flatMap(({ tokens }) => tokens)
    .find(token => token.period && token.type !== 'clock');
  // 'Friday night at 1' is on Saturday, but 'Night bus on Friday at 1' is on Friday.
  const isNightInTitle =
    periodToken?.isNoun &&
    periodToken.period === 'evening' &&
    (anchor.isLiteral || anchor.hour <= LAST_NIGHT_HOUR) &&
    periodPhrases.some(({ tokens }) => tokens[0] === periodToken);
  const firstMorningHour = FIRST_MORNING_HOUR[anchor.hasMinutes ? 'withMinutes' : 'withoutMinutes'];
  return {
    ...anchor,
    period: anchor.period ?? (isNightInTitle ? 'night' : getAnchorPeriod(anchor, periodToken)),
    periodHint: hintMatch && hints.read('hint', hintMatch),
    isNightly: ['evening', 'night'].includes(periodToken?.period),
    prefersMorning:
      grammar.has24HourNotation && anchor.isDigital && anchor.hour >= firstMorningHour,
  };
}

function resolveDelay(phrase, { now, timeZone }) {
  return {
    startAt: now + Math.round(phrase.anchor.minutes * MINUTE_MS),
    alternativeStartAt: null,
    timeZone,
    hasDate: true,
    isDelay: true,
    phrases: [phrase],
  };
}

function resolveClockPhrase(phrase, phrases, context) {
  const { foldedText, grammar, now, timeZone: deviceTimeZone } = context;
  const sentence = getSentence(phrase, foldedText);
  const { datePhrases, periodPhrases, zonePhrase } = collectPhrases(phrase, phrases, sentence);
  // A name wins over the offset before it, which in Outlook is the winter offset all year.
  const zones = zonePhrase ? filterTokens([zonePhrase], 'zone') : [];
  const zone = zones.find(({ isOffset }) => !isOffset) ?? zones[0];
  const timeZone = zone ? zone.timeZone : deviceTimeZone;
  const date = mergeDateTokens(filterTokens(datePhrases, 'date'));
  const dateKeys = date && listDateKeys(date, getDateKey(now, deviceTimeZone));
  if (dateKeys?.length === 0 || !timeZone || !isSupportedTimeZone(timeZone)) {
    return null;
  }
  const clock = completeClock(phrase.anchor, periodPhrases, sentence, grammar);
  const time = resolveClock(clock, dateKeys, { now, timeZone });
  const hasDate = Boolean(date);
  const reading = {
    phrase,
    sentence,
    startAt: time.startAt,
    hasDate,
    hasPeriod: Boolean(clock.period),
    hasZone: Boolean(zone),
  };
  if (isAmbiguous(reading, context)) {
    return null;
  }
  const isYearless = Boolean(date?.month && !date.year);
  return {
    ...time,
    isProbablyPast:
      time.startAt <= now || (isYearless && time.startAt - now > MAX_YEARLESS_LEAD_MS),
    timeZone,
    hasDate,
    isDelay: false,
    phrases: [...new Set([phrase, ...datePhrases, zonePhrase ?? phrase])],
  };
}

/** A date without a clock time has no `startAt`, except that 'in 3 days' keeps the current one. */
function resolveDatePhrase(phrase, { now, timeZone }) {
  const date = mergeDateTokens(filterTokens([phrase], 'date'));
  const { dateKey: todayKey, hour, minute } = getWallClock(now, timeZone);
  const [dateKey] = date && !date.isNoun ? listDateKeys(date, todayKey) : [];
  if (!dateKey) {
    return null;
  }
  const keepsClock = date.isDayDelay && phrase.tokens.length === 1;
  const time = keepsClock
    ? resolveClock({ hour, minute, isLiteral: true }, [dateKey], { now, timeZone })
    : { startAt: null, alternativeStartAt: null };
  return { ...time, dateKey, timeZone, hasDate: true, isDelay: false, phrases: [phrase] };
}

/**
 * Returns the times that `text` names, best first, or its dates if it names no time. Each is
 * `{ startAt, alternativeStartAt, timeZone, hasDate, isDelay, isProbablyPast, phrases }`.
 */
export function findMentions(text, grammar, { now, timeZone }) {
  const tokenizedText = tokenize(text, grammar, timeZone);
  const { foldedText } = tokenizedText;
  const phrases = groupPhrases(tokenizedText, grammar).map(phrase => ({
    ...phrase,
    ...rankPhrase(phrase, foldedText, grammar),
  }));
  const anchored = phrases.filter(({ anchor }) => anchor);
  const context = {
    foldedText,
    unreadText: getUnreadText(tokenizedText, phrases),
    anchors: anchored.map(({ anchor }) => anchor),
    dates: filterTokens(phrases, 'date'),
    grammar,
    now,
    timeZone,
  };
  const getScore = phrase =>
    phrase.score + (hasToken(phrase, 'date') ? 0.5 : 0) + (phrase.anchor?.isCertain ? 0.25 : 0);
  const resolvePhrase = phrase => {
    if (!phrase.anchor) {
      return resolveDatePhrase(phrase, context);
    }
    if (phrase.anchor.isUnresolved || isPartialTime(phrase.anchor, context)) {
      return null;
    }
    return phrase.anchor.type === 'delay'
      ? resolveDelay(phrase, context)
      : resolveClockPhrase(phrase, phrases, context);
  };
  const getMentionScore = mention =>
    getScore(mention.phrases[0]) - (mention.isProbablyPast ? PAST_PENALTY : 0);
  return (anchored.length > 0 ? anchored : phrases)
    .filter(({ isSuperseded }) => !isSuperseded)
    .sort((first, second) => getScore(second) - getScore(first) || first.start - second.start)
    .slice(0, MAX_ANCHOR_COUNT)
    .map(resolvePhrase)
    .filter(Boolean)
    .sort(
      (first, second) =>
        getMentionScore(second) - getMentionScore(first) ||
        first.phrases[0].start - second.phrases[0].start,
    );
}
