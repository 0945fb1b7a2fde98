const { findMessageProblems } = require('./findMessageProblems');

const FILES = { files_one: '{{count}} file', files_other: '{{count}} files' };
const RUSSIAN_FILES = {
  files_one: '{{count}} файл',
  files_few: '{{count}} файла',
  files_many: '{{count}} файлов',
  files_other: '{{count}} файла',
};

test.each([
  ['stop is missing', 'de', { stop: 'Stop' }, {}],
  ['stop is unexpected', 'de', {}, { stop: 'Stopp' }],
  ['stop is empty', 'de', { stop: 'Stop' }, { stop: '' }],
  ['stop lacks {{title}}', 'de', { stop: 'Stop {{title}}' }, { stop: 'Stopp' }],
  ['stop has the unknown {{name}}', 'de', { stop: 'Stop' }, { stop: '{{name}} stoppen' }],
  ['files_one is missing', 'de', FILES, { files_other: '{{count}} Dateien' }],
  ['files_one is unexpected', 'zh', FILES, FILES],
  ['files_zero is missing', 'de', { ...FILES, files_zero: 'No files' }, FILES],
  ['files_one lacks {{count}}', 'ru', FILES, { ...RUSSIAN_FILES, files_one: 'Один файл' }],
])('reports "%s" in %s', (expectedProblem, language, englishMessages, messages) => {
  expect(findMessageProblems(englishMessages, messages, language)).toEqual([expectedProblem]);
});

test('accepts a spelled-out count in a form that serves one number', () => {
  expect(findMessageProblems(FILES, { ...FILES, files_one: 'Eine Datei' }, 'de')).toEqual([]);
});

test('accepts plural forms of a message that has none in English', () => {
  expect(findMessageProblems({ files: 'Files: {{count}}' }, RUSSIAN_FILES, 'ru')).toEqual([]);
});
