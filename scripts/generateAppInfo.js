// Writes the version and the licence list that the About screen shows. The app cannot import
// package.json for them, because that would put the whole manifest in the release bundle.
const fs = require('node:fs');
const path = require('node:path');
const manifest = require('../package.json');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/constants/appInfo.json');
const COPYRIGHT_PATTERN = /^\s*(Copyright (?:\(c\)|©|\d{4}).*?)\s*$/im;

function readCopyright(directory) {
  const fileName = fs.readdirSync(directory).find(name => /^(licen[cs]e|ofl)/i.test(name));
  const text = fileName ? fs.readFileSync(path.join(directory, fileName), 'utf8') : '';
  return text.match(COPYRIGHT_PATTERN)?.[1].replace(/\s*(<.*>|\(http.*\))/g, '');
}

function readPackage(name) {
  const directory = path.join(PROJECT_DIRECTORY, 'node_modules', name);
  const { license } = JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));
  if (typeof license !== 'string') {
    throw new Error(`Package ${name} has no license field`);
  }
  const licenseIds = license.replace(/[()]/g, '').split(' OR ')[0].split(' AND ');
  return { name, licenseIds, copyright: readCopyright(directory) };
}

function buildAppInfo() {
  const font = {
    name: 'Reddit Sans',
    licenseIds: ['OFL-1.1'],
    copyright: readCopyright(path.join(PROJECT_DIRECTORY, 'assets/fonts')),
  };
  const components = [...Object.keys(manifest.dependencies).map(readPackage), font];
  const ids = [...new Set(components.flatMap(component => component.licenseIds))].sort();
  const licenses = ids.map(id => ({
    id,
    components: components
      .filter(component => component.licenseIds.includes(id))
      .map(({ name, copyright }) => ({ name, copyright })),
  }));
  return { version: manifest.version, licenses };
}

if (require.main === module) {
  fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(buildAppInfo(), null, 2)}\n`);
}

module.exports = { buildAppInfo };
