// Reads the Android projects as text, because the tests run without the Android SDK.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { listFiles, readText } from './projectFiles';

export const APP_DIRECTORY = 'android/app/src/main';
export const APP_MANIFEST = `${APP_DIRECTORY}/AndroidManifest.xml`;
export const MODULE_DIRECTORY = 'modules/alarm-system/android/src/main';

export const KOTLIN_PATHS = [APP_DIRECTORY, MODULE_DIRECTORY].flatMap(directory =>
  listFiles(directory, '.kt'),
);

export function readKotlin(fileName) {
  return readText(KOTLIN_PATHS.find(filePath => path.basename(filePath, '.kt') === fileName));
}

/** The string literal that the Kotlin file `fileName` assigns to `name`. Throws if there is none. */
export function readKotlinString(fileName, name) {
  return readKotlin(fileName).match(new RegExp(`${name} = "([^"]+)"`))[1];
}

/** The source path of the class `qualifiedName`, or undefined. */
export function findClassPath(qualifiedName) {
  const suffix = `${path.join(...qualifiedName.split('.'))}.kt`;
  return KOTLIN_PATHS.find(filePath => filePath.endsWith(suffix));
}

/** The attributes of each `tagName` element. Throws if the file is not well-formed. */
export function readElements(filePath, tagName) {
  const errorHandler = (level, message) => {
    throw new Error(`${filePath}: ${level}: ${message}`);
  };
  const document = new DOMParser({ errorHandler }).parseFromString(readText(filePath), 'text/xml');
  return Array.from(document.getElementsByTagName(tagName), element =>
    Object.fromEntries(Array.from(element.attributes, ({ name, value }) => [name, value])),
  );
}

/** Runs the autolinking command that Gradle runs, and returns its result. */
export function runAutolinking(command) {
  const cliPath = 'node_modules/expo/bin/autolinking';
  const options = [command, '--platform', 'android', '--json'];
  return JSON.parse(execFileSync(process.execPath, [cliPath, ...options], { encoding: 'utf8' }));
}
