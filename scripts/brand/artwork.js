const { readFileSync } = require('node:fs');
const path = require('node:path');
const { darkPalette } = require('../../src/constants/palette');

const MARK_SOURCE = readFileSync(path.join(__dirname, '../../assets/brand/mark.svg'), 'utf8');
const MARK_SHAPES = MARK_SOURCE.replace(/<\/?svg[^>]*>/g, '');
const MARK_SIZE = 64;
// The center of the ring is below the center of the view box, because the dot overshoots the ring.
const MARK_CENTER = { x: 32, y: 33.6 };
// Heavier than in the app, so that the mark stays legible at launcher and status bar sizes.
const STROKE_WIDTH = 5.2;

const { accent, alertBottom, alertMiddle, alertTop, primary, white } = darkPalette;

const MARK_COLORS = {
  standard: { clock: white, dot: accent },
  dark: { clock: primary, dot: accent },
  monochrome: { clock: white, dot: white },
};

const SPLASH_BACKGROUND_COLOR = alertMiddle;

// Layers are SVG fragments on a 100 x 100 canvas.
const BACKGROUND_LAYER = `
  <linearGradient id="background" x1="0" y1="0" x2="0" y2="1">
    <stop offset="0" stop-color="${alertMiddle}"/>
    <stop offset="1" stop-color="${alertBottom}"/>
  </linearGradient>
  <radialGradient id="shade" cx="0.5" cy="0" r="0.9">
    <stop offset="0" stop-color="${alertTop}" stop-opacity="0.45"/>
    <stop offset="1" stop-color="${alertTop}" stop-opacity="0"/>
  </radialGradient>
  <rect width="100" height="100" fill="url(#background)"/>
  <rect width="100" height="100" fill="url(#shade)"/>`;

const BLACK_LAYER = '<rect width="100" height="100"/>';

/** `size` is the width of the mark's view box, as a percentage of the canvas. */
function drawMark(variant, size) {
  const { clock, dot } = MARK_COLORS[variant];
  const transform = `translate(50 50) scale(${size / MARK_SIZE}) translate(${-MARK_CENTER.x} ${-MARK_CENTER.y})`;
  return `
    <style>#clock { stroke: ${clock}; stroke-width: ${STROKE_WIDTH} } #dot { fill: ${dot} }</style>
    <g transform="${transform}">${MARK_SHAPES}</g>`;
}

/** Clips `layers` to a centered square whose `size` and `radius` are percentages of the canvas. */
function clipLayers(layers, { size, radius }) {
  const inset = (100 - size) / 2;
  return `
    <clipPath id="shape"><rect x="${inset}" y="${inset}" width="${size}" height="${size}" rx="${radius}"/></clipPath>
    <g clip-path="url(#shape)">${layers}</g>`;
}

module.exports = { BACKGROUND_LAYER, BLACK_LAYER, SPLASH_BACKGROUND_COLOR, clipLayers, drawMark };
