import { readEntry } from '../../../dev/quickEntry/readEntry';

test.each([
  ['fr-FR', 'Thé à 16h', 'Thé'],
  ['fr-FR', 'Acheter du thé demain 16h', 'Acheter du thé'],
  ['fr-FR', 'Demain thé 16h', 'thé'],
  ['fr-FR', 'Acheter un dé à 16h', 'Acheter un dé'],
  ['es-ES', 'Hablar con él a las 5', 'Hablar con él'],
  ['tr-TR', 'Ödeme ön 15:00', 'Ödeme ön'],
])('in %s, %p keeps the word that differs from a filler by a diacritic', (locale, text, title) => {
  expect(readEntry(text, { locale })).toMatchObject({ title, hasTime: true });
});

test.each([
  ['de-DE', 'Tisch für morgen 19 Uhr'],
  ['de-DE', 'Tisch FÜR morgen 19 Uhr'],
  ['de-DE', 'Tisch fur morgen 19 Uhr'],
])('in %s, %p loses its filler, with or without the diacritic', (locale, text) => {
  expect(readEntry(text, { locale }).title).toBe('Tisch');
});
