/** @returns {import('../../src/adapters/contracts').DeviceLocale} */
export function createFakeDeviceLocale({ persistence }) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const readOverrides = () => persistence.read('deviceLocale', {});

  return {
    read: () => ({ timeZone, uses24HourClock: false, languageTag: 'en-US', ...readOverrides() }),
    controls: {
      set: overrides => persistence.write('deviceLocale', { ...readOverrides(), ...overrides }),
    },
  };
}
