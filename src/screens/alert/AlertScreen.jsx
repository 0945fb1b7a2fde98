import { Fragment, useState } from 'react';
import { useSelector } from 'react-redux';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectRingingAlerts } from '../../store/alert/selectors';
import { AlertActions } from './components/AlertActions';
import { AlertBackground } from './components/AlertBackground';
import { AlertDetails } from './components/AlertDetails';
import { AlertTopBar } from './components/AlertTopBar';

/** Shows the ringing alarms one at a time. `onMinimize` is absent on the lock screen. */
export function AlertScreen({ initialAlarmId, onMinimize }) {
  const alarms = useSelector(selectRingingAlerts);
  const [selectedId, setSelectedId] = useState(initialAlarmId);
  const index = Math.max(
    0,
    alarms.findIndex(({ id }) => id === selectedId),
  );
  const alarm = alarms[index];
  useAnnouncement(alarm?.title);

  return (
    <AlertBackground>
      <AlertTopBar
        position={index + 1}
        total={alarms.length}
        onShowNext={() => setSelectedId(alarms[(index + 1) % alarms.length].id)}
        onMinimize={onMinimize}
      />
      {alarm && (
        // The key restarts the touch delay, so a double tap cannot respond to two alarms.
        <Fragment key={alarm.id}>
          <AlertDetails alarm={alarm} isInApp={Boolean(onMinimize)} />
          <AlertActions alarm={alarm} />
        </Fragment>
      )}
    </AlertBackground>
  );
}
