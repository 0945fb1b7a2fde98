import { detectLinks } from './detection';

const ZOOM = 'https://example.zoom.us/j/0005550001?pwd=Ex4mpLe.1';
const PAGE = 'https://example.org/a';

function detectUrls(notes) {
  return detectLinks({ notes }).map(link => link.url);
}

describe('surrounding text', () => {
  test.each([
    `${ZOOM}.`,
    `${ZOOM}?!`,
    `${ZOOM}...`,
    `${ZOOM}…`,
    `${ZOOM}; then lunch`,
    `${ZOOM};Room 2`,
    `${ZOOM},see you`,
    `${ZOOM}(passcode 12)`,
    `(${ZOOM})`,
    `(see ${ZOOM}).`,
    `(${ZOOM}),then`,
    `[${ZOOM}]`,
    `{${ZOOM}}`,
    `"${ZOOM}"`,
    `'${ZOOM}'`,
    `“${ZOOM}”`,
    `«${ZOOM}»`,
    `\`${ZOOM}\``,
    `**${ZOOM}**`,
    `_${ZOOM}_`,
    `[${ZOOM}](${ZOOM})`,
    `<${ZOOM}|Join>`,
    `|${ZOOM}|Room 2|`,
    `Link:${ZOOM}`,
    `Join<${ZOOM.replace('0005', '0005\r\n').replace('pwd', '\n pwd')}>`,
    ZOOM.replace('0005', '0005\u200b').replace('pwd', '\u00adpwd'),
    `Join here${ZOOM}`,
    `${ZOOM}—bring the slides`,
    `👉${ZOOM}👈`,
    `Join\u00a0${ZOOM}\u00a0now`,
    `\u202a${ZOOM}\u202c`,
    `\ufeff${ZOOM}\u200b`,
    `Join\r\n\t${ZOOM}\r\nID: 1`,
    `${ZOOM}\\nID: 1`,
    `链接：${ZOOM}，请准时`,
    `（${ZOOM}）`,
    `「${ZOOM}」`,
    `点击${ZOOM}加入会议`,
    `${ZOOM}からご参加ください`,
    `${ZOOM}에서 참여`,
    `${ZOOM}، شكرا`,
  ])('is removed from %j', notes => {
    expect(detectUrls(notes)).toEqual([ZOOM]);
  });

  test.each([
    'https://wiki.example.org/A_(b)_(c)',
    'https://wiki.example.org/Bose–Einstein',
    "https://wiki.example.org/Ohm's_law",
    'https://wiki.example.org/wiki/第2次東京',
    'https://example.org/café?q=crème',
    'https://example.org/?ids[]=1&ids[]=2',
    'https://example.org/?a=1&copy=2&reg=3',
    'https://example.org/?data=05|01|a&signature=b',
    'https://example.org/place/Paris,France;session=1',
    'https://teams.microsoft.com/l/meetup-join/19:a@thread.v2/0?context={"Tid":"a","Oid":"b"}',
    'https://example.org/ticket.png',
    'https://example.org/d/abc_-',
    'https://example.org/?token=YQ==',
    'https://example.org:8443/a',
    'https://bücher.example/a',
    'http://192.0.2.1/a',
    'http://[2001:db8::1]/a',
    'http://intranet/a',
  ])('%s is kept whole', url => {
    expect(detectUrls(`Read (${url}), then come.`)).toEqual([url]);
  });

  test.each([
    `${PAGE},${ZOOM}`,
    `${PAGE};${ZOOM}`,
    `${PAGE}或者${ZOOM}`,
    `${PAGE}(${ZOOM})`,
    `${PAGE}|${ZOOM}`,
  ])('%s is two links', notes => {
    expect(detectUrls(notes)).toEqual([ZOOM, PAGE]);
  });

  test('a link in angle brackets keeps its last period', () => {
    expect(detectUrls('About<https://example.org/Acme_Inc.>')).toEqual([
      'https://example.org/Acme_Inc.',
    ]);
  });
});

describe('HTML', () => {
  test.each([
    `${ZOOM}<br>ID: 1`,
    `<p>${ZOOM}</p><p>ID: 1</p>`,
    `<td>${ZOOM}</td><td>ID</td>`,
    `<b>${ZOOM}</b>&nbsp;today`,
    `<a href="${ZOOM.replace('0005', '0005\r\n')}">Join</a>`,
    `<A HREF='${ZOOM}'>Join</A>`,
    `<a class=x href=${ZOOM}>Join</a>`,
    `<a\n  data-href="${PAGE}"\n  href = " ${ZOOM} ">Join</a>`,
    `<a title="a > b" href="${ZOOM}">Join</a>`,
    `<a href="${ZOOM}">${ZOOM}</a>Meeting ID`,
    `<a href="${ZOOM}">https://example.zoom.us/j/00055...</a>`,
    `<a href="${ZOOM.replace('=', '&#61;').replace(/\//g, '&#x2F;')}">Join</a>`,
    `<p>${ZOOM.replace('0005', '0005<wbr>').replace('Ex4', '<u></u>Ex4')}</p>`,
    `<div>Join<${ZOOM}></div>`,
    `&lt;a href=&quot;${ZOOM}&quot;&gt;Join&lt;/a&gt;`,
    `<style>a{background:url(${PAGE})}</style><!-- ${PAGE} --><p>${ZOOM}</p>`,
    `<!DOCTYPE html PUBLIC "http://www.w3.org/x.dtd"><link href="${PAGE}"><p>${ZOOM}`,
    `<a href="mailto:mira@example.org">Mira</a> <a href="tel:+1555">Call</a> ${ZOOM}`,
  ])('%j holds one link', notes => {
    expect(detectUrls(notes)).toEqual([ZOOM]);
  });

  test('an escaped ampersand is decoded in text without tags', () => {
    expect(detectUrls(`${PAGE}?a=1&amp;b=2`)).toEqual([`${PAGE}?a=1&b=2`]);
  });
});

test.each([
  '[https://cdn.example.org/logo.png]',
  '[https://cdn.example.org/logo.JPG?width=80]',
  '[cid:image001.png@01DA0000.00000000]',
  '<img alt="a > b" src="https://cdn.example.org/logo">',
  '&lt;img src=&quot;https://cdn.example.org/logo&quot;&gt;',
])('the embedded image %s is no link', image => {
  expect(detectUrls(`${image}\nCheck in [${PAGE}]`)).toEqual([PAGE]);
});

describe('bare domains', () => {
  test.each([
    ['Book at example.com.', 'https://example.com'],
    ['Book at example.co.uk, today', 'https://example.co.uk'],
    ['(portal.example.edu/exam?id=4)', 'https://portal.example.edu/exam?id=4'],
    ['WWW.EXAMPLE.MUSEUM/Tickets', 'https://www.example.museum/Tickets'],
    ['Slides:bit.ly/Ex4mple', 'https://bit.ly/Ex4mple'],
    ['forms.gle/Example1', 'https://forms.gle/Example1'],
    ['请访问example.cn了解', 'https://example.cn'],
    ['www.münchen.example/a', 'https://www.münchen.example/a'],
    ['Join zoom.us/j/0005550001.', 'https://zoom.us/j/0005550001'],
    ['jam.systems/room', 'https://jam.systems/room'],
    ['mira.zm.page', 'https://mira.zm.page'],
  ])('%s', (notes, expectedUrl) => {
    expect(detectUrls(notes)).toEqual([expectedUrl]);
  });

  test.each([
    'Bring a pen, e.g. a blue one, by 9 a.m. or 10.30am, i.e.early.',
    'Upgrade v1.2.3 to 10.0.0.1 for $4.50',
    'We start at ten.It ends at noon.Info follows.',
    'Node.js/React and ASP.NET, see README.md/setup.py',
    'Dr.Smith, St.Mary, Ph.D.',
    'first.co@example.com, a.de+b@example.org, mira.de.vries@example.nl',
    'C:\\Users\\mira\\example.com and /srv/example.com/index',
    '0005550001@zoomcrc.com sip:1.example@m.webex.com',
  ])('%s holds none', notes => {
    expect(detectUrls(notes)).toEqual([]);
  });
});

test.each([
  // eslint-disable-next-line no-script-url
  'javascript:location="https://example.com"',
  'file:///Users/mira/example.com/a.html',
  'file://files.example.com/share',
  'data:text/html,example.com',
  'intent://example.com/a#Intent;S.browser_fallback_url=https://example.com;end',
  'ftp://files.example.com/a',
  'com.example.app://open.example.com',
  'blob:https://example.com/0000',
  'https://',
])('%s gives no link in any field', text => {
  expect(detectLinks({ title: text, url: text, location: text, notes: text })).toEqual([]);
});
