import { AlarmSystem } from '../../../../modules/alarm-system';
import { SNOOZE_MINUTES } from '../../../constants/limits';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import { isTimedOut } from '../../../domain/alarms/timeout';
import { getTriggerPayload } from '../../../domain/triggers/payload';
import { i18n } from '../../../localization/i18n';
import { getAvailableSince } from '../ios/ledger';

// AlarmKit accepts a time that has passed, and never rings it.
const RING_NOW_DELAY_MS = 2 * SECOND_MS;

/** `ringAt` is null, or the time to ring when `trigger.fireAt` has passed. */
function buildRequest(trigger, ringAt) {
  const { link, sound } = trigger;
  // AlarmKit's alert supports one button besides Stop.
  const buttonAction = link ? 'open' : 'snooze';
  return {
    ...getTriggerPayload(trigger),
    ringAt,
    soundFileName: sound.fileName,
    buttonAction,
    buttonLabel: link ? i18n.t('notification.open') : i18n.t('notification.snooze'),
    snoozeDurationMs: SNOOZE_MINUTES * MINUTE_MS,
  };
}

// Swift's JSON encoder omits a nil property, so `storedRequest` can lack a key of `request`.
function isSameRequest(request, storedRequest) {
  return Object.keys(request).every(key => (request[key] ?? null) === (storedRequest[key] ?? null));
}

/** Returns the system alarms of `triggerId`, or all of them when it is null. */
async function getSystemAlarms(triggerId) {
  return JSON.parse(await AlarmSystem.getSystemAlarms(triggerId));
}

function scheduleSystemAlarm(request) {
  return AlarmSystem.scheduleSystemAlarm(JSON.stringify(request));
}

function cancelSystemAlarms(systemAlarms) {
  return Promise.all(systemAlarms.map(({ systemId }) => AlarmSystem.cancelSystemAlarm(systemId)));
}

/**
 * Returns 'pending' or 'delivered' for an alarm that counts as a trigger, 'stale' for one that
 * finished without ringing or was ended by a reboot, and otherwise 'unknown'.
 */
function getStatus({ state, request }, availableSince) {
  const ringAt = request.ringAt ?? request.fireAt;
  if (state === 'alerting') {
    return 'delivered';
  }
  if (state === 'scheduled') {
    // An alarm of `ringAlarm` counts as delivered during its delay too.
    return request.ringAt && ringAt >= availableSince ? 'delivered' : 'pending';
  }
  // An absent alarm can still exist while it is being scheduled, or while permission is denied.
  if (ringAt > Date.now() || availableSince === Infinity) {
    return 'unknown';
  }
  // A swipe can end an alarm without running an intent. Only its request then remains.
  return ringAt >= availableSince ? 'delivered' : 'stale';
}

/** Like `getSystemAlarms`, with the `status` of each alarm. */
async function getAlarmsWithStatus(triggerId) {
  const permission = await AlarmSystem.getAlarmPermission();
  const availableSince = await getAvailableSince('alarmKitPermission', permission);
  const systemAlarms = await getSystemAlarms(triggerId);
  return systemAlarms.map(alarm => ({ ...alarm, status: getStatus(alarm, availableSince) }));
}

const filterByStatus = (alarms, status) => alarms.filter(alarm => alarm.status === status);

/** Delivered triggers come last. */
export async function listAlarms() {
  const alarms = await getAlarmsWithStatus(null);
  await cancelSystemAlarms(filterByStatus(alarms, 'stale'));
  return [...filterByStatus(alarms, 'pending'), ...filterByStatus(alarms, 'delivered')].map(
    ({ request, status }) => ({
      ...getTriggerPayload(request),
      isDelivered: status === 'delivered',
    }),
  );
}

/**
 * AlarmKit has no update call. An unchanged alarm is left alone, and a changed one is scheduled
 * under a new system id before the old one is cancelled, so that a process death between the two
 * calls leaves an alarm scheduled.
 */
async function replaceSystemAlarms(systemAlarms, request) {
  const currentAlarm = systemAlarms.find(
    alarm => alarm.state !== 'absent' && isSameRequest(request, alarm.request),
  );
  const outdatedAlarms = systemAlarms.filter(alarm => alarm !== currentAlarm);

  try {
    if (!currentAlarm) {
      await scheduleSystemAlarm(request);
    }
  } catch (error) {
    if (error.code !== 'LIMIT_REACHED' || outdatedAlarms.length === 0) {
      throw error;
    }
    // At the system limit, the replacement needs the slot of the outdated alarm.
    await cancelSystemAlarms(outdatedAlarms);
    await scheduleSystemAlarm(request);
    return;
  }
  await cancelSystemAlarms(outdatedAlarms);
}

export async function registerAlarm(trigger) {
  await replaceSystemAlarms(await getSystemAlarms(trigger.id), buildRequest(trigger, null));
}

/** If `ringAt` passes before AlarmKit accepts the alarm, tries again with twice `delayMs`. */
async function ringAfterDelay(trigger, systemAlarms, delayMs) {
  const ringAt = Date.now() + delayMs;
  await replaceSystemAlarms(systemAlarms, buildRequest(trigger, ringAt));
  if (Date.now() < ringAt) {
    return;
  }
  const currentAlarms = await getSystemAlarms(trigger.id);
  const hasNotRung = currentAlarms.some(({ state }) => state === 'scheduled');
  if (hasNotRung && !isTimedOut(trigger.fireAt, Date.now())) {
    await ringAfterDelay(trigger, currentAlarms, 2 * delayMs);
  }
}

export async function ringAlarm(trigger) {
  const alarms = await getAlarmsWithStatus(trigger.id);
  if (filterByStatus(alarms, 'delivered').length === 0) {
    await ringAfterDelay(trigger, alarms, RING_NOW_DELAY_MS);
  }
}

export async function cancelAlarm(triggerId) {
  const alarms = await getAlarmsWithStatus(triggerId);
  await cancelSystemAlarms(alarms.filter(({ status }) => status !== 'delivered'));
}

export async function silenceAlarm(triggerId) {
  const alarms = filterByStatus(await getAlarmsWithStatus(triggerId), 'delivered');
  await Promise.all(
    alarms.map(({ state, systemId }) =>
      state === 'alerting'
        ? AlarmSystem.stopSystemAlarm(systemId)
        : AlarmSystem.cancelSystemAlarm(systemId),
    ),
  );
}
