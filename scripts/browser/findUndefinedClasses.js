/* eslint-env browser */

/**
 * Runs in the page. Returns the classes of the app's elements that no style sheet defines.
 * NativeWind silently drops a class that the theme lacks.
 */
function findUndefinedClasses() {
  const cssText = [...document.styleSheets]
    .flatMap(styleSheet => [...styleSheet.cssRules].map(rule => rule.cssText))
    .join('\n');
  const definedNames = new Set(
    cssText.match(/\.(\\.|[\w-])+/g).map(selector => selector.slice(1).replaceAll('\\', '')),
  );
  const elements = document.querySelectorAll('body > div:not(#system-root) [class]');
  const usedNames = new Set([...elements].flatMap(element => [...element.classList]));
  return [...usedNames].filter(name => !definedNames.has(name));
}

module.exports = { findUndefinedClasses };
