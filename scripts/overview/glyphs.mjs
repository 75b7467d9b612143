// Renders MapLibre's glyph files: a signed distance field for each character, 256 code points a file.
import { readFileSync } from 'node:fs';
import { pairs, range } from 'd3-array';
import opentype from 'opentype.js';
import { PbfWriter } from 'pbf';
import { groupBy } from '../../common/arrays';
import { clampValue } from '../../common/numbers';
import { FONTS, GLYPH_RANGES } from '../../map/services/style/fonts';
import { resolvePackageFile } from './packageFiles.mjs';

const FONT_SIZE_PX = 24;
const BORDER_PX = 3;
const FIELD_RADIUS_PX = 8;
const EDGE_VALUE = 192;
const ASCENDER_PX = 26;
const CURVE_STEP_COUNT = 6;
const CODE_POINTS_PER_FILE = 256;
const FACES_BY_FONT = {
  [FONTS.regular]: '500Medium',
  [FONTS.bold]: '700Bold',
  [FONTS.italic]: '500Medium_Italic',
};

function flattenCurve([fromX, fromY], { x1, y1, x, y }) {
  return range(1, CURVE_STEP_COUNT + 1).map((step) => {
    const t = step / CURVE_STEP_COUNT;
    const evaluateBezier = (from, control, to) =>
      (1 - t) ** 2 * from + 2 * t * (1 - t) * control + t ** 2 * to;
    return [evaluateBezier(fromX, x1, x), evaluateBezier(fromY, y1, y)];
  });
}

/** A TrueType outline as straight edges. */
function listEdges(outline) {
  const rings = [];
  for (const command of outline.commands) {
    if (command.type === 'M') {
      rings.push([[command.x, command.y]]);
    } else if (command.type === 'L') {
      rings.at(-1).push([command.x, command.y]);
    } else if (command.type === 'Q') {
      rings.at(-1).push(...flattenCurve(rings.at(-1).at(-1), command));
    }
  }
  return rings.flatMap((ring) => pairs([...ring, ring[0]]));
}

/** Pixels to the nearest edge, positive inside the outline. */
function getSignedDistance(edges, x, y) {
  let distance = Infinity;
  let winding = 0;
  for (const [[fromX, fromY], [toX, toY]] of edges) {
    const deltaX = toX - fromX;
    const deltaY = toY - fromY;
    const projection = ((x - fromX) * deltaX + (y - fromY) * deltaY) / (deltaX ** 2 + deltaY ** 2);
    const fraction = clampValue(projection || 0, 0, 1);
    distance = Math.min(
      distance,
      Math.hypot(fromX + fraction * deltaX - x, fromY + fraction * deltaY - y),
    );
    const crossesRow = y >= Math.min(fromY, toY) && y < Math.max(fromY, toY);
    if (crossesRow && x < fromX + ((y - fromY) * deltaX) / deltaY) {
      winding += Math.sign(deltaY);
    }
  }
  return winding === 0 ? -distance : distance;
}

function renderGlyph(font, codePoint) {
  const glyph = font.charToGlyph(String.fromCodePoint(codePoint));
  const outline = glyph.getPath(0, 0, FONT_SIZE_PX);
  const edges = listEdges(outline);
  const { x1, y1, x2, y2 } = outline.getBoundingBox();
  const [left, top] = [x1, y1].map(Math.round);
  const width = Math.round(x2) - left;
  const height = Math.round(y2) - top;
  const listCenters = (start, length) => range(start - BORDER_PX + 0.5, start + length + BORDER_PX);
  const field = listCenters(top, height).flatMap((y) =>
    listCenters(left, width).map(
      (x) => EDGE_VALUE + (getSignedDistance(edges, x, y) * 256) / FIELD_RADIUS_PX,
    ),
  );
  return {
    codePoint,
    bitmap: width > 0 && height > 0 ? Uint8ClampedArray.from(field) : null,
    width,
    height,
    left,
    top: -top - ASCENDER_PX,
    advance: Math.round((glyph.advanceWidth * FONT_SIZE_PX) / font.unitsPerEm),
  };
}

function writeGlyph(glyph, writer) {
  writer.writeVarintField(1, glyph.codePoint);
  if (glyph.bitmap) {
    writer.writeBytesField(2, glyph.bitmap);
  }
  writer.writeVarintField(3, glyph.width);
  writer.writeVarintField(4, glyph.height);
  writer.writeSVarintField(5, glyph.left);
  writer.writeSVarintField(6, glyph.top);
  writer.writeVarintField(7, glyph.advance);
}

function writeFontStack({ fontName, rangeName, glyphs }, writer) {
  writer.writeStringField(1, fontName);
  writer.writeStringField(2, rangeName);
  glyphs.forEach((glyph) => writer.writeMessage(3, writeGlyph, glyph));
}

function getRangeName(codePoint) {
  const start = codePoint - (codePoint % CODE_POINTS_PER_FILE);
  return `${start}-${start + CODE_POINTS_PER_FILE - 1}`;
}

/** @returns {Object<string, Uint8Array>} contents by file name */
export function buildGlyphFiles() {
  const codePoints = GLYPH_RANGES.flatMap(([first, last]) => range(first, last + 1));
  const entries = Object.entries(FACES_BY_FONT).flatMap(([fontName, face]) => {
    const fontPath = resolvePackageFile(
      `@expo-google-fonts/noto-sans/${face}/NotoSans_${face}.ttf`,
    );
    const font = opentype.parse(new Uint8Array(readFileSync(fontPath)).buffer);
    return [...groupBy(codePoints, getRangeName)].map(([rangeName, group]) => {
      const glyphs = group.map((codePoint) => renderGlyph(font, codePoint));
      const writer = new PbfWriter();
      writer.writeMessage(1, writeFontStack, { fontName, rangeName, glyphs });
      return [`${fontName}-${rangeName}.pbf`, writer.finish()];
    });
  });
  return Object.fromEntries(entries);
}
