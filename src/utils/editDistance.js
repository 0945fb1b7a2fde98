/** Returns how many insertions, deletions, substitutions and transpositions turn `source` into `target`. */
export function getEditDistance(source, target) {
  const distances = [Array.from({ length: target.length + 1 }, (_, column) => column)];
  for (let row = 1; row <= source.length; row += 1) {
    distances.push([row]);
    for (let column = 1; column <= target.length; column += 1) {
      const isTransposed =
        source[row - 1] === target[column - 2] && source[row - 2] === target[column - 1];
      distances[row][column] = Math.min(
        distances[row - 1][column] + 1,
        distances[row][column - 1] + 1,
        distances[row - 1][column - 1] + Number(source[row - 1] !== target[column - 1]),
        isTransposed ? distances[row - 2][column - 2] + 1 : Infinity,
      );
    }
  }
  return distances[source.length][target.length];
}
