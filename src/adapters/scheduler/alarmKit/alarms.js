import { AlarmSystem } from '../../../../modules/alarm-system';
import { SNOOZE_MINUTES } from '../../../constants/limits';
import { MINUTE_MS } from '../../../constants/time';
import { getTriggerPayload } from '../../../domain/triggers/payload';
import { i18n } from '../../../localization/i18n';

function buildRequest(trigger) {
  const { link, sound } = trigger;
  // AlarmKit's alert supports one button besides Stop.
  const buttonAction = link ? 'open' : 'snooze';
  return {
    ...getTriggerPayload(trigger),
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

export async function listAlarms() {
  const systemAlarms = await getSystemAlarms(null);
  return systemAlarms.map(({ request, isAlerting }) => ({
    ...getTriggerPayload(request),
    isDelivered: isAlerting,
  }));
}

/**
 * AlarmKit has no update call. An unchanged alarm is left alone, and a changed one is scheduled
 * under a new system id before the old one is cancelled, so that a process death between the two
 * calls leaves an alarm scheduled.
 */
export async function registerAlarm(trigger) {
  const request = buildRequest(trigger);
  const systemAlarms = await getSystemAlarms(trigger.id);
  const currentAlarm = systemAlarms.find(alarm => isSameRequest(request, alarm.request));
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

export async function cancelAlarm(triggerId) {
  const systemAlarms = await getSystemAlarms(triggerId);
  await cancelSystemAlarms(systemAlarms.filter(({ isAlerting }) => !isAlerting));
}

export async function silenceAlarm(triggerId) {
  const systemAlarms = await getSystemAlarms(triggerId);
  await Promise.all(
    systemAlarms
      .filter(({ isAlerting }) => isAlerting)
      .map(({ systemId }) => AlarmSystem.stopSystemAlarm(systemId)),
  );
}

export async function getPendingActions() {
  const actions = JSON.parse(await AlarmSystem.getPendingActions());
  return actions
    .map(({ request, ...action }) => ({ ...action, trigger: getTriggerPayload(request) }))
    .sort((first, second) => first.pressedAt - second.pressedAt);
}
