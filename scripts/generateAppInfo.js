// Writes the version that Settings shows. The app cannot import package.json for it, because that
// would put the whole manifest in the release bundle.
const fs = require('node:fs');
const path = require('node:path');
const { version } = require('../package.json');

const OUTPUT_PATH = path.join(__dirname, '../src/constants/appInfo.json');

function buildAppInfo() {
  return { version };
}

if (require.main === module) {
  fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(buildAppInfo(), null, 2)}\n`);
}

module.exports = { buildAppInfo };
