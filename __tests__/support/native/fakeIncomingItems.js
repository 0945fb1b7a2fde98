// The AlarmSystem module's queue of shared text and URLs, which is the same on both platforms.

/** `sendEvent(eventName)` sends a module event. Returns `{ takeIncomingItems, receiveItem }`. */
export function createFakeIncomingItems(sendEvent) {
  const queuedItems = [];
  return {
    takeIncomingItems: async () => queuedItems.splice(0),
    receiveItem(item) {
      queuedItems.push(item);
      sendEvent('onIncomingItem');
    },
  };
}
