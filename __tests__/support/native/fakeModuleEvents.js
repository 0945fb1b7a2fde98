// The event emitter of an Expo module.

export function createFakeModuleEvents() {
  const subscriptions = new Set();
  return {
    addListener(eventName, listener) {
      const subscription = { eventName, listener };
      subscriptions.add(subscription);
      return { remove: () => subscriptions.delete(subscription) };
    },
    sendEvent(eventName) {
      [...subscriptions]
        .filter(subscription => subscription.eventName === eventName)
        .forEach(({ listener }) => listener({}));
    },
    removeListeners: () => subscriptions.clear(),
  };
}
