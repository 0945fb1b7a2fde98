const CHECK_IDS_BY_PLATFORM = {
  android: ['fullScreen', 'alarmVolume', 'batteryRestriction', 'hibernation'],
  ios: [],
  iosLegacy: ['notificationSound'],
};

/** @returns {import('../../src/adapters/contracts').AlarmReadiness} */
export function createFakeAlarmReadiness({ platform, persistence }) {
  const readResults = () => persistence.read('alarmReadiness', {});
  const isCheckOk = id => readResults()[id] ?? true;
  const hasSystemAlarms = platform !== 'iosLegacy';

  return {
    capabilities: { ringsInSilentMode: hasSystemAlarms, showsFullScreen: hasSystemAlarms },
    getChecks: async () => CHECK_IDS_BY_PLATFORM[platform].map(id => ({ id, isOk: isCheckOk(id) })),
    async openSettings() {},
    controls: {
      isCheckOk,
      setCheck: (id, isOk) => persistence.write('alarmReadiness', { ...readResults(), [id]: isOk }),
    },
  };
}
