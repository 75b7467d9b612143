import FlatQueue from 'flatqueue';
import { getRuler } from '../../../common/geo/distance';
import {
  COLUMNS_PER_DEGREE,
  fromGridPosition,
  getCellWindow,
  ROWS_PER_DEGREE,
  toGridPosition,
  traceCells,
  UNMAPPED_CELL,
} from '../network/grid';
import { yieldIfDue } from '../timeSlicing';
import { CELL_WEIGHTS, CELL_WEIGHTS_WITHOUT_FIELDS, getOpenHillCost } from './openHillCost';
import { describeOpenHillLine } from './openHillLine';

const NO_CELL = -1;
const BATCH_CELL_COUNT = 500;
const MAX_STRAIGHT_CELL_COUNT = 16;
const STRAIGHTENING_TOLERANCE = 1.02;

/** Dijkstra's algorithm over the terrain cells inside `box`, from the point `start`. */
export default class OpenHillSearch {
  constructor({ terrain, start, box, allowsFields = true }) {
    const ruler = getRuler(start.lat);
    this.terrain = terrain;
    this.start = start;
    this.weights = allowsFields ? CELL_WEIGHTS : CELL_WEIGHTS_WITHOUT_FIELDS;
    this.cellWidthM = ruler.distance([0, 0], [1 / COLUMNS_PER_DEGREE, 0]);
    this.cellLengthM = ruler.distance([0, 0], [0, 1 / ROWS_PER_DEGREE]);
    Object.assign(this, getCellWindow(box));
    const { cells, heights } = terrain.readWindow(this);
    this.cells = cells;
    this.heights = heights;
    this.costs = new Float64Array(cells.length).fill(Infinity);
    this.parents = new Int32Array(cells.length);
    this.moves = this.getMoves();
    this.queue = new FlatQueue();
    this.closeBorder();
    const startIndex = this.getIndex(start);
    if (this.weights[cells[startIndex]] > 0) {
      this.costs[startIndex] = 0;
      this.parents[startIndex] = NO_CELL;
      this.queue.push(startIndex, 0);
    }
  }

  /** As the constructor, but yields to the event loop while the terrain tiles inflate. */
  static async createInSlices({ timeSlicer, ...options }) {
    await options.terrain.loadWindow(getCellWindow(options.box), timeSlicer);
    return new OpenHillSearch(options);
  }

  /** An impassable border saves a bounds check for every neighbour. */
  closeBorder() {
    const { cells, columnCount } = this;
    cells.fill(UNMAPPED_CELL, 0, columnCount);
    cells.fill(UNMAPPED_CELL, cells.length - columnCount);
    for (let index = columnCount; index < cells.length; index += columnCount) {
      cells.fill(UNMAPPED_CELL, index - 1, index + 1);
    }
  }

  /** NO_CELL outside the box. */
  getIndex(point) {
    const position = toGridPosition(point);
    const row = Math.floor(position.row) - this.firstRow;
    const column = Math.floor(position.column) - this.firstColumn;
    const isInside = row >= 0 && row < this.rowCount && column >= 0 && column < this.columnCount;
    return isInside ? row * this.columnCount + column : NO_CELL;
  }

  getCentre(index) {
    return {
      row: this.firstRow + Math.floor(index / this.columnCount) + 0.5,
      column: this.firstColumn + (index % this.columnCount) + 0.5,
    };
  }

  getMoves() {
    return [-1, 0, 1]
      .flatMap((rowStep) => [-1, 0, 1].map((columnStep) => ({ rowStep, columnStep })))
      .filter(({ rowStep, columnStep }) => rowStep !== 0 || columnStep !== 0)
      .map(({ rowStep, columnStep }) => ({
        rowOffset: rowStep * this.columnCount,
        columnOffset: columnStep,
        distanceM: Math.hypot(rowStep * this.cellLengthM, columnStep * this.cellWidthM),
      }));
  }

  relaxNeighbours(index, cost) {
    const { cells, heights, costs, parents, moves, queue, weights } = this;
    for (let moveIndex = 0; moveIndex < moves.length; moveIndex += 1) {
      const { rowOffset, columnOffset, distanceM } = moves[moveIndex];
      const next = index + rowOffset + columnOffset;
      // A diagonal move needs both side cells, or it could slip through a cliff or a river.
      const isOpen =
        costs[next] > cost &&
        weights[cells[next]] > 0 &&
        weights[cells[index + rowOffset]] > 0 &&
        weights[cells[index + columnOffset]] > 0;
      const nextCost = isOpen
        ? cost + getOpenHillCost(cells[next], distanceM, heights[next] - heights[index])
        : Infinity;
      if (nextCost < costs[next]) {
        costs[next] = nextCost;
        parents[next] = index;
        queue.push(next, nextCost);
      }
    }
  }

  /** Visits the next batch of cells, and returns whether the search has more to visit. */
  visitBatch(visitCell) {
    const { costs, queue } = this;
    for (let count = 0; count < BATCH_CELL_COUNT && queue.length > 0; count += 1) {
      const cost = queue.peekValue();
      const index = queue.pop();
      if (cost === costs[index]) {
        if (!visitCell(index, cost)) {
          return false;
        }
        this.relaxNeighbours(index, cost);
      }
    }
    return queue.length > 0;
  }

  /** Calls `visitCell(index, cost)` on each reachable cell, cheapest first, until it returns false. */
  run(visitCell) {
    let isRunning = true;
    while (isRunning) {
      isRunning = this.visitBatch(visitCell);
    }
  }

  /** As `run`, but yields to the event loop. */
  async runInSlices(visitCell, timeSlicer) {
    while (this.visitBatch(visitCell)) {
      await yieldIfDue(timeSlicer);
    }
  }

  /** The cell indexes from the start to a visited cell. */
  getCellPath(index) {
    const indexes = [];
    for (let current = index; current !== NO_CELL; current = this.parents[current]) {
      indexes.push(current);
    }
    return indexes.reverse();
  }

  /** Infinity if the straight line between two grid positions touches an impassable cell. */
  getStraightCost(from, to) {
    const cells = [];
    traceCells(from, to, (row, column) => cells.push(this.terrain.getCell(row, column)));
    if (cells.some((cell) => this.weights[cell] === 0)) {
      return Infinity;
    }
    const rowStep = (to.row - from.row) / cells.length;
    const columnStep = (to.column - from.column) / cells.length;
    const stepM = Math.hypot(rowStep * this.cellLengthM, columnStep * this.cellWidthM);
    let heightM = this.terrain.getHeightM(from);
    return cells.reduce((cost, cell, index) => {
      const previousHeightM = heightM;
      heightM = this.terrain.getHeightM({
        row: from.row + rowStep * (index + 1),
        column: from.column + columnStep * (index + 1),
      });
      return cost + getOpenHillCost(cell, stepM, heightM - previousHeightM);
    }, 0);
  }

  /**
   * RoutePoints along a cell path, from a point in its first cell to a point in its last, with the
   * grid's zigzags straightened wherever that is as cheap and as safe.
   */
  getLine(indexes, { from = this.start, to }) {
    const positions = indexes.map((index) => this.getCentre(index));
    positions[0] = toGridPosition(from);
    positions[positions.length - 1] = toGridPosition(to);
    const canStraighten = (first, last) =>
      last - first <= MAX_STRAIGHT_CELL_COUNT &&
      this.getStraightCost(positions[first], positions[last]) <=
        (this.costs[indexes[last]] - this.costs[indexes[first]]) * STRAIGHTENING_TOLERANCE;

    const corners = [from];
    let cornerIndex = 0;
    for (let index = 2; index < positions.length; index += 1) {
      if (!canStraighten(cornerIndex, index)) {
        cornerIndex = index - 1;
        corners.push(fromGridPosition(positions[cornerIndex]));
      }
    }
    return describeOpenHillLine(this.terrain, [...corners, to]);
  }
}
