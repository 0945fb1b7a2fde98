const fs = require('node:fs');
const path = require('node:path');

const LOCALIZATION_DIRECTORY = path.join(__dirname, '../../src/localization');

/** Each directory of src/localization is a language. */
function listLanguages() {
  return fs
    .readdirSync(LOCALIZATION_DIRECTORY, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
}

/** Returns the names of a language's files without `.json`. Each is the first part of its keys. */
function listSections(language) {
  return fs
    .readdirSync(path.join(LOCALIZATION_DIRECTORY, language))
    .filter(fileName => fileName.endsWith('.json'))
    .map(fileName => path.basename(fileName, '.json'));
}

function readSection(language, section) {
  const filePath = path.join(LOCALIZATION_DIRECTORY, language, `${section}.json`);
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

function flattenMessages(value, key) {
  return typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) => flattenMessages(child, `${key}.${name}`));
}

/** Returns every message of `language` by its full key, such as 'common.span.days_one'. */
function readMessages(language) {
  return Object.fromEntries(
    listSections(language).flatMap(section =>
      flattenMessages(readSection(language, section), section),
    ),
  );
}

module.exports = { listLanguages, listSections, readMessages, readSection };
