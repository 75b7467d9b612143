import { isPointInBox } from '../../../map/services/boxes';
import { simplifyLine } from '../../../routes/services/geometry';
import { divideSegment } from '../../../routes/services/search/openHillLine';
import { classifyWay, hasTag } from './wayRules';
import { createStepDescriber } from './waySteps';

const SIMPLIFY_TOLERANCES_M = { path: 2.5, track: 4, road: 6 };

function readWalkableWays(source) {
  return source.ways.flatMap(({ tags, nodeIds, coordinates }) => {
    const rules = tags.highway && classifyWay(tags);
    if (!rules) {
      return [];
    }
    const points = coordinates.map(([lon, lat], index) => ({ lat, lon, nodeId: nodeIds[index] }));
    return [
      {
        ...rules,
        tags,
        nodeIds,
        points,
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

function findSharedNodeIds(ways) {
  const ids = Float64Array.from(ways.flatMap((way) => way.nodeIds)).sort();
  return ids.filter((id, index) => id === ids[index + 1]);
}

function splitWay({ points }, splitIds) {
  const sections = [];
  let start = 0;
  for (let index = 1; index < points.length; index += 1) {
    if (index === points.length - 1 || splitIds.has(points[index].nodeId)) {
      sections.push(points.slice(start, index + 1));
      start = index;
    }
  }
  return sections;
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

/** Adds every way that walkers may use, as far as the first point outside the region. */
export function addWays(graph, { region, neighbourBoxes, source, terrain }) {
  const ways = readWalkableWays(source);
  const fordNodeIds = new Set(
    source.nodes.filter(({ tags }) => hasTag(tags, 'ford')).map(({ id }) => id),
  );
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
    splitWay(way, splitIds)
      .filter((section) => section.some((point) => isPointInBox(point, region.bbox)))
      .forEach((section) => addSection(way, section));
  }
}
