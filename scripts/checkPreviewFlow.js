// Drives one alarm through the preview: create, reload, lock, ring, open. A console error fails.
const { runWithPreview } = require('./browser/runWithPreview');

const DESKTOP_VIEWPORT = { width: 1280, height: 900 };
const TITLE = 'Board meeting';
const LINK = 'https://example.org/call';
// The alert ignores touches during its first half second.
const TOUCH_GUARD_MS = 600;

async function createAlarm(app) {
  await app.getByRole('button', { name: 'New alarm', exact: true }).click();
  await app.getByRole('textbox', { name: 'Title' }).fill(TITLE);
  await app.getByText('In 15 min', { exact: true }).click();
  await app.getByRole('textbox', { name: 'Link' }).fill(LINK);
  await app.getByRole('button', { name: 'Save' }).click();
}

async function runAlarmFlow(page) {
  const app = page.locator('#main-root');
  const alert = page.locator('#alert-root');
  const panel = page.locator('#control-panel');
  const waitForRow = state => app.getByLabel(new RegExp(`^${TITLE}.*${state}`)).waitFor();

  await createAlarm(app);
  await waitForRow('Scheduled');
  await page.reload();
  await waitForRow('Scheduled');

  await panel.getByRole('button', { name: 'Lock phone' }).click();
  await panel.getByRole('button', { name: 'Advance to next trigger' }).click();
  await alert.getByText(TITLE).waitFor();
  await page.waitForFunction("document.getElementById('alert-sound').currentTime > 0");

  await page.waitForTimeout(TOUCH_GUARD_MS);
  await alert.getByRole('button', { name: /^Open/ }).click();
  await panel.getByText(LINK).waitFor();
  await page.waitForFunction("document.getElementById('alert-sound').paused");
  await waitForRow('Opened');
}

runWithPreview(async ({ visit }) => {
  await visit({ scenario: 'empty', viewport: DESKTOP_VIEWPORT }, runAlarmFlow);
  console.log('ok    create, reload, lock, ring and open an alarm');
});
