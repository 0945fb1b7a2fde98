import { formatDetails } from './logEntry';

/** Returns the text that "Share diagnostics" sends. Developers read it, so it is not translated. */
export function formatReport({ time, appVersion, system, timeZone, statusByTopic, logs }) {
  return [
    `On the Dot ${appVersion} diagnostics`,
    `created: ${new Date(time).toJSON()} (${timeZone})`,
    `system: ${system.osName} ${system.osVersion}, ${system.deviceModel}`,
    ...Object.entries(statusByTopic).map(([topic, status]) => `${topic}: ${formatDetails(status)}`),
    '',
    'Events',
    ...logs.events,
    '',
    'Triggers',
    ...logs.triggers,
  ].join('\n');
}
