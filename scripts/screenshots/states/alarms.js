const SCROLL_STEP = 350;
const SCROLL_PAUSE_MS = 300;

const getButton = (page, name) => page.getByRole('button', { name });

/** Swipes the system's compact alerts away, because they cover the top of the list. */
function hideSystemAlerts(page) {
  return page.evaluate(`{
    const { controls } = preview.adapters.alarmScheduler;
    controls.getAlerts().forEach(({ trigger }) => controls.swipeAway(trigger.id));
  }`);
}

async function scrollList(page, distance) {
  await hideSystemAlerts(page);
  await page.getByRole('heading', { name: 'Upcoming' }).hover();
  // The list grows as it renders more rows.
  for (let offset = 0; offset < distance; offset += SCROLL_STEP) {
    await page.mouse.wheel(0, SCROLL_STEP);
    await page.waitForTimeout(SCROLL_PAUSE_MS);
  }
}

/** Drags the row that starts with `title` to the left and leaves the pointer down. */
async function dragRow(page, title) {
  const { x, y, width } = await getButton(page, new RegExp(`^${title}`)).boundingBox();
  await page.mouse.move(x + width / 2, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 110, y + 40, { steps: 8 });
}

async function openDeleteDialog(page) {
  await dragRow(page, 'Interview');
  await page.mouse.up();
  await page.getByRole('heading', { name: 'Delete this alarm?' }).waitFor();
}

module.exports = [
  { name: 'onboarding', scenario: 'firstRun' },
  { name: 'onboarding-notifications-only', scenario: 'firstRun', platform: 'iosLegacy' },
  { name: 'alarms-default', scenario: 'default' },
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
  { name: 'alarms-delete-dialog', scenario: 'default', prepare: openDeleteDialog },
  {
    name: 'alarms-deleted-toast',
    scenario: 'default',
    async prepare(page) {
      await openDeleteDialog(page);
      await getButton(page, /^Delete$/).click();
    },
  },
];
