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
  createState('on', 'sync', [openScreen]),
  createState('guide', 'sync', [openScreen, scrollToEnd]),
  createState('off', 'acceptance', [openScreen]),
  createState('running', 'sync', [openScreen, setControls({ setReadMode: 'hang' }), syncNow]),
  createState('failed', 'sync', [openScreen, setControls({ setReadMode: 'fail' }), syncNow]),
  createState('turn-off', 'sync', [openScreen, toggleWork]),
  createState('capacity', 'syncCapacity', [openScreen]),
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
