const KEY_PREFIX = 'onTheDot.';
const FLUSH_DELAY_MS = 500;

// A sync writes one large value hundreds of times, so writes reach localStorage in batches.
const pendingValuesByKey = new Map();

function flushWrites() {
  pendingValuesByKey.forEach((value, key) =>
    localStorage.setItem(KEY_PREFIX + key, JSON.stringify(value)),
  );
  pendingValuesByKey.clear();
}

window.addEventListener('pagehide', flushWrites);

export const browserPersistence = {
  read(key, defaultValue) {
    if (pendingValuesByKey.has(key)) {
      return pendingValuesByKey.get(key);
    }
    const text = localStorage.getItem(KEY_PREFIX + key);
    return text === null ? defaultValue : JSON.parse(text);
  },
  write(key, value) {
    if (pendingValuesByKey.size === 0) {
      setTimeout(flushWrites, FLUSH_DELAY_MS);
    }
    pendingValuesByKey.set(key, value);
  },
  clear() {
    pendingValuesByKey.clear();
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .forEach(key => localStorage.removeItem(key));
  },
};
