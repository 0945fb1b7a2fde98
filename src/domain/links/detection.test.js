import { detectLinks } from './detection';

const ZOOM = 'https://example.zoom.us/j/0005550001';
const MEET = 'https://meet.google.com/abc-defg-hij';
const TEAMS = 'https://teams.microsoft.com/meet/0005550001';

function detectUrls(source) {
  return detectLinks(source).map(link => link.url);
}

test('the order is video, event URL, location, other', () => {
  const links = detectLinks({
    title: 'Review https://example.org/title',
    url: 'https://example.org/event',
    location: 'Room 4',
    notes: `https://example.org/notes https://maps.apple.com/?q=Hall ${ZOOM}`,
  });

  expect(links.map(({ kind, origin }) => `${kind} ${origin}`)).toEqual([
    'video notes',
    'web url',
    'location location',
    'location notes',
    'web notes',
    'web title',
  ]);
});

test('the join link in the location precedes an older one in the notes', () => {
  expect(detectUrls({ location: MEET, notes: `Was: ${ZOOM}` })).toEqual([MEET, ZOOM]);
});

test('the URL field keeps its final punctuation', () => {
  expect(detectUrls({ url: ' https://example.org/Help! ' })).toEqual(['https://example.org/Help!']);
});

test('fields that are not text are ignored', () => {
  expect(detectLinks({ title: 7, url: {}, location: undefined, notes: null })).toEqual([]);
});

test.each([
  [199000, [ZOOM]],
  [200000, []],
])('a link after %d characters gives %j', (offset, expectedUrls) => {
  expect(detectUrls({ notes: `${' '.repeat(offset)}${ZOOM}` })).toEqual(expectedUrls);
});

test('an inline image does not count towards the limit', () => {
  const notes = `<img src="data:image/png;base64,${'QUJD'.repeat(75000)}"><p>${ZOOM}</p>`;

  expect(detectUrls({ notes })).toEqual([ZOOM]);
});

test('domains beyond their limit do not hide a join link', () => {
  const domains = Array.from({ length: 500 }, (_, index) => `é${index}.co`).join(' ');
  const urls = detectUrls({ notes: `${domains} ${ZOOM.replace('https://', '')}` });

  expect(urls[0]).toBe(ZOOM);
  expect(urls).toHaveLength(11);
});

describe('different calls', () => {
  const ROOM = 'https://example.zoom.us/my/mira';

  test.each([
    ['the location names', { location: 'Google Meet', notes: `${ZOOM}\n${MEET}` }, [MEET, ZOOM]],
    ['a generated block holds', { notes: `${MEET}\n\n${ZOOM}\nID: 000 555 0001` }, [ZOOM, MEET]],
    ['comes first', { notes: `${MEET}\n${ZOOM}` }, [MEET, ZOOM]],
    ['is no personal room', { notes: `${ROOM}\n${MEET}` }, [MEET, ROOM]],
    [
      'is no community',
      { notes: `https://discord.gg/a1\n${MEET}` },
      [MEET, 'https://discord.gg/a1'],
    ],
  ])('the first is the one that %s', (name, source, expectedUrls) => {
    expect(detectUrls(source)).toEqual(expectedUrls);
  });

  test('a help link below a fallback call does not make it the first', () => {
    const notes = `Join ${ZOOM}\nIf that fails: ${MEET}\nNeed help? https://support.zoom.us/hc`;

    expect(detectUrls({ notes })[0]).toBe(ZOOM);
  });
});

describe('a second join link on one host', () => {
  const ATTENDEE_URL = 'https://example.webex.com/example/j.php?MTID=m1';
  const SECOND_URL = 'https://example.webex.com/example/j.php?MTID=m2';

  test.each([
    [`If you are a host, click here<${SECOND_URL}> to view host information.`, []],
    [`Wenn Sie Gastgeber sind, klicken Sie hier<${SECOND_URL}>.`, []],
    [`Если вы организатор, нажмите здесь<${SECOND_URL}>.`, []],
    [`Second session (host: Mira): ${SECOND_URL}`, [SECOND_URL]],
  ])('%j adds the choices %j', (line, expectedUrls) => {
    const notes = `Join meeting<${ATTENDEE_URL}>\n${line}`;
    const links = detectLinks({ notes }, { isLimitedToChoices: true });

    expect(links.map(link => link.url)).toEqual([ATTENDEE_URL, ...expectedUrls]);
  });

  test('a link for the host is the call when it is the only one', () => {
    expect(detectLinks({ notes: `Host link: ${SECOND_URL}` })[0].kind).toBe('video');
  });
});

describe('pages without a call', () => {
  const [FORM, OTHER, SESSION] = ['a', 'b', 'c'].map(path => `https://example.org/${path}`);
  const notes = `Form: ${FORM}\nMira: ${OTHER}\nOur session: ${SESSION}`;

  test('an online event has likely calls first and materials last', () => {
    expect(detectUrls({ location: 'Online', notes })).toEqual([SESSION, OTHER, FORM]);
  });

  test('an event without a location keeps their order', () => {
    expect(detectUrls({ notes })).toEqual([FORM, OTHER, SESSION]);
  });

  test.each([
    "We'll meet in my room:",
    'Wir treffen uns in meinem Raum:',
    'On se retrouve dans ma salle :',
    'Nos vemos en mi sala:',
    'Ci vediamo nella mia stanza:',
    'Встречаемся в моей комнате:',
    'Odamda buluşalım:',
    'Burada görüşürük:',
    'نلتقي في غرفتي:',
    '我们在这里见面：',
  ])('the page after %j comes first', label => {
    expect(detectUrls({ notes: `Form: ${FORM}\n${label} ${SESSION}` })).toEqual([SESSION, FORM]);
  });
});

describe('duplicates', () => {
  test.each([
    [`${ZOOM} ${ZOOM}?pwd=a`, `${ZOOM}?pwd=a`],
    [`${ZOOM}?pwd=a ${ZOOM}`, `${ZOOM}?pwd=a`],
    [`https://zoom.us/j/0005550001?from=addon ${ZOOM}?pwd=a`, `${ZOOM}?pwd=a`],
    [`${TEAMS} ${TEAMS}?p=a`, `${TEAMS}?p=a`],
    [`${MEET}?hs=224 meet.google.com/abc-defg-hij`, `${MEET}?hs=224`],
    ['https://example.org/a/ HTTP://WWW.EXAMPLE.ORG/a', 'https://example.org/a/'],
    ['https://example.org/Köln https://example.org/K%C3%B6ln', 'https://example.org/Köln'],
    ['https://example.org example.org/ https://example.org:443', 'https://example.org'],
  ])('%s is one link', (notes, expectedUrl) => {
    expect(detectUrls({ notes })).toEqual([expectedUrl]);
  });

  test.each([
    `${ZOOM} ${ZOOM}2`,
    'https://a.whereby.com/room https://b.whereby.com/room',
    'https://a.webex.com/a/j.php?MTID=m1 https://a.webex.com/a/j.php?MTID=m2',
    'https://example.org/a https://example.org/A',
    'https://example.org/a?id=1 https://example.org/a?id=2',
    'https://example.org/a https://example.org:8443/a',
  ])('%s is two links', notes => {
    expect(detectUrls({ notes })).toHaveLength(2);
  });
});
