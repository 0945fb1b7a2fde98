import { startTransition, useEffect, useReducer, useState } from 'react';
import { createTimeFormat } from '../../../src/utils/timeFormat';
import { getDateKey } from '../../../src/utils/zonedTime';
import { CheckboxControl } from './CheckboxControl';
import { CompactAlert } from './CompactAlert';
import { CONTROL_PANEL_ID, ControlPanel } from './ControlPanel';

/** Everything around the app: the phone's own interface and the control panel. */
export function SystemInterface({ device }) {
  const { alarmScheduler, clock, deviceLocale, linkOpener } = device.adapters;
  const { controls } = alarmScheduler;
  const [, rerender] = useReducer(renderCount => renderCount + 1, 0);
  const [isSwipeReported, setIsSwipeReported] = useState(true);

  useEffect(() => {
    const unsubscribers = [clock, controls, linkOpener.controls].map(source =>
      // A transition renders once for the hundreds of trigger changes of a sync.
      source.subscribe(() => startTransition(rerender)),
    );
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }, [clock, controls, linkOpener]);

  const now = clock.getTime();
  const timeFormat = createTimeFormat(deviceLocale.read());
  const { digits } = timeFormat.formatClockParts(now);
  const visibleAlerts = controls.getAlerts().filter(alert => alert.isVisible);

  return (
    <>
      <button
        className="status-bar"
        data-time={digits}
        aria-label="Preview controls"
        popoverTarget={CONTROL_PANEL_ID}
      />
      {controls.isLocked() && (
        <section className="lock-screen" aria-label="Lock screen">
          <p>{timeFormat.formatDateKey(getDateKey(now, timeFormat.timeZone), 'fullDay')}</p>
          <time>{digits}</time>
          <button onClick={() => device.setLocked(false)}>Tap to unlock</button>
        </section>
      )}
      <div className="compact-alerts">
        {visibleAlerts.map(alert => (
          <CompactAlert
            key={alert.trigger.id}
            alert={alert}
            controls={controls}
            isSwipeReported={isSwipeReported}
          />
        ))}
      </div>
      <div className="home-indicator" />
      <ControlPanel device={device}>
        {device.platform === 'ios' && (
          <section>
            <h2>AlarmKit</h2>
            <CheckboxControl
              label="A swipe reports Stop"
              isChecked={isSwipeReported}
              onChange={setIsSwipeReported}
            />
          </section>
        )}
      </ControlPanel>
    </>
  );
}
