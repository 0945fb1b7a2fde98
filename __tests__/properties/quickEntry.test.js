import { execFileSync } from 'node:child_process';
import path from 'node:path';
import fc from 'fast-check';
import examples from '../../dev/quickEntry/examples.json';
import { parseMessage } from '../../src/domain/quickEntry/parseMessage';
import { parseQuickEntry } from '../../src/domain/quickEntry/parseQuickEntry';
import { searchTimeZones } from '../../src/domain/timeZones/search';

const OPTIONS = { seed: 20270111, numRuns: 3000 };
const TIME_ZONES = [
  'Europe/London',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];
const FRAGMENTS =
  '0 00 12 24 29 31 60 9999 : . / - + ( ) Feb UTC+14 GMT-99 ET next years ago \0 \ud83d İ ß ﷺ'.split(
    ' ',
  );
const WORDS = examples.flatMap(([, text]) => text.split(' '));

// Random characters rarely form a time, so most of the text is built from the examples.
const textArbitrary = fc
  .array(
    fc.tuple(
      fc.oneof(
        { weight: 6, arbitrary: fc.constantFrom(...WORDS) },
        { weight: 2, arbitrary: fc.constantFrom(...examples.map(([, text]) => text)) },
        { weight: 3, arbitrary: fc.constantFrom(...FRAGMENTS) },
        { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
      ),
      fc.constantFrom(' ', ' ', ' ', '', '\n'),
    ),
    { maxLength: 7 },
  )
  .map(parts => parts.flat().join(''));
const optionsArbitrary = fc.record({
  now: fc.integer({ min: Date.UTC(2026, 0, 1), max: Date.UTC(2030, 0, 1) }),
  timeZone: fc.constantFrom(...TIME_ZONES),
  locale: fc.constantFrom(...new Set(examples.map(([locale]) => locale))),
});

test('any text gives a title and a timestamp or null', () => {
  fc.assert(
    fc.property(textArbitrary, optionsArbitrary, (text, options) => {
      const { title, startAt, hasDate } = parseQuickEntry(text, options);

      expect(typeof title).toBe('string');
      expect(startAt === null || Number.isInteger(startAt)).toBe(true);
      expect(startAt === null || hasDate || startAt > options.now).toBe(true);
    }),
    OPTIONS,
  );
});

test('every time of a message is ahead', () => {
  fc.assert(
    fc.property(textArbitrary, optionsArbitrary, (text, options) =>
      parseMessage(text, options).times.every(({ startAt }) => startAt > options.now),
    ),
    OPTIONS,
  );
});

test('any query lists each zone at most once', () => {
  fc.assert(
    fc.property(textArbitrary, query => {
      const names = searchTimeZones(query).map(({ name }) => name);

      expect(new Set(names).size).toBe(names.length);
    }),
    { ...OPTIONS, numRuns: 300 },
  );
});

// Jest cannot change the zone of its own process.
test.each(['Pacific/Kiritimati', 'America/Santiago'])(
  'a process in %s gives the same results',
  processZone => {
    const inputs = fc.sample(fc.tuple(textArbitrary, optionsArbitrary), {
      ...OPTIONS,
      numRuns: 1000,
    });

    const output = execFileSync(
      process.execPath,
      [path.join(__dirname, '../support/printQuickEntries.js')],
      {
        input: JSON.stringify(inputs),
        env: { ...process.env, TZ: processZone },
      },
    );

    expect(JSON.parse(output)).toEqual(inputs.map(input => parseQuickEntry(...input)));
  },
);
