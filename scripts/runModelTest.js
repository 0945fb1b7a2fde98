// Runs MODEL_STEP_COUNT steps of the model-based test, divided among SEED_COUNT consecutive seeds
// from MODEL_SEED. MODEL_PROCESS_COUNT seeds run at a time, which does not affect the steps.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const os = require('node:os');
const { createNodeProject } = require('../__tests__/support/jest/projects');

const SEED_COUNT = 12;

const stepCount = Number(process.env.MODEL_STEP_COUNT ?? 1000000);
const processCount = Number(process.env.MODEL_PROCESS_COUNT ?? os.availableParallelism());
const firstSeed = Number(process.env.MODEL_SEED ?? 1);
const pendingSeeds = Array.from({ length: SEED_COUNT }, (_, index) => firstSeed + index);

const jestConfig = {
  ...createNodeProject(),
  testMatch: ['<rootDir>/__tests__/properties/alarmModel.test.js'],
  // The app's preset rewrites syntax for Hermes, which Node runs faster as it is written.
  transform: {
    '\\.m?js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
  // Looking a global up is slow in Jest's sandbox.
  sandboxInjectedGlobals: [
    ...['Array', 'Boolean', 'Error', 'Infinity', 'JSON', 'Map', 'Math', 'Number', 'Object'],
    ...['Promise', 'Set', 'String', 'Symbol', 'WeakMap'],
  ],
};

async function runSeed(seed) {
  const child = spawn(
    process.execPath,
    // The sagas allocate many short-lived objects, and the other processes use the other cores.
    [
      '--max-semi-space-size=64',
      '--single-threaded-gc',
      require.resolve('jest/bin/jest'),
      '--config',
      JSON.stringify(jestConfig),
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        // Leaves out the development checks of Redux and redux-saga, which `npm test` runs.
        NODE_ENV: 'production',
        MODEL_SEED: seed,
        MODEL_STEP_COUNT: Math.ceil(stepCount / SEED_COUNT),
      },
    },
  );
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    process.exitCode = 1;
  }
}

async function runPendingSeeds() {
  while (pendingSeeds.length > 0) {
    await runSeed(pendingSeeds.shift());
  }
}

for (let index = 0; index < processCount; index += 1) {
  runPendingSeeds();
}
