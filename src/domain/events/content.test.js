// The fixture holds invented, model-labelled invitations.
import joinLinkCases from '../../../__tests__/fixtures/joinLinks.json';
import { INVITATIONS } from '../../../dev/sampleData/invitations';
import { extractSourceContent } from './content';

test.each([null, '', ' \n ', '\u200b'])('the title %j is null', title => {
  expect(extractSourceContent({ title }).title).toBeNull();
});

test('a title becomes one line and keeps its markup as text', () => {
  expect(extractSourceContent({ title: ' Use <b>\n tags ' }).title).toBe('Use <b> tags');
});

test('text is in the form that the Editor stores, so that an imported and a synced alarm match', () => {
  const source = { title: 'Design\u0007review', notes: 'One\u2028Two' };

  expect(extractSourceContent(source)).toMatchObject({ title: 'Design review', notes: 'One\nTwo' });
});

test('text is truncated by code point', () => {
  const text = '😀'.repeat(3000);

  expect(extractSourceContent({ title: text, notes: text })).toMatchObject({
    title: '😀'.repeat(120),
    notes: '😀'.repeat(2000),
  });
});

test('a link beyond the truncated notes is detected', () => {
  const { links } = extractSourceContent({ notes: `${'word '.repeat(999)}https://zoom.us/j/1` });

  expect(links[0].url).toBe('https://zoom.us/j/1');
});

test('at most 20 links are offered', () => {
  const notes = Array.from({ length: 50 }, (_, index) => `https://example.org/${index}`).join(' ');

  expect(extractSourceContent({ notes }).links).toHaveLength(20);
});

test.each([
  ['<p>Q&amp;A at\n  caf&eacute;&nbsp;<b>Zoë</b></p>\n<p>Bye</p>', 'Q&A at café Zoë\nBye'],
  ['One<br>Two<br/><br /><br>Three', 'One\nTwo\n\nThree'],
  ['Bring:<ul><li>ID</li><li>Pen</li></ul>', 'Bring:\n• ID\n• Pen'],
  ['<table><tr><td>ID</td><td>12</td></tr></table>', 'ID 12'],
  ['<a href="https://example.org">Agenda</a>\nID: 12', 'Agenda\nID: 12'],
  ['<b>One</b><br>Two\nThree\n\nFour', 'One\nTwo\nThree\n\nFour'],
  ['<div>One<br></div><div><br></div><div>Two</div>', 'One\n\nTwo'],
  ['One<br>\nTwo', 'One\nTwo'],
  ['<pre>One\nTwo</pre>', 'One\nTwo'],
  [`Hi <img src="data:image/png;base64,${'QUJD'.repeat(20)}">`, 'Hi'],
  ['<style>p{margin:0}</style><!-- a --><p>Hi<o:p></o:p></p>', 'Hi'],
  ['<p>&lt;b&gt; is bold</p>', '<b> is bold'],
  ['<html><body> </body></html>', null],
])('the HTML notes %j become %j', (notes, expectedNotes) => {
  expect(extractSourceContent({ notes }).notes).toBe(expectedNotes);
});

test('plain notes keep their angle brackets', () => {
  const notes = 'Ask <Mira> <mira@example.org> if a < b';

  expect(extractSourceContent({ notes }).notes).toBe(notes);
});

test.each(joinLinkCases)('the link of: $name', ({ event, expectedAlarmLink }) => {
  expect(extractSourceContent(event).link).toBe(expectedAlarmLink);
});

describe('a full-length invitation', () => {
  const MESSAGE = 'Bring the Q4 figures.\n\nFinance presents first';

  test.each([
    ['zoom', '480213'],
    ['zoomWithPasscodeInLink', null],
    ['teams', null],
    ['meet', null],
    ['webex', 'Qx7pL2mN4'],
  ])('from %s gives its call, its passcode and the message', (name, passcode) => {
    const { link, block } = INVITATIONS[name];

    expect(extractSourceContent({ notes: `${MESSAGE}\n\n${block}` })).toMatchObject({
      link,
      passcode,
      notes: MESSAGE,
      alternativeLink: null,
    });
  });

  test.each(Object.keys(INVITATIONS))('from %s keeps a message below it', name => {
    const notes = `${INVITATIONS[name].block}\n\n${MESSAGE}`;

    expect(extractSourceContent({ notes }).notes).toBe(MESSAGE);
  });

  test.each(Object.keys(INVITATIONS))('from %s offers no help link', name => {
    const { link, block } = INVITATIONS[name];

    expect(extractSourceContent({ notes: block }).links.map(({ url }) => url)).toEqual([link]);
  });

  test('has a second call as its alternative, without taking its passcode', () => {
    const { meet, zoom } = INVITATIONS;

    expect(extractSourceContent({ notes: `${zoom.block}\n${meet.block}` })).toMatchObject({
      link: meet.link,
      alternativeLink: zoom.link,
      passcode: null,
    });
  });
});

test.each([
  ['Passcode: 480 213', '480 213'],
  ['Passcode:\u00a0480\u00a0213', '480 213'],
  ['رمز المرور: ٤٨٠٢١٣', '480213'],
  ['会议密码：４８０２', '4802'],
  ['Kenncode: aB3$x9', 'aB3$x9'],
  ['Code secret\u00a0: 480213', '480213'],
  ['会议密码：4802', '4802'],
  ['Meeting ID - 0005550001, Password - Tq72Lp', 'Tq72Lp'],
  ['Zugangscode 440918', '440918'],
  ['The PIN is 4802, see you.', '4802'],
  ['Vergadering-id: 000 555 0001\nWachtwoordcode: aB3dx9', 'aB3dx9'],
  ['Host PIN: 1111\nGuest PIN: 2222', '2222'],
  ['Password: will follow by email', null],
  ['Wi-Fi password: visitor1', null],
  ['Dial +1 202-555-0171 PIN: 000 555 022#', null],
])('the passcode in %j is %j', (text, expectedPasscode) => {
  expect(extractSourceContent({ notes: `https://zoom.us/j/1\n${text}` }).passcode).toBe(
    expectedPasscode,
  );
});

test.each([
  ['Microsoft Teams Meeting; Room 4', 'Room 4'],
  ['Room 4 or https://zoom.us/j/1', 'Room 4'],
  ['Café Example, https://maps.app.goo.gl/Example1', 'Café Example'],
  ['Zoom: https://zoom.us/j/1', null],
  ['Online', null],
  ['See below', null],
])('the location %j is shown as %j', (location, expectedLocation) => {
  expect(extractSourceContent({ location }).location).toBe(expectedLocation);
});
