// Unicode normalization does not decompose these characters, or changes their length.
const REPLACEMENTS = {
  ı: 'i',
  ə: 'e',
  ł: 'l',
  ø: 'o',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ة: 'ه',
  ى: 'ي',
  '’': "'",
  '‘': "'",
  '\u2010': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '،': ',',
  '؟': '?',
  '٫': '.',
  '¼': '¼',
  '½': '½',
  '¾': '¾',
};
const foldedCharacters = new Map(Object.entries(REPLACEMENTS));

function foldCharacter(character) {
  if (!foldedCharacters.has(character)) {
    const [base] = character.toLowerCase().normalize('NFKD');
    foldedCharacters.set(character, REPLACEMENTS[base] ?? base.toLowerCase()[0]);
  }
  return foldedCharacters.get(character);
}

/** Replaces each non-ASCII character with its lower-case base character. Keeps every index. */
export function foldNonAscii(text) {
  return text.replace(/[\u0080-\u2fff\u3000\uff01-\uff5e]/g, foldCharacter);
}

/** Replaces Arabic-Indic, Persian and full-width digits, which start at a multiple of 16, with 0 to 9. */
export function foldDigits(text) {
  return text.replace(
    /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g,
    digit => digit.charCodeAt(0) % 16,
  );
}

/** Returns `text` in lower case and without diacritics. Keeps every index. */
export function foldText(text) {
  return foldNonAscii(text).replace(/[A-Z]+/g, letters => letters.toLowerCase());
}

/** Returns the form in which place names are compared: 'St. Pölten' and 'Saint Polten' are equal. */
export function toSearchKey(text) {
  return foldText(text.normalize('NFC'))
    .replace(/[\u0300-\u036f\u064b-\u0652'ʻʼ`.]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/æ/g, 'ae')
    .replace(/[\s_/,;|()-]+/g, ' ')
    .replace(/\b(?:saint|sankt) /g, 'st ')
    .trim();
}
