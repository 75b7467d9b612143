// Usage: node scripts/run.mjs scripts/buildGuidePlaces.mjs
import { readdirSync, writeFileSync } from 'node:fs';
import { groupBy } from '../common/arrays';
import { normalizeText } from '../common/format/text';
import { getCentroid, getDistanceM } from '../common/geo/distance';
import { resolveDataPath } from './dataDirectory.mjs';
import { readOsm } from './regions/source/readOsm.mjs';

const OUTPUT_PATH = 'assets/guidePlaces.json';
const BRITAIN_AND_IRELAND_BOX = [-11, 49, 2, 61];
const SETTLEMENT_KINDS = ['town', 'village', 'hamlet'];
const MIN_LAKE_RADIUS_M = 600;
const MAX_SAME_PLACE_DISTANCE_M = 5000;

function toLake({ tags, polygons }) {
  const shore = polygons[0][0].map(([lon, lat]) => ({ lat, lon }));
  const center = getCentroid(shore);
  const isLarge = shore.some((point) => getDistanceM(center, point) >= MIN_LAKE_RADIUS_M);
  return isLarge ? [{ name: tags.name, ...center }] : [];
}

async function readPlaces(fileName) {
  const filePath = resolveDataPath('maps', 'osm', fileName);
  const { nodes, areas } = await readOsm(filePath, BRITAIN_AND_IRELAND_BOX);
  return [
    ...nodes
      .filter(({ tags }) => tags.name && SETTLEMENT_KINDS.includes(tags.place))
      .map(({ tags, lat, lon }) => ({ name: tags.name, lat, lon })),
    ...areas
      .filter(({ tags, polygons }) => tags.name && tags.natural === 'water' && polygons.length > 0)
      .filter(({ tags }) => tags.water !== 'river' && !/^(River|Afon) /.test(tags.name))
      .flatMap(toLake),
  ];
}

const places = [];
for (const fileName of readdirSync(resolveDataPath('maps', 'osm'))) {
  if (fileName.endsWith('.osm.pbf')) {
    places.push(...(await readPlaces(fileName)));
  }
}

// A name that two places share is left out, because the guide could not tell which is meant.
const rows = [...groupBy(places, ({ name }) => normalizeText(name))]
  .filter(([, [first, ...others]]) =>
    others.every((place) => getDistanceM(first, place) <= MAX_SAME_PLACE_DISTANCE_M),
  )
  .map(([key, [{ name, lat, lon }]]) => [key, name, lat.toFixed(3), lon.toFixed(3)].join('|'))
  .sort();

writeFileSync(
  OUTPUT_PATH,
  JSON.stringify({
    credit: '© OpenStreetMap contributors, ODbL.',
    places: `\n${rows.join('\n')}\n`,
  }),
);
console.log(`Wrote ${rows.length} places to ${OUTPUT_PATH}`);
