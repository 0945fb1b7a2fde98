import { decodeHTMLStrict } from 'entities/decode';

const REFERENCE_AFTER_AMPERSAND = /^#?\w{1,32};/;
// The decoder is slow on Hermes, and these are nearly all the references that mail programs write.
const CHARACTER_BY_COMMON_REFERENCE = new Map(
  ['amp;', 'nbsp;', 'lt;', 'gt;', 'quot;'].map(name => [name, decodeHTMLStrict(`&${name}`)]),
);

function decodeAfterAmpersand(text) {
  const reference = REFERENCE_AFTER_AMPERSAND.exec(text)?.[0];
  if (!reference) {
    return `&${text}`;
  }
  const character =
    CHARACTER_BY_COMMON_REFERENCE.get(reference) ?? decodeHTMLStrict(`&${reference}`);
  return character + text.slice(reference.length);
}

/** Decodes the HTML character references in `text`. One without a semicolon, as in '&copy=1', stays. */
export function decodeCharacterReferences(text) {
  return text.split('&').reduce((result, part) => result + decodeAfterAmpersand(part));
}
