import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { UserFacingError } from '../../../common/errors';
import { isPointInBox } from '../../../map/services/boxes';
import { assemblePolygons, isArea } from './areas.mjs';

// The parser throws from its stream callbacks, where `pipeline` cannot catch the error.
class OsmParser extends OSMTransform {
  _transform(chunk, encoding, callback) {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error);
    }
  }
}

async function scanElements(filePath, visitors) {
  try {
    await pipeline(createReadStream(filePath), new OsmParser(), async (batches) => {
      for await (const batch of batches) {
        batch.forEach((element) => visitors[element.type ?? 'header']?.(element));
      }
    });
  } catch (cause) {
    throw new UserFacingError(`${filePath} is not a complete .osm.pbf file.`, { cause });
  }
}

const listMemberWays = (relation) => relation.members.filter((member) => member.type === 'way');

async function selectElements(filePath, bbox) {
  const selection = {
    coordinatesByNodeId: new Map(),
    waysById: new Map(),
    nodes: [],
    relations: [],
    timestampS: 0,
  };
  await scanElements(filePath, {
    header(header) {
      selection.timestampS = header.osmosis_replication_timestamp;
    },
    node(node) {
      if (isPointInBox(node, bbox)) {
        const { id, tags, lat, lon } = node;
        selection.coordinatesByNodeId.set(id, [lon, lat]);
        if (tags) {
          selection.nodes.push({ id, tags, lat, lon });
        }
      }
    },
    way(way) {
      if (way.refs.some((nodeId) => selection.coordinatesByNodeId.has(nodeId))) {
        selection.waysById.set(way.id, way);
      }
    },
    relation(relation) {
      const isSelected = ({ ref }) => selection.waysById.has(ref);
      if (relation.tags?.type === 'multipolygon' && listMemberWays(relation).some(isSelected)) {
        selection.relations.push(relation);
      }
    },
  });
  return selection;
}

/** Adds the members and nodes that lie outside the box, so that every geometry is whole. */
async function completeSelection(filePath, { relations, waysById, coordinatesByNodeId }) {
  const memberIds = relations.flatMap(listMemberWays).map(({ ref }) => ref);
  const missingWayIds = new Set(memberIds.filter((id) => !waysById.has(id)));
  if (missingWayIds.size > 0) {
    await scanElements(filePath, {
      way: ({ id, refs }) => missingWayIds.has(id) && waysById.set(id, { id, refs }),
    });
  }
  const missingNodeIds = new Set(
    [...waysById.values()].flatMap(({ refs }) => refs.filter((id) => !coordinatesByNodeId.has(id))),
  );
  if (missingNodeIds.size > 0) {
    await scanElements(filePath, {
      node: ({ id, lat, lon }) => missingNodeIds.has(id) && coordinatesByNodeId.set(id, [lon, lat]),
    });
  }
}

/** Reads the features that touch `bbox`. Memory grows with the box, not with the file. */
export async function readOsm(filePath, bbox) {
  const selection = await selectElements(filePath, bbox);
  await completeSelection(filePath, selection);
  const { coordinatesByNodeId, waysById, nodes, relations, timestampS } = selection;
  const listNodeIds = (way) => way?.refs.filter((id) => coordinatesByNodeId.has(id)) ?? [];
  const getCoordinates = (nodeId) => coordinatesByNodeId.get(nodeId);

  const ways = [];
  const areas = [];
  for (const way of waysById.values()) {
    const { id, tags } = way;
    const nodeIds = listNodeIds(way);
    if (tags && isArea(tags, nodeIds)) {
      areas.push({ id, tags, polygons: [[nodeIds.map(getCoordinates)]] });
    } else if (tags && nodeIds.length > 1) {
      ways.push({ id, tags, nodeIds, coordinates: nodeIds.map(getCoordinates) });
    }
  }
  for (const relation of relations) {
    const members = listMemberWays(relation).map(({ ref, role }) => ({
      role,
      nodeIds: listNodeIds(waysById.get(ref)),
    }));
    const polygons = assemblePolygons(members, getCoordinates);
    if (polygons.length > 0) {
      areas.push({ id: relation.id, tags: relation.tags, polygons });
    }
  }
  const sourceDate = timestampS ? new Date(timestampS * 1000).toISOString().slice(0, 10) : null;
  return { ways, areas, nodes, sourceDate };
}
