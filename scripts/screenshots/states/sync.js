const { callCalendarControls, openSettingsRow } = require('../pageSteps');

const LONG_CALENDARS = [
  {
    id: '1',
    title: 'Northwind product and engineering leadership (shared with partners)',
    color: '#3B82F6',
    accountName: 'samantha.fitzgerald-okonkwo@engineering.northwind.example',
    isVisible: false,
  },
  { id: '9', title: '', color: null },
];

const setControls = controlCalls => page => callCalendarControls(page, controlCalls);

const openScreen = page => openSettingsRow(page, /^Calendar sync/);
const syncNow = page => page.getByRole('button', { name: 'Sync now' }).click();
const toggleWork = page => page.getByRole('switch', { name: /^Work/ }).click();
const scrollToEnd = page => page.getByText('Updates by itself').scrollIntoViewIfNeeded();

const pressButton = name => page => page.getByRole('button', { name }).first().click();
const chooseOption = name => page => page.getByRole('radio', { name }).click();
const openRingFor = pressButton(/^Ring for .* in Work$/);
const openPause = pressButton(/^Pause calendar alarms/);
const pauseForWeek = [openScreen, openPause, pressButton(/^Pause$/)];
const scrollToSeries = page =>
  page.getByRole('button', { name: 'Restore Regional all-hands' }).scrollIntoViewIfNeeded();

function createState(name, scenario, steps) {
  return {
    name: `sync-${name}`,
    scenario,
    async prepare(page) {
      for (const step of steps) {
        await step(page);
      }
    },
  };
}

const grantAccess = controlCalls => setControls({ setPermission: 'granted', ...controlCalls });

module.exports = [
  createState('on', 'remoteWorker', [openScreen]),
  createState('accounts', 'sync', [openScreen]),
  createState('no-alerts', 'syncWithoutAlerts', [openScreen]),
  createState('ring-for-alerts', 'syncWithoutAlerts', [openScreen, openRingFor]),
  createState('ring-for-calls', 'syncWithoutAlerts', [
    openScreen,
    openRingFor,
    chooseOption(/^Calls/),
  ]),
  createState('ring-for-saved', 'syncWithoutAlerts', [
    openScreen,
    openRingFor,
    chooseOption(/^All events/),
    chooseOption('15 min'),
    pressButton('Done'),
  ]),
  createState('ring-for-failed', 'remoteWorker', [
    openScreen,
    setControls({ setReadMode: 'fail' }),
    openRingFor,
  ]),
  createState('pause-sheet', 'remoteWorker', [openScreen, openPause]),
  createState('pause-on', 'remoteWorker', pauseForWeek),
  createState('pause-resume', 'remoteWorker', [...pauseForWeek, openPause]),
  createState('skipped-series', 'syncSkippedSeries', [openScreen, scrollToSeries]),
  createState('guide', 'sync', [openScreen, scrollToEnd]),
  createState('off', 'remoteWorkerUnsynced', [openScreen]),
  createState('running', 'remoteWorker', [
    openScreen,
    setControls({ setReadMode: 'hang' }),
    syncNow,
  ]),
  createState('failed', 'remoteWorker', [
    openScreen,
    setControls({ setReadMode: 'fail' }),
    syncNow,
  ]),
  createState('turn-off', 'remoteWorker', [openScreen, toggleWork]),
  createState('partial', 'sync', [
    openScreen,
    setControls({ setCalendars: LONG_CALENDARS }),
    syncNow,
  ]),
  createState('denied', 'empty', [setControls({ setPermission: 'denied' }), openScreen]),
  createState('blocked', 'sync', [setControls({ setPermission: 'blocked' }), openScreen]),
  createState('empty', 'empty', [grantAccess({ setCalendars: [] }), openScreen]),
  createState('list-loading', 'empty', [grantAccess({ setReadMode: 'hang' }), openScreen]),
  createState('list-failed', 'empty', [grantAccess({ setReadMode: 'fail' }), openScreen]),
];
