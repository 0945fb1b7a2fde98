const CHECK_IDS_BY_PLATFORM = {
  android: ['fullScreen', 'alarmVolume', 'doNotDisturb', 'batteryRestriction', 'hibernation'],
  ios: [],
  iosLegacy: ['notificationSound'],
};

/** @returns {import('../../src/adapters/contracts').AlarmReadiness} */
export function createFakeAlarmReadiness({ platform, persistence }) {
  const readResults = () => persistence.read('alarmReadiness', {});
  const isCheckOk = id => readResults()[id] ?? true;
  const hasSystemAlarms = platform !== 'iosLegacy';
  const setCheck = (id, isOk) =>
    persistence.write('alarmReadiness', { ...readResults(), [id]: isOk });
  // Setting a check that the platform lacks, such as 'xiaomiPermissions', adds it.
  const getCheckIds = () => [
    ...new Set([...CHECK_IDS_BY_PLATFORM[platform], ...Object.keys(readResults())]),
  ];

  return {
    capabilities: { ringsInSilentMode: hasSystemAlarms, showsFullScreen: hasSystemAlarms },
    getChecks: async () => getCheckIds().map(id => ({ id, isOk: isCheckOk(id) })),
    async openSettings(checkId) {
      if (checkId === 'xiaomiPermissions') {
        setCheck(checkId, true);
      }
    },
    controls: { isCheckOk, setCheck },
  };
}
