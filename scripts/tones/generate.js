// Usage: node scripts/tones/generate.js [output directory]
const fs = require('node:fs');
const path = require('node:path');
const scores = require('./scores');
const { createToneFile } = require('./toneFile');

const outputDirectory = process.argv[2] ?? path.resolve(__dirname, '../../assets/sounds');

fs.mkdirSync(outputDirectory, { recursive: true });
for (const [id, score] of Object.entries(scores)) {
  const outputPath = path.join(outputDirectory, `${id}.wav`);
  fs.writeFileSync(outputPath, createToneFile(score));
  console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
}
