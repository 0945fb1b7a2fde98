import { readEntry } from '../../../dev/quickEntry/readEntry';

test.each([
  ['en-IN', 'Rs.340 debited on 11-01-27 at 09:48:10'],
  ['en-GB', 'Your parcel was delivered today at 9:14'],
  ['de-DE', 'Ihr Paket wurde um 09:14 zugestellt'],
  ['fr-FR', 'Votre colis a été livré à 9h14'],
  ['es-ES', 'Tu paquete ha sido entregado a las 09:14'],
  ['it-IT', 'Il pacco è stato consegnato alle 09:14'],
  ['ru-RU', 'Заказ доставлен в 09:14'],
  ['zh-CN', '您的快递已于09:14签收'],
  ['ar-SA', 'تم توصيل شحنتك الساعة 09:14'],
  ['tr-TR', "Kargonuz 09:14'te teslim edildi"],
  ['az-AZ', 'Bağlamanız 09:14-də çatdırıldı'],
])('in %s, %p reports a past event and names no time', (locale, text) => {
  expect(readEntry(text, { locale }).time).toBeNull();
});

test.each([
  ['en-GB', 'Your parcel will be delivered at 2pm'],
  ['en-GB', 'Your account will be debited at 2pm'],
  ['en-GB', 'Your parcel was delivered at 9:14, collect it by 2pm'],
  ['de-DE', 'Ihr Paket wird um 14:00 zugestellt'],
  ['ru-RU', 'Заказ будет доставлен в 14:00'],
])('in %s, %p keeps its future time', (locale, text) => {
  expect(readEntry(text, { locale }).time).toBe('01-11 14:00');
});

test.each([
  ['en-US', 'Thanks for your order on Jan 9 at 4:12 PM. Pickup is Jan 13 at 5:30 PM.'],
  ['en-GB', 'Seen 9 Jan 2027 4pm, next visit 13 Jan 2027 5:30pm'],
  ['fr-FR', 'Commande du 9 janvier à 16h12. Retrait le 13 janvier à 17h30'],
])('in %s, the future time of %p ranks above the recent one', (locale, text) => {
  expect(readEntry(text, { locale }).time).toBe('01-13 17:30');
});

test('an end time does not replace a past start', () => {
  expect(readEntry('Review today 9am, ends 11am').time).toBe('01-11 09:00');
});
