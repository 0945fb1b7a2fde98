/** Returns the first `maxLength` code points of `text`, so that no surrogate pair is split. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('');
}
