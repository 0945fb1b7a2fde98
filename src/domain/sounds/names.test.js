import { createSoundName, getSoundNameError } from './names';

const createName = (fileName, existingNames = []) =>
  createSoundName({ fileName, existingNames, fallbackName: 'Untitled' });

test.each([
  ['Morning  walk .MP3', 'Morning walk'],
  ['Mr. Smith', 'Mr. Smith'],
  ['Cafe\u0301.wav', 'Caf\u00e9'],
  ['.mp3', 'Untitled'],
  [null, 'Untitled'],
])('the file name %j gives the name %j', (fileName, expectedName) => {
  expect(createName(fileName)).toBe(expectedName);
});

test('a long name is truncated without splitting an emoji', () => {
  expect(createName(`${'🔔'.repeat(70)}.mp3`)).toBe('🔔'.repeat(60));
});

test('a repeated name takes the first free number', () => {
  expect(createName('Bell.mp3', ['Bell', 'Bell (2)'])).toBe('Bell (3)');
});

test('the number of a repeated long name fits in the limit', () => {
  expect(createName(`${'a'.repeat(70)}.mp3`, ['a'.repeat(60)])).toBe(`${'a'.repeat(56)} (2)`);
});

test.each([
  [0, 'nameRequired'],
  [60, null],
  [61, 'nameTooLong'],
])('a name of %i code points gives %s', (length, expectedError) => {
  expect(getSoundNameError('🔔'.repeat(length), [])).toBe(expectedError);
});

test('an imported name is numbered when only its case differs from a used one', () => {
  expect(createName('chime.mp3', ['Chime'])).toBe('chime (2)');
});
