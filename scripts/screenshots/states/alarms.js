const { dragRow, hideSystemAlerts, openDeleteDialog } = require('../pageSteps');

const SCROLL_STEP = 350;
const SCROLL_PAUSE_MS = 300;

const getButton = (page, name) => page.getByRole('button', { name });

async function scrollList(page, distance) {
  await hideSystemAlerts(page);
  await page.getByRole('heading', { name: 'Upcoming' }).hover();
  // The list grows as it renders more rows.
  for (let offset = 0; offset < distance; offset += SCROLL_STEP) {
    await page.mouse.wheel(0, SCROLL_STEP);
    await page.waitForTimeout(SCROLL_PAUSE_MS);
  }
}

module.exports = [
  { name: 'onboarding', scenario: 'firstRun' },
  { name: 'onboarding-notifications-only', scenario: 'firstRun', platform: 'iosLegacy' },
  { name: 'alarms-default', scenario: 'default' },
  { name: 'alarms-busy', scenario: 'remoteWorker' },
  { name: 'alarms-empty', scenario: 'empty' },
  { name: 'alarms-loading', scenario: 'slowLoad' },
  { name: 'alarms-failed-load', scenario: 'failedLoad' },
  { name: 'alarms-permission-denied', scenario: 'permissionDenied' },
  { name: 'alarms-alerting', scenario: 'alerting', prepare: hideSystemAlerts },
  { name: 'alarms-two-alerting', scenario: 'twoAlarms', prepare: hideSystemAlerts },
  { name: 'alarms-missed', scenario: 'missed' },
  { name: 'alarms-long-text', scenario: 'longText', prepare: hideSystemAlerts },
  { name: 'alarms-system-limit', scenario: 'manyAlarms', platform: 'iosLegacy' },
  { name: 'alarms-damaged', scenario: 'damagedRecords' },
  {
    name: 'alarms-discard-dialog',
    scenario: 'damagedRecords',
    prepare: page => getButton(page, /damaged/).click(),
  },
  { name: 'alarms-pinned-bar', scenario: 'alerting', prepare: page => scrollList(page, 700) },
  { name: 'alarms-past', scenario: 'default', prepare: page => scrollList(page, 2100) },
  {
    name: 'alarms-snoozed',
    scenario: 'alerting',
    async prepare(page) {
      await hideSystemAlerts(page);
      await getButton(page, 'Show full screen').click();
      await getButton(page, 'Snooze 5 min').click();
    },
  },
  { name: 'alarms-swipe', scenario: 'default', prepare: page => dragRow(page, 'Interview') },
  {
    name: 'alarms-delete-dialog',
    scenario: 'default',
    prepare: page => openDeleteDialog(page, 'Interview'),
  },
  {
    name: 'alarms-deleted-toast',
    scenario: 'default',
    async prepare(page) {
      await openDeleteDialog(page, 'Interview');
      await getButton(page, /^Delete$/).click();
    },
  },
];
