const fs = require('node:fs');
const path = require('node:path');
const { parseLicenseText } = require('./licenseText');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const PACKAGE_DIRECTORY = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;

function readLicenseFile(filePath) {
  return parseLicenseText(fs.readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), 'utf8'));
}

/** Returns the first SPDX identifier of the manifest, which for a dual licence is the one used. */
function getLicenseId({ name, license, licenses }) {
  const expression = license ?? licenses?.[0].type;
  if (typeof expression !== 'string') {
    throw new Error(`Package ${name} has no license field`);
  }
  return expression.match(/[\w.-]+/)[0];
}

/** The packages of React Native and Metro ship no licence file of their own. */
function readSharedNotice(packageName) {
  if (!/^(@react-native\/|metro-)/.test(packageName)) {
    throw new Error(`Package ${packageName} has no licence file`);
  }
  return readLicenseFile('node_modules/react-native/LICENSE');
}

function readPackage(relativeDirectory) {
  const directory = path.join(PROJECT_DIRECTORY, relativeDirectory);
  const manifest = JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const id = getLicenseId(manifest);
  const fileName = fs.readdirSync(directory).find(name => /^licen[cs]e/i.test(name));
  const { copyright, paragraphs } = fileName
    ? readLicenseFile(path.join(directory, fileName))
    : readSharedNotice(manifest.name);
  // The Apache licence requires a copy of its terms, and package files only link to them.
  const terms =
    id === 'Apache-2.0' ? readLicenseFile(path.join(__dirname, 'Apache-2.0.txt')).paragraphs : [];
  return { name: manifest.name, id, copyright, paragraphs: [...paragraphs, ...terms] };
}

/** The data sets behind the zone search's generated index, which no source map lists. */
function listPlaceDataComponents() {
  const paragraphs = [
    'The place names in the time zone search are selected and shortened from this data, which is ' +
      'provided without warranties under the Creative Commons Attribution 4.0 International ' +
      'licence: https://creativecommons.org/licenses/by/4.0/',
  ];
  return [
    {
      name: 'GeoNames',
      id: 'CC-BY-4.0',
      copyright: 'GeoNames, https://www.geonames.org',
      paragraphs,
    },
    { name: 'airport-data-js', id: 'CC-BY-4.0', copyright: 'Aashish Vivekanand', paragraphs },
    {
      name: 'Unicode CLDR',
      id: 'Unicode-3.0',
      ...readLicenseFile(path.join(__dirname, 'Unicode-3.0.txt')),
    },
    readPackage('node_modules/@vvo/tzdb'),
  ];
}

function addComponent(licenses, { id, paragraphs, name, copyright }) {
  const notices = (licenses[id] ??= []);
  let notice = notices.find(other => other.paragraphs.join() === paragraphs.join());
  if (!notice) {
    notice = { components: [], paragraphs };
    notices.push(notice);
  }
  // A bundle can contain two versions of a package.
  if (!notice.components.some(other => other.name === name && other.copyright === copyright)) {
    notice.components.push({ name, copyright });
  }
  return licenses;
}

/**
 * Returns `[{ id, notices: [{ components: [{ name, copyright }], paragraphs }] }]` for the font, the
 * place data and the packages of `sourcePaths`. Components with the same text share one notice.
 */
function buildLicenses(sourcePaths) {
  const directories = sourcePaths.map(source => source.match(PACKAGE_DIRECTORY)?.[0]);
  const font = { name: 'Reddit Sans', id: 'OFL-1.1', ...readLicenseFile('assets/fonts/OFL.txt') };
  const components = [
    ...[...new Set(directories.filter(Boolean))].sort().map(readPackage),
    font,
    ...listPlaceDataComponents(),
  ];
  const noticesById = components.reduce(addComponent, {});
  return Object.keys(noticesById)
    .sort()
    .map(id => ({ id, notices: noticesById[id] }));
}

module.exports = { buildLicenses };
