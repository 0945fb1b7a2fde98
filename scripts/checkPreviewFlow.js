// Operates the preview with a mouse and a keyboard. A console error fails.
const assert = require('node:assert');
const { runWithPreview } = require('./browser/runWithPreview');
const { openDeleteDialog } = require('./screenshots/pageSteps');

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };
const TITLE = 'Board meeting';
const LINK = 'https://example.org/call';
const WHEEL_VISIBLE_ROW_COUNT = 3;
// The alert ignores touches during its first half second.
const TOUCH_DELAY_MS = 600;
const HOLD_DURATION_MS = 1500;

const clickButton = (page, rootSelector, name) =>
  page.locator(rootSelector).getByRole('button', { name, exact: true }).click();

function waitForRow(page, status) {
  const label = new RegExp(`^${TITLE}.*${status}`);
  return page.locator('#main-root').getByLabel(label).waitFor();
}

async function createAlarm(page) {
  const app = page.locator('#main-root');
  await clickButton(page, '#main-root', 'New alarm');
  await app.getByRole('textbox', { name: 'Title' }).fill(TITLE);
  await clickButton(page, '#main-root', 'In 15 min');
  await app.getByRole('textbox', { name: 'Link' }).fill(LINK);
  await clickButton(page, '#main-root', 'Save');
  await waitForRow(page, 'Scheduled');
}

async function ringNextAlarm(page) {
  await clickButton(page, '#control-panel', 'Advance to next trigger');
  await page.locator('#alert-root').getByText(TITLE).waitFor();
  await page.waitForFunction("document.getElementById('alert-sound').currentTime > 0");
  await page.waitForTimeout(TOUCH_DELAY_MS);
}

const waitForSilence = page =>
  page.waitForFunction("document.getElementById('alert-sound').paused");

async function checkOpen(page) {
  await createAlarm(page);
  await page.reload();
  await waitForRow(page, 'Scheduled');
  await clickButton(page, '#control-panel', 'Lock phone');
  await ringNextAlarm(page);

  await clickButton(page, '#alert-root', /^Open/);

  await page.locator('#control-panel').getByText(LINK).waitFor();
  await waitForSilence(page);
  await waitForRow(page, 'Opened');
  assert.equal(await page.title(), 'On the Dot preview');
}

async function checkSnoozeAndStop(page) {
  await createAlarm(page);
  await clickButton(page, '#control-panel', 'Lock phone');
  await ringNextAlarm(page);

  await clickButton(page, '#alert-root', /^Snooze/);
  await waitForSilence(page);
  await ringNextAlarm(page);
  await page.getByRole('button', { name: 'Hold to stop' }).click({ delay: HOLD_DURATION_MS });

  await waitForSilence(page);
  await clickButton(page, '#control-panel', 'Unlock phone');
  await waitForRow(page, 'Stopped');
}

async function checkTimeWheel(page) {
  await clickButton(page, '#main-root', 'New alarm');
  const column = page.getByRole('slider', { name: 'Minute' });
  const getScrollTop = () => column.evaluate(element => element.firstChild.scrollTop);
  const expectedMinute = (Number(await column.getAttribute('aria-valuenow')) + 2) % 60;
  await column.hover();
  const rowHeight = (await column.boundingBox()).height / WHEEL_VISIBLE_ROW_COUNT;
  const expectedScrollTop = (await getScrollTop()) + 2 * rowHeight;

  await page.mouse.wheel(0, 2.3 * rowHeight);

  await page.waitForFunction(
    ([element, scrollTop]) => element.firstChild.scrollTop === scrollTop,
    [await column.elementHandle(), expectedScrollTop],
  );
  assert.equal(await column.getAttribute('aria-valuenow'), String(expectedMinute));
}

async function checkSwipe(page) {
  await createAlarm(page);

  await openDeleteDialog(page, TITLE);
  await clickButton(page, 'body', 'Delete');

  // The Editor would cover the list if the swipe had also pressed the row.
  await page.getByRole('button', { name: 'New alarm', exact: true }).click({ trial: true });
}

const CHECKS = {
  'create, reload, ring and open an alarm': checkOpen,
  'snooze an alarm, then stop it': checkSnoozeAndStop,
  'select a minute with the mouse wheel': checkTimeWheel,
  'delete an alarm with a mouse swipe': checkSwipe,
};

runWithPreview(async ({ visit }) => {
  for (const [description, check] of Object.entries(CHECKS)) {
    await visit({ scenario: 'empty', viewport: DESKTOP_VIEWPORT }, check);
    console.log(`ok    ${description}`);
  }
});
