import sharp from 'sharp';
import { readText } from '../support/projectFiles';

const CATALOG_DIRECTORY = 'ios/OnTheDot/Images.xcassets';

test('the App Store icon is 1024 pixels square and has no alpha channel', async () => {
  const metadata = await sharp(`${CATALOG_DIRECTORY}/AppIcon.appiconset/icon.png`).metadata();
  expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test.each([
  ['image', 'imageset'],
  ['namedColor', 'colorset'],
])('the %s of the splash storyboard is in the asset catalog', (elementName, setType) => {
  const storyboard = readText('ios/OnTheDot/BootSplash.storyboard');
  const [, assetName] = storyboard.match(new RegExp(`<${elementName} name="(\\w+)"`));
  const contents = readText(`${CATALOG_DIRECTORY}/${assetName}.${setType}/Contents.json`);
  expect(JSON.parse(contents)).toHaveProperty('info');
});
