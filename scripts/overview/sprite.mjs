import { readFileSync } from 'node:fs';
import { initWasm, Resvg } from '@resvg/resvg-wasm';
import { encodeText } from '../../common/format/bytes';
import { SYMBOLS } from '../../map/services/style/symbols';
import { resolvePackageFile } from './packageFiles.mjs';

const CELL_SIZE_PX = 34;
const COLUMN_COUNT = 6;
// MapLibre asks for one of two sheets. The dense one serves 2x and 3x screens.
const PIXEL_RATIOS_BY_SHEET = { sprite: 1, 'sprite@2x': 3 };

const cells = Object.entries(SYMBOLS).map(([name, symbol], index) => ({
  ...symbol,
  name,
  x: (index % COLUMN_COUNT) * CELL_SIZE_PX,
  y: Math.floor(index / COLUMN_COUNT) * CELL_SIZE_PX,
}));

function renderSheet(pixelRatio) {
  const content = cells.map(
    ({ x, y, width, height, markup }) =>
      `<svg x="${x}" y="${y}" width="${width}" height="${height}">${markup}</svg>`,
  );
  const size = `width="${COLUMN_COUNT * CELL_SIZE_PX}" height="${cells.at(-1).y + CELL_SIZE_PX}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${content.join('')}</svg>`;
  return new Resvg(svg, { fitTo: { mode: 'zoom', value: pixelRatio } }).render().asPng();
}

function encodeIndex(pixelRatio) {
  const entries = cells.map((cell) => {
    const [x, y, width, height] = [cell.x, cell.y, cell.width, cell.height].map(
      (value) => value * pixelRatio,
    );
    return [cell.name, { x, y, width, height, pixelRatio }];
  });
  return encodeText(JSON.stringify(Object.fromEntries(entries)));
}

/** @returns {Promise<Object<string, Uint8Array>>} contents by file name */
export async function buildSpriteFiles() {
  await initWasm(readFileSync(resolvePackageFile('@resvg/resvg-wasm/index_bg.wasm')));
  return Object.fromEntries(
    Object.entries(PIXEL_RATIOS_BY_SHEET).flatMap(([name, pixelRatio]) => [
      [`${name}.png`, renderSheet(pixelRatio)],
      [`${name}.json`, encodeIndex(pixelRatio)],
    ]),
  );
}
