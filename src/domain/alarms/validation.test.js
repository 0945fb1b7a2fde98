import fc from 'fast-check';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import { normalizeAlarmText, validateAlarm, validateFireTime } from './validation';

fc.configureGlobal({ seed: 20270113 });

const NOW = Date.parse('2027-01-10T10:00Z');
const VALID_TEXT = { title: 'Exam', link: '', notes: '' };

function normalizeText(text) {
  return normalizeAlarmText({ ...VALID_TEXT, ...text });
}

function validateText(text) {
  const values = { ...normalizeText(text), fireAt: '2027-01-11T10:00:00.000Z' };
  return validateAlarm(values, { now: NOW, isTimeChanged: true });
}

test.each([
  ['title', '  Final   exam\t', 'Final exam'],
  ['title', 'Flight\r\nBA 117\n', 'Flight BA 117'],
  ['title', '\ufeffFlight\u00a0BA\u0000117', 'Flight BA 117'],
  ['title', '👩‍👩‍👧 <b>Lunch</b> & 会議', '👩‍👩‍👧 <b>Lunch</b> & 会議'],
  ['notes', '\nHall B\r\n\r\n  Bring ID \n', 'Hall B\n\n  Bring ID'],
  ['notes', ' \n\u200b', null],
  ['link', ' <HTTPS://Example.org/Call>\n', 'https://example.org/Call'],
  ['link', 'example.org/call', 'https://example.org/call'],
  ['link', '  ', null],
])('the %s %j is stored as %j', (field, text, expected) => {
  expect(normalizeText({ [field]: text })[field]).toBe(expected);
});

test.each(['', '   ', '\n', '\u200b\u200e'])('the title %j is empty', title => {
  expect(validateText({ title })).toEqual({ title: { code: 'titleEmpty' } });
});

test.each([
  ['title', MAX_TITLE_LENGTH, 'titleTooLong'],
  ['notes', MAX_NOTES_LENGTH, 'notesTooLong'],
])('the %s limit is %i code points', (field, limit, code) => {
  expect(validateText({ [field]: ` ${'🎓'.repeat(limit)} ` })).toEqual({});
  expect(validateText({ [field]: '🎓'.repeat(limit + 3) })).toEqual({
    [field]: { code, count: 3 },
  });
});

test.each(['foo bar', 'file:///etc/hosts', `https://example.org/${'a'.repeat(8192)}`])(
  'invalid link %# is reported',
  link => {
    expect(validateText({ link })).toEqual({ link: { code: 'linkInvalid' } });
  },
);

test.each([
  ['2027-01-10T09:59:00Z', 'timePassed'],
  ['2027-01-10T10:00:00Z', 'timePassed'],
  ['2027-01-10T10:00:59.999Z', 'timeTooSoon'],
  ['2027-01-10T10:01:00Z', null],
  ['2032-01-10T10:00:00Z', null],
  ['2032-01-10T10:00:00.001Z', 'timeTooFar'],
])('the time %s gives %s', (instant, expectedCode) => {
  expect(validateFireTime(Date.parse(instant), NOW)).toBe(expectedCode);
});

test('five years from 29 February include 28 February', () => {
  const now = Date.parse('2028-02-29T10:00Z');

  expect(validateFireTime(Date.parse('2033-02-28T23:00Z'), now)).toBeNull();
});

test('the time limits do not apply to an unchanged time', () => {
  const values = { ...normalizeText({}), fireAt: '2026-12-24T10:00:00.000Z' };

  expect(validateAlarm(values, { now: NOW, isTimeChanged: false })).toEqual({});
});

describe('for any text', () => {
  const FRAGMENTS = [' ', '\r\n', '\u200b', '\0', '🎓', 'a', '<', '>', '/', '.org'];
  const fragments = fc.constantFrom(...FRAGMENTS);
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fragments }));
  const schemes = fc.constantFrom('', 'https://', ' JavaScript:', 'data:', 'file://', 'intent://');
  const links = fc.tuple(schemes, fc.oneof(texts, fc.domain())).map(parts => parts.join(''));
  const forms = fc.record({ title: texts, link: links, notes: texts });

  test('normalizing twice changes nothing', () => {
    fc.assert(
      fc.property(forms, form => {
        const { title, link, notes } = normalizeAlarmText(form);
        const renormalized = normalizeAlarmText({ title, link: link ?? '', notes: notes ?? '' });
        expect(renormalized).toEqual({ title, link, notes });
      }),
    );
  });

  test('normalizing keeps every letter, digit and symbol', () => {
    const extractContent = text => (text ?? '').replace(/[^\p{L}\p{N}\p{P}\p{S}]/gu, '');
    fc.assert(
      fc.property(forms, form => {
        const { title, notes } = normalizeAlarmText(form);
        expect(extractContent(title)).toBe(extractContent(form.title));
        expect(extractContent(notes)).toBe(extractContent(form.notes));
      }),
    );
  });

  test('a link with a forbidden scheme is never valid', () => {
    fc.assert(
      fc.property(forms, form => {
        const acceptedLink = validateText(form).link ? null : normalizeAlarmText(form).link;
        expect(acceptedLink ?? '').not.toMatch(/^(javascript|data|file|intent):/i);
      }),
    );
  });

  // A pattern with quadratic run time needs minutes for this input.
  test.each(FRAGMENTS)('half a million repetitions of %j are validated', fragment => {
    const text = `a${fragment.repeat(500_000)}a`;

    expect(validateText({ title: text, link: text, notes: text })).toHaveProperty('link');
  });
});
