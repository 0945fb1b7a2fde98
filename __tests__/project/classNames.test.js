// NativeWind silently drops a class that the theme does not define.
import { parseSync, traverse } from '@babel/core';
import postcss from 'postcss';
import tailwind from 'tailwindcss';
import tailwindConfig from '../../tailwind.config';
import { listFiles, readText } from '../support/projectFiles';

const COMPONENT_SOURCES = listFiles('src', '.jsx').map(readText);

function listClassNames(source) {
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
  const classNames = COMPONENT_SOURCES.flatMap(listClassNames);
  const config = { ...tailwindConfig, content: [{ raw: classNames.join(' ') }] };

  const { css } = await postcss(tailwind(config)).process('@tailwind utilities', {
    from: undefined,
  });

  const definedNames = css.match(/\.(\\.|[\w-])+/g).map(name => name.slice(1).replaceAll('\\', ''));
  expect(classNames.filter(name => !definedNames.includes(name))).toEqual([]);
});

// On a phone `px-4` sets paddingLeft and paddingRight, which Yoga prefers to paddingHorizontal.
test('no inline style overrides a class with an axis property', () => {
  const inlineStyles = COMPONENT_SOURCES.flatMap(source => source.match(/ style=\{\{[^}]*/g) ?? []);

  expect(inlineStyles.filter(style => /(Horizontal|Vertical):/.test(style))).toEqual([]);
});
