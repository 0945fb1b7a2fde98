import { formatLogEntry } from './logEntry';

const TIME = Date.parse('2027-01-10T10:00:00.000Z');
const PREFIX = '2027-01-10T10:00:00.000Z failed';

const formatFailure = error => formatLogEntry(TIME, 'failed', { error });
const createError = (message, fields) => Object.assign(new Error(message), { stack: '' }, fields);

test('an entry has the time, the event name and each defined detail', () => {
  expect(formatLogEntry(TIME, 'failed', { kind: 'stop', fireAt: TIME, count: undefined })).toBe(
    `${PREFIX} kind=stop fireAt=2027-01-10T10:00:00.000Z`,
  );
});

test('an entry has the redacted cause chain of its error', () => {
  const cause = createError('Cannot open Lullaby.mp3', { code: 'ENOSPC' });
  expect(formatFailure(createError('Write failed', { cause }))).toBe(
    `${PREFIX} | error: type=Error "Write failed" | cause: type=Error code=ENOSPC "Cannot open *"`,
  );
});

test('a circular cause chain ends after five errors', () => {
  const error = createError('Write failed');
  error.cause = error;
  expect(formatFailure(error).match(/Write failed/g)).toHaveLength(5);
});

test('a Hermes stack is reduced to its bytecode positions', () => {
  const stack = [
    'Error: Dentist',
    '    at render (address at index.android.bundle:1:4711)',
    '    at apply (native)',
    '    at anonymous (address at index.android.bundle:1:815)',
  ].join('\n');
  expect(formatFailure(createError('Dentist', { stack }))).toBe(
    `${PREFIX} | error: type=Error "*" at 1:4711,1:815`,
  );
});

test.each([
  [1, ' | error: code=1'],
  ['denied for Ana', ' | error: "denied for *"'],
  [{ code: 'E_FAILED' }, ' | error: code=E_FAILED ""'],
  [null, ''],
])('the rejection value %j is recorded', (error, expectedSuffix) => {
  expect(formatFailure(error)).toBe(PREFIX + expectedSuffix);
});

test('details that throw when read still give an entry', () => {
  const error = {
    get message() {
      throw new Error('Released native object');
    },
  };
  expect(formatFailure(error)).toBe(`${PREFIX} | unreadable details`);
});
