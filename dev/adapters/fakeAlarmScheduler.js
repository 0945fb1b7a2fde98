import { getTriggerPayload } from '../../src/domain/triggers/payload';
import { createFakeAlarmSystem } from './fakeAlarmSystem';

const IOS_NOTIFICATION_LIMIT = 43;

/** @returns {import('../../src/adapters/contracts').AlarmScheduler} */
export function createFakeAlarmScheduler(options) {
  const { platform, clock, idGenerator } = options;
  const { state, update, events, deliverTrigger, controls } = createFakeAlarmSystem(options);
  const triggerLimit = platform === 'iosLegacy' ? IOS_NOTIFICATION_LIMIT : Infinity;

  function assertRegistrable({ id, fireAt }) {
    if (fireAt <= clock.getTime()) {
      throw new Error(`fireAt ${fireAt} of trigger ${id} is not in the future`);
    }
    const limit = state.systemLimit ?? triggerLimit;
    if (
      limit < Infinity &&
      !state.pendingById[id] &&
      Object.keys(state.pendingById).length >= limit
    ) {
      throw Object.assign(new Error(`The system holds ${limit} triggers`), {
        code: 'LIMIT_REACHED',
      });
    }
  }

  return {
    triggerLimit,
    ringsUntilSilenced: platform === 'ios',
    controls,
    getPermission: async () => state.permission,
    async requestPermission() {
      if (state.permission === 'undetermined') {
        update({ permission: state.promptAnswer });
      }
      return state.permission;
    },
    async openPermissionSettings() {},
    async listTriggers() {
      const alerts = Object.values(state.alertsById).filter(
        alert => alert.isVisible || alert.isSounding || platform !== 'android',
      );
      const toListEntry = isDelivered => entry => ({
        ...getTriggerPayload(entry.trigger),
        isDelivered,
      });
      return [
        ...Object.values(state.pendingById).map(toListEntry(false)),
        ...alerts.map(toListEntry(true)),
      ];
    },
    async registerTrigger(trigger) {
      assertRegistrable(trigger);
      state.pendingById[trigger.id] = { trigger, isScheduled: state.permission === 'granted' };
      update();
    },
    async ringNow(trigger) {
      if (!state.alertsById[trigger.id]) {
        // The app handles the delivery event after the reconcile that made this call.
        deliverTrigger(trigger, clock.getTime());
      }
    },
    async storeAction(action) {
      state.pendingActions.push({ ...action, actionId: idGenerator.createId() });
      update();
    },
    async cancelTrigger(id) {
      delete state.pendingById[id];
      update();
    },
    async silenceAlert(id) {
      delete state.alertsById[id];
      update();
    },
    getPendingActions: async () => [...state.pendingActions],
    async acknowledgeActions(actionIds) {
      update({
        pendingActions: state.pendingActions.filter(
          ({ actionId }) => !actionIds.includes(actionId),
        ),
      });
    },
    subscribe(handler) {
      return events.subscribe(handler);
    },
  };
}
