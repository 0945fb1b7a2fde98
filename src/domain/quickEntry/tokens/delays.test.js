import { readEntry } from '../../../../dev/quickEntry/readEntry';

test.each([
  ['en-GB', 'Watch 28 Days Later'],
  ['en-GB', 'Watch "Gone in 60 Seconds"'],
  ['de-DE', '„In 80 Tagen um die Welt“ lesen'],
  ['ru-RU', 'Фильм «Через 28 дней»'],
  ['tr-TR', '28 Gün Sonra izle'],
  ['zh-CN', '看《28天后》'],
])('in %s, the delay in the name of %p is no time', (locale, text) => {
  expect(readEntry(text, { locale })).toMatchObject({ title: text, time: null });
});

test.each(['Call Mum In 20 Minutes', 'Oven 20 mins later', 'Call "Bob" in 20 minutes about "Q4"'])(
  'the delay of %p is in no name',
  text => {
    expect(readEntry(text).time).toBe('01-11 10:25');
  },
);

test.each([
  ['en-GB', 'check dryer 20 min', 'check dryer'],
  ['de-DE', 'Nudeln 20 Minuten', 'Nudeln'],
  ['fr-FR', 'riz 20 min', 'riz'],
  ['es-ES', 'horno 20 minutos', 'horno'],
  ['it-IT', 'forno 20 minuti', 'forno'],
  ['ru-RU', 'духовка 20 минут', 'духовка'],
  ['tr-TR', 'makarna 20 dk', 'makarna'],
  ['az-AZ', 'çay 20 dəqiqə', 'çay'],
  ['ar-EG', 'الفرن 20 دقيقة', 'الفرن'],
  ['zh-CN', '烤箱20分钟', '烤箱'],
])('in %s, %p is a timer', (locale, text, title) => {
  expect(readEntry(text, { locale })).toMatchObject({ title, time: '01-11 10:25' });
});

test.each([
  ['en-GB', 'yoga 30 min', null],
  ['en-GB', 'clean oven 30 min', null],
  ['en-GB', 'parking 3 days', null],
  ['fr-FR', 'pizza 19h30', '01-11 19:30'],
])('in %s, %p is no timer and gives %p', (locale, text, time) => {
  expect(readEntry(text, { locale }).time).toBe(time);
});
