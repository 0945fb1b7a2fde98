const lockPhone = page => page.evaluate('preview.setLocked(true)');

async function openInAppAlert(page) {
  await page.getByLabel('Swipe away').click();
  await page.getByRole('button', { name: 'Show full screen' }).click();
}

module.exports = [
  { name: 'alert-lock-screen', scenario: 'alerting', prepare: lockPhone },
  { name: 'alert-two-alarms', scenario: 'twoAlarms', platform: 'android', prepare: lockPhone },
  {
    name: 'alert-long-text',
    scenario: 'longText',
    prepare: openInAppAlert,
  },
  {
    name: 'alert-hold-hint',
    scenario: 'alerting',
    async prepare(page) {
      await openInAppAlert(page);
      await page.getByRole('button', { name: 'Hold to stop' }).click({ delay: 150 });
    },
  },
];
