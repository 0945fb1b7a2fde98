// Invented invitations in the layouts of Zoom, Teams behind Safe Links, and Google Meet.

function wrapInSafeLinks(url) {
  const data = '05%7C02%7Cmira%40example.org%7C0a1b2c3d4e5f%7C0%7C0%7C638400000000000000%7CUnknown';
  return `https://eur02.safelinks.protection.outlook.com/?url=${encodeURIComponent(url)}&data=${data}&reserved=0`;
}

const TEAMS_JOIN_URL =
  'https://teams.microsoft.com/l/meetup-join/19%3ameeting_RXhhbXBsZQ%40thread.v2/0?context=%7b%22Tid%22%3a%2200000000-1111-4222-8333-444444444444%22%7d';

const JOIN_BLOCKS = [
  [
    'Mira Okafor is inviting you to a scheduled Zoom meeting.',
    'Join Zoom Meeting https://us02web.zoom.us/j/00055500001?pwd=Qx7exAmpLe1Tk.1',
    'Meeting ID: 000 5550 0001 Passcode: 480213',
    'One tap mobile +12025550143,,00055500001#,,,,*480213# US (Washington DC)',
    'Find your local number: https://us02web.zoom.us/u/kExAmPlE1',
    'Join by SIP 00055500001@zoomcrc.com',
  ],
  [
    '________________________________________________________________________________',
    `Microsoft Teams Need help? ${wrapInSafeLinks('https://aka.ms/JoinTeamsMeeting?omkt=en-GB')}`,
    `Join the meeting now ${wrapInSafeLinks(TEAMS_JOIN_URL)}`,
    'Meeting ID: 000 555 000 012 Passcode: Ex4mP1',
    `For organizers: ${wrapInSafeLinks('https://teams.microsoft.com/meetingOptions/?language=en-GB')}`,
  ],
  [
    '-::~:~::~:~:~:~:~:~:~:~:~:~:~:~:~:~:~:~:~:~:~:~:~::~:~::-',
    'Join with Google Meet: https://meet.google.com/exa-mple-aaa',
    'Or dial: (US) +1 202-555-0171 PIN: 000555022#',
    'More phone numbers: https://tel.meet/exa-mple-aaa?pin=000555022&hs=7',
    'Learn more about Meet at: https://support.google.com/a/users/answer/0000022',
  ],
];

const AGENDA_LINES = [
  index => `${index}. Review of last month's figures, open risks and the decisions that we need.`,
  () => 'Please read the papers beforehand. If you cannot come, send a deputy (e.g. Tomas).',
  () => 'Q&A from 10:30 to 10:45; questions go to mira.okafor@example.org by Friday.',
  () => 'We will also look at hiring, the office move and the plan for version 2.4 of the app.',
  index => `Papers: https://docs.example.org/steering/${index}/edit?tab=agenda&mode=view`,
  () => 'This message is confidential. If it reached you in error, tell the sender and delete it.',
  () => '',
  () => 'Bring budget.xlsx. Lunch is provided, so let us know about allergies in good time.',
  () => 'Actions from the last meeting are carried over unless their owner has closed them.',
  () => 'Finance presents first, then each team has five minutes for its own update.',
];

function formatHtmlLine(line) {
  const content = line
    .replace(/&/g, '&amp;')
    .replace(
      /https:\S+/,
      url => `<a href="${url}" target="_blank">${url.length > 200 ? 'Link' : url}</a>`,
    );
  return `<p class="MsoNormal"><span style="font-size:11.0pt">${content || '&nbsp;'}</span></p>`;
}

/** Returns an agenda and the join block of `variant` (0 to 2), at least `length` characters long. */
export function buildInvitation({ variant, length, isHtml = false }) {
  const formatLine = isHtml ? formatHtmlLine : line => `${line}\r\n`;
  const joinBlock = JOIN_BLOCKS[variant].map(formatLine).join('');
  let agenda = '';
  for (let index = 0; agenda.length + joinBlock.length < length; index += 1) {
    agenda += formatLine(AGENDA_LINES[index % AGENDA_LINES.length](index));
  }
  return agenda + joinBlock;
}
