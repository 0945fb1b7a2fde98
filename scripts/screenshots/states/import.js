const { callCalendarControls, openTab } = require('../pageSteps');

async function openImport(page, segment = 'Calendar') {
  await openTab(page, 'Import');
  await openTab(page, segment);
}

function createCalendarState(name, controlCalls) {
  return {
    name,
    scenario: 'empty',
    async prepare(page) {
      await callCalendarControls(page, controlCalls);
      await openImport(page);
    },
  };
}

const openReminders = page => openImport(page, 'Reminders');

module.exports = [
  { name: 'import-calendar', scenario: 'default', prepare: openImport },
  { name: 'import-synced', scenario: 'remoteWorker', prepare: openImport },
  { name: 'import-unusual', scenario: 'importUnusual', prepare: openImport },
  { name: 'import-storage-unreadable', scenario: 'failedLoad', prepare: openImport },
  { name: 'import-sync-suggestion', scenario: 'remoteWorkerUnsynced', prepare: openImport },
  { name: 'import-busy', scenario: 'importBusy', prepare: openImport },
  {
    name: 'import-later',
    scenario: 'default',
    async prepare(page) {
      await openImport(page);
      await page.getByRole('button', { name: 'Show later events' }).click();
      await page.getByText('Eye test').waitFor();
      await page.mouse.wheel(0, 2000);
    },
  },
  {
    name: 'import-stale',
    scenario: 'default',
    async prepare(page) {
      await openImport(page);
      await page.getByText('Budget planning').waitFor();
      await page.evaluate("preview.adapters.calendarSource.controls.setReadMode('fail')");
      await openReminders(page);
      await openImport(page);
    },
  },
  createCalendarState('import-empty', {}),
  createCalendarState('import-loading', { setReadMode: 'hang' }),
  createCalendarState('import-failed', { setReadMode: 'fail' }),
  createCalendarState('import-denied', { setPermission: 'denied' }),
  createCalendarState('import-blocked', { setPermission: 'blocked' }),
  { name: 'import-reminders', scenario: 'default', prepare: openReminders },
  { name: 'import-reminders-overdue', scenario: 'importUnusual', prepare: openReminders },
  { name: 'import-reminders-empty', scenario: 'empty', prepare: openReminders },
  {
    name: 'import-reminders-android',
    scenario: 'empty',
    platform: 'android',
    prepare: openReminders,
  },
];
