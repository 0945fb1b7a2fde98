import { readEntry } from '../../../dev/quickEntry/readEntry';

const expectTime = (locale, text, time) => expect(readEntry(text, { locale }).time).toBe(time);

test.each([
  ['en-GB', 'Work tomorrow 9 to 5 in the evening', '01-12 09:00'],
  ['en-GB', 'Shift tomorrow from 10 to 6 in the morning', '01-12 22:00'],
  ['de-DE', 'Kurs morgen von 10 bis 6 Uhr abends', '01-12 10:00'],
  ['fr-FR', 'Stage demain de 9h à 5h du soir', '01-12 09:00'],
  ['es-ES', 'Técnico mañana entre las 9 y las 2 de la tarde', '01-12 09:00'],
  ['it-IT', 'Corso domani dalle 9 alle 5 del pomeriggio', '01-12 09:00'],
  ['ru-RU', 'Курьер завтра с 9 до 6 вечера', '01-12 09:00'],
  ['ar-EG', 'التوصيل غداً من 10 إلى 2 مساءً', '01-12 10:00'],
  ['zh-CN', '明天9点-下午5点培训', '01-12 09:00'],
  ['tr-TR', 'Kurs yarın saat 9-akşam 5', '01-12 09:00'],
])('in %s, the range of %p starts in the other half of the day, at %s', expectTime);

test.each([
  ['en-GB', 'Class tomorrow from 7 to 9 in the evening', '01-12 19:00'],
  ['en-GB', 'Class tomorrow from 9 to 12 in the morning', '01-12 09:00'],
  ['en-GB', 'Shift tomorrow from 10 to 2 at night', '01-12 22:00'],
  ['ru-RU', 'Курьер завтра между 2 и 5 дня', '01-12 14:00'],
  ['ar-EG', 'التوصيل غداً بين الساعة 2 و 5 مساءً', '01-12 14:00'],
])('in %s, the range of %p starts in the period of its end, at %s', expectTime);

test('the end of a range and its period leave the title', () => {
  expect(readEntry('Plumber tomorrow between 2 and 5 in the afternoon').title).toBe('Plumber');
});

test.each([
  ['it-IT', 'Corriere domani tra le 14 e 15', null],
  ['it-IT', 'Corriere domani tra le ore 9 e 10', null],
  ['it-IT', 'Corriere domani tra le 9 e mezza e le 11', '01-12 09:30'],
  ['es-ES', 'Cena a las 9 y 20 de la noche', null],
])('in %s, minutes and the end of a range are not confused: %p gives %p', expectTime);
