import { DAY_MS, MINUTE_MS, SECOND_MS } from './time';

// Text limits count code points.
export const MAX_TITLE_LENGTH = 120;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_SOUND_NAME_LENGTH = 60;

export const MIN_LEAD_TIME_MS = MINUTE_MS;
export const MAX_YEARS_AHEAD = 5;
export const MAX_SCHEDULED_ALARMS = 200;
export const CALENDAR_WINDOW_DAYS = 60;

export const SNOOZE_MINUTES = 5;
export const ALERT_TIMEOUT_MS = 10 * MINUTE_MS;
export const EARLY_DELIVERY_TOLERANCE_MS = MINUTE_MS;
export const SCHEDULER_RETRY_DELAY_MS = 15 * SECOND_MS;
export const RETENTION_MS = 30 * DAY_MS;
export const TEST_ALARM_DELAY_MS = 10 * SECOND_MS;
export const OPEN_LINK_TIMEOUT_MS = 2 * MINUTE_MS;

export const MAX_SOUND_BYTES = 10 * 1024 * 1024;
export const MAX_SOUND_DURATION_SEC = 30;
