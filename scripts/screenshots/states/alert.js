const lockPhone = page => page.evaluate('preview.setLocked(true)');

module.exports = [
  { name: 'alert-lock-screen', scenario: 'alerting', prepare: lockPhone },
  { name: 'alert-two-alarms', scenario: 'twoAlarms', platform: 'android', prepare: lockPhone },
  {
    name: 'alert-long-text',
    scenario: 'longText',
    prepare: page => page.getByRole('button', { name: 'Show full screen' }).click(),
  },
  {
    name: 'alert-hold-hint',
    scenario: 'alerting',
    async prepare(page) {
      await page.getByRole('button', { name: 'Show full screen' }).click();
      await page.getByRole('button', { name: 'Hold to stop' }).click({ delay: 150 });
    },
  },
];
