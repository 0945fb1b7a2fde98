const fs = require('node:fs');
const path = require('node:path');

const STATES_DIRECTORY = path.join(__dirname, 'states');
const COLOR_SCHEMES = ['light', 'dark'];
// Covers the longest transition, the spring of a bottom sheet.
const TRANSITION_MS = 500;

const VIEWPORTS = { regular: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

function loadStates(filters) {
  const states = fs
    .readdirSync(STATES_DIRECTORY)
    .flatMap(fileName => require(path.join(STATES_DIRECTORY, fileName)))
    .filter(({ name }) => filters.length === 0 || filters.some(filter => name.includes(filter)));
  if (states.length === 0) {
    throw new Error(`No state in ${STATES_DIRECTORY} matches filters=${filters.join(',')}`);
  }
  return states;
}

/** The steps of a state find elements by their English text, so the language changes after them. */
function changeLanguage(page, language) {
  return page.evaluate(async languageTag => {
    const { appLifecycle, deviceLocale } = window.preview.adapters;
    await appLifecycle.controls.setActive(false);
    deviceLocale.controls.set({ languageTag });
    await appLifecycle.controls.setActive(true);
  }, language);
}

/** Brings the preview into `state`, then calls `inspect(page, colorScheme)` for light and dark. */
function inspectState({ visit, language }, state, viewport, inspect) {
  const { scenario, platform, expectedError, prepare } = state;
  return visit({ scenario, platform, viewport, expectedError }, async page => {
    await prepare?.(page);
    if (language) {
      await changeLanguage(page, language);
    }
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(TRANSITION_MS);
      await inspect(page, colorScheme);
    }
  });
}

/** Runs `task(state)` for the states whose names match `filters`. It continues after a failure. */
async function runForEachState(filters, task) {
  const states = loadStates(filters);
  const failedNames = [];
  for (const state of states) {
    try {
      await task(state);
      console.log(`ok    ${state.name}`);
    } catch (error) {
      failedNames.push(state.name);
      console.error(`FAIL  ${state.name}\n${error.message}\n`);
    }
  }
  if (failedNames.length > 0) {
    throw new Error(`${failedNames.length} of ${states.length} failed: ${failedNames.join(', ')}`);
  }
}

module.exports = { VIEWPORTS, inspectState, runForEachState };
