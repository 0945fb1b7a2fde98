const { callCalendarControls, openTab } = require('../pageSteps');

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

function openNewAlarm(page) {
  return clickButton(page, 'Create alarm');
}

async function fillNewAlarm(page) {
  await openNewAlarm(page);
  await fillField(page, 'Title', 'Statistics final exam');
  await clickButton(page, 'Tomorrow');
}

function returnToApp(page) {
  return page.evaluate(async () => {
    const { controls } = window.preview.adapters.appLifecycle;
    await controls.setActive(false);
    await controls.setActive(true);
  });
}

async function setBritishLocale(page) {
  await page.evaluate(
    "preview.adapters.deviceLocale.controls.set({ uses24HourClock: true, languageTag: 'en-GB' })",
  );
  await returnToApp(page);
}

async function enterLine(page, line) {
  await openNewAlarm(page);
  await fillField(page, 'Title', line);
}

async function toggleRingTimes(page, names) {
  for (const name of names) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
}

async function openDateSheet(page) {
  await fillNewAlarm(page);
  await clickButton(page, /^Date, /);
}

async function searchTimeZones(page, query) {
  await fillNewAlarm(page);
  await clickButton(page, /^Time zone, /);
  await fillField(page, 'Search time zones', query);
}

async function openImportedEvent(page) {
  await openTab(page, 'Import');
  await page
    .getByRole('button', { name: /^Add alarm.*Customer call/ })
    .first()
    .click();
}

function openStoredAlarm(page) {
  return page
    .getByRole('button', { name: /^Team stand-up/ })
    .first()
    .click();
}

const scrollToButton = (page, name) =>
  page.getByRole('button', { name }).last().scrollIntoViewIfNeeded();

module.exports = [
  { name: 'editor-new', scenario: 'empty', prepare: openNewAlarm },
  { name: 'editor-filled', scenario: 'empty', prepare: fillNewAlarm },
  { name: 'editor-recent-titles', scenario: 'remoteWorker', prepare: openNewAlarm },
  { name: 'editor-permission-denied', scenario: 'permissionDenied', prepare: fillNewAlarm },
  {
    name: 'editor-one-line',
    scenario: 'empty',
    async prepare(page) {
      await setBritishLocale(page);
      await enterLine(page, 'Statistics exam 18 Jan 9:30');
      await toggleRingTimes(page, ['1 hour before', 'Evening before', 'At this time']);
      await page.getByRole('textbox', { name: 'Title', exact: true }).focus();
    },
  },
  {
    name: 'editor-bare-hour',
    scenario: 'empty',
    prepare: page => enterLine(page, 'Call mum at 3'),
  },
  {
    name: 'editor-all-lead-times',
    scenario: 'empty',
    async prepare(page) {
      await enterLine(page, 'Webinar tomorrow 3pm ET');
      await clickButton(page, 'More times to ring');
      await toggleRingTimes(page, ['5 min before', '2 hours before']);
    },
  },
  {
    name: 'editor-typed-time',
    scenario: 'empty',
    async prepare(page) {
      await fillNewAlarm(page);
      await clickButton(page, 'Type the time');
      await page.keyboard.type('930');
    },
  },
  {
    name: 'editor-repeated-hour',
    scenario: 'empty',
    prepare: page => enterLine(page, 'Night shift ends 31 October 2027 01:30'),
  },
  {
    name: 'editor-shared-message',
    scenario: 'sharedMessage',
  },
  {
    name: 'editor-message-links',
    scenario: 'sharedMessage',
    prepare: page => scrollToButton(page, 'Preview sound'),
  },
  {
    name: 'editor-text-refused',
    scenario: 'empty',
    prepare: page =>
      page.evaluate("preview.adapters.sharedText.controls.share('word '.repeat(5000))"),
  },
  {
    name: 'editor-errors',
    scenario: 'empty',
    async prepare(page) {
      await openNewAlarm(page);
      await clickButton(page, 'Today');
      await page.getByRole('slider', { name: 'Hour' }).click({ position: { x: 24, y: 20 } });
      await fillField(page, 'Link', 'foo bar');
      await clickButton(page, 'Save');
    },
  },
  {
    name: 'editor-long-text',
    scenario: 'empty',
    async prepare(page) {
      await openNewAlarm(page);
      await page
        .getByRole('textbox', { name: 'Title', exact: true })
        .pressSequentially('Quarterly planning with the regional teams '.repeat(3));
      await fillField(page, 'Notes', 'Bring the signed contract and two copies. '.repeat(50));
    },
  },
  {
    name: 'editor-save-failed',
    scenario: 'empty',
    async prepare(page) {
      await fillNewAlarm(page);
      await page.evaluate("window.preview.adapters.keyValueStorage.controls.setFailure('write')");
      await clickButton(page, 'Save');
    },
  },
  {
    name: 'editor-saved-toast',
    scenario: 'empty',
    async prepare(page) {
      await fillNewAlarm(page);
      await clickButton(page, 'Save');
    },
  },
  {
    name: 'editor-discard',
    scenario: 'empty',
    async prepare(page) {
      await fillNewAlarm(page);
      await clickButton(page, 'Close');
    },
  },
  { name: 'editor-date-sheet', scenario: 'empty', prepare: openDateSheet },
  {
    name: 'editor-year-chooser',
    scenario: 'empty',
    async prepare(page) {
      await openDateSheet(page);
      await clickButton(page, /choose month and year$/);
    },
  },
  { name: 'editor-zone-sheet', scenario: 'empty', prepare: page => searchTimeZones(page, '') },
  { name: 'editor-zone-search', scenario: 'empty', prepare: page => searchTimeZones(page, 'San') },
  {
    name: 'editor-zone-no-match',
    scenario: 'empty',
    prepare: page => searchTimeZones(page, 'Atlantis'),
  },
  {
    name: 'editor-other-zone-24-hour',
    scenario: 'empty',
    async prepare(page) {
      await setBritishLocale(page);
      await searchTimeZones(page, 'Tokyo');
      await page.getByRole('radio', { name: /^Tokyo/ }).click();
    },
  },
  { name: 'editor-imported', scenario: 'remoteWorkerUnsynced', prepare: openImportedEvent },
  {
    name: 'editor-synced',
    scenario: 'remoteWorker',
    async prepare(page) {
      await openStoredAlarm(page);
      await scrollToButton(page, 'Delete alarm');
    },
  },
  {
    name: 'editor-calendar-hidden',
    scenario: 'remoteWorker',
    async prepare(page) {
      await openStoredAlarm(page);
      await callCalendarControls(page, {
        setCalendars: [{ id: '1', title: 'Work', isVisible: false }],
      });
      await returnToApp(page);
      await scrollToButton(page, /^“Work” is hidden/);
    },
  },
  {
    name: 'editor-unscheduled',
    scenario: 'failedScheduling',
    async prepare(page) {
      await openStoredAlarm(page);
      await scrollToButton(page, /^Some alarms may not ring/);
    },
  },
  {
    name: 'editor-delete',
    scenario: 'remoteWorker',
    async prepare(page) {
      await openStoredAlarm(page);
      await clickButton(page, 'Delete alarm');
    },
  },
];
