// Steps that the states of several areas share. `page` is a Playwright page of the preview.

const lockPhone = page => page.evaluate('preview.setLocked(true)');

/** Removes the system's compact alerts, which cover the top of the list, without stopping them. */
function hideSystemAlerts(page) {
  return page.evaluate(`{
    const { controls } = preview.adapters.alarmScheduler;
    controls.getAlerts().forEach(({ trigger }) => controls.swipeAway(trigger.id));
  }`);
}

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function openSettingsRow(page, name) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).last().click();
}

/** `controlCalls` maps the name of a calendarSource control to its argument. */
function callCalendarControls(page, controlCalls) {
  return page.evaluate(calls => {
    const { controls } = window.preview.adapters.calendarSource;
    Object.entries(calls).forEach(([controlName, value]) => controls[controlName](value));
  }, controlCalls);
}

/** Drags the row that starts with `title` to the left and leaves the pointer down. */
async function dragRow(page, title) {
  const row = page.getByRole('button', { name: new RegExp(`^${title}`) }).first();
  // Unlike `page.mouse`, `hover` waits until the row has stopped moving and receives touches.
  await row.hover();
  const { x, y, width } = await row.boundingBox();
  await page.mouse.move(x + width / 2, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 - 110, y + 40, { steps: 8 });
}

async function openDeleteDialog(page, title) {
  await dragRow(page, title);
  await page.mouse.up();
  await page.getByRole('heading', { name: 'Delete this alarm?' }).waitFor();
}

/** Lets the remote worker's first alarm ring, a minute before the stand-up. */
async function ringStandUp(page) {
  await page
    .getByRole('button', { name: /^Team stand-up/ })
    .first()
    .waitFor();
  await page.evaluate('preview.adapters.clock.controls.advance(24 * 60 * 1000)');
  await page.getByRole('button', { name: 'Stop Team stand-up' }).first().waitFor();
  await hideSystemAlerts(page);
}

module.exports = {
  callCalendarControls,
  dragRow,
  hideSystemAlerts,
  lockPhone,
  openDeleteDialog,
  openSettingsRow,
  openTab,
  ringStandUp,
};
