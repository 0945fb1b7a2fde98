const COPYRIGHT_LINE = /^[ \t]*Copyright (?:\(c\)|©|\d{4}).*$/gim;
// Without its varying title, the MIT text is identical in most packages.
const MIT_TITLE = /^[#\s(]*(The )?MIT License( \(MIT\))?\)?$/i;
const RULE_LINE = /^\s*[-=]{3,}\s*$/gm;

/** Splits the content of a licence file into its copyright lines and unwrapped paragraphs. */
function parseLicenseText(text) {
  const copyrightLines = (text.match(COPYRIGHT_LINE) ?? []).map(line => line.trim());
  const paragraphs = text
    .replace(COPYRIGHT_LINE, '')
    .replace(RULE_LINE, '')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph && !MIT_TITLE.test(paragraph));
  return { copyright: [...new Set(copyrightLines)].join('\n'), paragraphs };
}

module.exports = { parseLicenseText };
