import { hasCancellationPrefix } from './cancellation';

test.each([
  'Canceled: Design review',
  'CANCELLED: Design review',
  'Canceled event: Design review',
  'Abgesagt: Planung',
  'Annulé : Réunion',
  'İptal edildi: Toplantı',
  'Отменено: Встреча',
  '已取消：周会',
])('"%s" is cancelled', title => {
  expect(hasCancellationPrefix(title)).toBe(true);
});

test.each([
  null,
  'Cancelled flights review',
  'Cancelled flights: review',
  'Re: Canceled: Review',
  '1:1',
])('"%s" is not cancelled', title => {
  expect(hasCancellationPrefix(title)).toBe(false);
});
