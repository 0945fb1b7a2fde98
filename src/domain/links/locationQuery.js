// Invitations fill the location field with text such as "Microsoft Teams Meeting", which names
// no place. A part of the field is such a placeholder when it has a placeholder word and either
// refers to a link or has only filler words and numbers besides, so "Zoom Café" remains a place.
import { foldCase } from './patterns';

function createWordSet(words) {
  return new Set(words.split(/\s+/));
}

const PLACEHOLDER_WORDS = createWordSet(`zoom zoomgov teams meet hangout hangouts webex skype
  facetime whereby jitsi chime discord slack huddle gotomeeting gotowebinar goto ringcentral whatsapp
  voov online virtual virtually remote remotely video videocall videoconference teleconference
  webinar phone telephone call telehealth livestream tbd tba tbc confirmed determined announced n/a
  none description below above web person hybrid ligne línea virtuell videokonferenz visioconférence
  videollamada visio videochiamata videoconferencia videoconferenza videosprechstunde telefon telefonisch
  telefonat téléphone teléfono telefono distanciel remoto webinaire bigbluebutton bbb nextcloud
  livestorm dialpad demio streamyard clickmeeting pexip lifesize kmeet vidéo vídeo téléconsultation
  videoberatung videotermin virtuale webcast вебинар видеовстреча удалённо удаленно بعد 远程 直播
  signal zoho calendly telemost телемост онлайн дистанционно видеозвонок видеоконференция телефон
  çevrimiçi çevrim uzaktan onlayn الإنترنت أونلاين افتراضي 在线 线上会议 视频会议 飞书 钉钉 オンライン 线上 線上 腾讯会议 온라인
  anruf rückruf telefonkonferenz telefontermin téléphonique telefónica telefónico telefonata telefonica
  telefonico телефону телефонный созвон telefonla telefonda هاتف الهاتف هاتفية هاتفي هاتفيا 电话 电话会议 电话沟通`);
const FILLER_WORDS = createWordSet(`microsoft ms google cisco amazon apple meeting meetings
  conference event session class appointment visit room personal only for business via on by over in
  at the a an or and to be will see follow sent provided notes id passcode
  password code pin join dial besprechung réunion reunión reunião riunione vergadering möte møde
  møte talk server waiting attendee konferenz raum per à distance par llamada a da конференция встреча собрание iclası
  consultation consulta appel entretien chiamata colloquio al разговор görüşmesi araması ile zəngi
  danışığı ilə مكالمة اتصال عن
  звонок по яндекс içi cal toplantı toplantısı görüş عبر اجتماع kokous spotkanie de di do en 会議 会议 會議 모임`);
const LINK_REFERENCE_WORDS =
  createWordSet(`link links url details instructions invite invitation lien
  enlace beschreibung ссылка bağlantı رابط`);
// Outlook translates the words around the name. With a comma, the text can also hold an address.
const SERVICE_NAME_WITHOUT_ADDRESS = /^[^,]*(?:microsoft\steams|google\smeet\b)[^,]*$/i;

// What is left at the ends of a part when a link is taken out, as in 'Room 4 or …'.
const DANGLING_TEXT =
  /^[\s,)]+|(?:[\s,:(/&–-]|\s(?:or|and|oder|und|ou|et|o|y|или|и|veya|via)(?=\s))+$/g;
const PART_SEPARATOR = /[;|\n]| \/ /;
const WORD_SEPARATOR = /(?:[\s,.:()[\]#!?+\-–—]|(?<!\bn)\/)+/;
const PHONE_NUMBER = /^(?=(?:\D*\d){7})\+?[\d\s()-]+(?:,,[\d,#*]+)?$/;
const ADDRESS_OF_OTHER_KIND =
  /^(?:\S+@\S+|[a-z][\w+.:-]*:\/\S*|(?:javascript|data|tel|intent|integrations):\S.*)$/i;
const NO_LETTER_OR_DIGIT = /^[^a-z\d\u00c0-\u1fff\u2e80-\ud7ff]*$/i;

function isPlaceholder(part) {
  const words = foldCase(part).split(WORD_SEPARATOR);
  const otherWords = words.filter(word => !PLACEHOLDER_WORDS.has(word));
  return (
    otherWords.length < words.length &&
    (otherWords.some(word => LINK_REFERENCE_WORDS.has(word)) ||
      otherWords.every(word => FILLER_WORDS.has(word) || /^\d*$/.test(word)))
  );
}

function isPlace(part) {
  return !(
    SERVICE_NAME_WITHOUT_ADDRESS.test(part) ||
    isPlaceholder(part) ||
    NO_LETTER_OR_DIGIT.test(part) ||
    PHONE_NUMBER.test(part) ||
    ADDRESS_OF_OTHER_KIND.test(part)
  );
}

// Longer text is no address, and the limit bounds the cost of the patterns above.
const MAX_LOCATION_LENGTH = 1000;

/** Returns the text to search a map for, or null when `location` names no place. */
export function getLocationQuery(location) {
  const text = location.trim().slice(0, MAX_LOCATION_LENGTH);
  if (ADDRESS_OF_OTHER_KIND.test(text)) {
    return null;
  }
  const parts = text.split(PART_SEPARATOR).map(part => part.replace(DANGLING_TEXT, ''));
  const places = parts.filter(isPlace);
  const isOneLinePlace = places.length === parts.length && !text.includes('\n');
  return (isOneLinePlace ? text : places.join(', ')) || null;
}
