const { parseArgs } = require('node:util');
const { findUndefinedClasses } = require('./findUndefinedClasses');
const { launchChromium } = require('./launchChromium');
const { startPreviewServer } = require('./startPreviewServer');

// A fixed start makes the screenshots comparable between runs.
const START_TIME = '2027-01-10T10:00:00Z';
const BUNDLE_TIMEOUT_MS = 10 * 60 * 1000;
const ACTION_TIMEOUT_MS = 20 * 1000;

async function openScenario(page, port, { scenario, platform }) {
  const query = new URLSearchParams({ scenario, time: START_TIME, ...(platform && { platform }) });
  await page.goto(`http://localhost:${port}/?${query}`, { timeout: BUNDLE_TIMEOUT_MS });
  await page.waitForFunction("window.preview || document.querySelector('#start-status[role]')");
  const [startError] = await page.locator('#start-status[role]').allTextContents();
  if (startError) {
    throw new Error(`The preview did not start: ${startError}`);
  }
  await page.locator('#main-root > *').first().waitFor({ state: 'attached' });
  await page.evaluate('document.fonts.ready');
}

/**
 * Calls `visit(page)` on a fresh device. Rejects if it fails, if an element has an undefined class,
 * or if the page logs an error that does not match the pattern `expectedError`.
 */
async function visitScenario({ browser, port, scale }, options, visit) {
  const { viewport, expectedError, ...device } = options;
  const page = await browser.newPage({
    viewport,
    locale: 'en-US',
    timezoneId: 'Europe/London',
    deviceScaleFactor: Number(scale),
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const errors = [];
  page.on('pageerror', error => errors.push(`Uncaught exception: ${error.stack}`));
  page.on('console', message => {
    if (message.type() === 'error' && !expectedError?.test(message.text())) {
      errors.push(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  try {
    await openScenario(page, port, device);
    await visit(page);
    const undefinedClasses = await page.evaluate(findUndefinedClasses);
    errors.push(...undefinedClasses.map(name => `The theme does not define the class "${name}"`));
  } catch (error) {
    errors.push(error.message);
  }
  await page.close();
  if (errors.length > 0) {
    throw new Error([...new Set(errors)].join('\n'));
  }
}

/**
 * Runs a command-line `task({ browser, filters, language, visit })` against the preview. `--port N` reuses
 * a running server; without it the task gets a server of its own. `--scale N` sets the
 * device pixel ratio, and `--language TAG` sets `language`.
 */
async function runWithPreview(task) {
  let server;
  let browser;
  try {
    const { values, positionals } = parseArgs({
      options: {
        port: { type: 'string' },
        scale: { type: 'string', default: '1' },
        language: { type: 'string' },
      },
      allowPositionals: true,
    });
    server = values.port ? undefined : await startPreviewServer();
    browser = await launchChromium();
    const visitOptions = { browser, port: values.port ?? server.port, scale: values.scale };
    await task({
      browser,
      filters: positionals,
      language: values.language,
      visit: (options, visit) => visitScenario(visitOptions, options, visit),
    });
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  } finally {
    await browser?.close();
    server?.stop();
  }
}

module.exports = { runWithPreview };
