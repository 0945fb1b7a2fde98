const { callCalendarControls, openSettingsRow, openTab } = require('../pageSteps');

const openSettings = page => openTab(page, 'Settings');
const openAbout = page => openSettingsRow(page, /^On the Dot/);

module.exports = [
  { name: 'settings-ready', scenario: 'remoteWorker', platform: 'android', prepare: openSettings },
  {
    name: 'settings-notifications-only',
    scenario: 'empty',
    platform: 'iosLegacy',
    prepare: openSettings,
  },
  { name: 'settings-permission-denied', scenario: 'permissionDenied', prepare: openSettings },
  { name: 'settings-xiaomi', scenario: 'xiaomiPhone', prepare: openSettings },
  {
    name: 'settings-xiaomi-row',
    scenario: 'xiaomiPhoneReady',
    async prepare(page) {
      await openSettings(page);
      await page.getByRole('button', { name: /^Xiaomi/ }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'settings-problems', scenario: 'readinessProblems', prepare: openSettings },
  {
    name: 'settings-calendar-problems',
    scenario: 'remoteWorker',
    async prepare(page) {
      await openSettingsRow(page, /^Calendar sync/);
      const syncNowButton = page.getByRole('button', { name: 'Sync now' });
      await callCalendarControls(page, {
        setCalendars: [{ id: '1', title: 'Work', isVisible: false }],
      });
      await syncNowButton.click();
      await page.getByText("2 calendars can't sync").waitFor();
      await callCalendarControls(page, { setReadMode: 'fail' });
      await syncNowButton.click();
      await page.getByRole('button', { name: 'Back' }).click();
    },
  },
  { name: 'settings-storage-damaged', scenario: 'damagedRecords', prepare: openSettings },
  { name: 'settings-storage-unreadable', scenario: 'failedLoad', prepare: openSettings },
  {
    name: 'settings-storage-sound-library',
    scenario: 'failedLoad',
    prepare: page => openSettingsRow(page, /^Sound library/),
  },
  {
    name: 'settings-reminders',
    scenario: 'empty',
    platform: 'ios',
    async prepare(page) {
      await openSettings(page);
      await page.getByRole('button', { name: /^On the Dot/ }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'settings-reminder-access',
    scenario: 'default',
    platform: 'ios',
    async prepare(page) {
      await openSettings(page);
      await page.evaluate(async () => {
        const { appLifecycle, reminderSource } = window.preview.adapters;
        await appLifecycle.controls.setActive(false);
        reminderSource.controls.setPermission('blocked');
        await appLifecycle.controls.setActive(true);
      });
      await page.getByText('Reminders access is off').last().waitFor();
    },
  },
  {
    name: 'settings-test-alarm-toast',
    scenario: 'empty',
    async prepare(page) {
      await openSettings(page);
      await page.getByRole('button', { name: 'Test alarm' }).click();
    },
  },
  { name: 'settings-about', scenario: 'empty', prepare: openAbout },
  {
    name: 'settings-about-diagnostics',
    scenario: 'empty',
    async prepare(page) {
      await openAbout(page);
      await page.getByRole('button', { name: /^Share diagnostics/ }).click();
    },
  },
  {
    name: 'settings-license-sheet',
    scenario: 'empty',
    async prepare(page) {
      await openAbout(page);
      await page.getByRole('button', { name: /^MIT/ }).click();
    },
  },
];
