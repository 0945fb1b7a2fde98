import { WORD_END, WORD_START } from './lexicon';

const CONTEXT_LENGTH = 80;
const SENTENCE_END = /[\n!?;。]|\.(?= |$)/;
const CLAUSE_END = /[\n!?;,。(]|\.(?= |$)/;
const SECONDARY_PENALTY = 4;
const REPLACEMENT_BONUS = 3;

function compilePatterns({ getWords }) {
  const createPattern = (field, ending = '') =>
    new RegExp(`${WORD_START}${getWords(field)}${WORD_END}${ending}`);
  const fillers = `(?:[ :,]|${getWords('fillers')})*$`;
  return {
    change: createPattern('changeWords'),
    cancellation: createPattern('cancellationWords'),
    pastEvent: createPattern('pastEventWords'),
    secondary: createPattern('secondaryCues'),
    superseded: createPattern('supersededPrefix', fillers),
    replacement: createPattern('replacementPrefix', fillers),
  };
}

/** Returns the text around `phrase`, up to the nearest `boundary` on each side. */
function getSurroundings({ start, end }, text, boundary) {
  return {
    before: text
      .slice(Math.max(0, start - CONTEXT_LENGTH), start)
      .split(boundary)
      .pop(),
    after: text.slice(end, end + CONTEXT_LENGTH).split(boundary)[0],
  };
}

export function getSentence(phrase, text) {
  const { before, after } = getSurroundings(phrase, text, SENTENCE_END);
  return {
    start: phrase.start - before.length,
    end: phrase.end + after.length,
    text: `${before} ${after}`,
  };
}

/**
 * Returns `{ isSuperseded, score }`. A superseded phrase is a cancelled or replaced time, or that
 * of a completed delivery or payment. `score` is higher for the time that the text is about than
 * for an arrival, a deadline or opening hours.
 */
export function rankPhrase(phrase, foldedText, grammar) {
  const { change, cancellation, pastEvent, secondary, superseded, replacement } =
    grammar.compile(compilePatterns);
  const { before, after } = getSurroundings(phrase, foldedText, CLAUSE_END);
  const isChange = change.test(foldedText);
  const isReplacement = isChange && replacement.test(before);
  const isCancelled = !isReplacement && cancellation.test(getSentence(phrase, foldedText).text);
  const isOriginal =
    isChange && !isReplacement && change.test(getSentence(phrase, foldedText).text);
  const lead = `${before} ${foldedText.slice(phrase.start, phrase.end)}`;
  const isSecondary = !isReplacement && (secondary.test(lead) || phrase.anchor?.type === 'delay');
  return {
    isSuperseded: isCancelled || superseded.test(before) || pastEvent.test(`${before} ${after}`),
    score:
      (isReplacement ? REPLACEMENT_BONUS : 0) -
      (isSecondary ? SECONDARY_PENALTY : 0) -
      (isOriginal ? 1 : 0),
  };
}
