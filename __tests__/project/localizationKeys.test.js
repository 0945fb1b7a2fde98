// Compares the localization files with the keys that appear as literals in the source.
import fs from 'node:fs';
import path from 'node:path';
import { i18n } from '../../src/localization/i18n';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');
const PLURAL_SUFFIX = /_(zero|one|other)$/;
const COMMENT_LINE = /^\s*(\/\/|\/?\*).*/gm;

function listKeys(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string' ? prefix + name : listKeys(value, `${prefix}${name}.`),
  );
}

/** A placeholder in a template literal stands for any one segment of a key. */
function createKeyPattern(literal) {
  const parts = literal.split(/\$\{[^}]*\}/).map(part => part.replaceAll('.', '\\.'));
  return new RegExp(`^${parts.join('[^.]+')}$`);
}

function findKeyReferences(areas) {
  const literalPattern = new RegExp(`(['"\`])((?:${areas.join('|')})\\.[\\w$].*?)\\1`, 'g');
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => /(?<!\.test)\.jsx?$/.test(fileName))
    .flatMap(fileName => {
      const source = fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
      return [...source.replace(COMMENT_LINE, '').matchAll(literalPattern)].map(
        ([, , literal]) => ({
          location: `${literal} in ${fileName}`,
          pattern: createKeyPattern(literal),
        }),
      );
    });
}

const messages = i18n.getResourceBundle('en', 'translation');
const storedKeys = listKeys(messages);
const keys = storedKeys.map(key => key.replace(PLURAL_SUFFIX, ''));
const references = findKeyReferences(Object.keys(messages));

test('every key that the source uses has a message', () => {
  const missing = references.filter(({ pattern }) => !keys.some(key => pattern.test(key)));
  expect(missing.map(({ location }) => location)).toEqual([]);
});

test('the source uses every message', () => {
  expect(keys.filter(key => !references.some(({ pattern }) => pattern.test(key)))).toEqual([]);
});

test('every plural message has the forms one and other', () => {
  const expectedKeys = storedKeys
    .filter(key => PLURAL_SUFFIX.test(key))
    .flatMap(key => ['_one', '_other'].map(suffix => key.replace(PLURAL_SUFFIX, suffix)));
  expect(expectedKeys.filter(key => !storedKeys.includes(key))).toEqual([]);
});
