import { GROUND_TYPES } from '../ground';

// Every pack uses this one grid of cells, about 31 m by 36 m, so that neighbouring packs line up.
export const ROWS_PER_DEGREE = 3600;
export const COLUMNS_PER_DEGREE = 1800;
const ORIGIN = { lat: 48, lon: -15 };

/** @typedef {{ row: number, column: number }} GridPosition fractional; rows run northwards */

export const toGridPosition = ({ lat, lon }) => ({
  row: (lat - ORIGIN.lat) * ROWS_PER_DEGREE,
  column: (lon - ORIGIN.lon) * COLUMNS_PER_DEGREE,
});

export const fromGridPosition = ({ row, column }) => ({
  lat: row / ROWS_PER_DEGREE + ORIGIN.lat,
  lon: column / COLUMNS_PER_DEGREE + ORIGIN.lon,
});

// A cell is one byte: a ground index in bits 0-2, an obstacle in bits 3-5 and a slope in bits 6-7.
export const OBSTACLES = {
  none: 0,
  cliffEdge: 1,
  fields: 2,
  closed: 3,
  water: 4,
  cliff: 5,
  unmapped: 7,
};
export const SLOPES = { gentle: 0, moderate: 1, steep: 2, unsafe: 3 };

export const encodeCell = (groundIndex, obstacle, slope) =>
  groundIndex | (obstacle << 3) | (slope << 6);
export const getCellGround = (cell) => GROUND_TYPES[cell & 7] ?? 'other';
export const getCellObstacle = (cell) => (cell >> 3) & 7;
export const getCellSlope = (cell) => cell >> 6;
export const isFieldCell = (cell) => getCellObstacle(cell) === OBSTACLES.fields;
export const isCragCell = (cell) =>
  getCellObstacle(cell) === OBSTACLES.cliff && getCellSlope(cell) === SLOPES.unsafe;
export const UNMAPPED_CELL = encodeCell(0, OBSTACLES.unmapped, SLOPES.gentle);

/**
 * Calls `visitCell(row, column)` for every cell that the segment touches. Consecutive cells share
 * a side, so two segments that cross always share a cell.
 */
export function traceCells(from, to, visitCell) {
  let row = Math.floor(from.row);
  let column = Math.floor(from.column);
  const lastRow = Math.floor(to.row);
  const lastColumn = Math.floor(to.column);
  const rowStep = Math.sign(lastRow - row);
  const columnStep = Math.sign(lastColumn - column);
  visitCell(row, column);
  while (row !== lastRow || column !== lastColumn) {
    const rowExit = (row + Math.max(rowStep, 0) - from.row) / (to.row - from.row);
    const columnExit = (column + Math.max(columnStep, 0) - from.column) / (to.column - from.column);
    if (column === lastColumn || (row !== lastRow && rowExit < columnExit)) {
      row += rowStep;
    } else {
      column += columnStep;
    }
    visitCell(row, column);
  }
}

/** The rectangle of cells that covers a box. */
export function getCellWindow([west, south, east, north]) {
  const min = toGridPosition({ lat: south, lon: west });
  const max = toGridPosition({ lat: north, lon: east });
  const firstRow = Math.floor(min.row);
  const firstColumn = Math.floor(min.column);
  return {
    firstRow,
    firstColumn,
    rowCount: Math.ceil(max.row) - firstRow,
    columnCount: Math.ceil(max.column) - firstColumn,
  };
}

/** A box as `[minColumn, minRow, maxColumn, maxRow]`, for the edge index. */
export function toCellBounds(box) {
  const { firstRow, firstColumn, rowCount, columnCount } = getCellWindow(box);
  return [firstColumn, firstRow, firstColumn + columnCount, firstRow + rowCount];
}
