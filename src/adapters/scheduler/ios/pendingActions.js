// The presses that the AlarmSystem module stores, with AlarmKit and without it.
import { AlarmSystem } from '../../../../modules/alarm-system';
import { getTriggerPayload } from '../../../domain/triggers/payload';

export async function getPendingActions() {
  const actions = JSON.parse(await AlarmSystem.getPendingActions());
  return actions
    .map(({ request, ...action }) => ({ ...action, trigger: getTriggerPayload(request) }))
    .sort((first, second) => first.pressedAt - second.pressedAt);
}

/** A repeated press has the same action id, and so replaces the stored one. */
export function storeAction({ kind, trigger, pressedAt, nextTrigger }) {
  const actionId = `${trigger.id}-${kind}`;
  return AlarmSystem.storeAction(
    JSON.stringify({ actionId, kind, pressedAt, request: getTriggerPayload(trigger), nextTrigger }),
  );
}

export function acknowledgeActions(actionIds) {
  return AlarmSystem.acknowledgeActions(actionIds);
}
