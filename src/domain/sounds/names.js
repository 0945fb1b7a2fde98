import { MAX_SOUND_NAME_LENGTH } from '../../constants/limits';
import { truncateText } from '../../utils/textTruncation';
import { getFormatFromFileName } from './validation';

export function normalizeSoundName(text) {
  // iOS reports file names in decomposed form, in which an accent counts as a second code point.
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

const isNameUsed = (name, usedNames) =>
  usedNames.some(usedName => usedName.toLowerCase() === name.toLowerCase());

export function getSoundNameError(name, otherNames) {
  const length = Array.from(name).length;
  if (length === 0) {
    return 'nameRequired';
  }
  if (length > MAX_SOUND_NAME_LENGTH) {
    return 'nameTooLong';
  }
  return isNameUsed(name, otherNames) ? 'nameUsed' : null;
}

function appendSuffix(name, suffix) {
  return truncateText(name, MAX_SOUND_NAME_LENGTH - suffix.length).trimEnd() + suffix;
}

/** Derives a valid name from `fileName`, and numbers it when `existingNames` already holds it. */
export function createSoundName({ fileName, fallbackName, existingNames }) {
  const format = getFormatFromFileName(fileName);
  const stem = format ? fileName.slice(0, -format.length - 1) : fileName;
  const baseName = normalizeSoundName(stem ?? '') || fallbackName;

  let name = appendSuffix(baseName, '');
  for (let copyNumber = 2; isNameUsed(name, existingNames); copyNumber += 1) {
    name = appendSuffix(baseName, ` (${copyNumber})`);
  }
  return name;
}
