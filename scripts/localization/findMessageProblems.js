const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{(\w+).*?\}\}/g;
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, index) => index + 1);

// The form of a message that has no plural suffix.
const PLAIN_FORM = '';

/** Returns a Map from each key without its suffix to `{ [form]: text }`. */
function groupForms(messages) {
  const formsByKey = new Map();
  for (const [fullKey, text] of Object.entries(messages)) {
    const key = fullKey.replace(PLURAL_SUFFIX, '');
    const form = PLURAL_SUFFIX.exec(fullKey)?.[1] ?? PLAIN_FORM;
    formsByKey.set(key, { ...formsByKey.get(key), [form]: text });
  }
  return formsByKey;
}

const listPlaceholders = text => [...text.matchAll(PLACEHOLDER)].map(([, name]) => name);
const excludeItems = (items, excludedItems) => items.filter(item => !excludedItems.includes(item));
const joinKey = (key, form) => (form === PLAIN_FORM ? key : `${key}_${form}`);

/** A language may give plural forms to a message with a count that needs none in English. */
function listExpectedForms(englishForms, forms, pluralRules) {
  const englishText = englishForms[PLAIN_FORM];
  const isPlural =
    englishText === undefined ||
    (listPlaceholders(englishText).includes('count') && 'other' in forms);
  if (!isPlural) {
    return [PLAIN_FORM];
  }
  const { pluralCategories } = pluralRules.resolvedOptions();
  return [...new Set([...pluralCategories, ...('zero' in englishForms ? ['zero'] : [])])];
}

/** A form for a single count may spell it out. Russian's `one` also serves 21, and so may not. */
function listRequiredPlaceholders(englishForms, form, pluralRules) {
  const generalText = englishForms[PLAIN_FORM] ?? englishForms.other;
  const counts = SAMPLE_COUNTS.filter(count => pluralRules.select(count) === form);
  return ['zero', 'one', 'two'].includes(form) && counts.length <= 1
    ? excludeItems(listPlaceholders(englishForms[form] ?? generalText), ['count'])
    : listPlaceholders(generalText);
}

function findTextProblems(englishForms, [form, text], pluralRules) {
  const placeholders = listPlaceholders(text);
  const requiredPlaceholders = listRequiredPlaceholders(englishForms, form, pluralRules);
  const knownPlaceholders = Object.values(englishForms).flatMap(listPlaceholders);
  // A separator, which is white space in English, may be empty.
  const isEmpty = text === '' && englishForms[form] !== ' ';
  if (form !== PLAIN_FORM) {
    knownPlaceholders.push('count');
  }
  return [
    ...(isEmpty ? ['is empty'] : []),
    ...excludeItems(requiredPlaceholders, placeholders).map(name => `lacks {{${name}}}`),
    ...excludeItems(placeholders, knownPlaceholders).map(name => `has the unknown {{${name}}}`),
  ];
}

/** Compares two results of `readMessages`. Returns one line for each problem of `messages`. */
function findMessageProblems(englishMessages, messages, language) {
  const pluralRules = new Intl.PluralRules(language);
  const englishFormsByKey = groupForms(englishMessages);
  const formsByKey = groupForms(messages);
  const expectedKeys = [];
  const textProblems = [];
  for (const [key, englishForms] of englishFormsByKey) {
    const forms = formsByKey.get(key) ?? {};
    const expectedForms = listExpectedForms(englishForms, forms, pluralRules);
    expectedKeys.push(...expectedForms.map(form => joinKey(key, form)));
    for (const [form, text] of Object.entries(forms)) {
      const problems = findTextProblems(englishForms, [form, text], pluralRules);
      textProblems.push(...problems.map(problem => `${joinKey(key, form)} ${problem}`));
    }
  }
  return [
    ...excludeItems(expectedKeys, Object.keys(messages)).map(key => `${key} is missing`),
    ...excludeItems(Object.keys(messages), expectedKeys).map(key => `${key} is unexpected`),
    ...textProblems,
  ];
}

module.exports = { findMessageProblems };
