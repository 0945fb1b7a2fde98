const { hideSystemAlerts, lockPhone, ringStandUp } = require('../pageSteps');

async function openInAppAlert(page) {
  await hideSystemAlerts(page);
  await page.getByRole('button', { name: 'Show full screen' }).click();
}

module.exports = [
  { name: 'alert-lock-screen', scenario: 'alerting', prepare: lockPhone },
  { name: 'alert-two-alarms', scenario: 'twoAlarms', platform: 'android', prepare: lockPhone },
  {
    name: 'alert-long-notes',
    scenario: 'remoteWorker',
    platform: 'android',
    async prepare(page) {
      await ringStandUp(page);
      await page.getByRole('button', { name: 'Show full screen' }).click();
    },
  },
  { name: 'alert-two-calls', scenario: 'twoCalls', prepare: openInAppAlert },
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
  {
    name: 'alert-snooze-failed',
    scenario: 'alerting',
    platform: 'android',
    async prepare(page) {
      await page.evaluate(() => {
        window.preview.adapters.alarmScheduler.registerTrigger = () =>
          Promise.reject(new Error('registerTrigger refused'));
      });
      await lockPhone(page);
      await page.locator('#alert-root').getByRole('button', { name: 'Snooze 5 min' }).click();
    },
  },
  {
    name: 'alert-open-failed',
    scenario: 'alerting',
    platform: 'android',
    async prepare(page) {
      await page.evaluate(() => {
        window.preview.adapters.lockScreen.requestUnlock = async () => false;
      });
      await lockPhone(page);
      await page.locator('#alert-root').getByRole('button', { name: /^Open/ }).click();
      await page.getByRole('heading', { name: "The link didn't open" }).waitFor();
    },
  },
  {
    name: 'alert-crash',
    scenario: 'default',
    expectedError: /createId failed/,
    async prepare(page) {
      // The Editor allocates the id of a new alarm during its first render.
      await page.evaluate(() => {
        window.preview.adapters.idGenerator.createId = () => {
          throw new Error('createId failed');
        };
      });
      await page.getByRole('button', { name: 'Create alarm' }).click();
      await page.getByText('Something went wrong').waitFor();
    },
  },
];
