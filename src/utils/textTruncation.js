const SURROGATE = /[\ud800-\udfff]/;

/** Returns the first `maxLength` code points of `text`, so that no surrogate pair is split. */
export function truncateText(text, maxLength) {
  const prefix = text.slice(0, maxLength);
  if (text.length <= maxLength || !SURROGATE.test(prefix)) {
    return prefix;
  }
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('');
}
