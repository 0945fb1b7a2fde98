import { normalizeNotes } from '../alarms/validation';
import { describeLink } from '../links/description';
import { parsePlainText, replaceLinks } from '../links/fields';
import { findCallPasscode } from '../links/passcodes';
import { extractWrittenText } from './notes';

// A domain without a path is already short, and stays as it was typed.
const formatHost = ({ url }, linkText) =>
  linkText.includes('/') ? describeLink(url).host : linkText;

function formatNotes(field, hasLink) {
  // Without a link to open, the ids and numbers in the notes are the only way into the call.
  const text = hasLink
    ? extractWrittenText(field, formatHost)
    : replaceLinks(field.text, field.links, formatHost);
  return normalizeNotes(text);
}

/**
 * Returns the `{ location, passcode, notes }` that the alert and the notification show for an
 * alarm. Stored notes can hold a whole invitation, which the user pasted or an earlier version
 * copied. Each link in them is shown by its host.
 */
export function getAlertDetails({ link, notes, location, passcode }) {
  if (notes === null) {
    return { location, passcode, notes };
  }
  const field = parsePlainText(notes);
  const call = link && parsePlainText(link).links.find(({ role }) => role === 'call');
  return {
    location,
    passcode: passcode ?? (call ? findCallPasscode(call, [field]) : null),
    notes: formatNotes(field, link !== null),
  };
}
