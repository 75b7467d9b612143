import { toBoxRing } from '../../map/services/boxes';
import {
  fromGridPosition,
  getCellGround,
  getCellSlope,
  getCellWindow,
  SLOPES,
} from './network/grid';

const KINDS_BY_CELL = Array.from({ length: 256 }, (_, cell) => {
  const kind = getCellSlope(cell) === SLOPES.unsafe ? 'steep' : getCellGround(cell);
  return kind === 'other' ? null : kind;
});

/** MultiPolygon coordinates of the cells in `box`, by ground type or 'steep' (over 35°). */
export function traceGroundAreas(terrain, box) {
  const { firstRow, firstColumn, rowCount, columnCount } = getCellWindow(box);
  const { cells } = terrain.readWindow({ firstRow, firstColumn, rowCount, columnCount });
  const polygonsByKind = {};

  function addRun(kind, row, startColumn, endColumn) {
    const from = fromGridPosition({ row: firstRow + row, column: firstColumn + startColumn });
    const to = fromGridPosition({ row: firstRow + row + 1, column: firstColumn + endColumn });
    polygonsByKind[kind] ??= [];
    polygonsByKind[kind].push([toBoxRing([from.lon, from.lat, to.lon, to.lat])]);
  }

  for (let row = 0; row < rowCount; row += 1) {
    let runKind = null;
    let runStart = 0;
    for (let column = 0; column <= columnCount; column += 1) {
      const kind = column < columnCount ? KINDS_BY_CELL[cells[row * columnCount + column]] : null;
      if (kind !== runKind) {
        if (runKind) {
          addRun(runKind, row, runStart, column);
        }
        runKind = kind;
        runStart = column;
      }
    }
  }
  return polygonsByKind;
}
