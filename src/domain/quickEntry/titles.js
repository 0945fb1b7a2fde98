import { foldText } from '../../utils/textFolding';
import { truncateText } from '../../utils/textTruncation';
import { foldForFillers } from './fillers';
import { WORD_END, WORD_START } from './lexicon';

const MAX_MESSAGE_TITLE_LENGTH = 60;
const MAX_TITLE_SOURCE_LENGTH = 1000;
const EDGE_PUNCTUATION = /^[\s,.;:@|·–—，。：、،-]+|[\s,.;:@|·–—，。：、،(-]+$/g;
const SENTENCE_END = /[\n!?。！？]|(?<=[^\s.]{4}| )\.\s/;

function compilePatterns({ getWords }) {
  return {
    trailingFillers: new RegExp(`(?:${WORD_START}${getWords('fillers')} ?){1,3}$`),
    command: new RegExp(`^${getWords('commandPrefix')}${WORD_END}`),
    subject: new RegExp(`^(?:${getWords('subjectLabel')} ?: ?)+`),
    header: new RegExp(`^(?:${getWords('headerLines')}|date) ?:|^-{3}`),
    greeting: new RegExp(`^${getWords('greetings')}${WORD_END}[^,:]{0,30}(?:[,:]|$)`),
  };
}

function removeMatch(text, pattern, foldedText = foldText(text)) {
  const match = pattern.exec(foldedText);
  return match ? text.slice(0, match.index) + text.slice(match.index + match[0].length) : text;
}

function normalizePunctuation(text) {
  return text
    .replace(/\(\s*\)|\[\s*\]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/ ([,.])(?= |$)/g, '$1')
    .replace(/,(?=[,.](?: |$))/g, '')
    .replace(EDGE_PUNCTUATION, '');
}

/** Returns `text` without `phrases` and the prepositions that introduce them. */
function removePhrases(text, phrases, grammar) {
  const { trailingFillers } = grammar.compile(compilePatterns);
  let result = '';
  let index = 0;
  for (const { tokens, end } of [...phrases].sort((first, second) => first.start - second.start)) {
    // The 'night' of 'Movie night at 8' belongs to the title.
    const start = tokens.find(({ isNoun }) => !isNoun)?.start ?? end;
    const before = text.slice(index, start);
    result += `${removeMatch(before, trailingFillers, foldForFillers(before, grammar))} `;
    const opensBracket = /\([^)]*$/.test(text.slice(start, end));
    index = opensBracket && text[end] === ')' ? end + 1 : end;
  }
  return (result + text.slice(index)).replace(/(?<=[\u4e00-\u9fff]) +(?=[\u4e00-\u9fff])/g, '');
}

export function createLineTitle(text, phrases, grammar) {
  const title = normalizePunctuation(removePhrases(text, phrases, grammar));
  return normalizePunctuation(removeMatch(title, grammar.compile(compilePatterns).command));
}

function shortenTitle(title) {
  const start = truncateText(title, MAX_MESSAGE_TITLE_LENGTH - 1);
  return start === title ? title : `${normalizePunctuation(start.replace(/(?<=.{30}) \S*$/, ''))}…`;
}

/** Returns the subject line of the message `text`, or else its first sentence after the greeting. */
export function createMessageTitle(text, phrases, grammar) {
  const { subject, header, greeting } = grammar.compile(compilePatterns);
  const lines = removePhrases(text, phrases, grammar)
    .slice(0, MAX_TITLE_SOURCE_LENGTH)
    .replace(/https?:\/\/\S+|^\[[\d/.,: APM-]+\]/gm, '')
    .split('\n')
    .map(line => line.trim())
    .filter(line => !header.test(foldText(line)));
  const subjectLines = lines.filter(line => subject.test(foldText(line)));
  const title = [...subjectLines, ...lines]
    .flatMap(line => removeMatch(line, subject).split(SENTENCE_END))
    .map(sentence => normalizePunctuation(removeMatch(sentence.trim(), greeting)))
    .find(sentence => sentence.length > 1);
  return title ? shortenTitle(title[0].toUpperCase() + title.slice(1)) : '';
}
