import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/constants/time';

const STEPS = { '+1 min': MINUTE_MS, '+5 min': 5 * MINUTE_MS, '+1 h': HOUR_MS, '+1 day': DAY_MS };

export function ClockControls({ device }) {
  const { alarmScheduler, clock, deviceLocale } = device.adapters;
  const { languageTag, timeZone, uses24HourClock } = deviceLocale.read();
  const [nextTrigger] = alarmScheduler.controls.getPendingTriggers();
  const isLocked = alarmScheduler.controls.isLocked();

  return (
    <section>
      <h2>Clock and lock</h2>
      <time>
        {new Date(clock.getTime()).toLocaleString(languageTag, {
          timeZone,
          hourCycle: uses24HourClock ? 'h23' : 'h12',
          dateStyle: 'medium',
          timeStyle: 'medium',
        })}
      </time>
      <div className="control-row">
        {Object.entries(STEPS).map(([label, durationMs]) => (
          <button key={label} onClick={() => clock.controls.advance(durationMs)}>
            {label}
          </button>
        ))}
      </div>
      <div className="control-row">
        <button onClick={() => device.setLocked(!isLocked)}>
          {isLocked ? 'Unlock phone' : 'Lock phone'}
        </button>
        <button
          disabled={!nextTrigger}
          onClick={() => clock.controls.advance(nextTrigger.fireAt - clock.getTime())}
        >
          Advance to next trigger
        </button>
      </div>
    </section>
  );
}
