import { ALARM_STATES, applyTransition } from './transitions';

const EVENTS = [
  'fire',
  'timeout',
  'stop',
  'open',
  'snooze',
  'dismiss',
  'reschedule',
  'cancel',
  'mute',
];

// One column per event. A dash means that the event does not apply.
const EXPECTED_STATES = {
  scheduled: 'alerting missed -       -      -       -      scheduled cancelled muted',
  muted: '    -        -      -       -      -       -      scheduled cancelled -',
  alerting: ' -        missed stopped opened snoozed -      scheduled cancelled -',
  missed: '   -        -      stopped opened snoozed missed scheduled cancelled -',
  snoozed: '  -        -      -       -      -       -      scheduled cancelled -',
  stopped: '  -        -      -       -      -       -      scheduled cancelled -',
  opened: '   -        -      -       -      -       -      scheduled cancelled -',
  cancelled: '-        -      -       -      -       -      -         -         -',
};

test.each(ALARM_STATES)('every event leads from %s to its expected state', state => {
  const alarm = { state };
  const nextStates = EVENTS.map(event => {
    const nextAlarm = applyTransition(alarm, event, 0);
    return nextAlarm === alarm ? '-' : nextAlarm.state;
  });
  expect(nextStates).toEqual(EXPECTED_STATES[state].trim().split(/ +/));
});
