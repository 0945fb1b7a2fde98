import { INVITATIONS } from '../../../dev/sampleData/invitations';
import { EMPTY_CONTENT } from '../alarms/content';
import { getAlertDetails } from './alertDetails';
import { extractSourceContent } from './content';

const ZOOM = 'https://zoom.us/j/0005550001';
const PAGE = 'https://docs.example.org/d/17';
const FENCE = '_'.repeat(80);

const extractNotes = notes => extractSourceContent({ notes }).notes;

test.each([
  [`Hello\nJoin: ${ZOOM}\nBring a pen`, 'Hello\nBring a pen'],
  [`Hello\nJoin Zoom Meeting\n${ZOOM}`, 'Hello'],
  [`Hello\rJoin Zoom Meeting\r${ZOOM}`, 'Hello'],
  [`<b>Hello</b>\rJoin Zoom Meeting\r${ZOOM}`, 'Hello'],
  [`Hello\n${PAGE}`, 'Hello'],
  [`Read the agenda<${PAGE}> first`, 'Read the agenda first'],
  ['One\n----------\nTwo [cid:image001.png@01DA]', 'One\nTwo'],
  ['Haircut\nNeed to make changes?\nCancel: https://calendly.com/cancellations/a', 'Haircut'],
  [`${ZOOM}\nID: 000 555 0001\nSam's mobile: +44 20 7946 0145`, "Sam's mobile: +44 20 7946 0145"],
  [
    `Hoi\n${FENCE}\nMicrosoft Teams-vergadering\nNu deelnemen<https://teams.microsoft.com/meet/1>\nVergadering-id: 000 555 000 012\n${FENCE}`,
    'Hoi',
  ],
  [
    `带上报表\n\n李明邀请您参加预先安排的 Zoom 会议。\n\n主题：周会\n加入 Zoom 会议\n${ZOOM}\n\n会议号：000 555 0001\n密码：4802`,
    '带上报表',
  ],
])('%j becomes %j', (notes, expectedNotes) => {
  expect(extractNotes(notes)).toBe(expectedNotes);
});

test.each([
  `We'll be on ${ZOOM}. Please be on time.`,
  `Breakout A: ${ZOOM}`,
  `Slides: ${PAGE}`,
  'Accept the terms by Friday: https://example.org/terms',
  'Review new terms: https://example.org/terms',
  'Cancel gym: https://gym.example.org/account',
  'Cancel gym:\nhttps://gym.example.org/cancel',
  `Ask Sam to join the call: ${ZOOM}`,
  'Try this fix https://support.apple.com/102650',
  `Read this first:\n${PAGE}`,
  'Order ID: 000555000012\nPIN: 4802\n+44 20 7946 0145',
  'Zoom meeting\nID: 000 555 0001\nPasscode: 4802',
])('%j is kept whole', notes => {
  expect(extractNotes(notes)).toBe(notes);
});

test.each([
  "If I'm late call me\n07700 900123",
  "Sam's mobile: 202 555 0134",
  'Case number: 123456789',
  'Door code: 4821#',
  'Restart 192.0.2.12 before we start',
  'Cancel gym: https://gym.example.org/cancel',
  'Cancel gym:\nhttps://gym.example.org/cancel',
  'Review new terms: https://example.org/terms',
])('%j below a join link is kept', text => {
  expect(extractNotes(`${ZOOM}\n${text}`)).toBe(text);
});

describe.each([
  'Prepare Zoom budget',
  'We meet online this term. Get Zoom from https://zoom.us/download first.',
  'Ask Sam to join the call',
  'Invite Sam to the meeting',
  'Попроси Олега подключиться',
  '提醒李明加入会议',
])('%j', text => {
  test('is kept above a join link', () => {
    expect(extractNotes(`${text}\n${ZOOM}`)).toBe(text);
  });

  test('is kept above a generated block', () => {
    expect(extractNotes(`${text}\n${ZOOM}\nMeeting ID: 000 555 0001`)).toBe(text);
  });
});

test("a person's question above a legal page is kept", () => {
  expect(extractNotes('Did you sign it?\nhttps://example.org/terms')).toBe('Did you sign it?');
});

test("a service's help link with a label in an unlisted language is removed", () => {
  expect(extractNotes(`Hei\n${ZOOM}\nID: 000 555 0001\nEtsi numerosi: https://zoom.us/u/a`)).toBe(
    'Hei',
  );
});

test('a meeting id with a label in an unlisted language is removed', () => {
  expect(extractNotes(`Hei\n${ZOOM}\nKokoustunnus: 000 555 0001`)).toBe('Hei');
});

test("a person's text between long separators is kept", () => {
  const notes = `${FENCE}\nBudget first, then hiring.\nJoin: ${ZOOM}\nBring a pen.\n${FENCE}`;

  expect(extractNotes(notes)).toBe('Budget first, then hiring.\nBring a pen.');
});

describe('the details on the alert', () => {
  const getDetails = content => getAlertDetails({ ...EMPTY_CONTENT, ...content });

  test('a pasted invitation gives its message and its passcode', () => {
    const { link, block } = INVITATIONS.zoom;

    expect(getDetails({ link, notes: `Bring a pen\n${block}` })).toEqual({
      location: null,
      passcode: '480213',
      notes: 'Bring a pen',
    });
  });

  test('a block that was stored without its links and its end is removed', () => {
    const notes = `Bring a pen\n${FENCE}\nMicrosoft Teams Need help?\nJoin the meeting now\nMeeting ID: 000 555 000 012\nPasscode: Ex4mP1`;

    expect(getDetails({ link: INVITATIONS.teams.link, notes }).notes).toBe('Bring a pen');
  });

  test('an address is shown by its host', () => {
    expect(getDetails({ link: ZOOM, notes: `Slides: ${PAGE}, page 2` }).notes).toBe(
      'Slides: docs.example.org, page 2',
    );
  });

  test('an alarm without a link keeps the ids in its notes', () => {
    expect(getDetails({ link: null, notes: `${ZOOM}\nID: 000 555 0001` }).notes).toBe(
      'zoom.us\nID: 000 555 0001',
    );
  });

  test('typed markup stays text', () => {
    const notes = 'Use <b> &amp; <br>';

    expect(getDetails({ link: ZOOM, notes }).notes).toBe(notes);
  });
});
