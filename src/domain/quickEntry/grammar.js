import { vocabulary as english } from './languages/en';
import { createLexicon, joinAlternatives } from './lexicon';

// `require` evaluates only the language in use.
const VOCABULARY_LOADERS = new Map([
  ['ar', () => require('./languages/ar')],
  ['az', () => require('./languages/az')],
  ['de', () => require('./languages/de')],
  ['es', () => require('./languages/es')],
  ['fr', () => require('./languages/fr')],
  ['it', () => require('./languages/it')],
  ['ru', () => require('./languages/ru')],
  ['tr', () => require('./languages/tr')],
  ['zh', () => require('./languages/zh')],
]);
const grammarByLocale = new Map();

function isMonthFirst(locale) {
  const options = { timeZone: 'UTC', month: 'numeric', day: 'numeric' };
  const [language, ...subtags] = locale.split('-');
  const region = subtags.find(subtag => /^[A-Z]{2}$/.test(subtag));
  const tag = `${[language, region].filter(Boolean).join('-')}-u-ca-gregory-nu-latn`;
  const text = new Intl.DateTimeFormat(tag, options).format(Date.UTC(2000, 10, 22));
  return text.indexOf('11') < text.indexOf('22');
}

function createGrammar(locale) {
  const language = VOCABULARY_LOADERS.get(locale.split('-')[0])?.().vocabulary;
  const vocabularies = language ? [language, english] : [english];
  const collect = getValues => vocabularies.flatMap(vocabulary => getValues(vocabulary) ?? []);
  const compiledValues = new Map();
  const grammar = {
    isMonthFirst: isMonthFirst(locale),
    has24HourNotation: Boolean(language?.has24HourNotation),
    collect,
    /** Returns the pattern source of the vocabularies' `field`. */
    getWords: field => joinAlternatives(collect(vocabulary => vocabulary[field])),
    /** Returns the lexicon of the `[pattern source, value]` entries that `getEntries` lists. */
    getLexicon: getEntries => createLexicon(collect(getEntries)),
    /** Returns `build(grammar)`, computed once. */
    compile(build) {
      if (!compiledValues.has(build)) {
        compiledValues.set(build, build(grammar));
      }
      return compiledValues.get(build);
    },
  };
  return grammar;
}

/** Returns the words of the language of `locale` together with the English ones. */
export function getGrammar(locale) {
  if (!grammarByLocale.has(locale)) {
    grammarByLocale.set(locale, createGrammar(locale));
  }
  return grammarByLocale.get(locale);
}
