import { CONFERENCE_SERVICES } from '../../constants/conferenceHosts';
import { describeLink } from './description';
import { detectLinks } from './detection';

const JOIN_LINKS = [
  ['Meet', 'https://meet.google.com/abc-defg-hij?authuser=1&hs=122'],
  ['Meet', 'https://meet.google.com/lookup/class7'],
  ['Meet', 'https://stream.meet.google.com/stream/00000000-1111-4222'],
  ['Proton Meet', 'https://meet.proton.me/join/id-EXAMPLE01#pwd-Ex4mpLe'],
  ['Zoom', 'https://zoom.us/j/0005550001'],
  ['Zoom', 'https://example.zoom.com/my/mira.okafor'],
  ['Zoom', 'https://example.zoom.com.cn/s/0005550001'],
  ['Zoom', 'https://uni-example.zoom-x.de/w/0005550001?tk=a_b-'],
  ['Zoom', 'https://app.zoom.us/wc/0005550001/join?fromPWA=1'],
  ['Zoom', 'https://zoom.de/wc/join/0005550001'],
  ['Zoom', 'zoommtg://example.zoom.us/join?action=join&confno=0005550001&pwd=Ex4'],
  ['Zoom', 'zoomus://zoom.us/join?confno=0005550001'],
  ['ZoomGov', 'https://www.zoomgov.com/j/0005550001'],
  ['Reclaim', 'https://reclaim.ai/z/example1'],
  ['Teams', 'https://teams.live.com/meet/9000555000001?p=Ex4mpLe'],
  ['Teams', 'https://teams.microsoft.us/l/meetup-join/19%3ameeting_Ex%40thread.v2/0'],
  [
    'Teams',
    'https://teams.microsoft.com/l/meetup-join/19:meeting_Ex@thread.v2/0?context={"T":"1"}',
  ],
  ['Teams', 'msteams:/l/meetup-join/19%3ameeting_Ex%40thread.v2/0'],
  ['Webex', 'https://example.my.webex.com/example.my/j.php?MTID=m0001'],
  ['Webex', 'https://example.webex.com/meet/mira.okafor'],
  ['Webex', 'https://example.webex.com/join/mira'],
  ['Jitsi', 'https://meet.jit.si/ExampleRoom#config.startWithAudioMuted=true'],
  ['Chime', 'https://app.chime.aws/0005550001'],
  ['RingCentral', 'https://v.ringcentral.com/join/000555001?pw=abc'],
  ['GoTo Meeting', 'https://global.gotomeeting.com/join/000555001'],
  ['GoTo Webinar', 'https://global.gotowebinar.com/join/000555001/000555002'],
  ['8x8', 'https://8x8.vc/example/room'],
  ['Demio', 'https://event.demio.com/join/Example1'],
  ['Join.me', 'https://join.me/000-555-001'],
  ['Whereby', 'https://whereby.com/example-room'],
  ['TeamViewer', 'https://go.teamviewer.com/v15/m00055501'],
  ['VSee', 'https://vsee.com/s/example1'],
  ['VSee', 'https://example.vsee.me/u/clinic'],
  ['VooV', 'https://voovmeeting.com/dm/Example1'],
  ['Lifesize', 'https://call.lifesizecloud.com/0005550'],
  ['Skype', 'https://meet.lync.com/example/mira/EX4MPLE1'],
  ['FaceTime', 'https://facetime.apple.com/join#v=1&p=a+b/c&k=d_'],
  ['FaceTime', 'facetime://mira@example.org'],
  ['Vonage', 'https://meetings.vonage.com/000555001'],
  ['Jam', 'https://jam.systems/example-room'],
  ['Discord', 'https://discord.com/invite/Example1'],
  ['Discord', 'https://discord.gg/Example1'],
  ['Collaborate', 'https://us.bbcollab.com/guest/0a1b2c'],
  ['CoScreen', 'https://join.coscreen.co/example/room'],
  ['Zhumu', 'https://welink.zhumu.com/j/000555001'],
  ['Zhumu', 'https://welink.zhumu.com/wc/join/000555001?wpk=key1'],
  ['Lark', 'https://vc.larksuite.com/j/000555001'],
  ['Feishu', 'https://vc.feishu.cn/j/000555001'],
  ['oVice', 'https://example.ovice.in'],
  ['oVice', 'https://app.ovice.com/ws/example/'],
  ['Luma', 'https://lu.ma/join/g-Example1'],
  ['UserZoom', 'https://go.userzoom.com/participate/example-1'],
  ['Venue', 'https://app.venue.live/app/example/sessions/1'],
  ['Teemyco', 'https://app.teemyco.com/room/Example1/goal/2'],
  ['Demodesk', 'https://demodesk.com/example-1'],
  ['Zoho Cliq', 'https://cliq.zoho.eu/meetings/example-1'],
  ['Slack', 'https://app.slack.com/huddle/T000555/C000555'],
  ['Gather', 'https://app.gather.town/app/Ex1/office?spawnToken=abc'],
  ['Gather', 'https://app.gather.town/app/Ex1/Our%20Office?a=1&meeting=abc'],
  ['Pop', 'https://pop.com/j/000-555-001'],
  ['Chorus', 'https://go.chorus.ai/000555001'],
  ['Gong', 'https://join.gong.io/example/mira'],
  ['Livestorm', 'https://app.livestorm.com/p/0000-1111/live?s=2'],
  ['Tuple', 'https://tuple.app/c/Ex4mp1'],
  ['Pumble', 'https://meet.pumble.com/exa-mple-aaa'],
  ['Suit Conference', 'https://example.conference.istesuit.com/room1'],
  ['Doxy.me', 'https://doxy.me/drexample'],
  ['Cal Video', 'https://app.cal.com/video/Example1'],
  ['zm.page', 'https://mira.zm.page'],
  ['LiveKit', 'https://meet.livekit.io/rooms/exam-ple1'],
  ['LiveKit', 'https://meet2.livekit.io/rooms/exam-ple1'],
  ['Meetecho', 'https://meetings.conf.meetecho.com/ietf000/?session=1'],
  ['StreamYard', 'https://streamyard.com/ex4mple123'],
  ['StreamYard', 'https://www.streamyard.com/guest/ex4mple123'],
  ['Riverside', 'https://riverside.fm/studio/example-1?t=abc'],
  ['Riverside', 'https://riverside.com/studio/example-1'],
];

const OTHER_PAGES = [
  'https://zoom.us',
  'https://zoom.us/download',
  'https://example.zoom.us/u/kExample',
  'https://example.zoom.us/rec/play/Example',
  'https://example.zoom.us/meeting/tExample/ics?icsToken=1',
  'https://example.zoom.us/webinar/register/WN_Example',
  'https://support.zoom.us/s/article',
  'https://teams.microsoft.com/meetingOptions/?organizerId=1',
  'https://teams.microsoft.com/l/channel/19%3aexample/General',
  'https://dialin.teams.microsoft.com/0000-1111?id=1',
  'https://dialin.dod.teams.microsoft.us/meet/1',
  'https://meet.google.com/tel/abc-defg-hij?pin=1',
  'https://meet.google.com/landing',
  'https://example.webex.com/example/globalcallin.php?MTID=m1',
  'https://help.webex.com/join/article',
  'https://global.gotomeeting.com/install/000555001',
  'https://meet.jit.si/static/dialInInfo.html?room=Example',
  'https://8x8.vc/example/static/dialInInfo.html',
  'https://chime.aws/dialinnumbers/',
  'https://app.slack.com/archives/C000555',
  'https://www.ringcentral.com/download.html',
  'https://support.ringcentral.com/article/1',
  'https://v.ringcentral.com/teleconference/',
  'https://whereby.com/',
  'https://help.doxy.me/en/articles/1',
  'https://streamyard.com/download',
  'https://app.gather.town/app/Ex1/office',
  'https://discord.com/download',
  'https://lu.ma/example-party',
  'https://cloud.livekit.io/rooms/1',
  'https://zm.page',
];

const LOOK_ALIKES = [
  'https://zoom.us.example.com/j/0005550001',
  'https://notzoom.us/j/0005550001',
  'https://zoom.us@example.com/j/0005550001',
  'https://zoom.us:443@example.com/j/0005550001',
  'https://example.com/zoom.us/j/0005550001',
  'https://example.com/?next=https://zoom.us/j/0005550001',
  'https://example.com/#meet.google.com/abc-defg-hij',
  'https://example.meet.google.com/abc-defg-hij',
  'https://teams-microsoft.com/meet/0005550001?p=a',
  'https://z\u043e\u043em.us/j/0005550001',
  'zoommtg://example.com/join?confno=0005550001',
];

test.each(JOIN_LINKS)('%s join link %s is detected whole and first', (name, url) => {
  const links = detectLinks({ notes: `Agenda: https://example.org/a\nJoin at ${url}, please.` });

  expect(links[0]).toEqual({ url, kind: 'video', origin: 'notes' });
});

test.each(JOIN_LINKS)('%s labels %s', (name, url) => {
  expect(describeLink(url)).toMatchObject({ kind: 'video', label: name });
});

test('every service in the table has a join link in this file', () => {
  const testedNames = JOIN_LINKS.map(([name]) => name);

  expect(CONFERENCE_SERVICES.filter(({ name }) => !testedNames.includes(name))).toEqual([]);
});

test.each([...OTHER_PAGES, ...LOOK_ALIKES])('%s is a web link', url => {
  expect(detectLinks({ notes: `See ${url}` })).toEqual([{ url, kind: 'web', origin: 'notes' }]);
});
