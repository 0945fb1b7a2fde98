const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('playwright-core');

function findChromiumOnPath() {
  return process.env.PATH.split(path.delimiter)
    .flatMap(directory => ['chromium', 'chromium-browser'].map(name => path.join(directory, name)))
    .find(candidate => fs.existsSync(candidate));
}

/** Launches the browser at CHROMIUM_PATH, else Chromium on PATH, else the installed Chrome. */
function launchChromium() {
  const executablePath = process.env.CHROMIUM_PATH ?? findChromiumOnPath();
  return chromium.launch({
    ...(executablePath ? { executablePath } : { channel: 'chrome' }),
    args: ['--disable-gpu', '--disable-quic', '--autoplay-policy=no-user-gesture-required'],
  });
}

module.exports = { launchChromium };
