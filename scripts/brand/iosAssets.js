const { BACKGROUND_LAYER, BLACK_LAYER, SPLASH_BACKGROUND_COLOR, drawMark } = require('./artwork');
const { writeImage, writeOutputFile } = require('./output');

const CATALOG_DIRECTORY = 'ios/OnTheDot/Images.xcassets';
const ICON_MARK_SIZE = 80;
const SPLASH_LOGO_SIZE_PT = 128;

// The App Store rejects a default icon with an alpha channel. The system draws the background of the
// dark icon, and maps the luminance of the tinted icon to the user's color.
const APP_ICON_VARIANTS = [
  {
    filename: 'icon.png',
    layers: BACKGROUND_LAYER + drawMark('standard', ICON_MARK_SIZE),
    isOpaque: true,
  },
  { filename: 'icon-dark.png', luminosity: 'dark', layers: drawMark('dark', ICON_MARK_SIZE) },
  {
    filename: 'icon-tinted.png',
    luminosity: 'tinted',
    layers: BLACK_LAYER + drawMark('monochrome', ICON_MARK_SIZE),
    isOpaque: true,
  },
];

function writeContents(directory, contents) {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  return writeOutputFile(`${directory}/Contents.json`, `${json}\n`);
}

async function writeAppIcon() {
  const directory = `${CATALOG_DIRECTORY}/AppIcon.appiconset`;
  for (const { filename, layers, isOpaque } of APP_ICON_VARIANTS) {
    await writeImage(`${directory}/${filename}`, { layers, isOpaque, pixelSize: 1024 });
  }
  const images = APP_ICON_VARIANTS.map(({ filename, luminosity }) => ({
    appearances: luminosity && [{ appearance: 'luminosity', value: luminosity }],
    filename,
    idiom: 'universal',
    platform: 'ios',
    size: '1024x1024',
  }));
  await writeContents(directory, { images });
}

async function writeSplashLogo() {
  const directory = `${CATALOG_DIRECTORY}/BootSplashLogo.imageset`;
  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `logo@${scale}x.png`;
    await writeImage(`${directory}/${filename}`, {
      layers: drawMark('standard', 100),
      pixelSize: SPLASH_LOGO_SIZE_PT * scale,
    });
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeContents(directory, { images });
}

function writeSplashBackground() {
  const [red, green, blue] = SPLASH_BACKGROUND_COLOR.match(/\w\w/g).map(byte => `0x${byte}`);
  const color = { 'color-space': 'srgb', components: { alpha: '1.000', blue, green, red } };
  return writeContents(`${CATALOG_DIRECTORY}/BootSplashBackground.colorset`, {
    colors: [{ color, idiom: 'universal' }],
  });
}

async function writeIosAssets() {
  await writeContents(CATALOG_DIRECTORY, {});
  await writeAppIcon();
  await writeSplashLogo();
  await writeSplashBackground();
}

module.exports = { writeIosAssets };
