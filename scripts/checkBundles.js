// Builds both release bundles to Hermes bytecode in build/bundles/ and checks their content and size.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { isDeepStrictEqual } = require('node:util');
const licenses = require('../src/constants/licenses.json');
const { buildBundleLicenses } = require('./licenses/generateLicenses');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const MAX_BYTECODE_BYTES = 5_400_000;
const FORBIDDEN_SOURCE = /^(dev|__tests__|bench|scripts)\/|node_modules\/react-(native-web|dom)\//;
const LISTED_PACKAGE_COUNT = 15;
const HERMESC_BY_HOST = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const options = {
    platform,
    dev: 'false',
    // Gradle and Xcode leave minification to Hermes too.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export:embed', ...flags], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
    stdio: 'inherit',
  });
  return bundlePath;
}

/** Compiles with the flags that Gradle and Xcode use here, and returns the bytecode's size. */
function compileBytecode(bundlePath) {
  const bytecodePath = bundlePath.replace(/\.js$/, '.hbc');
  const compilerPath = path.join(
    path.dirname(require.resolve('hermes-compiler/package.json')),
    'hermesc',
    HERMESC_BY_HOST[process.platform],
  );
  const flags = ['-w', '-O', '-emit-binary', '-output-source-map'];
  execFileSync(compilerPath, [...flags, '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
  return fs.statSync(bytecodePath).size;
}

function readSources(bundlePath) {
  const { sources, sourcesContent } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map((source, index) => ({
    name: source.replace(PROJECT_DIRECTORY, '').replace(/^\//, ''),
    length: sourcesContent[index]?.length ?? 0,
  }));
}

function printLargestPackages(sources) {
  const lengthByPackage = new Map();
  for (const { name, length } of sources) {
    const packageName = name.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? '(app)';
    lengthByPackage.set(packageName, (lengthByPackage.get(packageName) ?? 0) + length);
  }
  const largest = [...lengthByPackage].sort(([, left], [, right]) => right - left);
  for (const [packageName, length] of largest.slice(0, LISTED_PACKAGE_COUNT)) {
    console.log(`${String(Math.round(length / 1000)).padStart(7)} kB of source  ${packageName}`);
  }
}

function checkPlatform(platform) {
  const bundlePath = buildBundle(platform);
  const byteCount = compileBytecode(bundlePath);
  const sources = readSources(bundlePath);
  console.log(`\n${platform}: ${byteCount} bytes of bytecode, limit ${MAX_BYTECODE_BYTES}`);
  printLargestPackages(sources);

  const problems = sources
    .filter(({ name }) => FORBIDDEN_SOURCE.test(name))
    .map(({ name }) => `The ${platform} bundle contains ${name}`);
  if (byteCount > MAX_BYTECODE_BYTES) {
    problems.push(`The ${platform} bytecode has ${byteCount} bytes, limit ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// In sequence, because each build rewrites NativeWind's style cache for both platforms.
const problems = ['android', 'ios'].flatMap(checkPlatform);
if (!isDeepStrictEqual(licenses, buildBundleLicenses())) {
  problems.push('licenses.json differs from the bundles. Run `npm run generate:licenses`.');
}
problems.forEach(problem => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
