import { getPaddedBox } from '../../../routes/services/geometry';
import { STEP_FLAGS } from '../../../routes/services/routeLine';
import {
  CELL_WEIGHTS,
  isWalkable,
  MIN_UPLAND_HEIGHT_M,
  OPEN_HILL_WEIGHT,
} from '../../../routes/services/search/openHillCost';
import OpenHillSearch from '../../../routes/services/search/openHillSearch';
import { crossesOpenedCrest, openCrests } from './crests';
import { closeEnclosures } from './enclosures';
import GraphCosts from './graphCosts';
import { findComponent, getOtherEnd, isOnRoad, isScramble } from './stepGraph';
import { isProminent } from './summits';
import VertexGrid from './vertexGrid';

// A link is added where the existing graph costs more than `link cost * detour + MIN_SAVING`.
const UPLAND_DETOUR = 1.1;
const LOWLAND_DETOUR = 1.7;
const MIN_SAVING_MINUTES = 8;
const BRANCH_TOLERANCE_MINUTES = 2;

// Search limits, in weighted minutes.
const DEAD_END_REACH = 45;
const MINOR_TOP_REACH = 45;
const MAX_SUMMIT_REACH = 150;
const REMOTE_REACH = 360;
const METRES_PER_MINUTE_OF_REACH = 35;
const MAX_RADIUS_M = 7000;

const LINK_FLAGS = STEP_FLAGS.offPath | STEP_FLAGS.steep;
const CREST_FLAGS = LINK_FLAGS | STEP_FLAGS.ungraded;

const isUpland = (vertex) => vertex.eleM >= MIN_UPLAND_HEIGHT_M;
const hasCarPark = (vertex) => findComponent(vertex).hasCarPark;

/** Builds a greedy spanner: each search adds only the links that beat the graph so far. */
class LinkBuilder {
  constructor(graph, { region, terrain, summits }) {
    this.graph = graph;
    this.baseTerrain = terrain;
    this.summitVertices = new Set(summits.map(({ vertex }) => vertex));
    this.vertexGrid = new VertexGrid(region.bbox);
    [...this.summitVertices, ...graph.vertices].forEach((vertex) => this.vertexGrid.add(vertex));
  }

  getCellVertex({ firstRow, firstColumn, columnCount }, index) {
    return this.vertexGrid.get(
      firstRow + Math.floor(index / columnCount),
      firstColumn + (index % columnCount),
    );
  }

  addLink(points, { terrain, from, to }) {
    const { baseTerrain } = this;
    let previous = from;
    points.slice(1).forEach((point, index) => {
      const vertex = index === points.length - 2 ? to : this.graph.addVertex(point);
      const isCrest = crossesOpenedCrest(points[index], point, { terrain, baseTerrain });
      this.graph.addStep(previous, vertex, {
        kind: 'openHill',
        ground: point.ground,
        flags: isCrest ? CREST_FLAGS : point.flags & LINK_FLAGS,
        weight: Math.max(CELL_WEIGHTS[terrain.getCellAt(point)], OPEN_HILL_WEIGHT),
      });
      this.vertexGrid.add(vertex);
      previous = vertex;
    });
  }

  /** Starts the link where it last leaves the existing graph, so that it never shadows a path. */
  linkToCell(search, targetIndex, graphCosts) {
    const cellPath = search.getCellPath(targetIndex);
    const branchIndex = cellPath.findLastIndex((index) => {
      const vertex = this.getCellVertex(search, index);
      return (
        vertex &&
        isUpland(vertex) &&
        graphCosts.isWithin(vertex, search.costs[index] + BRANCH_TOLERANCE_MINUTES)
      );
    });
    const from = branchIndex > 0 ? this.getCellVertex(search, cellPath[branchIndex]) : search.start;
    const to = this.getCellVertex(search, targetIndex);
    const points = search.getLine(cellPath.slice(Math.max(branchIndex, 0)), { from, to });
    this.addLink(points, { terrain: search.terrain, from, to });
    return from;
  }

  shouldAddLink(start, target, { linkCost, graphCosts, joinsSummits }) {
    if (!hasCarPark(target) && !(joinsSummits && this.summitVertices.has(target))) {
      return false;
    }
    if (!isUpland(start)) {
      return !hasCarPark(start) && hasCarPark(target);
    }
    const detour = isUpland(target) && !isOnRoad(target) ? UPLAND_DETOUR : LOWLAND_DETOUR;
    return !graphCosts.isWithin(target, linkCost * detour + MIN_SAVING_MINUTES);
  }

  /**
   * Links `start` to what lies within `reach`. With `stopsAtCarPark`, one way in is enough. Without
   * `joinsSummits`, other unreached summits are not linked.
   */
  addLinksFrom(
    start,
    { terrain, reach, stopsAtCarPark = false, allowsFields = false, joinsSummits = true },
  ) {
    const radiusM = Math.min(reach * METRES_PER_MINUTE_OF_REACH, MAX_RADIUS_M);
    const search = new OpenHillSearch({
      terrain,
      start,
      box: getPaddedBox([start], radiusM),
      allowsFields,
    });
    const graphCosts = new GraphCosts(start);
    search.run((index, linkCost) => {
      const target = this.getCellVertex(search, index);
      if (target && this.shouldAddLink(start, target, { linkCost, graphCosts, joinsSummits })) {
        graphCosts.reopenVertex(this.linkToCell(search, index, graphCosts));
        return !(stopsAtCarPark && hasCarPark(start));
      }
      return linkCost <= reach;
    });
  }
}

/** Walkers cross a long way between major hills, but only step aside for a minor top. */
function getSummitReach({ heightM, dropM, listIds }) {
  const isMinorTop = dropM < (heightM >= 600 ? 30 : 100) && !listIds.includes('wainwrights');
  return isMinorTop ? MINOR_TOP_REACH : Math.min(heightM / 6, MAX_SUMMIT_REACH);
}

/** `start` or, where its cell is too steep to leave the path, the nearest vertex along the path. */
function findLinkStart(terrain, start) {
  // A Set iterates over the items added during the loop, which makes this breadth-first.
  const vertices = new Set([start]);
  for (const vertex of vertices) {
    if (isWalkable(terrain, vertex)) {
      return vertex;
    }
    vertex.steps
      .filter((step) => !isScramble(step))
      .forEach((step) => vertices.add(getOtherEnd(step, vertex)));
  }
  return start;
}

/** Each pass accepts worse ground than the last, for the summits that still have no way in. */
function listUnreachedSummitPasses({ source, terrain, cover, summits }) {
  const unenclosedTerrain = closeEnclosures(terrain, cover);
  return [
    { summits, terrain, reach: MINOR_TOP_REACH },
    { summits, terrain, reach: REMOTE_REACH },
    { summits, terrain: unenclosedTerrain, reach: MINOR_TOP_REACH, allowsFields: true },
    { summits, terrain: unenclosedTerrain, reach: REMOTE_REACH, allowsFields: true },
    {
      summits: summits.filter(({ hill }) => isProminent(hill)),
      terrain: openCrests(unenclosedTerrain, { source, cover }),
      reach: REMOTE_REACH,
      allowsFields: true,
      joinsSummits: false,
    },
  ];
}

/** Joins pathless summits, ridges and the ends of hill paths to the network over safe ground. */
export function addOpenHillLinks(graph, { region, source, terrain, cover, summits }) {
  const builder = new LinkBuilder(graph, { region, terrain, summits });
  const deadEnds = graph.vertices.filter(
    (vertex) => vertex.steps.length === 1 && vertex.steps[0].kind === 'path' && isUpland(vertex),
  );
  for (const { hill, vertex } of summits.filter((summit) => isUpland(summit.vertex))) {
    builder.addLinksFrom(findLinkStart(terrain, vertex), { terrain, reach: getSummitReach(hill) });
  }
  deadEnds.forEach((vertex) => builder.addLinksFrom(vertex, { terrain, reach: DEAD_END_REACH }));
  for (const pass of listUnreachedSummitPasses({ source, terrain, cover, summits })) {
    for (const { vertex } of pass.summits) {
      if (!hasCarPark(vertex)) {
        builder.addLinksFrom(findLinkStart(terrain, vertex), { ...pass, stopsAtCarPark: true });
      }
    }
  }
}
