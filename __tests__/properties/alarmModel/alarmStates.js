// Predicates on stored alarms. They repeat the app's, so that a fault there cannot hide itself.
export const getFireTime = alarm => Date.parse(alarm.fireAt);

export const isScheduled = alarm => alarm.state === 'scheduled';

export const isSynced = alarm => alarm.source === 'calendarSync';

export const isUnfired = alarm => isScheduled(alarm) && alarm.snoozeCount === 0;

export const isPending = alarm =>
  isUnfired(alarm) || (alarm.state === 'muted' && alarm.snoozeCount === 0);

/** True for a snooze until the start of its event, as Ring at start sets. */
export const isStartSnooze = alarm =>
  isScheduled(alarm) && alarm.snoozeCount > 0 && alarm.fireAt === alarm.sourceStartAt;

export const isEvictable = alarm => isUnfired(alarm) && !alarm.isCustomized;

/** Equal for the alarms and triggers that are one row and ring once. */
export const getRowKey = ({ fireAt, title, link }) =>
  `${new Date(fireAt).toISOString()} ${title} ${link}`;

export const getFiringKey = (alarmId, fireAt) => `${alarmId} ${new Date(fireAt).toISOString()}`;
