/** Returns the `[pattern source, value]` entries of the number words of `vocabulary`. */
export function listNumberEntries({ numbers, otherNumbers = {} }) {
  const countingEntries = (numbers?.split(/\|(?![^(]*\))/) ?? []).map((word, index) => [
    word,
    index + 1,
  ]);
  // In descending order, so that 'fourteen' is tried before 'four'.
  return [...Object.entries(otherNumbers), ...countingEntries.reverse()];
}

/** Returns `[pattern source, toValue(key)]` for each entry of `sourceByKey`. */
export function listKeyedEntries(sourceByKey = {}, toValue = key => key) {
  return Object.entries(sourceByKey).map(([key, source]) => [source, toValue(key)]);
}
