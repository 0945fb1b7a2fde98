import { readEntry } from '../../../dev/quickEntry/readEntry';

test.each([
  ['en-GB', 'Rate us from 1 to 10'],
  ['en-GB', 'Arrives between 3 and 5 days'],
  ['en-GB', 'Away between 3 and 6 March'],
  ['de-DE', 'Skala von 1 bis 5'],
  ['fr-FR', 'Notez-nous de 1 à 10'],
  ['ru-RU', 'Оцените нас от 1 до 10'],
  ['ar-SA', 'قيمنا من 1 إلى 10'],
])('in %s, the range of %p names no time', (locale, text) => {
  expect(readEntry(text, { locale })).toMatchObject({ title: text, time: null });
});

test.each([
  ['fr-FR', 'Cours demain de 9 à 11h'],
  ['es-ES', 'Clase mañana de 9 a 11h'],
])('in %s, the end of the range in %p does not replace its unread start', (locale, text) => {
  expect(readEntry(text, { locale }).time).toBeNull();
});

test.each([
  ['en-GB', 'Plumber tomorrow between 1 and 3', '01-12 13:00'],
  ['en-GB', 'Review from 2 to 4:30', '01-11 14:00'],
  ['en-GB', 'Review from 2 to 4 in the afternoon', '01-11 14:00'],
  ['en-GB', 'Review moved from 2 to 4pm tomorrow', '01-12 16:00'],
  ['de-DE', 'Kurs von 9 bis 17 Uhr', '01-12 09:00'],
])('in %s, the numbers of %p are hours and give %s', (locale, text, time) => {
  expect(readEntry(text, { locale }).time).toBe(time);
});
