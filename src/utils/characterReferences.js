import { decodeHTMLStrict } from 'entities/decode';

const REFERENCE_AFTER_AMPERSAND = /^#?\w{1,32};/;

/** Decodes the HTML character references in `text`. One without a semicolon, as in '&copy=1', stays. */
export function decodeCharacterReferences(text) {
  // The decoder is slow on Hermes, whereas a text repeats a few references among many ampersands.
  const characterByReference = new Map();
  const decodePart = part => {
    const reference = REFERENCE_AFTER_AMPERSAND.exec(part)?.[0];
    if (!reference) {
      return `&${part}`;
    }
    if (!characterByReference.has(reference)) {
      characterByReference.set(reference, decodeHTMLStrict(`&${reference}`));
    }
    return characterByReference.get(reference) + part.slice(reference.length);
  };
  return text.split('&').reduce((result, part) => result + decodePart(part));
}
