const fs = require('node:fs');
const path = require('node:path');

// Each directory of src/ may import itself and the directories listed here.
const BASE_LAYERS = ['constants', 'utils', 'domain', 'localization'];
const ALLOWED_IMPORTS = {
  constants: [],
  localization: [],
  utils: ['constants', 'localization'],
  domain: ['constants', 'utils'],
  adapters: BASE_LAYERS,
  store: BASE_LAYERS,
  context: BASE_LAYERS,
  hooks: [...BASE_LAYERS, 'context'],
  components: [...BASE_LAYERS, 'context', 'hooks'],
  screens: [...BASE_LAYERS, 'context', 'hooks', 'components', 'store'],
  stacks: [...BASE_LAYERS, 'context', 'hooks', 'components', 'store', 'screens'],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...allowedLayers],
  message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
}));

const screenAreaZones = fs.readdirSync(path.join(__dirname, 'src/screens')).map(area => ({
  target: `src/screens/${area}`,
  from: 'src/screens',
  except: [area],
  message: 'A screen area does not import another. Move the shared part to src/components.',
}));

// A feature of src/store may import only the features before it, so features form no cycle.
const STORE_FEATURES = [
  'core',
  'notices',
  'storage',
  'device',
  'settings',
  'links',
  'alarms',
  'sounds',
  'scheduler',
  'calendars',
  'events',
  'recents',
  'sharedText',
  'edits',
  'sync',
  'import',
  'alert',
  'soundLibrary',
  'readiness',
  'diagnostics',
];

// A directory that STORE_FEATURES omits may import nothing from src/store.
const storeFeatureZones = fs
  .readdirSync(path.join(__dirname, 'src/store'), { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(({ name }) => ({
    target: `src/store/${name}`,
    from: 'src/store',
    except: STORE_FEATURES.slice(0, STORE_FEATURES.indexOf(name) + 1),
    message: `src/store/${name} may import only the features before it in STORE_FEATURES.`,
  }));

const productionZones = [
  {
    target: 'src/*.{js,jsx}',
    from: 'src/adapters',
    message: 'Only index.js imports adapters. Sagas receive them through the saga context.',
  },
  {
    target: ['index.js', 'src', 'modules'],
    from: ['dev', '__tests__', 'bench', 'scripts'],
    message: 'Production code does not import development code.',
  },
];

const DEVICE_LIBRARIES = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-documents/*',
    'expo',
    'expo-*',
    'react-native-background-fetch',
    'react-native-bootsplash',
    'react-native-calendar-events',
    'react-native-fs',
    'react-native-localize',
    '**/modules/alarm-system',
  ],
  message: 'Only src/adapters imports a device library.',
};
const DEVICE_APIS = {
  name: 'react-native',
  importNames: ['AppState', 'Linking', 'NativeModules', 'PermissionsAndroid', 'Share'],
  message: 'Only src/adapters uses a device API.',
};
const BROWSER_LIBRARIES = {
  group: ['react-dom', 'react-native-web'],
  message: 'Browser libraries belong to the preview in dev/.',
};
const STATE_LIBRARIES = ['@reduxjs/*', 'react-redux', 'redux-saga'];
const LARGE_PACKAGE_INDEXES = ['@fortawesome/free-solid-svg-icons', 'date-fns', 'date-fns-tz'].map(
  name => ({ name, message: 'Import the single module. The index enlarges the bundle.' }),
);

function restrictImports(...patterns) {
  return {
    'no-restricted-imports': [
      'error',
      {
        paths: [DEVICE_APIS, ...LARGE_PACKAGE_INDEXES],
        patterns: [DEVICE_LIBRARIES, BROWSER_LIBRARIES, ...patterns],
      },
    ],
  };
}

const TEST_FILES = ['*.test.js', '*.test.jsx'];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
  ignorePatterns: ['/android/', '/ios/', '/build/', '/coverage/', '!.eslintrc.js'],
  settings: {
    'import/extensions': ['.js', '.jsx'],
    'import/ignore': ['node_modules'],
    'import/resolver': { node: { extensions: ['.js', '.jsx', '.json'] } },
  },
  rules: {
    'import/named': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    // The resolver does not read the `exports` field of packages, so it checks relative paths only.
    'import/no-unresolved': ['error', { commonjs: true, ignore: ['^[^.]'] }],
    'no-undef': 'error',
    // Sagas that share a signature need not all yield.
    'require-yield': 'off',
  },
  overrides: [
    { files: ['*.js', '*.jsx'], parser: 'espree', parserOptions: { ecmaFeatures: { jsx: true } } },
    {
      files: ['index.js', 'src/**', 'modules/**'],
      excludedFiles: TEST_FILES,
      rules: {
        ...restrictImports(),
        'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
        'import/no-restricted-paths': [
          'error',
          {
            basePath: __dirname,
            zones: [...layerZones, ...screenAreaZones, ...storeFeatureZones, ...productionZones],
          },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
            message: 'Production code has no browser branch.',
          },
          {
            selector:
              'CallExpression > MemberExpression[property.name=/^[gs]et(FullYear|Month|Day|Hours|Minutes|TimezoneOffset)$/]',
            message: 'Hermes caches the time zone. Use src/utils/zonedTime.js.',
          },
          {
            selector: "JSXAttribute[name.name='style'] Property[key.name=/(Horizontal|Vertical)$/]",
            message: 'A class such as px-4 sets each side, which Yoga prefers. Set each side too.',
          },
        ],
      },
    },
    {
      files: ['src/adapters/**', 'modules/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: LARGE_PACKAGE_INDEXES, patterns: [BROWSER_LIBRARIES] },
        ],
      },
    },
    {
      files: ['src/domain/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports({
        group: ['react', 'react-native*', 'i18next', 'react-i18next', ...STATE_LIBRARIES],
        message: 'Domain functions are pure. They import no React, Redux or i18n.',
      }),
    },
    {
      files: ['src/components/**'],
      excludedFiles: TEST_FILES,
      rules: restrictImports({
        group: ['@react-navigation/*', ...STATE_LIBRARIES],
        message: 'Shared components import neither the store nor navigation.',
      }),
    },
    { files: ['dev/**'], env: { browser: true } },
    { files: ['*.config.js', '.eslintrc.js', 'dev/server/**', 'scripts/**'], env: { node: true } },
    { files: [...TEST_FILES, '__tests__/**', 'bench/**'], env: { jest: true, node: true } },
  ],
};
