// Jest project settings that the tests and the benchmarks share.
const path = require('node:path');
const reactNativePreset = require('@react-native/jest-preset/jest-preset');

// Packages that ship Flow, TypeScript, JSX or ES modules.
const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  'expo',
  '@expo',
  'immer',
  'react-redux',
  'standard-navigation',
  'whatwg-url-minimum',
];

// Jest 29 misreads the "./*/*" pattern in chrono-node's exports, which Node and Metro skip.
const CHRONO_MODULES = {
  '^chrono-node/(.+)$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/$1/index.js',
};

function createBaseProject(displayName, platform) {
  return {
    displayName,
    rootDir: path.resolve(__dirname, '../../..'),
    transform: {
      '\\.(m?js|jsx|tsx?)$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform } },
      ],
      '\\.(png|ttf|wav)$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer'),
    },
    moduleNameMapper: CHRONO_MODULES,
    transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: [
      require.resolve('./failOnConsoleError'),
      require.resolve('./resetLanguage'),
    ],
  };
}

function createNodeProject() {
  return { ...createBaseProject('node', 'ios'), testEnvironment: 'node' };
}

function createPlatformProject(platform) {
  return {
    ...reactNativePreset,
    ...createBaseProject(platform, platform),
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: require.resolve('./resolver'),
    moduleNameMapper: {
      ...reactNativePreset.moduleNameMapper,
      ...CHRONO_MODULES,
      '\\.css$': require.resolve('./emptyModule'),
      // Metro resolves the package to its source, which has the platform-specific files.
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/$1',
    },
    setupFiles: [...reactNativePreset.setupFiles, require.resolve('./mockNativeLibraries')],
  };
}

module.exports = { createNodeProject, createPlatformProject };
