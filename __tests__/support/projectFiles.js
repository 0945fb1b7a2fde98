// Paths are relative to the project's root, which is Jest's working directory.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const readText = filePath => readFileSync(filePath, 'utf8');

export function listFiles(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter(fileName => fileName.endsWith(extension))
    .map(fileName => path.join(directory, fileName));
}
