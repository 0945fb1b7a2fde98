// `hosts`: a leading '*.' covers the host and its subdomains; every host covers its 'www.' form.
// `joinPath`: tested against the path, query and fragment. The matched text identifies the
// meeting, so it must stop before a passcode. Without `joinPath`, any path is a join path.
// `roomPath`: the join paths of personal rooms and community invitations.
// `hasGlobalIds`: a meeting has the same id on every host of the service.
// `hostPrefix`: text that the host must start with.

const ZOOM_HOSTS = ['us', 'com', 'com.cn', 'de'].flatMap(suffix => [
  `*.zoom.${suffix}`,
  `*.zoom-x.${suffix}`,
]);
const TEAMS_JOIN_PATH =
  /^\/(?:(?:_#\/|v2\/[^#]*#\/)?l\/meetup-join\/[^/?#]+|meet\/\d+|convene\/\w+\?[^&#]+|dl\/launcher\/.*meetup-join.*)/;
const ZOHO_HOSTS = ['com', 'eu', 'in', 'com.au', 'com.cn', 'jp'].flatMap(suffix => [
  `meeting.zoho.${suffix}`,
  `meet.zoho.${suffix}`,
]);
const ANY_PATH = /^/;
const PATH_OF_ONE_SEGMENT = /^\/[\w-]+(?=\/?(?:$|[?#]))/;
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
    joinPath: /^\/(?:j|w|s|my|wc(?:\/join)?|ej)\/[^/?#]+/,
    roomPath: /^\/my\//,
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
    name: 'Teams',
    hosts: ['events.teams.microsoft.com', 'events.gcc.teams.microsoft.com'],
    joinPath: /^\/event\/[^/?#]+(?=\/?(?:$|[?#]))/,
  },
  {
    name: 'Webex',
    hosts: ['*.webex.com'],
    joinPath:
      /^\/(?:(?:[^/?#]+\/){0,2}[egjk]\d?\.php\?(?:[^#]*&)?MTID=\w+|(?:meet|join)\/[^/?#]+|(?:wbxmjs\/joinservice|webappng)\/sites\/[^/?#]+\/meeting\/(?:download|info)\/\w+)/i,
    roomPath: /^\/(?:meet|join)\//,
  },
  { name: 'Jitsi', hosts: ['meet.jit.si'] },
  { name: 'Chime', hosts: ['*.chime.aws'], joinPath: /^\/\d+\b/ },
  { name: 'RingCentral', hosts: ['*.ringcentral.com'] },
  {
    name: 'GoTo Meeting',
    hosts: ['*.gotomeeting.com'],
    joinPath: /^\/(?:join\/)?\d[\d-]*\b/,
  },
  { name: 'GoTo Meeting', hosts: ['meet.goto.com', 'gotomeet.me'], roomPath: /^\/[a-z]/i },
  { name: 'GoTo Meeting', hosts: ['app.goto.com'], joinPath: /^\/meeting\/[^/?#]+/ },
  { name: 'GoTo Webinar', hosts: ['*.gotowebinar.com'] },
  { name: '8x8', hosts: ['8x8.vc'] },
  { name: 'Demio', hosts: ['event.demio.com'] },
  { name: 'Join.me', hosts: ['join.me'] },
  { name: 'Whereby', hosts: ['*.whereby.com'] },
  { name: 'TeamViewer', hosts: ['go.teamviewer.com'] },
  { name: 'VSee', hosts: ['vsee.com', '*.vsee.me'] },
  { name: 'VooV', hosts: ['voovmeeting.com', 'meeting.tencent.com'] },
  { name: 'Lifesize', hosts: ['call.lifesizecloud.com'] },
  { name: 'Skype', hosts: ['meet.lync.com', 'join.skype.com'] },
  { name: 'FaceTime', hosts: ['facetime.apple.com'], joinPath: /^\/join\/?#.+/ },
  { name: 'Vonage', hosts: ['meetings.vonage.com'], joinPath: /^\/\d{9}\b/ },
  { name: 'Jam', hosts: ['jam.systems'] },
  {
    name: 'Discord',
    hosts: ['discord.com'],
    joinPath: /^\/(?:channels\/[^/?#]+|invite)\/[^/?#]+/,
    roomPath: /^\/invite\//,
  },
  { name: 'Discord', hosts: ['discord.gg'], roomPath: ANY_PATH },
  { name: 'Collaborate', hosts: ['*.bbcollab.com'] },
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
  {
    name: 'Livestorm',
    hosts: ['app.livestorm.com', 'app.livestorm.co'],
    joinPath: /^\/(?:p\/[^/?#]+|[^/?#]+\/[^/?#]+\/live\b)/,
  },
  { name: 'Tuple', hosts: ['tuple.app'], joinPath: /^\/c\/[^/?#]+/ },
  { name: 'Pumble', hosts: ['meet.pumble.com'], joinPath: /^\/[a-z-]+(?=$|[/?#])/i },
  { name: 'Suit Conference', hosts: ['*.conference.istesuit.com'] },
  { name: 'Doxy.me', hosts: ['*.doxy.me'] },
  { name: 'Cal Video', hosts: ['app.cal.com'], joinPath: /^\/video\/[^/?#]+/ },
  { name: 'zm.page', hosts: ['*.zm.page'], roomPath: ANY_PATH },
  { name: 'LiveKit', hosts: ['*.livekit.io'], hostPrefix: 'meet', joinPath: /^\/rooms\/[^/?#]+/ },
  { name: 'Meetecho', hosts: ['meetings.conf.meetecho.com'] },
  {
    name: 'StreamYard',
    hosts: ['streamyard.com'],
    joinPath: /^\/(?:guest\/)?[a-z\d]{8,13}(?=\/?(?:$|[?#]))/i,
  },
  { name: 'Riverside', hosts: ['riverside.com', 'riverside.fm'], joinPath: /^\/studio\/[^/?#]+/ },
  { name: 'Calendly', hosts: ['calendly.com'], joinPath: /^\/events\/[\w-]+\/\w+/ },
  { name: 'WhatsApp', hosts: ['call.whatsapp.com'], joinPath: /^\/(?:video|voice)\/[^/?#]+/ },
  { name: 'Signal', hosts: ['signal.link'], joinPath: /^\/call\/?#.+/ },
  {
    name: 'Zoho Meeting',
    hosts: ZOHO_HOSTS,
    joinPath: /^\/(?:(?:meeting\/)?join\?(?:[^#]*&)?key=\w+|[\w-]{8,}(?=$|[?#]))/,
  },
  {
    name: 'Telemost',
    hosts: ['telemost.yandex.ru', 'telemost.yandex.com', 'telemost.360.yandex.ru'],
    joinPath: NUMERIC_JOIN_PATH,
  },
  { name: 'VK Calls', hosts: ['vk.com', 'vk.ru'], joinPath: /^\/call\/join\/[^/?#]+/ },
  { name: 'Kontur Talk', hosts: ['*.ktalk.ru'] },
  { name: 'DingTalk', hosts: ['meeting.dingtalk.com'], joinPath: /^\/j\/[^/?#]+/ },
  { name: 'kMeet', hosts: ['kmeet.infomaniak.com'] },
  { name: 'Adobe Connect', hosts: ['*.adobeconnect.com'], joinPath: PATH_OF_ONE_SEGMENT },
  { name: 'Dialpad', hosts: ['meetings.dialpad.com'] },
];

// Servers that run on an organization's own host. `host` is tested where `joinPath` alone is too
// common to identify the product.
export const SELF_HOSTED_SERVERS = [
  {
    name: 'Jitsi',
    host: /^(?:jitsi|meet|visio|webconf)[\d-]*\.[^.]+\./,
    joinPath: /^\/[\w%-]+(?=\/?(?:$|[?#]))/,
  },
  {
    name: 'Skype',
    host: /^(?:meet|join|lync|skype)\./,
    joinPath: /^(?:\/[\w.-]+){1,2}\/[A-Z\d]{8}\b/,
  },
  {
    name: 'Nextcloud',
    joinPath: /^(?:\/nextcloud)?(?:\/index\.php)?\/call\/[a-z\d]{8,10}(?=$|[?#])/,
  },
  {
    name: 'BigBlueButton BBB',
    joinPath:
      /^\/(?:(?:b|rooms)\/\w{3}(?:-\w{3}){2,3}\b|bigbluebutton\/api\/join\?.+|mod\/bigbluebuttonbn\/view\.php\?id=\d+)/,
  },
  {
    name: 'Pexip',
    joinPath: /^\/webapp\d?\/(?:(?:m|conference)\/[^/?#]+|.*[?&]conference=[^&#]+)/,
  },
  {
    name: 'Cisco Meeting Server',
    joinPath: /^\/(?:invited\.sf\?.+|meeting\/\d+(?=\?secret=))/,
  },
  // Any other product: both the subdomain and the path name a call.
  {
    name: '',
    host: /^(?:call|meet(?:ing)?|video|vc)s?\.[^.]+\./,
    joinPath: /^\/(?:rooms?|join|j)\/(?:#\/)?[^/?#]+/,
  },
  // A portal's video module: two consecutive path segments name a call.
  {
    name: '',
    joinPath:
      /^(?:\/[\w-]+)?\/(?:video-?(?:call|chat|conference|konferenz)|visio|webconf)\/(?:room|join)\/[^/?#]+/,
  },
];

// Subdomains and first path segments of a service's pages that are not meetings.
export const NON_JOIN_SUBDOMAIN = /^(?:help|support|dialin|downloads?|docs|status|blog)\./;
export const NON_JOIN_PATH =
  /^\/(?:help|support|downloads?|install|apps|dial-?in\w*|teleconference|international|rec|recordings?|information|pricing|privacy|terms|legal|playback|cancel|unsubscribe|(?:[^/?#]+\/)?(?:static|regist(?:er|ration)))(?:$|[/?#.])/i;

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
