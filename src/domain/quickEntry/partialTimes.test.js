import { readEntry } from '../../../dev/quickEntry/readEntry';

const expectNoTime = (locale, text) =>
  expect(readEntry(text, { locale })).toMatchObject({ title: text, time: null });

describe('a partly read time gives no time', () => {
  test.each([
    ['en-GB', 'Leave at 10 to 3'],
    ['en-GB', 'Leave tomorrow 10 to 3'],
    ['en-GB', 'Leave at 20 to 6pm'],
    ['en-GB', 'Leave at 10 to midnight'],
    ['es-MX', 'Salir a las diez para las 9'],
  ])('in %s, %p is minutes to the hour or a range', expectNoTime);

  test.each([
    ['en-GB', 'Leave at 7 past 3pm'],
    ['en-GB', 'Leave at 10 before 3'],
    ['de-DE', 'Zug 10 vor 3 Uhr'],
    ['de-DE', 'Zug um 7 vor 15 Uhr'],
    ['de-DE', 'Zug um zehn vor halb drei'],
    ['es-MX', 'Pastilla veinte para las 9'],
    ['it-IT', 'Treno un quarto alle 9'],
    ['ru-RU', 'Поезд без пяти минут 8 вечера'],
  ])('in %s, %p has unread minutes before the hour', expectNoTime);

  test.each([
    ['en-GB', 'Leave at three twenty pm'],
    ['en-GB', 'Leave at seven thirty-five'],
    ['en-GB', 'Leave tomorrow at 3 20 with Sam'],
    ['de-DE', 'Zug um drei Uhr fünfundzwanzig'],
    ['fr-FR', 'Train à midi dix'],
    ['fr-FR', 'Train à 3 heures trois quarts'],
    ['es-ES', 'Tren a las 9 y treinta y cinco'],
    ['it-IT', 'Treno alle 9,30'],
    ['ru-RU', 'Поезд завтра в 20 минут девятого'],
    ['zh-CN', '三点过五分开会'],
    ['ar-SA', 'النادي الساعة 7 ونص إلا خمسة'],
    ['tr-TR', "Tren saat 3'ü yirmi beş geçe"],
    ['az-AZ', 'Qatar saat 3-ə on dəqiqə işləmiş'],
  ])('in %s, %p has unread minutes after the hour', expectNoTime);

  test.each([
    ['en-GB', 'Oven in an hour twenty'],
    ['en-GB', 'Oven twenty two minutes from now'],
    ['en-GB', 'Oven 2-3 hours from now'],
    ['en-GB', 'Oven three quarters of an hour from now'],
    ['de-DE', 'Ofen in einer Stunde und 10'],
    ['fr-FR', 'Four dans une heure moins le quart'],
    ['es-ES', 'Horno en una hora y 10'],
    ['it-IT', "Forno tra un'ora e dieci"],
    ['ru-RU', 'Чай через час с половиной'],
    ['zh-CN', '一百二十分钟后关火'],
    ['ar-SA', 'دواء بعد ساعة إلا ربع'],
    ['tr-TR', 'Çay yirmi beş dakika sonra'],
    ['az-AZ', 'Çay on iki saat sonra'],
  ])('in %s, %p has an unread part of the delay', expectNoTime);

  test('a replaced time is dropped when its replacement is unread', () => {
    expect(readEntry('Dentist moved from 3pm to 4').time).toBeNull();
  });
});

test.each([
  ['en-GB', 'Leave at ten to 3', '01-11 14:50'],
  ['en-GB', 'Work tomorrow from 10 to 3', '01-12 10:00'],
  ['en-GB', 'Work tomorrow 9 to 5', '01-12 09:00'],
  ['en-GB', 'Work tomorrow 10 to 11am', '01-12 10:00'],
  ['en-GB', 'Plumber tomorrow between 3 and 4', '01-12 15:00'],
  ['en-GB', 'Pills at 8, 2 tablets', '01-11 20:00'],
  ['en-GB', 'Episode 3 20 minutes from now', '01-11 10:25'],
  ['de-DE', 'Morgen 15 Uhr zwei Pakete', '01-12 15:00'],
  ['fr-FR', 'Cours demain 14h 16h', '01-12 14:00'],
  ['it-IT', 'Pizza per 4 alle 9', '01-11 21:00'],
])('in %s, the other number of %p leaves its time at %s', (locale, text, time) => {
  expect(readEntry(text, { locale }).time).toBe(time);
});
