// AlarmRegistry.swift and AlarmActions.swift, on top of the fake AlarmKit.
import { randomUUID } from 'node:crypto';
import { EARLY_DELIVERY_TOLERANCE_MS } from '../../../src/constants/limits';
import { pickReportedFields } from '../../adapters/buildTrigger';
import { createFakeAlarmKit } from './fakeAlarmKit';

export function createFakeAlarmRegistry({ onChange, storeAction }) {
  const requestsById = new Map();
  const idsEndedByApp = new Set();
  const alarmKit = createFakeAlarmKit({ onAlertsChanged: onChange, runIntent: performAction });

  function getState(systemId) {
    const alarm = alarmKit.getAlarm(systemId);
    if (!alarm) {
      return 'absent';
    }
    return alarm.isAlerting ? 'alerting' : 'scheduled';
  }

  function getAlarms(triggerId) {
    return [...requestsById]
      .filter(([, request]) => triggerId === null || request.id === triggerId)
      .map(([systemId, request]) => ({ systemId, state: getState(systemId), request }));
  }

  function scheduleAlarm(request) {
    const systemId = randomUUID().toUpperCase();
    alarmKit.schedule(systemId, request);
    requestsById.set(systemId, request);
  }

  function stopAlarm(systemId) {
    if (alarmKit.getAlarm(systemId)) {
      idsEndedByApp.add(systemId);
      alarmKit.end(systemId);
    }
  }

  function cancelAlarm(systemId) {
    stopAlarm(systemId);
    requestsById.delete(systemId);
  }

  function tryScheduleOnce(request, replacedId) {
    const isDuplicate = ({ systemId, state, request: candidate }) =>
      systemId !== replacedId &&
      state !== 'absent' &&
      candidate.alarmId === request.alarmId &&
      (candidate.id === request.id ||
        (request.previousFireAt && candidate.previousFireAt === request.previousFireAt));
    const duplicate = getAlarms(null).find(isDuplicate);
    try {
      if (!duplicate) {
        scheduleAlarm(request);
      }
    } catch {
      return null;
    }
    const { id, fireAt } = duplicate?.request ?? request;
    return { id, fireAt };
  }

  function replaceAlarm(systemId, request) {
    const nextTrigger = tryScheduleOnce(request, systemId);
    stopAlarm(systemId);
    return nextTrigger ?? tryScheduleOnce(request, systemId);
  }

  function performAction(kind, { systemId, request }) {
    const pressedAt = Date.now();
    if (kind === 'stop' && idsEndedByApp.has(systemId)) {
      return;
    }
    const action = {
      actionId: randomUUID(),
      kind,
      pressedAt,
      request: pickReportedFields(request),
    };
    if (pressedAt < request.fireAt - EARLY_DELIVERY_TOLERANCE_MS) {
      replaceAlarm(systemId, request);
    } else if (kind === 'snooze') {
      const nextTrigger = replaceAlarm(systemId, {
        ...request,
        id: randomUUID(),
        fireAt: pressedAt + request.snoozeDurationMs,
        previousFireAt: request.fireAt,
        ringAt: null,
      });
      storeAction({ ...action, nextTrigger });
    } else {
      stopAlarm(systemId);
      storeAction(action);
    }
    cancelAlarm(systemId);
    onChange();
  }

  return { alarmKit, getAlarms, scheduleAlarm, cancelAlarm };
}
