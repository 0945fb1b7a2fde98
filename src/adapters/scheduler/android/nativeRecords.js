// The triggers and presses that Kotlin holds. A record's state is PENDING, RINGING, MISSED or CLOSED.
import { AlarmSystem } from '../../../../modules/alarm-system';
import { getTriggerPayload } from '../../../domain/triggers/payload';

async function readRecords() {
  return (await AlarmSystem.getTriggerRecords()).map(record => JSON.parse(record));
}

export async function listNativeTriggers() {
  return (await readRecords())
    .filter(record => record.state !== 'CLOSED')
    .map(record => ({ ...getTriggerPayload(record), isDelivered: record.state !== 'PENDING' }));
}

async function readPresses() {
  return (await readRecords())
    .filter(record => record.press)
    .map(record => ({ ...record.press, actionId: record.id, trigger: getTriggerPayload(record) }));
}

// `trigger` is JSON inside JSON, which is the format that version 1.0 stored.
async function readStoredActions() {
  return (await AlarmSystem.getStoredActions())
    .map(action => JSON.parse(action))
    .map(action => ({ ...action, trigger: JSON.parse(action.trigger) }));
}

export function storeAction({ kind, trigger, pressedAt, nextTrigger }) {
  const actionId = `${trigger.id}:${kind}`;
  const serializedTrigger = JSON.stringify(getTriggerPayload(trigger));
  const action = { actionId, kind, trigger: serializedTrigger, pressedAt, nextTrigger };
  return AlarmSystem.storeAction(actionId, JSON.stringify(action));
}

export async function getPendingActions() {
  const actionLists = await Promise.all([readPresses(), readStoredActions()]);
  return actionLists.flat().sort((first, second) => first.pressedAt - second.pressedAt);
}
