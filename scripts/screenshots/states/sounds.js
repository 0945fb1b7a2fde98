const { openSettingsRow } = require('../pageSteps');

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

const openLibrary = page => openSettingsRow(page, /^Sound library/);
const openDefaultSound = page => openSettingsRow(page, /^Default sound/);

async function openSoundSheet(page) {
  await pressButton(page, /^Flight to Lisbon/);
  await pressButton(page, /^Sound, /);
}

async function addFile(page, name, durationSec) {
  const file = { name, durationSec, sizeBytes: 720000 };
  await page.evaluate(pick => window.preview.adapters.soundFiles.controls.setNextPick(pick), file);
  await pressButton(page, /^Add audio file/);
}

/** Each step is a function of the page, or the name of a button to press. */
function createState(name, steps, options) {
  return {
    name: `sounds-${name}`,
    scenario: 'sounds',
    ...options,
    async prepare(page) {
      for (const step of steps) {
        await (typeof step === 'function' ? step(page) : pressButton(page, step));
      }
    },
  };
}

const clearName = page => page.getByLabel('Sound name').fill('');
const suspendCopying = page =>
  page.evaluate(() => {
    window.preview.adapters.soundFiles.stageFile = () => new Promise(() => {});
  });
const addShortFile = page => addFile(page, 'School bell.mp3', 12);
const addLongFile = page => addFile(page, 'Song.mp3', 45);

module.exports = [
  createState('library', [openLibrary, 'Preview Boarding call']),
  createState('library-empty', [openLibrary], { scenario: 'empty' }),
  createState('library-adding', [openLibrary, suspendCopying, addShortFile]),
  createState('library-added', [openLibrary, addShortFile], { scenario: 'empty' }),
  createState('library-caf', [openLibrary, page => addFile(page, 'Bell.caf', 5)], {
    scenario: 'empty',
    platform: 'android',
  }),
  createState('rename', [openLibrary, 'Rename Boarding call', clearName, 'Save']),
  createState('delete', [openLibrary, 'Delete Boarding call']),
  createState('default', [openDefaultSound, 'Preview Beacon'], { scenario: 'empty' }),
  createState('default-imported', [openDefaultSound]),
  createState('field', [/^Flight to Lisbon/, 'Preview sound']),
  createState('sheet', [openSoundSheet, 'Preview Morning piano']),
  createState('sheet-too-long', [openSoundSheet, addLongFile]),
];
