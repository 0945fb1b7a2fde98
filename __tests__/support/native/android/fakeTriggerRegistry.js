// TriggerRegistry.kt, whose own tests run on the JVM. A record has the keys of TriggerJson.kt.
import { randomUUID } from 'node:crypto';

export const FALLBACK_DELAY_MS = 3000;
const MAX_MISSED_COUNT = 10;

/** Calls `onChange` with each record whose alert must be updated. */
export function createFakeTriggerRegistry({ canAlert, onChange }) {
  const recordsById = new Map();
  const startedIds = new Set();
  const getRecords = () => [...recordsById.values()];

  function getFallbackTime({ id, state, fireAt }) {
    if (state === 'PENDING') {
      return fireAt + FALLBACK_DELAY_MS;
    }
    return state === 'RINGING' && !startedIds.has(id) ? fireAt : Infinity;
  }

  function setState(record, state) {
    onChange(Object.assign(record, { state }));
    getRecords()
      .filter(other => other.state === 'MISSED')
      .sort((first, second) => second.fireAt - first.fireAt)
      .slice(MAX_MISSED_COUNT)
      .forEach(excess => onChange(Object.assign(excess, { state: 'CLOSED' })));
  }

  function start(record) {
    if (canAlert()) {
      startedIds.add(record.id);
      setState(record, Date.now() < record.fireAt + record.timeoutMs ? 'RINGING' : 'MISSED');
    } else {
      recordsById.delete(record.id);
    }
  }

  function deliver(id) {
    const record = recordsById.get(id);
    (getFallbackTime(record) === Infinity ? onChange : start)(record);
  }

  function recordPress(id, kind) {
    const record = recordsById.get(id);
    if (record.state !== 'CLOSED') {
      const press = { kind, pressedAt: Date.now() };
      if (kind === 'snooze') {
        press.nextTrigger = { id: randomUUID(), fireAt: Date.now() + record.snoozeDurationMs };
        const snooze = { ...press.nextTrigger, previousFireAt: record.fireAt, state: 'PENDING' };
        recordsById.set(snooze.id, { ...record, ...snooze });
      }
      record.press = press;
    }
    setState(record, 'CLOSED');
  }

  return {
    getRecords,
    deliver,
    recordPress,
    restartProcess: () => startedIds.clear(),
    register(trigger) {
      const { state = 'PENDING', press } = recordsById.get(trigger.id) ?? {};
      const isStateRetained = state === 'RINGING' || trigger.fireAt <= Date.now();
      recordsById.set(trigger.id, {
        ...trigger,
        state: isStateRetained ? state : 'PENDING',
        press,
      });
    },
    cancel(id) {
      if (recordsById.get(id)?.state === 'PENDING') {
        recordsById.delete(id);
      }
    },
    /** Returns the ids that were delivered. */
    deliverDue() {
      const dueRecords = getRecords().filter(record => getFallbackTime(record) <= Date.now());
      dueRecords.forEach(start);
      return canAlert() ? dueRecords.map(record => record.id) : [];
    },
    ringNow(id) {
      const record = recordsById.get(id);
      return record.state === 'CLOSED' && !record.press ? start(record) : deliver(id);
    },
    expireRingingRecords() {
      getRecords()
        .filter(({ id, state }) => state === 'RINGING' && startedIds.has(id))
        .filter(({ fireAt, timeoutMs }) => fireAt + timeoutMs <= Date.now())
        .forEach(record => setState(record, 'MISSED'));
    },
    silence(id) {
      const record = recordsById.get(id);
      if (record && (record.state !== 'PENDING' || record.fireAt <= Date.now())) {
        setState(record, 'CLOSED');
      }
    },
    acknowledgePresses: ids => ids.forEach(id => delete recordsById.get(id)?.press),
  };
}
