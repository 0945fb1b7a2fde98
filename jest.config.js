const { createNodeProject, createPlatformProject } = require('./__tests__/support/jest/projects');

// These tests import nothing from React Native, so they run once and without its preset.
const NODE_TEST_DIRECTORIES = [
  'src/constants',
  'src/domain',
  'src/localization',
  'src/utils',
  'scripts',
  '__tests__/project',
  '__tests__/properties',
];

function createPlatformTests(platform, otherPlatform) {
  return {
    ...createPlatformProject(platform),
    testMatch: ['<rootDir>/{src,dev,modules,__tests__}/**/*.test.{js,jsx}'],
    testPathIgnorePatterns: [
      ...NODE_TEST_DIRECTORIES.map(directory => `<rootDir>/${directory}/`),
      `\\.${otherPlatform}\\.test\\.jsx?$`,
    ],
  };
}

module.exports = {
  // A test that requires the whole app also transforms it when Jest's cache is empty.
  testTimeout: 3 * 60 * 1000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    {
      ...createNodeProject(),
      testMatch: NODE_TEST_DIRECTORIES.map(directory => `<rootDir>/${directory}/**/*.test.js`),
    },
    createPlatformTests('ios', 'android'),
    createPlatformTests('android', 'ios'),
  ],
};
