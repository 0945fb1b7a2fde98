// Steps that the states of several areas share. `page` is a Playwright page of the preview.

const lockPhone = page => page.evaluate('preview.setLocked(true)');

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

module.exports = { callCalendarControls, lockPhone, openSettingsRow, openTab };
