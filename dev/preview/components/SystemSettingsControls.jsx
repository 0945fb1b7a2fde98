import { useEffect, useState } from 'react';
import { getLanguage } from '../../../src/localization/languages';
import { MESSAGE_LOADERS } from '../../../src/localization/messageLoaders';
import { CheckboxControl } from './CheckboxControl';
import { SelectControl } from './SelectControl';

const ALARM_PERMISSION_LABELS = { granted: 'Granted', undetermined: 'Not asked', denied: 'Denied' };
const SOURCE_PERMISSION_LABELS = { ...ALARM_PERMISSION_LABELS, blocked: 'Permanently denied' };
const PERMISSIONS = [
  { label: 'Alarm permission', adapterName: 'alarmScheduler', labels: ALARM_PERMISSION_LABELS },
  { label: 'Calendar access', adapterName: 'calendarSource', labels: SOURCE_PERMISSION_LABELS },
  { label: 'Reminder access', adapterName: 'reminderSource', labels: SOURCE_PERMISSION_LABELS },
];
const languageNames = new Intl.DisplayNames('en', { type: 'language' });
const LANGUAGE_LABELS = Object.fromEntries(
  Object.keys(MESSAGE_LOADERS).map(language => [language, languageNames.of(language)]),
);
const CHECK_LABELS = {
  fullScreen: 'Full-screen alerts allowed',
  alarmVolume: 'Alarm volume audible',
  doNotDisturb: 'Do Not Disturb allows alarms',
  xiaomiPermissions: 'Xiaomi settings opened',
  batteryRestriction: 'Battery use unrestricted',
  hibernation: 'Hibernation off',
  notificationSound: 'Notification sound on',
};
const STORAGE_FAILURE_LABELS = { '': 'Working', read: 'Unreadable', write: 'Disk full' };
const TIME_ZONES = ['Europe/London', 'America/New_York', 'Asia/Kolkata', 'Asia/Tokyo'];

async function readSettings(adapters) {
  const permissions = PERMISSIONS.filter(
    ({ adapterName }) => adapters[adapterName].isAvailable !== false,
  ).map(async permission => ({
    ...permission,
    value: await adapters[permission.adapterName].getPermission(),
  }));
  return {
    permissions: await Promise.all(permissions),
    checks: await adapters.alarmReadiness.getChecks(),
  };
}

export function SystemSettingsControls({ adapters }) {
  const { alarmReadiness, appLifecycle, clock, deviceLocale, keyValueStorage } = adapters;
  const [{ permissions, checks }, setSettings] = useState({ permissions: [], checks: [] });
  const { languageTag, timeZone, uses24HourClock } = deviceLocale.read();

  // The app changes permissions too, through its prompts.
  useEffect(() => {
    const refreshSettings = () => readSettings(adapters).then(setSettings);
    refreshSettings();
    return clock.subscribe(refreshSettings);
  }, [adapters, clock]);

  /** On a phone the user leaves the app to change a setting, and the app reads it on return. */
  async function changeSetting(applyChange) {
    applyChange();
    setSettings(await readSettings(adapters));
    if (appLifecycle.isActive()) {
      await appLifecycle.controls.setActive(false);
      await appLifecycle.controls.setActive(true);
    }
  }

  const changeLocale = overrides => changeSetting(() => deviceLocale.controls.set(overrides));

  return (
    <section>
      <h2>System</h2>
      {permissions.map(({ adapterName, ...select }) => (
        <SelectControl
          key={adapterName}
          {...select}
          onChange={value =>
            changeSetting(() => adapters[adapterName].controls.setPermission(value))
          }
        />
      ))}
      <SelectControl
        label="Storage"
        value={keyValueStorage.controls.getFailure() ?? ''}
        labels={STORAGE_FAILURE_LABELS}
        onChange={value => changeSetting(() => keyValueStorage.controls.setFailure(value || null))}
      />
      <SelectControl
        label="Device zone"
        value={timeZone}
        labels={Object.fromEntries([...TIME_ZONES, timeZone].map(zone => [zone, zone]))}
        onChange={value => changeLocale({ timeZone: value })}
      />
      <SelectControl
        label="Language"
        value={getLanguage(languageTag)}
        labels={LANGUAGE_LABELS}
        onChange={value => changeLocale({ languageTag: value })}
      />
      <CheckboxControl
        label="24-hour clock"
        isChecked={uses24HourClock}
        onChange={isChecked => changeLocale({ uses24HourClock: isChecked })}
      />
      {checks.map(({ id, isOk }) => (
        <CheckboxControl
          key={id}
          label={CHECK_LABELS[id]}
          isChecked={isOk}
          onChange={isChecked =>
            changeSetting(() => alarmReadiness.controls.setCheck(id, isChecked))
          }
        />
      ))}
    </section>
  );
}
