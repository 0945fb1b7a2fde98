/** Returns one entry for each trigger id in `triggerLists`. Of two with one id, the later wins. */
export function mergeTriggerLists(...triggerLists) {
  return [...new Map(triggerLists.flat().map(trigger => [trigger.id, trigger])).values()];
}
