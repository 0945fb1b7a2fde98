// Runs MODEL_STEP_COUNT steps of the model-based test, divided among MODEL_PROCESS_COUNT processes.
// The processes use consecutive seeds from MODEL_SEED.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const os = require('node:os');
const { createNodeProject } = require('../__tests__/support/jest/projects');

const stepCount = Number(process.env.MODEL_STEP_COUNT ?? 1000000);
const processCount = Number(process.env.MODEL_PROCESS_COUNT ?? os.availableParallelism());
const firstSeed = Number(process.env.MODEL_SEED ?? 1);

const jestConfig = {
  ...createNodeProject(),
  testMatch: ['<rootDir>/__tests__/properties/alarmModel.test.js'],
  // Looking a global up is slow in Jest's sandbox.
  sandboxInjectedGlobals: ['Array', 'Boolean', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set'],
};

async function runSeed(seed) {
  const child = spawn(
    process.execPath,
    // The sagas allocate many short-lived objects.
    [
      '--max-semi-space-size=64',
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
        MODEL_STEP_COUNT: Math.ceil(stepCount / processCount),
      },
    },
  );
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    process.exitCode = 1;
  }
}

for (let index = 0; index < processCount; index += 1) {
  runSeed(firstSeed + index);
}
