// Finds text beside a clock time that is no token but can change its meaning. Such a time is dropped.
import { getEditDistance } from '../../utils/editDistance';
import { getWallClock, isSupportedTimeZone } from '../../utils/zonedTime';
import { findPlaceZone } from '../timeZones/placeIndex';
import { joinAlternatives, LETTER, WORD_END, WORD_START } from './lexicon';
import { getDurationSource } from './tokens/delays';
import { findMatches } from './tokens/scanner';

const MIN_NAME_LENGTH = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const WORD = new RegExp(`${LETTER}{${MIN_NAME_LENGTH},}`, 'g');
const FOLLOWING_NAME = new RegExp(
  String.raw`^,? \(?(?:in )?(${LETTER}{2,15}(?: ${LETTER}{2,15}){0,2}?)(?: ?(?:$|[\n,.;!?)])| (?:with|for|about|on|to) )`,
);

function compilePatterns(grammar) {
  const { collect, getWords } = grammar;
  const offset = getWords('clockOffsets').replaceAll('DURATION', () => getDurationSource(grammar));
  return {
    placeHomonym: new RegExp(`^${getWords('placeHomonyms')}$`),
    offset: new RegExp(`${WORD_START}${offset}${WORD_END}`, 'g'),
    numberRange: new RegExp(
      String.raw`${WORD_START}(${getWords('rangeOpener')} \d{1,2})( ?(?:-|${getWords('rangeSeparator')}) ?)\d`,
      'g',
    ),
    secondaryCue: new RegExp(`${WORD_START}${getWords('secondaryCues')}${WORD_END}`),
    dateNames: collect(({ weekdays, days, otherDateNames }) => [
      ...weekdays,
      days[1],
      otherDateNames ?? '',
    ]).flatMap(source => joinAlternatives([source]).match(WORD) ?? []),
  };
}

/** True for '15 min before 3pm'. In 'At 3pm, arrive 15 min before', the offset is another time's. */
function hasOffset({ anchor }, sentence, { foldedText, grammar }) {
  const { offset, secondaryCue } = grammar.compile(compilePatterns);
  const text = foldedText.slice(sentence.start, sentence.end);
  return findMatches(text, offset).some(match => {
    const start = sentence.start + match.index;
    // The '18h' of '18h avant le dîner' has the form of a duration.
    const isAnchor = start >= anchor.start && start < anchor.end;
    const precedesAnchor = start < anchor.start && start + match[0].length + 1 >= anchor.start;
    return !isAnchor && (precedesAnchor || !secondaryCue.test(text.slice(0, match.index)));
  });
}

/**
 * True if the clock time of `phrase` is in a range of numbers that need not be hours: 'from 1 to 10'
 * without a date, 'between 3 and 6 March', or 'de 9 à 11h', of which only the end was read.
 */
function isInNumberRange({ phrase: { anchor }, sentence, hasDate, hasPeriod }, context) {
  const { foldedText, unreadText, dates, grammar } = context;
  const { numberRange } = grammar.compile(compilePatterns);
  return findMatches(foldedText.slice(sentence.start, sentence.end), numberRange).some(match => {
    const [, opening, separator] = match;
    const firstNumberEnd = sentence.start + match.index + opening.length;
    const secondNumberStart = firstNumberEnd + separator.length;
    const containsSecondNumber = ({ start, end }) =>
      start <= secondNumberStart && secondNumberStart < end;
    const isFirstNumberUnread = /\d/.test(unreadText[firstNumberEnd - 1]);
    if (isFirstNumberUnread) {
      return containsSecondNumber(anchor);
    }
    const hasTimeContext = hasDate || hasPeriod || anchor.isCertain;
    return anchor.end === firstNumberEnd && (!hasTimeContext || dates.some(containsSecondNumber));
  });
}

function isMisspelling(word, name) {
  const maxDistance = name.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  return word !== name && word[0] === name[0] && getEditDistance(word, name) <= maxDistance;
}

function hasMisspeltDate({ start, end }, { unreadText, grammar }) {
  const { dateNames } = grammar.compile(compilePatterns);
  const words = unreadText.slice(start, end).match(WORD) ?? [];
  return words.some(word => dateNames.some(name => isMisspelling(word, name)));
}

/** In '3pm Sydney', the name is a zone, a destination or a person, which matters if the clocks differ. */
function precedesOtherZone(phrase, startAt, { foldedText, grammar, timeZone }) {
  const name = FOLLOWING_NAME.exec(foldedText.slice(phrase.end))?.[1];
  const isPlaceName = name && !grammar.compile(compilePatterns).placeHomonym.test(name);
  const placeZone = isPlaceName && findPlaceZone(name);
  if (!placeZone || !isSupportedTimeZone(placeZone)) {
    return false;
  }
  const [local, remote] = [timeZone, placeZone].map(zone => getWallClock(startAt, zone));
  return local.hour !== remote.hour || local.minute !== remote.minute;
}

/** True if the clock time of `reading.phrase`, resolved to `startAt`, can mean another instant. */
export function isAmbiguous(reading, context) {
  const { phrase, sentence, startAt, hasDate, hasZone } = reading;
  return (
    isInNumberRange(reading, context) ||
    hasOffset(phrase, sentence, context) ||
    (!hasDate && hasMisspeltDate(sentence, context)) ||
    (!hasZone && startAt !== null && precedesOtherZone(phrase, startAt, context))
  );
}
