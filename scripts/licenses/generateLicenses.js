// Writes the licence notices that the About screen shows. Only the source maps of the release
// bundles tell which packages ship, because the dependency tree also holds Expo's build tools.
const fs = require('node:fs');
const path = require('node:path');
const { buildLicenses } = require('./buildLicenses');

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

function readSourcePaths(platform) {
  const mapPath = path.join(PROJECT_DIRECTORY, `build/bundles/${platform}.js.map`);
  if (!fs.existsSync(mapPath)) {
    throw new Error(`${mapPath} does not exist. Run \`npm run check:bundles\` first.`);
  }
  return JSON.parse(fs.readFileSync(mapPath, 'utf8')).sources;
}

/** Returns the licences of the bundles in build/bundles/. */
function buildBundleLicenses() {
  return buildLicenses(['android', 'ios'].flatMap(readSourcePaths));
}

if (require.main === module) {
  const outputPath = path.join(PROJECT_DIRECTORY, 'src/constants/licenses.json');
  fs.writeFileSync(outputPath, `${JSON.stringify(buildBundleLicenses(), null, 2)}\n`);
}

module.exports = { buildBundleLicenses };
