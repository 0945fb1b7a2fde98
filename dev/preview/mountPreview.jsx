import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { SystemInterface } from './components/SystemInterface';
import { playAlertSounds } from './playAlertSounds';
import './styles/phone.css';
import './styles/system.css';
import './styles/controls.css';

function runRootComponent(name, elementId) {
  return AppRegistry.runApplication(name, { rootTag: document.getElementById(elementId) });
}

/** Like the Android activity, the alert root opens over the lock screen and closes itself. */
function presentLockScreenAlerts({ alarmReadiness, alarmScheduler, lockScreen }) {
  const { controls } = alarmScheduler;
  let alertRoot = null;

  function closeAlert() {
    alertRoot?.unmount();
    alertRoot = null;
  }

  function updateAlert() {
    const isRinging = controls.getAlerts().some(alert => alert.isSounding);
    document.body.dataset.locked = controls.isLocked();
    if (!controls.isLocked()) {
      closeAlert();
    } else if (isRinging && alarmReadiness.capabilities.showsFullScreen) {
      alertRoot ??= runRootComponent('OnTheDotAlert', 'alert-root');
    }
  }

  lockScreen.controls.subscribeToClose(closeAlert);
  controls.subscribe(updateAlert);
  updateAlert();
}

export function mountPreview(device) {
  runRootComponent('OnTheDot', 'main-root');
  createRoot(document.getElementById('system-root')).render(<SystemInterface device={device} />);
  presentLockScreenAlerts(device.adapters);
  playAlertSounds(device.adapters);
}
