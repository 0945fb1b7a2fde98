/** Equals `text.replaceAll` for literal texts, and is several times as fast on Hermes. */
export function replaceText(text, searchText, replacement) {
  return text.includes(searchText) ? text.split(searchText).join(replacement) : text;
}
