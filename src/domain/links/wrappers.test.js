/* global btoa */
import { detectLinks } from './detection';

const ZOOM = 'https://example.zoom.us/j/0005550001?pwd=Ex4+mpLe.1&from=addon';
const PAGE = 'https://docs.example.org/agenda';

function wrapInSafeLinks(url, host = 'nam12.safelinks.protection.outlook.com') {
  return `https://${host}/?url=${encodeURIComponent(url)}&data=05%7C02&reserved=0`;
}

function wrapInGoogleRedirect(url) {
  return `https://www.google.com/url?q=${encodeURIComponent(url)}&sa=D`;
}

test.each([
  wrapInSafeLinks(ZOOM),
  wrapInSafeLinks(ZOOM, 'usg01.safelinks.protection.office365.us'),
  wrapInGoogleRedirect(ZOOM),
  `https://linkprotect.cudasvc.com/url?a=${encodeURIComponent(ZOOM)}&c=E,1,x`,
  `https://secure-web.cisco.com/1Ex-4/${encodeURIComponent(ZOOM)}`,
  `https://eu-west-1.protection.sophos.com?d=zoom.us&u=${btoa(ZOOM)}&i=a`,
  `https://ddec1-0-en-ctp.trendmicro.com:443/wis/clicktime/v1/query?url=${encodeURIComponent(ZOOM)}`,
  `https://protect.checkpoint.com/v2/___${ZOOM}___.YzJ1OmV4`,
  `https://www.google.co.uk/url?sa=t&url=${encodeURIComponent(ZOOM)}`,
  wrapInGoogleRedirect(wrapInSafeLinks(ZOOM)),
  wrapInSafeLinks(`https://urldefense.com/v3/__${ZOOM}__;!!Ex!sig$`),
  `https://urldefense.proofpoint.com/v1/url?u=${encodeURIComponent(ZOOM)}&k=1`,
  'https://urldefense.proofpoint.com/v2/url?u=https-3A__example.zoom.us_j_0005550001-3Fpwd-3DEx4-2BmpLe.1-26from-3Daddon&d=1',
  `https://urldefense.us/v3/__${ZOOM.replace('+', '*')}__;Kw!!Ex!sig$`,
  `https://urldefense.com/v3/__${ZOOM.replace('4+m', '**B')}__;NCtt!!Ex!sig$`,
  `https://urldefense.com/v3/__${ZOOM.replace('//', '/')}__;!!Ex!sig$`,
  `https://deref-gmx.net/mail/client/Ex4/dereferrer/?redirectUrl=${encodeURIComponent(ZOOM)}`,
  `https://mail.example.org/owa/redir.aspx?C=Ex4&URL=${encodeURIComponent(wrapInSafeLinks(ZOOM))}`,
  `https://vk.com/away.php?to=${encodeURIComponent(ZOOM)}&cc_key=`,
  `https://filter.example.org/?u=${encodeURIComponent(ZOOM)}&e=1&h=2`,
  `https://filter.example.org/analyse?id=1&url=${encodeURIComponent(ZOOM)}`,
])('the join link is taken out of %s', notes => {
  expect(detectLinks({ notes })).toEqual([{ url: ZOOM, kind: 'video', origin: 'notes' }]);
});

test.each([
  ['a web page', wrapInSafeLinks(PAGE)],
  ['a help page on a conference host', wrapInSafeLinks('https://zoom.us/download')],
  ['a forbidden scheme', wrapInGoogleRedirect('data:text/html,a')],
  ['a malformed escape', 'https://www.google.com/url?q=https%3A%2F%2Fzoom.us%2Fj%2F1%2'],
  ['missing substitutions', 'https://urldefense.com/v3/__https://zoom.us/j/1*2__;A!!Ex$'],
  ['a look-alike host', wrapInSafeLinks(ZOOM, 'safelinks.protection.outlook.com.example.com')],
  ['an unlisted host and a web page', wrapInSafeLinks(PAGE, 'filter.example.org')],
  ['two targets', `https://example.org/redirect?a=${encodeURIComponent(ZOOM)}&b=${PAGE}`],
  ['a target in its fragment', `https://example.org/redirect?a=1#&b=${encodeURIComponent(ZOOM)}`],
  ['no redirect path', `https://example.org/add-event?location=${encodeURIComponent(ZOOM)}`],
])('a wrapper with %s stays as it is', (name, url) => {
  expect(detectLinks({ notes: url })).toEqual([{ url, kind: 'web', origin: 'notes' }]);
});

test('an unlisted redirect page stays on a call that is known only by its label', () => {
  const url = `https://example.org/redirect?token=a&to=${encodeURIComponent(PAGE)}`;

  expect(detectLinks({ notes: `Join the call: ${url}` })).toEqual([
    { url, kind: 'video', origin: 'notes' },
  ]);
});

test('a wrapped link and its visible text are one link', () => {
  const links = detectLinks({ notes: `<a href="${wrapInGoogleRedirect(PAGE)}">${PAGE}</a>` });

  expect(links.map(link => link.url)).toEqual([wrapInGoogleRedirect(PAGE)]);
});
