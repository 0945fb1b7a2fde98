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
  ['<a href="https://example.org">Join</a>\nID: 12', 'Join\nID: 12'],
  ['<style>p{margin:0}</style><!-- a --><p>Hi<o:p></o:p></p>', 'Hi'],
  ['<p>&lt;b&gt; is bold</p>', '<b> is bold'],
  ['<html><body> </body></html>', null],
])('the HTML notes %j become %j', (notes, expectedNotes) => {
  expect(extractSourceContent({ notes }).notes).toBe(expectedNotes);
});

test('plain notes keep their angle brackets', () => {
  const notes = 'Ask <Mira> <mira@example.org> if a < b\nJoin<https://example.org>';

  expect(extractSourceContent({ notes }).notes).toBe(notes);
});
