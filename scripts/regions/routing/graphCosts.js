import FlatQueue from 'flatqueue';
import { getOtherEnd, isScramble } from './stepGraph';

/**
 * Costs along the step graph from one vertex, searched only as far as each query needs. It keeps
 * its costs on the vertices, so a new instance invalidates the previous one.
 */
export default class GraphCosts {
  queue = new FlatQueue();

  constructor(start) {
    this.lowerCost(start, 0);
  }

  getCost(vertex) {
    return vertex.search === this ? vertex.searchCost : Infinity;
  }

  lowerCost(vertex, cost) {
    if (cost < this.getCost(vertex)) {
      vertex.search = this;
      vertex.searchCost = cost;
      this.queue.push(vertex, cost);
    }
  }

  /** Call after adding a step to a vertex that the search has reached. */
  reopenVertex(vertex) {
    this.queue.push(vertex, this.getCost(vertex));
  }

  isWithin(target, maxCost) {
    while (this.getCost(target) > maxCost && this.queue.peekValue() <= maxCost) {
      const vertex = this.queue.pop();
      for (const step of vertex.steps) {
        if (!isScramble(step)) {
          this.lowerCost(getOtherEnd(step, vertex), vertex.searchCost + step.meanCost);
        }
      }
    }
    return this.getCost(target) <= maxCost;
  }
}
