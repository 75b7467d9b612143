// Which OpenStreetMap tags are drawn. Each row: tile layer, kind, lowest zoom, key, values.
// The first matching row wins, and '*' matches any value.

const WAY_ROWS = [
  ['roads', 'motorway', 8, 'highway', 'motorway motorway_link'],
  ['roads', 'primary', 8, 'highway', 'trunk trunk_link primary primary_link'],
  ['roads', 'secondary', 8, 'highway', 'secondary secondary_link'],
  ['roads', 'lane', 10, 'highway', 'tertiary tertiary_link unclassified road'],
  ['roads', 'street', 12, 'highway', 'residential living_street service pedestrian'],
  ['paths', 'track', 11, 'highway', 'track'],
  ['paths', 'bridleway', 10, 'highway', 'bridleway cycleway'],
  ['paths', 'path', 10, 'highway', 'path footway steps'],
  ['paths', 'scramble', 11, 'highway', 'via_ferrata'],
  [
    'railways',
    'railway',
    9,
    'railway',
    'rail narrow_gauge light_rail preserved funicular miniature',
  ],
  ['waterways', 'river', 9, 'waterway', 'river canal'],
  ['waterways', 'stream', 11, 'waterway', 'stream'],
  ['waterways', 'stream', 13, 'waterway', 'ditch drain'],
  ['cliffs', 'cliff', 12, 'natural', 'cliff'],
  ['barriers', 'wall', 13, 'barrier', 'wall dry_stone_wall retaining_wall'],
  ['barriers', 'fence', 13, 'barrier', 'fence hedge'],
];

const AMENITY_ROWS = [
  ['amenities', 'parking', 11, 'amenity', 'parking'],
  ['amenities', 'campsite', 12, 'tourism', 'camp_site'],
  ['amenities', 'hut', 11, 'tourism', 'alpine_hut wilderness_hut hostel'],
  ['amenities', 'shelter', 13, 'amenity', 'shelter'],
  ['amenities', 'pub', 13, 'amenity', 'pub'],
];

const AREA_ROWS = [
  ['buildings', 'building', 13, 'building', '*'],
  ['water', 'water', 8, 'natural', 'water'],
  ['water', 'water', 8, 'landuse', 'reservoir basin'],
  ['water', 'water', 8, 'waterway', 'riverbank'],
  ['ground', 'wood', 8, 'natural', 'wood'],
  ['ground', 'forestry', 8, 'landuse', 'forest'],
  ['ground', 'bog', 11, 'natural', 'wetland'],
  ['ground', 'heath', 10, 'natural', 'heath moor'],
  ['ground', 'scrub', 11, 'natural', 'scrub'],
  ['ground', 'scree', 11, 'natural', 'scree shingle'],
  ['ground', 'rock', 11, 'natural', 'bare_rock'],
  ['ground', 'rock', 11, 'landuse', 'quarry'],
  ['ground', 'sand', 10, 'natural', 'sand beach'],
  ['ground', 'settlement', 8, 'landuse', 'residential industrial commercial retail'],
];

const POINT_ROWS = [
  ['places', 'town', 8, 'place', 'city town'],
  ['places', 'village', 10, 'place', 'village'],
  ['places', 'hamlet', 11, 'place', 'hamlet suburb'],
  ['places', 'locality', 13, 'place', 'locality farm isolated_dwelling island islet'],
  ['places', 'locality', 13, 'natural', 'saddle valley ridge arete cliff cave_entrance bay cape'],
  ['places', 'locality', 13, 'waterway', 'waterfall'],
  ['summits', 'summit', 12, 'natural', 'peak hill'],
  ...AMENITY_ROWS,
];

const SCRAMBLE_GRADES = ['alpine_hiking', 'demanding_alpine_hiking', 'difficult_alpine_hiking'];
const CLOSED_ACCESS_VALUES = ['private', 'no', 'customers'];

function createMatcher(rows) {
  const rules = rows.map(([layer, kind, minZoom, key, values]) => ({
    result: { layer, kind, minZoom },
    key,
    values: values.split(' '),
  }));
  return (tags) =>
    rules.find(
      ({ key, values }) => key in tags && (values[0] === '*' || values.includes(tags[key])),
    )?.result ?? null;
}

const matchWay = createMatcher(WAY_ROWS);
const matchPoint = createMatcher(POINT_ROWS);
const isClosedToWalkers = (tags) => CLOSED_ACCESS_VALUES.includes(tags.foot ?? tags.access);

export const classifyArea = createMatcher(AREA_ROWS);

export function classifyWay(tags) {
  const rule = matchWay(tags);
  if (rule?.layer !== 'paths') {
    return tags.tunnel === 'yes' && !tags.highway ? null : rule;
  }
  if (isClosedToWalkers(tags)) {
    return { ...rule, kind: 'private', minZoom: 12 };
  }
  return SCRAMBLE_GRADES.includes(tags.sac_scale) ? { ...rule, kind: 'scramble' } : rule;
}

export function classifyPoint(tags) {
  const isHidden = isClosedToWalkers(tags) || tags.shelter_type === 'public_transport';
  return isHidden ? null : matchPoint(tags);
}
