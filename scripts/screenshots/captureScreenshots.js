// Writes screenshots/<state>.png, a sheet of the state in both sizes and both colour schemes, and
// the single images to screenshots/single/. `--language TAG` appends the tag to each name.
const path = require('node:path');
const { runWithPreview } = require('../browser/runWithPreview');
const { VIEWPORTS, inspectState, runForEachState } = require('./screenStates');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

async function writeSheet(browser, name, images) {
  const page = await browser.newPage();
  const tags = images.map(
    ({ buffer, width }) =>
      `<img width="${width}" src="data:image/png;base64,${buffer.toString('base64')}">`,
  );
  await page.setContent(
    `<main style="display: inline-flex; align-items: start; gap: 16px; padding: 16px; background: gray">${tags.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
  await page.close();
}

async function captureState(context, state) {
  const name = [state.name, context.language].filter(Boolean).join('-');
  const images = [];
  try {
    for (const viewport of Object.values(VIEWPORTS)) {
      await inspectState(context, state, viewport, async (page, colorScheme) => {
        const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
        const buffer = await page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, 'single', fileName),
        });
        images.push({ buffer, width: viewport.width });
      });
    }
  } finally {
    // A state that logs a console error fails, and its images help to find the cause.
    if (images.length > 0) {
      await writeSheet(context.browser, name, images);
    }
  }
}

runWithPreview(context => runForEachState(context.filters, state => captureState(context, state)));
