const scenarioModules = require.context('../scenarios', false, /\.js$/);

/** Every file in dev/scenarios, by its name without the extension. */
export const SCENARIOS = Object.fromEntries(
  scenarioModules.keys().map(key => [key.slice(2, -3), scenarioModules(key).scenario]),
);
