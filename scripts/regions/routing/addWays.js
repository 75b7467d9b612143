import { isPointInBox } from '../../../map/services/boxes';
import { simplifyLine } from '../../../routes/services/geometry';
import { divideSegment } from '../../../routes/services/search/openHillLine';
import { blocksWalkers, hasRightToRoam, hasStatedFootAccess } from './accessRules';
import { classifyWay, hasTag } from './wayRules';
import { findNodeIds, findSharedNodeIds, getWayPoints, splitAtNodes } from './waySections';
import { createStepDescriber } from './waySteps';

const SIMPLIFY_TOLERANCES_M = { path: 2.5, track: 4, road: 6 };
// A gate is often mapped on the junction with a public road, which it does not close.
const GATED_HIGHWAYS = ['path', 'footway', 'steps', 'track', 'service'];

function readWalkableWays(source) {
  return source.ways.flatMap(({ tags, nodeIds, coordinates }) => {
    const rules = tags.highway && classifyWay(tags);
    if (!rules) {
      return [];
    }
    return [
      {
        ...rules,
        tags,
        nodeIds,
        points: getWayPoints({ nodeIds, coordinates }),
        isOffGround: hasTag(tags, 'bridge') || hasTag(tags, 'tunnel'),
      },
    ];
  });
}

/**
 * Both ends of a segment that crosses any region's border become nodes in every pack that holds
 * them, which is what lets neighbouring packs join even where they share no junction.
 */
function findBorderNodeIds(ways, boxes) {
  const borderIds = new Set();
  for (const { points } of ways) {
    points.forEach((point, index) => {
      const previous = points[index - 1] ?? point;
      if (boxes.some((box) => isPointInBox(previous, box) !== isPointInBox(point, box))) {
        borderIds.add(previous.nodeId).add(point.nodeId);
      }
    });
  }
  return borderIds;
}

/** The section's points at most a step apart, or null where the source has no heights. */
function resampleSection(source, way, section) {
  const corners = simplifyLine(section, SIMPLIFY_TOLERANCES_M[way.kind]);
  const points = corners.flatMap((corner, index) =>
    index === 0 ? [corner] : divideSegment(corners[index - 1], corner),
  );
  const heightsM = points.map(({ lat, lon }) => source.getHeightM(lat, lon));
  const riseM = heightsM.at(-1) - heightsM[0];
  points.forEach((point, index) => {
    point.eleM = way.isOffGround
      ? heightsM[0] + (riseM * index) / (points.length - 1)
      : heightsM[index];
  });
  return points.some((point) => Number.isNaN(point.eleM)) ? null : points;
}

const passesClosedGate = ({ tags }, section, closedGateIds) =>
  GATED_HIGHWAYS.includes(tags.highway) &&
  !hasStatedFootAccess(tags) &&
  section.some(({ nodeId }) => closedGateIds.has(nodeId));

/** Adds every way that walkers may use, as far as the first point outside the region. */
export function addWays(graph, { region, neighbourBoxes, source, terrain }) {
  const ways = readWalkableWays(source);
  const fordNodeIds = findNodeIds(source, (tags) => hasTag(tags, 'ford'));
  const closedGateIds = hasRightToRoam(region) ? new Set() : findNodeIds(source, blocksWalkers);
  const borderIds = findBorderNodeIds(ways, [region.bbox, ...neighbourBoxes]);
  const splitIds = new Set([...findSharedNodeIds(ways), ...borderIds, ...fordNodeIds]);
  const describeStep = createStepDescriber({ region, source, terrain, fordNodeIds });
  const verticesByNodeId = new Map();

  function getVertex(point) {
    const vertex = verticesByNodeId.get(point.nodeId) ?? graph.addVertex(point);
    if (splitIds.has(point.nodeId)) {
      verticesByNodeId.set(point.nodeId, vertex);
      vertex.isBorder = borderIds.has(point.nodeId);
    }
    return vertex;
  }

  function addSection(way, section) {
    const points = resampleSection(source, way, section) ?? [];
    const vertices = points.map(getVertex);
    for (let index = 1; index < points.length; index += 1) {
      if (vertices[index - 1] !== vertices[index]) {
        const attributes = describeStep(way, points[index - 1], points[index]);
        graph.addStep(vertices[index - 1], vertices[index], attributes);
      }
    }
  }

  for (const way of ways) {
    splitAtNodes(way.points, splitIds)
      .filter((section) => !passesClosedGate(way, section, closedGateIds))
      .filter((section) => section.some((point) => isPointInBox(point, region.bbox)))
      .forEach((section) => addSection(way, section));
  }
}
