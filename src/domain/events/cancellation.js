// Outlook and Google can report a cancellation only by a prefix of the title, in the organiser's language.
const CANCELLATION_PREFIXES = [
  ...['canceled', 'cancelled', 'canceled event', 'cancelled event'],
  ...['abgesagt', 'abgesagter termin', 'termin abgesagt', 'storniert'],
  ...['annulé', 'annulée', 'événement annulé', 'évènement annulé'],
  ...['cancelado', 'cancelada', 'evento cancelado'],
  ...['annullato', 'annullata', 'evento annullato'],
  ...['geannuleerd', 'geannuleerde afspraak'],
  ...['inställt', 'inställd', 'avbokad', 'avlyst', 'aflyst', 'annulleret', 'peruutettu'],
  ...['anulowano', 'anulowane', 'odwołane', 'zrušeno'],
  ...['отменено', 'отменена', 'мероприятие отменено', 'отмененное мероприятие', 'скасовано'],
  ...['iptal edildi', 'iptal edilen etkinlik', 'ləğv edildi', 'ləğv edilib', 'ləğv edilmiş tədbir'],
  ...['تم الإلغاء', 'ملغى', 'ملغي', 'حدث ملغى', 'تم إلغاء الحدث'],
  ...['रद्द', 'रद्द किया गया', 'रद्द किया गया इवेंट'],
  ...['已取消', '已取消的活动', '活动已取消', 'キャンセル済み', 'キャンセル', '취소됨'],
];

const PREFIXES = new Set(CANCELLATION_PREFIXES);
const BEFORE_COLON = /^([^:：]{2,40})[:：]/;

/** True for "Canceled: Design review", and false for "Cancelled flights review". */
export function hasCancellationPrefix(title) {
  const prefix = BEFORE_COLON.exec(title ?? '')?.[1];
  // The Turkish capital İ has no single lower-case code point.
  return prefix !== undefined && PREFIXES.has(prefix.trim().replace('İ', 'i').toLowerCase());
}
