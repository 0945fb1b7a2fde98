// Runs axe-core on every screen state, light and dark. A serious or critical violation fails.
const axe = require('axe-core');
const { runWithPreview } = require('../browser/runWithPreview');
const { VIEWPORTS, inspectState, runForEachState } = require('./screenStates');

const FAILING_IMPACTS = ['serious', 'critical'];
const AXE_OPTIONS = {
  resultTypes: ['violations'],
  // This rule requires a DOM tabindex, which a native ScrollView does not have.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

async function findViolations(page) {
  await page.evaluate(`window.axe || (() => { ${axe.source} })()`);
  // The simulated system interface is no part of the app.
  const { violations } = await page.evaluate(
    options => window.axe.run({ exclude: '#system-root' }, options),
    AXE_OPTIONS,
  );
  return violations.filter(violation => FAILING_IMPACTS.includes(violation.impact));
}

function describeViolation({ id, nodes }, colorScheme) {
  const [{ html, failureSummary }] = nodes;
  return `${id} (${colorScheme}, ${nodes.length} elements). First: ${html}\n${failureSummary}`;
}

async function checkState(context, state) {
  const descriptions = [];
  await inspectState(context, state, VIEWPORTS.regular, async (page, colorScheme) => {
    const violations = await findViolations(page);
    descriptions.push(...violations.map(violation => describeViolation(violation, colorScheme)));
  });
  if (descriptions.length > 0) {
    throw new Error(descriptions.join('\n'));
  }
}

runWithPreview(context => runForEachState(context.filters, state => checkState(context, state)));
