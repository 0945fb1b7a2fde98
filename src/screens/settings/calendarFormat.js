import { HOUR_MS, MINUTE_MS } from '../../constants/time';
import { i18n } from '../../localization/i18n';

const MINUTES_PER_HOUR = HOUR_MS / MINUTE_MS;

export const formatCalendarTitle = calendar => calendar.title || i18n.t('sync.calendar.untitled');

/** `ringOffset` is in minutes from the event's start, and is zero or negative. */
export function formatLeadTime(ringOffset) {
  if (ringOffset === 0) {
    return i18n.t('sync.ringFor.atStart');
  }
  return ringOffset % MINUTES_PER_HOUR === 0
    ? i18n.t('sync.ringFor.hours', { count: -ringOffset / MINUTES_PER_HOUR })
    : i18n.t('common.span.minutes', { count: -ringOffset });
}

/** Returns, for example, 'Calls, 1 min before'. */
export function formatRingChoice({ ringFor, ringOffset }) {
  if (ringFor === 'alerts') {
    return i18n.t('sync.ringFor.alerts.title');
  }
  return ringOffset === 0
    ? i18n.t(`sync.ringFor.${ringFor}.atStart`)
    : i18n.t(`sync.ringFor.${ringFor}.before`, { span: formatLeadTime(ringOffset) });
}
