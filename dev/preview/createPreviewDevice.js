import { createFakeAdapters } from '../adapters/createFakeAdapters';
import { browserPersistence as persistence } from './browserPersistence';
import { SCENARIOS } from './scenarios';

const SELECTION_KEY = 'preview.selection';

export const PLATFORM_LABELS = {
  ios: 'iOS 26.1 or later',
  iosLegacy: 'Older iOS',
  android: 'Android',
};

function assertOption(name, value, options) {
  if (!Object.hasOwn(options, value)) {
    const expectedValues = Object.keys(options).join(', ');
    throw new Error(`Unknown ${name} "${value}", expected one of: ${expectedValues}`);
  }
}

function readSelection(query, storedSelection) {
  const scenarioName = query.get('scenario') ?? storedSelection?.scenarioName ?? 'default';
  assertOption('scenario', scenarioName, SCENARIOS);
  const isSameScenario = scenarioName === storedSelection?.scenarioName;
  const defaultPlatform = isSameScenario
    ? storedSelection.platform
    : (SCENARIOS[scenarioName].platform ?? 'ios');
  const platform = query.get('platform') ?? defaultPlatform;
  assertOption('platform', platform, PLATFORM_LABELS);
  return { scenarioName, platform, isSeeded: isSameScenario && platform === defaultPlatform };
}

function getStartTime(query) {
  const startTime = query.has('time') ? Date.parse(query.get('time')) : Date.now();
  if (Number.isNaN(startTime)) {
    throw new Error(`Invalid time "${query.get('time')}", expected an ISO date and time`);
  }
  return startTime;
}

/** Loads the page again and seeds the scenario afresh. */
export function restartScenario(parameters) {
  persistence.write(SELECTION_KEY, null);
  location.assign(`/?${new URLSearchParams(parameters)}`);
}

/** Creates the fakes that the URL selects. A reload of the same selection keeps their state. */
export async function createPreviewDevice() {
  const query = new URLSearchParams(location.search);
  const { isSeeded, ...selection } = readSelection(query, persistence.read(SELECTION_KEY, null));
  if (!isSeeded) {
    persistence.clear();
  }
  const adapters = createFakeAdapters({ platform: selection.platform, persistence });
  if (!isSeeded) {
    await adapters.clock.controls.advance(getStartTime(query) - Date.now());
    await SCENARIOS[selection.scenarioName].setUp(adapters);
    persistence.write(SELECTION_KEY, selection);
  }
  if (query.has('language')) {
    adapters.deviceLocale.controls.set({ languageTag: query.get('language') });
  }
  return { ...selection, adapters, setLocked: adapters.alarmScheduler.controls.setLocked };
}
