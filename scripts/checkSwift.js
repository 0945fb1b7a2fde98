// Parses Swift files without an SDK. It finds syntax errors only, not type errors.
// Usage: node scripts/checkSwift.js [directory ...]
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const swiftLanguage = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

const DEFAULT_DIRECTORIES = ['ios/OnTheDot', 'modules/alarm-system/ios'];

function listSwiftFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter(fileName => fileName.endsWith('.swift'))
    .map(fileName => path.join(directory, fileName));
}

// The parser recovers from a missing token, such as a closing brace, by inserting an empty node.
function findSyntaxErrors(node) {
  if (node.kind() === 'ERROR') {
    return [{ node, message: `unexpected ${JSON.stringify(node.text().slice(0, 40))}` }];
  }
  if (node.text() === '') {
    return [{ node, message: `missing ${JSON.stringify(node.kind())}` }];
  }
  return node.children().flatMap(findSyntaxErrors);
}

function checkFile(filePath) {
  const root = parse('swift', readFileSync(filePath, 'utf8')).root();
  return findSyntaxErrors(root).map(({ node, message }) => {
    const { line, column } = node.range().start;
    return `${filePath}:${line + 1}:${column + 1}: ${message}`;
  });
}

registerDynamicLanguage({ swift: swiftLanguage });

const directories = process.argv.length > 2 ? process.argv.slice(2) : DEFAULT_DIRECTORIES;
const filePaths = directories.flatMap(listSwiftFiles);
const errors = filePaths.flatMap(checkFile);

errors.forEach(error => console.error(error));
console.log(`Swift files: ${filePaths.length}, syntax errors: ${errors.length}`);
process.exitCode = errors.length > 0 || filePaths.length === 0 ? 1 : 0;
