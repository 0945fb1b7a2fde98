const { BACKGROUND_LAYER, SPLASH_BACKGROUND_COLOR, clipLayers, drawMark } = require('./artwork');
const { writeImage, writeOutputFile } = require('./output');

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const SCALE_BY_DENSITY = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// A launcher shows at most the central 72 dp of the 108 dp adaptive icon.
const ADAPTIVE_MARK_SIZE = 50;

function drawLegacyIcon(shape) {
  return clipLayers(BACKGROUND_LAYER + drawMark('standard', 68), shape);
}

const IMAGES = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    sizeDp: 48,
    layers: drawLegacyIcon({ size: 88, radius: 20 }),
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_round',
    sizeDp: 48,
    layers: drawLegacyIcon({ size: 92, radius: 46 }),
  },
  { type: 'mipmap', name: 'ic_launcher_background', sizeDp: 108, layers: BACKGROUND_LAYER },
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    layers: drawMark('standard', ADAPTIVE_MARK_SIZE),
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    layers: drawMark('monochrome', ADAPTIVE_MARK_SIZE),
  },
  { type: 'drawable', name: 'ic_notification', sizeDp: 24, layers: drawMark('monochrome', 104) },
  // The system splash screen expects a 288 dp image whose content fits a 192 dp circle.
  { type: 'drawable', name: 'bootsplash_logo', sizeDp: 288, layers: drawMark('standard', 44) },
];

const ADAPTIVE_ICON_XML = `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@mipmap/ic_launcher_background" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <monochrome android:drawable="@mipmap/ic_launcher_monochrome" />
</adaptive-icon>
`;

const COLORS_XML = `<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="bootsplash_background">${SPLASH_BACKGROUND_COLOR}</color>
</resources>
`;

async function writeAndroidResources() {
  for (const [density, scale] of Object.entries(SCALE_BY_DENSITY)) {
    for (const { type, name, sizeDp, layers } of IMAGES) {
      const filePath = `${RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`;
      await writeImage(filePath, { layers, pixelSize: sizeDp * scale });
    }
  }
  for (const name of ['ic_launcher', 'ic_launcher_round']) {
    await writeOutputFile(`${RESOURCE_DIRECTORY}/mipmap-anydpi-v26/${name}.xml`, ADAPTIVE_ICON_XML);
  }
  await writeOutputFile(`${RESOURCE_DIRECTORY}/values/brand_colors.xml`, COLORS_XML);
}

module.exports = { writeAndroidResources };
