// An auxiliary link is one that nobody wants to open when the alarm rings: help, dial-in numbers,
// cancellation, legal pages and the links in a signature.
import { CLOSING_WORDS } from '../../constants/invitationWords';
import { isServiceHost, isServiceOrHelpHost } from './conferences';
import { removeWwwPrefix } from './parsing';
import { combinePatterns, joinWords } from './patterns';

// The first three patterns are tested against the host, without 'www.', followed by the path.
const PROVIDER_PAGE =
  /^(?:aka\.ms|g\.co\/(?:calendar|meet)|tel\.meet|go\.microsoft\.com|support\.(?:google|microsoft|office|apple)\.com|microsoft\.com\/.*(?:teams|skype)|(?:dialin|mysettings)\.|collaborationhelp\.cisco\.com|apps\.apple\.com|play\.google\.com\/store|(?:gsuite|workspace)\.google\.com|(?:calendly\.com|calendar\.google\.com(?:\/calendar)?)\/?$)/;
const SOCIAL_PROFILE =
  /^(?:(?:\w+\.)?linkedin\.com\/(?:in|company|school)\/|(?:facebook|twitter|x|instagram|tiktok|vk|weibo|threads)\.(?:com|net)\/[^/]*\/?$|youtube\.com\/(?:@|c\/|user\/|channel\/)[^/]*\/?$|xing\.com\/|bsky\.app\/profile\/)/;
const HELP_SITE = /^(?:help|support)\.(?!.*\/(?:ticket|case|request|issue)s?\b)/;
const AUXILIARY_ADDRESS = combinePatterns([PROVIDER_PAGE, SOCIAL_PROFILE, HELP_SITE]);

const CANCELLATION_PATH =
  /[/=?&](?:cancel(?:l?ations?)?|reschedul(?:e|ings?)|unsubscribe|opt-?out)(?:$|[/?#&=._-])/;
const AUXILIARY_PATH = combinePatterns([
  CANCELLATION_PATH,
  /\/(?:privacy|terms|legal|disclaimer|impressum|datenschutz|help|hilfe|faq|dial-?in\w*)(?:$|[/?#._-])/,
]);
const SERVICE_HELP_PATH = combinePatterns([
  /^\/?$|\/(?:u|skype|test|download|install|static|tel|teleconference|international|meetingoptions|usp|invitations|ics|system-?check|globalcallin)(?:$|[/?#.])/,
  AUXILIARY_PATH,
]);
const SIGNATURE_SERVICE_HOST =
  /^(?:\w+\.){0,2}(?:exclaimer\.net|wisestamp\.com|codetwo\.com|letsignit\.com)$/;

const CLOSING_LINE = new RegExp(
  `^(?:--|${joinWords(CLOSING_WORDS)}(?:[,،，].{0,20}|[.!！])?)$`,
  'i',
);
const SIGNATURE_END = /^(?:p\.?\s?s\b|[-_─=~:.]{10})/i;
const CONTACT_DETAILS = / [|·•] |^(?:[tmep]|tel|phone|mobile?|fax)\.?:? ?\+?[\d(]/i;
const MAX_SIGNATURE_LENGTH = 1200;
// A home page, or a page such as /about or /sam/30min, but not one document or booking.
const GENERAL_PAGE_PATH = /^(?:\/[a-z._-]{0,30}){0,2}(?:\/\d\dmin)?\/?(?:$|\?utm_)/i;

/** True if the address of `target`, which the parsed `link` leads to, shows it to be auxiliary. */
export function isAuxiliaryAddress(link, target) {
  const host = removeWwwPrefix(target.host);
  return (
    AUXILIARY_ADDRESS.test(host + target.path) ||
    (isServiceHost(host) ? SERVICE_HELP_PATH : AUXILIARY_PATH).test(target.path.toLowerCase()) ||
    SIGNATURE_SERVICE_HOST.test(link.host)
  );
}

/** True if the parsed link leads to a call service's own site, help pages or app. */
export function isProviderPage({ host, path }) {
  const site = removeWwwPrefix(host);
  return isServiceOrHelpHost(site) || PROVIDER_PAGE.test(site + path);
}

export function isCancellationUrl(url) {
  return CANCELLATION_PATH.test(url.toLowerCase());
}

export function isGeneralPage({ path }) {
  return GENERAL_PAGE_PATH.test(path);
}

/** True if the position `index` of the plain `text` follows a closing line or contact details. */
export function isInSignature(text, index) {
  const lines = text
    .slice(Math.max(0, index - MAX_SIGNATURE_LENGTH), index)
    .split('\n')
    .map(line => line.trim());
  const signatureLines = lines.slice(lines.findLastIndex(line => SIGNATURE_END.test(line)) + 1);
  return (
    signatureLines.some(line => CLOSING_LINE.test(line)) ||
    (isGeneralLabel(lines.at(-1)) && signatureLines.slice(-3).some(hasContactDetails))
  );
}

function hasContactDetails(line) {
  return CONTACT_DETAILS.test(`${line} `);
}

// "Tickets:" makes a link the subject of the notes, even beside a phone number.
function isGeneralLabel(label) {
  return /(?:^|[|·•])\s*(?:(?:w|web|website):?)?$/i.test(label);
}
