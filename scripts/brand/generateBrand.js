const { writeAndroidResources } = require('./androidResources');
const { writeIosAssets } = require('./iosAssets');

async function generateBrand() {
  await writeIosAssets();
  await writeAndroidResources();
  console.log('Wrote the icons and splash images of both platforms from assets/brand/mark.svg.');
}

generateBrand();
