const KEY_PREFIX = 'onTheDot.';

export const browserPersistence = {
  read(key, defaultValue) {
    const text = localStorage.getItem(KEY_PREFIX + key);
    return text === null ? defaultValue : JSON.parse(text);
  },
  write(key, value) {
    localStorage.setItem(KEY_PREFIX + key, JSON.stringify(value));
  },
  clear() {
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .forEach(key => localStorage.removeItem(key));
  },
};
