// Invented invitations in the layouts of Zoom, Teams behind Safe Links, Google Meet and Webex.

function wrapInSafeLinks(url) {
  const data = '05%7C02%7Cmira%40example.org%7C0a1b2c3d4e5f%7C0%7C0%7C638400000000000000%7CUnknown';
  return `https://eur02.safelinks.protection.outlook.com/?url=${encodeURIComponent(url)}&data=${data}&reserved=0`;
}

const TEAMS_JOIN_URL =
  'https://teams.microsoft.com/l/meetup-join/19%3ameeting_RXhhbXBsZQ%40thread.v2/0?context=%7b%22Tid%22%3a%2200000000-1111-4222-8333-444444444444%22%7d';

const TEAMS_SHORT_URL = 'https://teams.microsoft.com/meet/000555000012?p=Ex4mP1Qx7';
const MEET_URL = 'https://meet.google.com/exa-mple-aaa';
const WEBEX_URL = 'https://acme.webex.com/acme/j.php?MTID=m00000000000000000000000000000027';
const GOOGLE_SEPARATOR = `-::~:~:${':~'.repeat(36)}::~:~::-`;

function buildZoomInvitation(link) {
  const block = `Mira Okafor is inviting you to a scheduled Zoom meeting.

Topic: Quarterly review
Time: This is a recurring meeting Meet anytime

Join Zoom Meeting
${link}

Meeting ID: 000 5550 0001
Passcode: 480213

---

One tap mobile
+12025550143,,00055500001#,,,,*480213# US (Washington DC)
+13125550144,,00055500001#,,,,*480213# US (Chicago)

---

Dial by your location
• +1 202 555 0143 US (Washington DC)
• +44 20 7946 0145 United Kingdom

Find your local number: https://acme.zoom.us/u/kExAmPlE1

---

Join by SIP
• 00055500001@zoomcrc.com

Join by H.323
• 192.0.2.11 (US West)`;
  return { link, block };
}

const TEAMS_BLOCK = `${'_'.repeat(80)}
Microsoft Teams meeting
Join: ${wrapInSafeLinks(TEAMS_SHORT_URL)}
Meeting ID: 000 555 000 012
Passcode: Ex4mP1
${'_'.repeat(32)}
Need help?<${wrapInSafeLinks('https://aka.ms/JoinTeamsMeeting?omkt=en-GB')}> | System reference<${wrapInSafeLinks(TEAMS_JOIN_URL)}>
Dial in by phone
+44 20 7946 0145,,000555013#<tel:+442079460145,,000555013#> United Kingdom, London
Find a local number<${wrapInSafeLinks('https://dialin.teams.microsoft.com/0000-1111?id=000555013')}>
Phone conference ID: 000 555 013#
For organisers: Meeting options<${wrapInSafeLinks('https://teams.microsoft.com/meetingOptions/?language=en-GB')}>
This meeting may be recorded under the company's policy.
${'_'.repeat(80)}`;

const MEET_BLOCK = `${GOOGLE_SEPARATOR}
Join with Google Meet: ${MEET_URL}
Or dial: (GB) +44 20 7946 0145 PIN: 000555022#
More phone numbers: https://tel.meet/exa-mple-aaa?pin=000555022&hs=7

Learn more about Meet at: https://support.google.com/a/users/answer/0000022

Please do not edit this section.
${GOOGLE_SEPARATOR}`;

const WEBEX_BLOCK = `-- Do not delete or change any of the following text. --

When it's time, join your Webex meeting here.

Join meeting<${WEBEX_URL}>

More ways to join:

Join from the meeting link
${WEBEX_URL}

Join by meeting number
Meeting number (access code): 0005 550 0027
Meeting password: Qx7pL2mN4 (79775266 from phones and video systems)

Tap to join from a mobile device (attendees only)
+1-202-555-0143,,00055500027## United States Toll

Join by phone
+1-202-555-0143 United States Toll
Global call-in numbers<https://acme.webex.com/acme/globalcallin.php?MTID=m99>

Join from a video system or application
Dial 00055500027@acme.webex.com
You can also dial 192.0.2.68 and enter your meeting number.

Need help? Go to https://help.webex.com`;

/** The join `link` and the whole generated `block` of each service. */
export const INVITATIONS = {
  zoom: buildZoomInvitation('https://acme.zoom.us/j/00055500001'),
  zoomWithPasscodeInLink: buildZoomInvitation(
    'https://us02web.zoom.us/j/00055500002?pwd=Qx7exAmpLe.1',
  ),
  teams: { link: TEAMS_SHORT_URL, block: TEAMS_BLOCK },
  meet: { link: MEET_URL, block: MEET_BLOCK },
  webex: { link: WEBEX_URL, block: WEBEX_BLOCK },
};

// Shorter blocks, which leave room for an agenda in an invitation of 2 KB.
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
  index =>
    `${index + 1}. Review of last month's figures, open risks and the decisions that we need.`,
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
