// AlarmKit itself, with the behavior that Apple's forums report.

/** `onAlertsChanged()` stands for `alarmUpdates`, and `runIntent(kind, payload)` for an App Intent. */
export function createFakeAlarmKit({ onAlertsChanged, runIntent }) {
  const state = { permission: 'granted', promptAnswer: 'granted', alarmLimit: Infinity };
  // Each value is `{ systemId, request, isAlerting, ringAt }`.
  const alarmsById = new Map();
  let lastPress = null;

  const getAlarms = () => [...alarmsById.values()];

  function findAlert(triggerId) {
    const alarm = getAlarms().find(
      ({ isAlerting, request }) => isAlerting && request.id === triggerId,
    );
    if (!alarm) {
      throw new Error(`Trigger ${triggerId} has no alert`);
    }
    return alarm;
  }

  function startAlerts(alarms) {
    if (state.permission === 'granted' && alarms.length > 0) {
      alarms.forEach(alarm => Object.assign(alarm, { isAlerting: true }));
      onAlertsChanged();
    }
  }

  function removeAlarm({ systemId, isAlerting }) {
    alarmsById.delete(systemId);
    if (isAlerting) {
      onAlertsChanged();
    }
  }

  /** The system ends the alarm before the Stop intent. The other button leaves that to the app. */
  function pressAction(triggerId, kind) {
    const alarm = findAlert(triggerId);
    if (kind === 'stop') {
      removeAlarm(alarm);
    } else if (kind !== alarm.request.buttonAction) {
      throw new Error(`The alert of trigger ${triggerId} has no button of kind=${kind}`);
    }
    lastPress = [kind, alarm];
    runIntent(...lastPress);
  }

  return {
    state,
    getAlarm: systemId => alarmsById.get(systemId),
    schedule(systemId, request) {
      if (state.permission !== 'granted') {
        throw new Error(`AlarmKit received ${request.id} with permission=${state.permission}`);
      }
      if (alarmsById.size >= state.alarmLimit) {
        throw Object.assign(new Error('AlarmKit is at its alarm limit'), { code: 'LIMIT_REACHED' });
      }
      // A time that has passed is accepted and never rings.
      const requestedTime = request.ringAt ?? request.fireAt;
      const ringAt = requestedTime > Date.now() ? requestedTime : Infinity;
      alarmsById.set(systemId, { systemId, request, isAlerting: false, ringAt });
    },
    /** Stops or cancels. Ending an alert this way also runs its Stop intent. */
    end(systemId) {
      const alarm = alarmsById.get(systemId);
      removeAlarm(alarm);
      if (alarm.isAlerting) {
        runIntent('stop', alarm);
      }
    },
    controls: {
      getAlarms,
      setPermission: permission => Object.assign(state, { permission }),
      setPromptAnswer: promptAnswer => Object.assign(state, { promptAnswer }),
      setAlarmLimit: alarmLimit => Object.assign(state, { alarmLimit }),
      deliverDueAlarms: () =>
        startAlerts(getAlarms().filter(alarm => !alarm.isAlerting && alarm.ringAt <= Date.now())),
      deliverEarly: triggerId =>
        startAlerts(getAlarms().filter(({ request }) => request.id === triggerId)),
      pressAction,
      repeatLastPress: () => runIntent(...lastPress),
      /** A swipe counts as Stop. On an unlocked phone it sometimes runs no intent. */
      swipeAway: (triggerId, { runsIntent = true } = {}) =>
        runsIntent ? pressAction(triggerId, 'stop') : removeAlarm(findAlert(triggerId)),
      endAlerts: () =>
        getAlarms()
          .filter(({ isAlerting }) => isAlerting)
          .forEach(({ systemId }) => alarmsById.delete(systemId)),
    },
  };
}
