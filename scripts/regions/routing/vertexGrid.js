import { getCellWindow, toGridPosition } from '../../../routes/services/network/grid';

/** The first vertex added in each terrain cell of a box. */
export default class VertexGrid {
  vertices = [null];

  constructor(box) {
    this.window = getCellWindow(box);
    this.vertexIndexes = new Uint32Array(this.window.rowCount * this.window.columnCount);
  }

  getCellIndex(row, column) {
    const { firstRow, firstColumn, rowCount, columnCount } = this.window;
    const isInside =
      row >= firstRow &&
      row < firstRow + rowCount &&
      column >= firstColumn &&
      column < firstColumn + columnCount;
    return isInside ? (row - firstRow) * columnCount + column - firstColumn : -1;
  }

  add(vertex) {
    const { row, column } = toGridPosition(vertex);
    const index = this.getCellIndex(Math.floor(row), Math.floor(column));
    if (index >= 0 && this.vertexIndexes[index] === 0) {
      this.vertexIndexes[index] = this.vertices.push(vertex) - 1;
    }
  }

  get(row, column) {
    const index = this.getCellIndex(row, column);
    return index < 0 ? null : this.vertices[this.vertexIndexes[index]];
  }
}
