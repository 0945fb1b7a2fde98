// Prints the results of parseQuickEntry for the `[text, options]` pairs on standard input, as JSON.
const fs = require('node:fs');
const { transformSync } = require('@babel/core');
const { addHook } = require('pirates');

const BABEL_OPTIONS = { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] };
addHook((code, filename) => transformSync(code, { ...BABEL_OPTIONS, filename }).code);

const { parseQuickEntry } = require('../../src/domain/quickEntry/parseQuickEntry');

const inputs = JSON.parse(fs.readFileSync(0, 'utf8'));
console.log(JSON.stringify(inputs.map(input => parseQuickEntry(...input))));
