const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const sharp = require('sharp');

async function writeOutputFile(relativePath, content) {
  const filePath = path.join(__dirname, '../..', relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

async function writeImage(relativePath, { layers, pixelSize, isOpaque = false }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}" viewBox="0 0 100 100">${layers}</svg>`;
  const image = sharp(Buffer.from(svg));
  const png = (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 });
  await writeOutputFile(relativePath, await png.toBuffer());
}

module.exports = { writeImage, writeOutputFile };
