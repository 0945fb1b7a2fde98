const {
  dragRow,
  hideSystemAlerts,
  openDeleteDialog,
  openTab,
  ringStandUp,
} = require('../pageSteps');

const SCROLL_POLL_INTERVAL_MS = 300;
const LONG_SCROLL_TIMEOUT_MS = 5 * 60 * 1000;

const getButton = (page, name) => page.getByRole('button', { name });

/**
 * Scrolls until the row that starts with `text` is centred and at rest. The list mounts rows by
 * their estimated heights and can unmount one again, so each poll looks the row up anew.
 */
async function scrollToText(page, text) {
  const scrollOneStep = ([list, prefix]) => {
    const previousOffset = list.scrollTop;
    const row = [...list.querySelectorAll('*')].find(({ textContent }) =>
      textContent.startsWith(prefix),
    );
    if (!row) {
      list.scrollBy(0, list.clientHeight);
      return false;
    }
    row.scrollIntoView({ block: 'center' });
    const isAnimating = list.getAnimations({ subtree: true }).length > 0;
    return !isAnimating && list.scrollTop === previousOffset;
  };
  const list = await page.getByTestId('alarm-list').elementHandle();
  await page.waitForFunction(scrollOneStep, [list, text], {
    polling: SCROLL_POLL_INTERVAL_MS,
    timeout: LONG_SCROLL_TIMEOUT_MS,
  });
}

const runAfterRinging = step => async page => {
  await ringStandUp(page);
  await step(page);
};

async function deleteRow(page, title) {
  await openDeleteDialog(page, title);
  await getButton(page, /^Delete$/).click();
  await getButton(page, 'Undo').waitFor();
}

const createBusyState = (name, prepare) => ({ name, scenario: 'remoteWorker', prepare });

module.exports = [
  { name: 'onboarding', scenario: 'firstRun' },
  { name: 'onboarding-notifications-only', scenario: 'firstRun', platform: 'iosLegacy' },
  { name: 'alarms-default', scenario: 'default' },
  createBusyState('alarms-busy'),
  createBusyState('alarms-sticky-heading', page => scrollToText(page, 'Dentist')),
  createBusyState('alarms-past', page => getButton(page, 'Show past alarms').click()),
  createBusyState(
    'alarms-starting',
    runAfterRinging(page => getButton(page, 'Stop Team stand-up').click()),
  ),
  createBusyState(
    'alarms-snoozed',
    runAfterRinging(page => getButton(page, /^Snooze/).click()),
  ),
  createBusyState(
    'alarms-bar-import',
    runAfterRinging(page => openTab(page, 'Import')),
  ),
  createBusyState(
    'alarms-bar-editor',
    runAfterRinging(page =>
      getButton(page, /^Team stand-up/)
        .first()
        .click(),
    ),
  ),
  createBusyState(
    'alarms-link-failed',
    runAfterRinging(async page => {
      await page.evaluate(
        "preview.adapters.linkOpener.openLink = () => Promise.reject(new Error('No handler'))",
      );
      await getButton(page, 'Open the link of Team stand-up').first().click();
    }),
  ),
  createBusyState('alarms-undo-series', page => deleteRow(page, 'Team stand-up')),
  createBusyState('alarms-series-skipped', async page => {
    await deleteRow(page, 'Team stand-up');
    await getButton(page, 'Skip series').click();
    await page.getByText(/series won’t ring/).waitFor();
  }),
  { name: 'alarms-row-states', scenario: 'rowStates' },
  {
    name: 'alarms-row-states-later',
    scenario: 'rowStates',
    prepare: page => scrollToText(page, 'Pay the rent'),
  },
  { name: 'alarms-unscheduled', scenario: 'failedScheduling' },
  { name: 'alarms-paused', scenario: 'pausedCalendars' },
  { name: 'alarms-missed-folded', scenario: 'manyMissed' },
  {
    name: 'alarms-missed-unfolded',
    scenario: 'manyMissed',
    prepare: page => getButton(page, 'Show all').click(),
  },
  createBusyState('alarms-set-until', page => scrollToText(page, 'Alarms are set until')),
  { name: 'alarms-set-until-soon', scenario: 'remoteWorker', platform: 'iosLegacy' },
  { name: 'alarms-empty', scenario: 'empty' },
  { name: 'alarms-loading', scenario: 'slowLoad' },
  { name: 'alarms-failed-load', scenario: 'failedLoad' },
  { name: 'alarms-permission-denied', scenario: 'permissionDenied' },
  createBusyState('alarms-alerting', ringStandUp),
  { name: 'alarms-two-alerting', scenario: 'twoAlarms', prepare: hideSystemAlerts },
  { name: 'alarms-missed', scenario: 'missed' },
  { name: 'alarms-long-text', scenario: 'longText', prepare: hideSystemAlerts },
  { name: 'alarms-problems', scenario: 'readinessProblems' },
  { name: 'alarms-damaged', scenario: 'damagedRecords' },
  {
    name: 'alarms-discard-dialog',
    scenario: 'damagedRecords',
    prepare: page => getButton(page, /damaged/).click(),
  },
  createBusyState(
    'alarms-pinned-bar',
    runAfterRinging(page => scrollToText(page, 'Dentist')),
  ),
  createBusyState('alarms-swipe', page => dragRow(page, '1:1 with Priya')),
  createBusyState('alarms-delete-dialog', page => openDeleteDialog(page, '1:1 with Priya')),
  createBusyState('alarms-deleted-toast', page => deleteRow(page, 'Customer call')),
];
