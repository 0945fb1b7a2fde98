import fc from 'fast-check';
import { MEETING_APP_BY_SCHEME } from '../../src/constants/conferenceHosts';
import { describeLink } from '../../src/domain/links/description';
import { detectLinks } from '../../src/domain/links/detection';
import { normalizeLink } from '../../src/domain/links/validation';
import { extractSourceContent } from '../../src/domain/events/content';

const OPTIONS = { seed: 20270110, numRuns: 3000 };
const ALLOWED_PROTOCOLS = ['http', 'https', ...MEETING_APP_BY_SCHEME.keys()].map(
  scheme => `${scheme}:`,
);

// Random characters rarely form a link, so most of the text is built from parts of links.
const FRAGMENTS = `https:// HTTP:// zoommtg:// msteams:/ javascript: data: file:/// intent:// www.
  example.org zoom.us/j/1 ?pwd=a meet.google.com/abc-defg-hij google.com/maps/place/ ?q= xn--
  https://www.google.com/url?q= https://urldefense.com/v3/__ __; ** %3A%2F%2F % %ff
  https://urldefense.proofpoint.com/v2/url?u= <a href=" "> </a> <br> <!-- &amp; &#58; &#x6a; &#0;
  . , : ; / \\ @ # ( ) [ ] { } < > - _ 。 会 ü \ud83d \u200b \u0000`.split(/\s+/);

const textArbitrary = fc
  .array(
    fc.oneof(
      { weight: 8, arbitrary: fc.constantFrom(...FRAGMENTS, ' ', '\n', ' href=') },
      { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
      { weight: 1, arbitrary: fc.webUrl({ withQueryParameters: true }) },
    ),
    { maxLength: 12 },
  )
  .map(parts => parts.join(''));
const fieldArbitrary = fc.option(textArbitrary);
const sourceArbitrary = fc.record({
  title: fieldArbitrary,
  url: fieldArbitrary,
  location: fieldArbitrary,
  notes: fieldArbitrary,
});

function checkProperty(arbitrary, predicate) {
  fc.assert(fc.property(arbitrary, predicate), OPTIONS);
}

// A browser ignores leading spaces and control characters, so the test reads the scheme as it does.
function hasAllowedScheme(url) {
  return ALLOWED_PROTOCOLS.includes(new URL(`${url.split(':')[0]}://example.org`).protocol);
}

test('no detected link has a forbidden scheme', () => {
  checkProperty(sourceArbitrary, source =>
    detectLinks(source).every(link => hasAllowedScheme(link.url)),
  );
});

test('no link is detected twice', () => {
  checkProperty(sourceArbitrary, source => {
    const urls = detectLinks(source).map(link => link.url);
    return new Set(urls).size === urls.length;
  });
});

test('every detected link passes validation unchanged', () => {
  checkProperty(sourceArbitrary, source =>
    detectLinks(source).every(link => normalizeLink(link.url) === link.url),
  );
});

test('a join link on its own line is found after any plain text', () => {
  const url = 'https://example.webex.com/meet/mira';

  checkProperty(
    textArbitrary.filter(text => !text.includes('<')),
    text => detectLinks({ notes: `${text}\n${url}\n` }).some(link => link.url === url),
  );
});

test('every extracted link has a label', () => {
  checkProperty(sourceArbitrary, source =>
    extractSourceContent(source).links.every(link => describeLink(link.url).label !== ''),
  );
});

test('no validated link has a forbidden scheme', () => {
  checkProperty(textArbitrary, text => {
    const url = normalizeLink(text);
    return url === null || hasAllowedScheme(url);
  });
});

test('validation is idempotent', () => {
  checkProperty(textArbitrary, text => normalizeLink(normalizeLink(text)) === normalizeLink(text));
});
