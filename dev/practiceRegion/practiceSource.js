// An invented region about Fairfield. Only the summits are real.
import { findHillsInBox } from '../../hills/services/hillTable';
import { toBoxRing } from '../../map/services/boxes';
import { computeCoverage } from '../../scripts/regions/source/coverage.mjs';
import { createSummitSurface } from '../../scripts/regions/summitSurface';

export const PRACTICE_REGION = {
  id: 'practice',
  name: 'Practice fells (invented)',
  country: 'England',
  bbox: [-3.055, 54.42, -2.92, 54.535],
};

// Ways that name the same junction share its node.
const JUNCTIONS = {
  ambleside: [-2.962, 54.43],
  carPark: [-2.9655, 54.4355],
  rydal: [-2.982, 54.4475],
  whiteMoss: [-3.005, 54.4495],
  grasmere: [-3.02, 54.46],
  dunmail: [-3.038, 54.49],
  nabScar: [-2.995849, 54.456414],
  heronPike: [-2.995142, 54.466072],
  greatRigg: [-2.995692, 54.484906],
  fairfield: [-2.991648, 54.497054],
  hartCrag: [-2.976954, 54.492752],
  doveCrag: [-2.96693, 54.4854],
  highPike: [-2.966791, 54.470976],
  lowPike: [-2.967985, 54.46206],
  intake: [-2.9645, 54.447],
  stoneArthur: [-3.008366, 54.474276],
  stSundayCrag: [-2.975836, 54.51194],
  beckHead: [-2.986, 54.487],
  beckBend: [-2.98, 54.472],
  beckFalls: [-2.981, 54.458],
  beckFoot: [-2.977, 54.4485],
  cragWest: [-2.9875, 54.4995],
  cragEast: [-2.981, 54.498],
};
const JUNCTION_NAMES = Object.keys(JUNCTIONS);
const PATH_TAGS = { highway: 'path', sac_scale: 'mountain_hiking' };

const WAYS = [
  [
    { highway: 'tertiary', name: 'Valley Road' },
    'ambleside carPark rydal whiteMoss grasmere dunmail',
  ],
  [PATH_TAGS, 'rydal nabScar heronPike greatRigg fairfield'],
  [PATH_TAGS, 'fairfield hartCrag doveCrag highPike lowPike intake'],
  [{ highway: 'track' }, 'intake carPark'],
  [PATH_TAGS, 'grasmere stoneArthur greatRigg'],
  [PATH_TAGS, 'fairfield stSundayCrag'],
  [{ waterway: 'stream', name: 'Practice Beck' }, 'beckHead beckBend beckFalls beckFoot'],
  [{ natural: 'cliff' }, 'cragEast cragWest'],
];

const AREAS = [
  [{ natural: 'wetland', wetland: 'bog' }, [-2.999, 54.472, -2.99, 54.477]],
  [{ natural: 'scree' }, [-2.985, 54.4915, -2.979, 54.496]],
  [{ natural: 'heath' }, [-2.962, 54.474, -2.945, 54.485]],
  [{ landuse: 'forest' }, [-2.992, 54.4495, -2.984, 54.4535]],
  [{ natural: 'water', name: 'Practice Water' }, [-3.003, 54.443, -2.988, 54.4465]],
];

const NODES = [
  [{ amenity: 'parking', name: 'Practice car park' }, 'carPark'],
  [{ amenity: 'parking', name: 'Grasmere car park' }, 'grasmere'],
  [{ place: 'town', name: 'Ambleside' }, 'ambleside'],
  [{ place: 'hamlet', name: 'Rydal' }, 'rydal'],
  [{ place: 'village', name: 'Grasmere' }, 'grasmere'],
];

const getNodeId = (junctionName) => JUNCTION_NAMES.indexOf(junctionName) + 1;

function createWay([tags, junctionList], index) {
  const names = junctionList.split(' ');
  return {
    id: index + 1,
    tags,
    nodeIds: names.map(getNodeId),
    coordinates: names.map((name) => JUNCTIONS[name]),
  };
}

function createNode([tags, junctionName]) {
  const [lon, lat] = JUNCTIONS[junctionName];
  return { id: getNodeId(junctionName), tags, lat, lon };
}

/** @returns {import('../../scripts/regions/source/loadSource.mjs').Source} */
export function createPracticeSource() {
  return {
    ways: WAYS.map(createWay),
    areas: AREAS.map(([tags, box], index) => ({
      id: index + 1,
      tags,
      polygons: [[toBoxRing(box)]],
    })),
    nodes: NODES.map(createNode),
    getHeightM: createSummitSurface({
      hills: findHillsInBox([-3.08, 54.41, -2.89, 54.55]),
      gradient: 0.25,
      tipRadiusM: 200,
      floorHeightM: 50,
    }),
    coverage: computeCoverage(PRACTICE_REGION.bbox),
    hasPathGrades: true,
    sourceDate: null,
    isInvented: true,
    credits: ['Summit heights from the Database of British and Irish Hills (CC BY 4.0)'],
  };
}
