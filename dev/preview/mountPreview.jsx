import { createRoot } from 'react-dom/client';
import { AppRegistry } from 'react-native';
import { SystemInterface } from './components/SystemInterface';
import { playAlertSounds } from './playAlertSounds';
import { simulateTouchInput } from './simulateTouchInput';
import './styles/phone.css';
import './styles/system.css';
import './styles/controls.css';

function runRootComponent(name, elementId) {
  return AppRegistry.runApplication(name, { rootTag: document.getElementById(elementId) });
}

/**
 * Like the Android activity, the alert root opens over the lock screen, makes the app active and
 * closes itself.
 */
function simulateLockScreen({ alarmReadiness, alarmScheduler, appLifecycle, lockScreen }) {
  const { controls } = alarmScheduler;
  let alertRoot = null;

  function setAlertOpen(isOpen) {
    if (isOpen) {
      alertRoot ??= runRootComponent('OnTheDotAlert', 'alert-root');
    } else {
      alertRoot?.unmount();
      alertRoot = null;
    }
    appLifecycle.controls.setActive(isOpen || !controls.isLocked());
  }

  function updateLockScreen() {
    const shouldOpen =
      alarmReadiness.capabilities.showsFullScreen &&
      alarmReadiness.controls.isCheckOk('fullScreen') &&
      controls.getAlerts().some(alert => alert.isSounding);
    document.body.dataset.locked = controls.isLocked();
    setAlertOpen(controls.isLocked() && (shouldOpen || alertRoot !== null));
  }

  lockScreen.controls.subscribeToClose(() => setAlertOpen(false));
  controls.subscribe(updateLockScreen);
  updateLockScreen();
}

/** A browser dialog stands in for the system's settings page and the return from it. */
function simulatePermissionSettings({ alarmScheduler, appLifecycle }) {
  alarmScheduler.openPermissionSettings = async () => {
    await appLifecycle.controls.setActive(false);
    // eslint-disable-next-line no-alert
    if (window.confirm('System settings: allow On the Dot to ring alarms?')) {
      alarmScheduler.controls.setPermission('granted');
    }
    await appLifecycle.controls.setActive(true);
  };
}

/** React Navigation would replace the page's title with the name of each route. */
function freezeDocumentTitle() {
  const { title } = document;
  Object.defineProperty(document, 'title', { get: () => title, set() {} });
}

export function mountPreview(device) {
  freezeDocumentTitle();
  simulateTouchInput();
  runRootComponent('OnTheDot', 'main-root');
  createRoot(document.getElementById('system-root')).render(<SystemInterface device={device} />);
  simulateLockScreen(device.adapters);
  simulatePermissionSettings(device.adapters);
  playAlertSounds(device.adapters);
}
