import { foldText } from '../../utils/textFolding';

const LATIN_WORD = /[a-z\u00c0-\u02af]+/gi;
const NON_ASCII_LETTER = /[\u00c0-\u02af]/;

function compileExactFiller({ collect }) {
  return new RegExp(`^(?:${collect(({ fillers }) => fillers).join('|')})$`, 'i');
}

/**
 * Returns `text` folded for matching filler words, with every index kept. A filler may lack its
 * diacritics, but a word with other diacritics is masked: French 'thé' is not English 'the'.
 */
export function foldForFillers(text, grammar) {
  const exactFiller = grammar.compile(compileExactFiller);
  return foldText(
    text.replace(LATIN_WORD, word =>
      NON_ASCII_LETTER.test(word) && !exactFiller.test(word) ? 'x'.repeat(word.length) : word,
    ),
  );
}
