import FlatQueue from 'flatqueue';
import { groupBy, sumBy } from '../../../common/arrays';
import { getDistanceM } from '../../../common/geo/distance';
import { isPointInAnyBox } from '../../../map/services/boxes';
import { getPaddedBox, projectOntoLine } from '../../../routes/services/geometry';
import { blocksCars, hasStatedCarAccess, isClosedToCars } from './accessRules';
import { createLineFinder } from './lineIndex';
import { findNodeIds, findSharedNodeIds, getWayPoints, splitAtNodes } from './waySections';

const CLASSIFIED_ROAD = /^(motorway|trunk|primary|secondary|tertiary)/;
const MINOR_ROAD = /^(unclassified|residential|living_street|road)$/;
const ACCESS_ROAD = /^(service|track)$/;

// Forest car parks lie a short way up a track. A longer track is an estate's or a quarry's own.
const MAX_TRACK_LENGTH_M = 1000;
const MAX_DISTANCE_TO_ROAD_M = 120;
// A site belongs to another road if that road is this much nearer than any public one.
const CLOSED_ROAD_MARGIN_M = 10;
const DRIVEWAY_MARGIN_M = 40;

const isRoad = ({ tags }) =>
  [CLASSIFIED_ROAD, MINOR_ROAD, ACCESS_ROAD].some((pattern) => pattern.test(tags.highway));

/** Roads and tracks as `{ tags, points, endIds }`, split at junctions and at `barrierIds`. */
function readSections(source, barrierIds) {
  const roads = source.ways.filter(isRoad);
  const splitIds = new Set([...findSharedNodeIds(roads), ...barrierIds]);
  return roads.flatMap((road) =>
    splitAtNodes(getWayPoints(road), splitIds).map((points) => ({
      tags: road.tags,
      points,
      endIds: [points[0].nodeId, points.at(-1).nodeId],
    })),
  );
}

const isDrivable = ({ tags }) =>
  tags.service === 'driveway' ? hasStatedCarAccess(tags) : !isClosedToCars(tags);

const isUntaggedTrack = ({ tags }) => tags.highway === 'track' && !hasStatedCarAccess(tags);

const getLengthM = ({ points }) =>
  sumBy([...points.keys()].slice(1), (index) => getDistanceM(points[index - 1], points[index]));

/** `starts` and every section joined to them, whoever may use it. */
function findConnectedSections(starts, getSectionsAt) {
  // A Set iterates over the items added during the loop.
  const connected = new Set(starts);
  for (const { endIds } of connected) {
    endIds.flatMap(getSectionsAt).forEach((section) => connected.add(section));
  }
  return connected;
}

/** Classified roads, and the minor roads that arrive from outside the source or serve an island. */
function findStartSections(sections, { getSectionsAt, coverage }) {
  const classified = sections.filter(({ tags }) => CLASSIFIED_ROAD.test(tags.highway));
  const connected = findConnectedSections(classified, getSectionsAt);
  const leavesCoverage = ({ points }) =>
    !isPointInAnyBox(points[0], coverage) || !isPointInAnyBox(points.at(-1), coverage);
  const minor = sections.filter(({ tags }) => MINOR_ROAD.test(tags.highway));
  return [
    ...classified,
    ...minor.filter((section) => !connected.has(section) || leavesCoverage(section)),
  ];
}

/** Dijkstra's algorithm from `starts`, where the cost is the length of track driven. */
function findDrivableSections(starts, { getSectionsAt, barrierIds }) {
  const reached = new Set();
  const queue = new FlatQueue();
  starts.forEach((section) => queue.push(section, 0));
  while (queue.peekValue() <= MAX_TRACK_LENGTH_M) {
    const trackLengthM = queue.peekValue();
    const section = queue.pop();
    if (!reached.has(section) && isDrivable(section)) {
      reached.add(section);
      const addedLengthM = isUntaggedTrack(section) ? getLengthM(section) : 0;
      section.endIds
        .filter((nodeId) => !barrierIds.has(nodeId))
        .flatMap(getSectionsAt)
        .forEach((next) => queue.push(next, trackLengthM + addedLengthM));
    }
  }
  return reached;
}

function findPublicSections(sections, { barrierIds, coverage }) {
  const ends = sections.flatMap((section) => section.endIds.map((nodeId) => ({ nodeId, section })));
  const endsByNodeId = groupBy(ends, (end) => end.nodeId);
  const getSectionsAt = (nodeId) => endsByNodeId.get(nodeId).map((end) => end.section);
  const starts = findStartSections(sections, { getSectionsAt, coverage });
  return findDrivableSections(starts, { getSectionsAt, barrierIds });
}

/**
 * Returns `findEntrance(site)`: the nearest position on a road that the public can drive to, or
 * null if there is none or a private road serves the site.
 */
export function createEntranceFinder(source) {
  const barrierIds = findNodeIds(source, blocksCars);
  const sections = readSections(source, barrierIds);
  const publicSections = findPublicSections(sections, { barrierIds, coverage: source.coverage });
  const findSections = createLineFinder(sections, (section) => section.points);

  function getMarginM(section) {
    if (isClosedToCars(section.tags)) {
      return CLOSED_ROAD_MARGIN_M;
    }
    return isUntaggedTrack(section) ? Infinity : DRIVEWAY_MARGIN_M;
  }

  return function findEntrance(site) {
    const positions = findSections(getPaddedBox([site], MAX_DISTANCE_TO_ROAD_M))
      .map((section) => ({ section, ...projectOntoLine(section.points, site) }))
      .filter(({ distanceM }) => distanceM <= MAX_DISTANCE_TO_ROAD_M)
      .sort((a, b) => a.distanceM - b.distanceM);
    const entrance = positions.find(
      ({ section }) => publicSections.has(section) && !isUntaggedTrack(section),
    );
    const isNearer = ({ section, distanceM }) =>
      distanceM + getMarginM(section) < entrance.distanceM;
    return entrance && !positions.some(isNearer) ? entrance : null;
  };
}
