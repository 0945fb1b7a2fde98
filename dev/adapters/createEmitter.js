export function createEmitter() {
  const listeners = new Set();
  return {
    hasListeners: () => listeners.size > 0,
    /** Resolves when the promises of all listeners have resolved. */
    emit: event => Promise.all([...listeners].map(listener => listener(event))),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
