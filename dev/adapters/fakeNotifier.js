const NOTICES_KEY = 'notifier.notices';

/** @returns {import('../../src/adapters/contracts').Notifier} */
export function createFakeNotifier({ persistence, clock }) {
  const getNotices = () => persistence.read(NOTICES_KEY, []);
  const getOtherNotices = id => getNotices().filter(notice => notice.id !== id);
  const addNotice = notice =>
    persistence.write(NOTICES_KEY, [...getOtherNotices(notice.id), notice]);
  const isScheduled = ({ fireAt }) => fireAt > clock.getTime();

  return {
    showNotice: async notice => addNotice({ ...notice, fireAt: clock.getTime() }),
    async scheduleNotice(notice) {
      if (!isScheduled(notice)) {
        throw new Error(`fireAt ${notice.fireAt} of notice ${notice.id} is not in the future`);
      }
      addNotice(notice);
    },
    async cancelNotice(id) {
      const keptNotices = getNotices().filter(notice => notice.id !== id || !isScheduled(notice));
      persistence.write(NOTICES_KEY, keptNotices);
    },
    controls: {
      getShownNotices: () => getNotices().filter(notice => !isScheduled(notice)),
      getScheduledNotices: () => getNotices().filter(isScheduled),
    },
  };
}
