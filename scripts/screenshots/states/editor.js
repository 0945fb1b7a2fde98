const { openTab } = require('../pageSteps');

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

function setBritishLocale(page) {
  return page.evaluate(`
    const { deviceLocale, appLifecycle } = window.preview.adapters;
    deviceLocale.controls.set({ uses24HourClock: true, languageTag: 'en-GB' });
    appLifecycle.controls.setActive(false);
    appLifecycle.controls.setActive(true);
  `);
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
  await clickButton(page, /^Add alarm.*Design review/);
}

function openStoredAlarm(page) {
  return clickButton(page, /^Interview with the design team/);
}

module.exports = [
  { name: 'editor-new', scenario: 'empty', prepare: openNewAlarm },
  { name: 'editor-filled', scenario: 'empty', prepare: fillNewAlarm },
  { name: 'editor-recent-titles', scenario: 'default', prepare: openNewAlarm },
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
    prepare: page => page.getByRole('button', { name: 'Preview sound' }).scrollIntoViewIfNeeded(),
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
  { name: 'editor-imported', scenario: 'acceptance', prepare: openImportedEvent },
  {
    name: 'editor-synced',
    scenario: 'default',
    async prepare(page) {
      await openStoredAlarm(page);
      await page.getByRole('button', { name: 'Delete alarm' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'editor-delete',
    scenario: 'default',
    async prepare(page) {
      await openStoredAlarm(page);
      await clickButton(page, 'Delete alarm');
    },
  },
];
