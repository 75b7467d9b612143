import Flatbush from 'flatbush';
import { groupBy, removeDuplicates, sumBy } from '../../../common/arrays';
import { encodeText } from '../../../common/format/bytes';
import { getBoundingBox } from '../../../common/geo/distance';
import { clampValue } from '../../../common/numbers';
import { isPointInAnyBox } from '../../../map/services/boxes';
import { GROUND_TYPES } from '../../../routes/services/ground';
import {
  COORDINATE_SCALE,
  COST_UNITS_PER_MINUTE,
  HEIGHT_SCALE,
  TIME_UNITS_PER_MINUTE,
} from '../../../routes/services/network/graph';
import { toCellBounds } from '../../../routes/services/network/grid';
import { encodeSections } from '../../../routes/services/network/sections';
import { buildPotentials } from './landmarks';
import { findComponent, getCostFrom, getMinutesFrom, isScramble } from './stepGraph';

const MAX_UINT16 = 0xffff;

const scaleCoordinate = (degrees) => Math.round(degrees * COORDINATE_SCALE);
const scaleHeight = ({ eleM }) => Math.round(eleM * HEIGHT_SCALE);

/** Offsets of consecutive groups, with the total at the end. */
function getGroupOffsets(groups) {
  const offsets = new Uint32Array(groups.length + 1);
  groups.forEach((group, index) => {
    offsets[index + 1] = offsets[index] + group.length;
  });
  return offsets;
}

function createDirectedEdges({ vertices, steps }, edgeIndex) {
  return [0, 1].map((direction) => {
    const sumSteps = (getValue) =>
      sumBy([...steps.keys()], (index) => getValue(steps[index], vertices[index + direction]));
    const cost = Math.round(sumSteps(getCostFrom) * COST_UNITS_PER_MINUTE);
    return {
      id: 2 * edgeIndex + direction,
      from: vertices.at(-direction),
      to: vertices.at(direction - 1),
      time: Math.min(Math.ceil(sumSteps(getMinutesFrom) * TIME_UNITS_PER_MINUTE), MAX_UINT16),
      cost: clampValue(cost, 1, MAX_UINT16),
      isScramble: steps.some(isScramble),
    };
  });
}

function buildStepArrays(edges) {
  const steps = edges.flatMap(({ vertices, steps: edgeSteps }) =>
    edgeSteps.map(({ ground, flags }, index) => ({
      from: vertices[index],
      to: vertices[index + 1],
      attributes: GROUND_TYPES.indexOf(ground) | (flags << 3),
    })),
  );
  const getDifferences = (key) =>
    Int8Array.from(steps, ({ from, to }) => scaleCoordinate(to[key]) - scaleCoordinate(from[key]));
  return {
    firstSteps: getGroupOffsets(edges.map((edge) => edge.steps)),
    stepLats: getDifferences('lat'),
    stepLons: getDifferences('lon'),
    stepHeights: Int16Array.from(steps, (step) => scaleHeight(step.to)),
    stepAttributes: Uint8Array.from(steps, (step) => step.attributes),
  };
}

function buildEdgeIndex(edges) {
  if (edges.length === 0) {
    return new Uint8Array(0);
  }
  const index = new Flatbush(edges.length, 16, Uint16Array);
  edges.forEach(({ vertices }) => index.add(...toCellBounds(getBoundingBox(vertices))));
  index.finish();
  return new Uint8Array(index.data);
}

function findLargestComponent(nodes) {
  const components = groupBy(nodes.keys(), (node) => findComponent(nodes[node]));
  return [...components.values()].sort((a, b) => b.length - a.length)[0] ?? [];
}

/** Lays the contracted graph out as the arrays that routes/services/network/graph.js reads. */
export function encodeGraphFile({ edges, summits, carParks, neighbourBoxes }) {
  const directedEdges = edges.flatMap(createDirectedEdges);
  const nodes = removeDuplicates(directedEdges.map((edge) => edge.from));
  const nodeIds = new Map(nodes.map((vertex, node) => [vertex, node]));
  const arcGroups = [...groupBy(directedEdges, (edge) => edge.from).values()];
  const arcs = arcGroups.flat();
  const NodeIdArray = nodes.length > MAX_UINT16 ? Uint32Array : Uint16Array;
  const mayBeShared = (vertex) => vertex.isBorder || isPointInAnyBox(vertex, neighbourBoxes);
  const isLinked = ({ vertex }) => nodeIds.has(vertex);
  const getNodeId = ({ vertex }) => nodeIds.get(vertex);

  const arrays = {
    nodeLats: Int32Array.from(nodes, (vertex) => scaleCoordinate(vertex.lat)),
    nodeLons: Int32Array.from(nodes, (vertex) => scaleCoordinate(vertex.lon)),
    nodeHeights: Int16Array.from(nodes, scaleHeight),
    firstArcs: getGroupOffsets(arcGroups),
    arcTargets: NodeIdArray.from(arcs, (arc) => nodeIds.get(arc.to)),
    arcCosts: Uint16Array.from(arcs, (arc) => arc.cost),
    arcIsScramble: Uint8Array.from(arcs, (arc) => arc.isScramble),
    arcEdges: Uint32Array.from(arcs, (arc) => arc.id),
    edgeNodes: NodeIdArray.from(directedEdges, (edge) => nodeIds.get(edge.from)),
    edgeTimes: Uint16Array.from(directedEdges, (edge) => edge.time),
  };
  return encodeSections({
    ...arrays,
    ...buildStepArrays(edges),
    potentials: buildPotentials(arrays, {
      reverseArcCosts: Uint16Array.from(arcs, (arc) => directedEdges[arc.id ^ 1].cost),
      connectedNodes: findLargestComponent(nodes),
    }),
    edgeIndex: buildEdgeIndex(edges),
    borderNodes: Uint32Array.from([...nodes.keys()].filter((node) => mayBeShared(nodes[node]))),
    summitNumbers: Uint32Array.from(summits.filter(isLinked), ({ hill }) => Number(hill.id)),
    summitNodes: Uint32Array.from(summits.filter(isLinked), getNodeId),
    carParkNodes: Uint32Array.from(carParks.filter(isLinked), getNodeId),
    carParkNames: encodeText(JSON.stringify(carParks.filter(isLinked).map(({ name }) => name))),
  });
}
