const { spawnSync } = require('node:child_process');
const { mkdtempSync, rmSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'check-swift-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function runCheck(source) {
  if (source) {
    writeFileSync(path.join(directory, 'Sample.swift'), source);
  }
  const scriptPath = path.join(__dirname, 'checkSwift.js');
  return spawnSync(process.execPath, [scriptPath, directory], { encoding: 'utf8' });
}

test('accepts valid Swift', () => {
  expect(runCheck('func getCount() -> Int {\n  return 1\n}\n').status).toBe(0);
});

test.each([
  ['a missing brace', 'func getCount() -> Int {\n  return 1\n'],
  ['a missing parenthesis', 'let count = min(1, 2\n'],
  ['an unterminated string', 'let title = "Alarm\nlet count = 1\n'],
  ['a stray token', 'let count = = 1\n'],
])('reports the position of %s', (description, source) => {
  expect(runCheck(source)).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/Sample\.swift:\d+:\d+: /),
  });
});

test('fails when the directory has no Swift file', () => {
  expect(runCheck(null).status).toBe(1);
});
