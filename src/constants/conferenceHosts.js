// `hosts`: a leading '*.' covers the host and its subdomains; every host covers its 'www.' form.
// `joinPath`: tested against the path, query and fragment. The matched text identifies the
// meeting, so it must stop before a passcode. Without `joinPath`, any path is a join path.
// `hasGlobalIds`: a meeting has the same id on every host of the service.
// `hostPrefix`: text that the host must start with.

const ZOOM_HOSTS = ['us', 'com', 'com.cn', 'de'].flatMap(suffix => [
  `*.zoom.${suffix}`,
  `*.zoom-x.${suffix}`,
]);
const TEAMS_JOIN_PATH = /^\/(?:l\/meetup-join\/[^/?#]+|meet\/\d+)/;
const NUMERIC_JOIN_PATH = /^\/j\/\d+/;

export const CONFERENCE_SERVICES = [
  {
    name: 'Meet',
    hosts: ['meet.google.com'],
    joinPath: /^\/(?:[a-z]{3}-[a-z]{4}-[a-z]{3}\b|lookup\/[^/?#]+)/i,
  },
  { name: 'Meet', hosts: ['stream.meet.google.com'], joinPath: /^\/stream\/[^/?#]+/ },
  { name: 'Proton Meet', hosts: ['meet.proton.me'], joinPath: /^\/join\/[^/?#]+/ },
  {
    name: 'Zoom',
    hosts: ZOOM_HOSTS,
    joinPath: /^\/(?:j|w|s|my|wc(?:\/join)?)\/[^/?#]+/,
    hasGlobalIds: true,
  },
  { name: 'ZoomGov', hosts: ['*.zoomgov.com'], joinPath: /^\/j\/[^/?#]+/, hasGlobalIds: true },
  { name: 'Reclaim', hosts: ['reclaim.ai'], joinPath: /^\/z\/[^?#]+/ },
  {
    name: 'Teams',
    hosts: [
      'teams.microsoft.com',
      'teams.live.com',
      'teams.cloud.microsoft',
      '*.teams.microsoft.us',
    ],
    joinPath: TEAMS_JOIN_PATH,
    hasGlobalIds: true,
  },
  {
    name: 'Webex',
    hosts: ['*.webex.com'],
    joinPath: /^\/(?:(?:[^/?#]+\/)?j\.php\?(?:[^#]*&)?MTID=\w+|(?:meet|join)\/[^/?#]+)/i,
  },
  { name: 'Jitsi', hosts: ['meet.jit.si'] },
  { name: 'Chime', hosts: ['*.chime.aws'], joinPath: /^\/\d+\b/ },
  { name: 'RingCentral', hosts: ['*.ringcentral.com'] },
  {
    name: 'GoTo Meeting',
    hosts: ['*.gotomeeting.com', 'meet.goto.com'],
    joinPath: /^\/(?:join\/)?\d[\d-]*\b/,
  },
  { name: 'GoTo Webinar', hosts: ['*.gotowebinar.com'] },
  { name: '8x8', hosts: ['8x8.vc'] },
  { name: 'Demio', hosts: ['event.demio.com'] },
  { name: 'Join.me', hosts: ['join.me'] },
  { name: 'Whereby', hosts: ['*.whereby.com'] },
  { name: 'TeamViewer', hosts: ['go.teamviewer.com'] },
  { name: 'VSee', hosts: ['vsee.com', '*.vsee.me'] },
  { name: 'VooV', hosts: ['voovmeeting.com', 'meeting.tencent.com'] },
  { name: 'Lifesize', hosts: ['call.lifesizecloud.com'] },
  { name: 'Skype', hosts: ['meet.lync.com'] },
  { name: 'FaceTime', hosts: ['facetime.apple.com'], joinPath: /^\/join\/?#.+/ },
  { name: 'Vonage', hosts: ['meetings.vonage.com'], joinPath: /^\/\d{9}\b/ },
  { name: 'Jam', hosts: ['jam.systems'] },
  {
    name: 'Discord',
    hosts: ['discord.com'],
    joinPath: /^\/(?:channels\/[^/?#]+|invite)\/[^/?#]+/,
  },
  { name: 'Discord', hosts: ['discord.gg'] },
  { name: 'Collaborate', hosts: ['us.bbcollab.com'] },
  { name: 'CoScreen', hosts: ['join.coscreen.co'] },
  { name: 'Zhumu', hosts: ['welink.zhumu.com'], joinPath: /^\/(?:j|wc\/join)\/\d+/ },
  { name: 'Lark', hosts: ['vc.larksuite.com'], joinPath: NUMERIC_JOIN_PATH },
  { name: 'Feishu', hosts: ['vc.feishu.cn'], joinPath: NUMERIC_JOIN_PATH },
  { name: 'oVice', hosts: ['*.ovice.in', '*.ovice.com'] },
  { name: 'Luma', hosts: ['lu.ma'], joinPath: /^\/join\/[^/?#]+/ },
  { name: 'UserZoom', hosts: ['go.userzoom.com'], joinPath: /^\/participate\/[^/?#]+/ },
  { name: 'Venue', hosts: ['app.venue.live'], joinPath: /^\/app\/[^?#]+/ },
  { name: 'Teemyco', hosts: ['app.teemyco.com'], joinPath: /^\/room\/[^?#]+/ },
  { name: 'Demodesk', hosts: ['demodesk.com'] },
  { name: 'Zoho Cliq', hosts: ['cliq.zoho.eu'], joinPath: /^\/meetings\/[^/?#]+/ },
  { name: 'Slack', hosts: ['app.slack.com'], joinPath: /^\/huddle\/[^/?#]+\/[^/?#]+/ },
  {
    name: 'Gather',
    hosts: ['app.gather.town'],
    joinPath: /^\/app\/[^/?#]+\/[^?#]+\?(?:[^#]*&)?(?:spawnToken|meeting)=[^&#]+/,
  },
  { name: 'Pop', hosts: ['pop.com'], joinPath: /^\/j\/[\d-]+/ },
  { name: 'Chorus', hosts: ['go.chorus.ai'] },
  { name: 'Gong', hosts: ['*.join.gong.io'] },
  { name: 'Livestorm', hosts: ['app.livestorm.com'], joinPath: /^\/p\/[^/?#]+/ },
  { name: 'Tuple', hosts: ['tuple.app'], joinPath: /^\/c\/[^/?#]+/ },
  { name: 'Pumble', hosts: ['meet.pumble.com'], joinPath: /^\/[a-z-]+(?=$|[/?#])/i },
  { name: 'Suit Conference', hosts: ['*.conference.istesuit.com'] },
  { name: 'Doxy.me', hosts: ['*.doxy.me'] },
  { name: 'Cal Video', hosts: ['app.cal.com'], joinPath: /^\/video\/[^/?#]+/ },
  { name: 'zm.page', hosts: ['*.zm.page'] },
  { name: 'LiveKit', hosts: ['*.livekit.io'], hostPrefix: 'meet', joinPath: /^\/rooms\/[^/?#]+/ },
  { name: 'Meetecho', hosts: ['meetings.conf.meetecho.com'] },
  {
    name: 'StreamYard',
    hosts: ['streamyard.com'],
    joinPath: /^\/(?:guest\/)?[a-z\d]{8,13}(?=\/?(?:$|[?#]))/i,
  },
  { name: 'Riverside', hosts: ['riverside.com', 'riverside.fm'], joinPath: /^\/studio\/[^/?#]+/ },
];

// Subdomains and first path segments that never lead into a meeting, whatever the service.
export const NON_JOIN_SUBDOMAIN = /^(?:help|support|dialin|downloads?|docs|status|blog)\./;
export const NON_JOIN_PATH =
  /^\/(?:help|support|downloads?|install|apps|dial-?in\w*|teleconference|rec|recordings?|information|pricing|privacy|terms|legal|(?:[^/?#]+\/)?static)(?:$|[/?#.])/i;

const ZOOM_APP = { name: 'Zoom', joinPath: /^\/join\?(?:[^#]*confno=\d+|.+)/, hosts: ZOOM_HOSTS };

// The only schemes besides http and https that the app stores or opens.
export const MEETING_APP_BY_SCHEME = new Map([
  ['zoommtg', ZOOM_APP],
  ['zoomus', ZOOM_APP],
  ['msteams', { name: 'Teams', joinPath: TEAMS_JOIN_PATH }],
  ['wbx', { name: 'Webex' }],
  ['webex', { name: 'Webex' }],
  ['webexteams', { name: 'Webex' }],
  ['gmeet', { name: 'Meet' }],
  ['facetime', { name: 'FaceTime' }],
  ['facetime-audio', { name: 'FaceTime' }],
  ['skype', { name: 'Skype' }],
  ['gotomeeting', { name: 'GoTo Meeting' }],
  ['jitsi-meet', { name: 'Jitsi' }],
  ['chime', { name: 'Chime' }],
  ['wemeet', { name: 'VooV' }],
]);
