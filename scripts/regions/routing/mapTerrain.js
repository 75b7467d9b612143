import { toGridPosition } from '../../../routes/services/network/grid';

/** A view of `terrain` in which each cell has the value `mapCell(cell, row, column)`. */
export function mapTerrain(terrain, mapCell) {
  const getCell = (row, column) =>
    mapCell(terrain.getCell(row, column), Math.floor(row), Math.floor(column));

  return {
    ...terrain,
    getCell,
    getCellAt(point) {
      const { row, column } = toGridPosition(point);
      return getCell(row, column);
    },
    readWindow(window) {
      const { firstRow, firstColumn, rowCount, columnCount } = window;
      const { cells, heights } = terrain.readWindow(window);
      let index = 0;
      for (let row = firstRow; row < firstRow + rowCount; row += 1) {
        for (let column = firstColumn; column < firstColumn + columnCount; column += 1) {
          cells[index] = mapCell(cells[index], row, column);
          index += 1;
        }
      }
      return { cells, heights };
    },
  };
}
