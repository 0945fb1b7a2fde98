// Reads declarations from the Swift of the AlarmSystem module, which no test can compile.
import { listFiles, readText } from './projectFiles';

const MODULE_DIRECTORY = 'modules/alarm-system/ios';

export const SWIFT_SOURCE = listFiles(MODULE_DIRECTORY, '.swift').map(readText).join('\n');

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(source, pattern) {
  return [...source.matchAll(pattern)].map(match => match[1]);
}

export function getTypeBody(typeName) {
  return SWIFT_SOURCE.match(new RegExp(`(?:struct|enum) ${typeName}\\b[^{]*\\{([^}]*)\\}`))[1];
}

export function getPropertyNames(typeName) {
  return findCaptures(getTypeBody(typeName), /(?:let|var) (\w+):/g).sort();
}
