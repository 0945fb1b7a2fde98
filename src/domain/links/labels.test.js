import { extractSourceContent } from '../events/content';

const URL = 'https://talk.example.org/r/7f3k';
const ROOM_SEARCH = 'https://www.google.com/maps/search/?api=1&query=Room%204';

const getLinkBesideRoom = notes => extractSourceContent({ location: 'Room 4', notes }).link;

test.each([
  `Join the call: ${URL}`,
  `Join here\n${URL}`,
  `Please read the agenda. Meeting link: ${URL}`,
  `<a href="${URL}">Enter the waiting room</a>`,
  `Click <a href="${URL}">here</a> to join the webinar.`,
  `<a href="${URL}"><img alt="Join meeting" src="button.png"></a>`,
  `[Join the session](${URL})`,
  `An der Besprechung teilnehmen<${URL}>`,
  `Zugangslink zur Videosprechstunde: ${URL}`,
  `Rejoindre la réunion : ${URL}`,
  `Enlace de la videollamada: ${URL}`,
  `Partecipa alla riunione: ${URL}`,
  `Ссылка на встречу: ${URL}`,
  `Toplantıya katılmak için: ${URL}`,
  `TOPLANTIYA KATIL<${URL}>`,
  `İclas linki: ${URL}`,
  `Görüşə qoşulun: ${URL}`,
  `للانضمام إلى الاجتماع: ${URL}`,
  `رابط الحضور عن بعد:\n${URL}`,
  `Attend remotely: ${URL}`,
  `入会链接：${URL}`,
  `Zum Meeting: ${URL}`,
  `Enlace de acceso: ${URL}`,
  `Ссылка для входа: ${URL}`,
  `رابط الحضور: ${URL}`,
  `Listen to the live webcast: ${URL}`,
  `Join the call five minutes early: ${URL}`,
  `Rejoignez la consultation vidéo 10 minutes avant : ${URL}`,
  `Observers and moderator join here → ${URL}`,
  `Those who cannot travel can connect here: ${URL}`,
  `Wer nicht vor Ort sein kann, kann hier teilnehmen: ${URL}`,
  `Si vous ne pouvez pas venir, rejoignez-nous ici : ${URL}`,
  `Si no puedes venir, conéctate aquí: ${URL}`,
  `Chi non può venire può collegarsi qui: ${URL}`,
  `Кто из дома, может подключиться тут: ${URL}`,
  `Ofiste olmayanlar şu bağlantıdan katılabilir: ${URL}`,
  `Gələ bilməyən həmkarlar buradan qoşula bilər: ${URL}`,
  `من لا يستطيع القدوم يمكنه الانضمام من هنا: ${URL}`,
  `Live webcast: ${URL}`,
  `Live-Übertragung: ${URL}`,
  `Diffusion en direct : ${URL}`,
  `Трансляция: ${URL}`,
  `直播： ${URL}`,
  `Wer nicht kommen kann, schaltet sich hier dazu: ${URL}`,
  `Falls Sie verhindert sind, wählen Sie sich bitte hier ein: ${URL}`,
  `Those who are out of town can connect at ${URL}`,
  `Alle anderen Kollegen können teilnehmen unter ${URL}`,
  `Les collègues de Lyon peuvent se connecter sur ${URL}`,
  `Los que estén fuera pueden conectarse en ${URL}`,
  `Chi è fuori sede può collegarsi su ${URL}`,
  `Коллеги из других городов могут подключиться через ${URL}`,
  `يمكن للزملاء خارج المكتب الانضمام عبر ${URL}`,
  `Your personal access link: ${URL}`,
  `Ihr persönlicher Zugangslink: ${URL}`,
  `Voici votre lien de connexion personnel : ${URL}`,
  `Su enlace personal de acceso: ${URL}`,
  `Ecco il tuo link personale di accesso: ${URL}`,
  `Ваша персональная ссылка для входа: ${URL}`,
  `Size özel giriş bağlantısı: ${URL}`,
  `Sizin şəxsi giriş linki: ${URL}`,
  `للحضور عبر الرابط التالي: ${URL}`,
  `您的专属参加链接： ${URL}`,
  `Zugang über folgenden Link: ${URL}`,
  `Accède par le lien suivant : ${URL}`,
  `Acceda en el siguiente enlace: ${URL}`,
  `Accedi tramite il seguente link: ${URL}`,
  `Вход по ссылке ниже: ${URL}`,
  `Aşağıdaki bağlantı ile giriş: ${URL}`,
  `Aşağıdakı keçid ilə daxil olun: ${URL}`,
  `Созвонимся тут: ${URL}`,
  `Webinar here: ${URL}`,
  `Chiamata qui: ${URL}`,
  `Join the Slack huddle: ${URL}`,
  `Join the WhatsApp call: ${URL}`,
])('%j is the call', notes => {
  expect(getLinkBesideRoom(notes)).toBe(URL);
});

test.each([
  `Agenda: ${URL}`,
  `Recording of the last call: ${URL}`,
  `Fill in the form before you join the meeting: ${URL}`,
  `Join our mailing list: ${URL}`,
  `Join the waiting list: ${URL}`,
  `Rejoindre la liste d'attente : ${URL}`,
  `Access link for the payroll portal: ${URL}`,
  `Link zum Termin: ${URL}`,
  `Link to the meeting minutes: ${URL}`,
  `Fill in the form 10 minutes before you join the call: ${URL}`,
  'Join the club: https://runners.example.org/join',
  'You can cancel at any time: https://attendee.gotowebinar.com/cancel/1/2',
  `Trouble joining the call? Get help: ${URL}`,
  `Link zur Aufzeichnung der Besprechung: ${URL}`,
  `会议议程链接：${URL}`,
  'Join the webinar: https://example.zoom.us/webinar/register/WN_1',
  'See you there.\n\nBest regards,\nMira\nMy room: https://example.zoom.us/my/mira',
  `Click here to join our running club on Saturdays: ${URL}`,
  `Hier können Sie unserem Förderverein beitreten: ${URL}`,
  `Conéctate al portal de nóminas: ${URL}`,
  `Last week's webinar: ${URL}`,
  `Call for papers: ${URL}`,
  `We meet in the lobby: ${URL}`,
  `Join our Slack: ${URL}`,
  `Unserem Discord beitreten: ${URL}`,
  `Rejoignez notre Slack : ${URL}`,
  `Únete a nuestro WhatsApp: ${URL}`,
  `Unisciti al nostro Telegram: ${URL}`,
  `Присоединяйтесь к нам в Телеграме: ${URL}`,
  `Telegram kanalımıza katılın: ${URL}`,
  `WhatsApp qrupuna qoşulun: ${URL}`,
  `انضم إلينا على واتساب: ${URL}`,
  `加入微信群： ${URL}`,
  `You are welcome to join our running club at ${URL}`,
  `Your personal link to the payroll portal: ${URL}`,
  `Встречаемся тут: ${URL}`,
  `Join by phone +44-20-7946-0000\n${URL}`,
  `Per Telefon teilnehmen: +49 30 0000 0000\n${URL}`,
])('%j is no call', notes => {
  expect(getLinkBesideRoom(notes)).toBe(ROOM_SEARCH);
});

test.each([
  `Unsubscribe: ${URL}`,
  `Termin absagen: ${URL}`,
  'https://support.example.org/articles/17',
  'https://zoom.us/download',
  'https://meetings.dialpad.com/international',
  'Invitation from Google Calendar: https://calendar.google.com/calendar/',
  'https://www.linkedin.com/in/mira',
  'Kind regards\nMira Okafor\nwww.example.org',
  'Mira Okafor | Acme | https://example.org',
  'Mira\nT: +44 20 7946 0145\nhttps://example.org',
])('%j gives no link', notes => {
  expect(extractSourceContent({ notes })).toMatchObject({ link: null, links: [] });
});

test.each([
  [{ notes: `Help Sam with the slides: ${URL}` }, URL],
  [{ notes: `Thanks,\nMira\n\n${URL}` }, URL],
  [{ notes: 'https://support.example.org/tickets/17' }, 'https://support.example.org/tickets/17'],
  [{ url: 'https://support.example.org/articles/17' }, 'https://support.example.org/articles/17'],
])('%j keeps its link', (source, expectedLink) => {
  expect(extractSourceContent(source).link).toBe(expectedLink);
});

test.each(['url', 'notes'])('a cancellation link in the %s is a choice but no default', origin => {
  const url = 'https://example.org/bookings/17/cancel?token=a';

  expect(extractSourceContent({ [origin]: url })).toMatchObject({ link: null, links: [{ url }] });
});

test.each([
  ['Яндекс Телемост', 'https://telemost.yandex.ru/j/00055500010001'],
  ['Зум', 'https://zoom.us/j/0005550001'],
  ['عبر تيمز', 'https://teams.microsoft.com/meet/0005550001'],
  ['腾讯会议', 'https://meeting.tencent.com/dm/a1b2c3'],
])('the location %j names the service of %s', (location, url) => {
  const notes = `https://meet.google.com/abc-defg-hij\n${url}`;
  expect(extractSourceContent({ location, notes }).link).toBe(url);
});
