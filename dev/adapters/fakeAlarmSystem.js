// The operating system behind the fake scheduler: it delivers triggers, shows alerts and reports presses.
import { getSnoozeTime } from '../../src/domain/alarms/responses';
import { isTimedOut } from '../../src/domain/alarms/timeout';
import { getTriggerPayload } from '../../src/domain/triggers/payload';
import { createEmitter } from './createEmitter';

const SILENT = { isSounding: false, isVibrating: false };

function getAlertActions(platform, { link }) {
  if (platform === 'ios') {
    return [link ? 'open' : 'snooze', 'stop'];
  }
  return link ? ['open', 'stop', 'snooze'] : ['stop', 'snooze'];
}

export function createFakeAlarmSystem({ platform, persistence, clock, appLifecycle, idGenerator }) {
  const isAlarmKit = platform === 'ios';
  const events = createEmitter();
  const changes = createEmitter();
  const state = persistence.read('alarmSystem', {
    permission: 'granted',
    promptAnswer: 'granted',
    systemLimit: null,
    isLocked: false,
    // Each entry is `{ trigger, isScheduled }`: notifee also lists triggers that will not fire.
    pendingById: {},
    alertsById: {},
    pendingActions: [],
  });

  function update(fields) {
    persistence.write('alarmSystem', Object.assign(state, fields));
    changes.emit();
  }

  function createAlert(trigger, now) {
    const isOnTime = !isTimedOut(trigger.fireAt, now);
    return {
      trigger,
      presentation: state.isLocked && platform !== 'iosLegacy' ? 'fullScreen' : 'compact',
      actions: getAlertActions(platform, trigger),
      isVisible: true,
      isSounding: isOnTime,
      isVibrating: isOnTime,
    };
  }

  function deliverTrigger(trigger, now) {
    delete state.pendingById[trigger.id];
    if (state.permission === 'granted') {
      state.alertsById[trigger.id] = createAlert(trigger, now);
    }
    update();
    if (isAlarmKit) {
      return events.emit({ type: 'changed' });
    }
    const isReported = platform === 'android' || appLifecycle.isActive();
    return isReported && events.emit({ type: 'delivered', trigger: getTriggerPayload(trigger) });
  }

  function handleTick() {
    const now = clock.getTime();
    for (const alert of Object.values(state.alertsById)) {
      if (!isAlarmKit && alert.isSounding && isTimedOut(alert.trigger.fireAt, now)) {
        state.alertsById[alert.trigger.id] = { ...alert, ...SILENT };
        update();
      }
    }
    const dueEntries = Object.values(state.pendingById).filter(
      ({ trigger, isScheduled }) => isScheduled && trigger.fireAt <= now,
    );
    return Promise.all(dueEntries.map(({ trigger }) => deliverTrigger(trigger, now)));
  }

  /** AlarmKit's Snooze intent schedules the next alarm without JavaScript, unless at the limit. */
  function scheduleNativeSnooze(trigger, pressedAt) {
    if (Object.keys(state.pendingById).length >= (state.systemLimit ?? Infinity)) {
      return undefined;
    }
    const nextTrigger = { id: idGenerator.createId(), fireAt: getSnoozeTime(pressedAt) };
    state.pendingById[nextTrigger.id] = {
      trigger: { ...trigger, ...nextTrigger, previousFireAt: trigger.fireAt },
      isScheduled: true,
    };
    return nextTrigger;
  }

  function reportAction(action) {
    state.pendingActions.push({ actionId: idGenerator.createId(), ...action });
    update();
    return events.emit(isAlarmKit ? { type: 'changed' } : { type: 'action', action });
  }

  function activateApp() {
    update({ isLocked: false });
    return appLifecycle.controls.setActive(true);
  }

  async function pressAction(id, kind) {
    const { trigger } = state.alertsById[id];
    const action = { kind, trigger: getTriggerPayload(trigger), pressedAt: clock.getTime() };
    delete state.alertsById[id];
    if (isAlarmKit && kind === 'snooze') {
      action.nextTrigger = scheduleNativeSnooze(trigger, action.pressedAt);
    }
    await Promise.all([reportAction(action), kind === 'open' && activateApp()]);
  }

  async function pressBody(id) {
    const trigger = getTriggerPayload(state.alertsById[id].trigger);
    await Promise.all([events.emit({ type: 'pressed', trigger }), activateApp()]);
  }

  clock.subscribe(handleTick);

  return {
    state,
    update,
    events,
    deliverTrigger,
    controls: {
      subscribe: changes.subscribe,
      setPermission: permission => update({ permission }),
      setPromptAnswer: promptAnswer => update({ promptAnswer }),
      setSystemLimit: systemLimit => update({ systemLimit }),
      setLocked: isLocked => update({ isLocked }),
      isLocked: () => state.isLocked,
      getAlerts: () => Object.values(state.alertsById),
      /** The triggers that will really fire, nearest first. */
      getPendingTriggers: () =>
        Object.values(state.pendingById)
          .filter(entry => entry.isScheduled)
          .map(entry => entry.trigger)
          .sort((first, second) => first.fireAt - second.fireAt),
      /** Sends an event as it is, such as a duplicate or a late one. */
      emitEvent: events.emit,
      pressAction,
      pressBody,
      /**
       * Only on Android does the sound go on. AlarmKit usually runs its Stop intent on a swipe, which
       * `isReported` imitates, and sometimes reports nothing.
       */
      async swipeAway(id, { isReported = false } = {}) {
        if (isAlarmKit && isReported) {
          await pressAction(id, 'stop');
          return;
        }
        const alert = { ...state.alertsById[id], isVisible: false };
        state.alertsById[id] = platform === 'android' ? alert : { ...alert, ...SILENT };
        update();
      },
      /** Delivers a pending trigger before its time, as AlarmKit sometimes does at midnight. */
      deliverEarly: id => deliverTrigger(state.pendingById[id].trigger, clock.getTime()),
      /** On Android a force-stop removes the alerts and unschedules triggers that stay listed. */
      forceStop() {
        if (platform === 'android') {
          Object.values(state.pendingById).forEach(entry => {
            entry.isScheduled = false;
          });
          update({ alertsById: {} });
        }
      },
      /** A reboot removes the alerts and schedules every listed trigger again, overdue ones too. */
      reboot() {
        Object.values(state.pendingById).forEach(entry => {
          entry.isScheduled = true;
        });
        update({ alertsById: {} });
        return handleTick();
      },
    },
  };
}
