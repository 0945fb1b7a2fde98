// NativeWind silently drops a class that the theme does not define.
import { parseSync, traverse } from '@babel/core';
import fs from 'node:fs';
import path from 'node:path';
import postcss from 'postcss';
import tailwind from 'tailwindcss';
import tailwindConfig from '../../tailwind.config';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

function listClassNames(fileName) {
  const source = fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
  const ast = parseSync(source, { configFile: false, parserOpts: { plugins: ['jsx'] } });
  const texts = [];
  const collectTexts = {
    BinaryExpression: expression => expression.skip(),
    CallExpression: expression => expression.skip(),
    StringLiteral: ({ node }) => {
      texts.push(node.value);
    },
    TemplateElement: ({ node }) => {
      texts.push(node.value.raw);
    },
  };
  traverse(ast, {
    'JSXAttribute|VariableDeclarator'(declaration) {
      const { name = '' } = declaration.node.name ?? declaration.node.id;
      if (/class/i.test(name)) {
        declaration.traverse(collectTexts);
      }
    },
  });
  return texts.flatMap(text => text.split(/\s+/)).filter(Boolean);
}

test('every class in src exists in the theme', async () => {
  const classNames = fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter(fileName => fileName.endsWith('.jsx'))
    .flatMap(listClassNames);
  const config = { ...tailwindConfig, content: [{ raw: classNames.join(' ') }] };

  const { css } = await postcss(tailwind(config)).process('@tailwind utilities', {
    from: undefined,
  });

  const definedNames = css.match(/\.(\\.|[\w-])+/g).map(name => name.slice(1).replaceAll('\\', ''));
  expect(classNames.filter(name => !definedNames.includes(name))).toEqual([]);
});
