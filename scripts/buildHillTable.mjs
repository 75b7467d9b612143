// Builds assets/hills.json from the Database of British and Irish Hills in FELLMARK_DATA.
import { readFileSync, writeFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import KDBush from 'kdbush';
import Papa from 'papaparse';
import { groupBy, removeDuplicates, sumBy } from '../common/arrays';
import { listNameKeys, splitAlternativeNames } from '../hills/services/hillNames';
import { encodeHillRow } from '../hills/services/hillRows';
import { LIST_DEFINITIONS } from '../hills/services/listDefinitions';
import { resolveDataPath } from './dataDirectory.mjs';
import { isOnList } from './hillTable/listFilters.mjs';

const OUTPUT_PATH = 'assets/hills.json';
const COORDINATE_SCALE = 1e6;
const POPULARITY_BY_LIST_ID = {
  'trail-100': 1500,
  munros: 1500,
  wainwrights: 1500,
  furths: 800,
  corbetts: 800,
  ethels: 800,
  'county-tops': 600,
  grahams: 400,
  donalds: 400,
  hewitts: 300,
  arderins: 300,
  'outlying-fells': 300,
  'munro-tops': 200,
  marilyns: 200,
  birketts: 100,
};

// Names in everyday use that DoBIH does not give.
const EXTRA_NAMES_BY_NUMBER = {
  1240: ['In Pinn'],
  1963: ['Mount Snowdon'],
  2137: ['Cader Idris'],
  2320: ['Saddleback'],
  20001: ['Corrán Tuathail', 'Carrantuohill'],
};

function readSource() {
  const entries = unzipSync(readFileSync(resolveDataPath('hills', 'hillcsv.zip')));
  const [fileName, bytes] = Object.entries(entries).find(([name]) => name.endsWith('.csv'));
  return {
    version: /v(\d+_\d+)/.exec(fileName)[1].replace('_', '.'),
    rows: Papa.parse(strFromU8(bytes), {
      header: true,
      skipEmptyLines: true,
      transform: (cell) => cell.trim(),
    }).data,
  };
}

function toHill(row) {
  const { name, alternativeNames } = splitAlternativeNames(row.Name);
  const sectionName = row.Region.slice(row.Region.indexOf(':') + 1).trim();
  return {
    number: Number(row.Number),
    name,
    alternativeNames: [...alternativeNames, ...(EXTRA_NAMES_BY_NUMBER[row.Number] ?? [])],
    lat: Number(row.Latitude),
    lon: Number(row.Longitude),
    isPositionCoarse: !row['Grid ref 10'] && row.Xcoord % 100 === 0 && row.Ycoord % 100 === 0,
    heightM: Number(row.Metres),
    dropM: Number(row.Drop),
    gridRef: row['Grid ref'].replace(/^([A-Z]+)\s*(\d{3})(\d{3})$/, '$1 $2 $3'),
    area: row.Area || sectionName,
    sectionCode: row.Section,
    sectionName,
    island: row.Island,
    county: row.County,
    countryCode: row.Country,
    mapSheets50k: row['Map 1:50k'],
    mapSheets25k: row['Map 1:25k'],
    feature: row.Feature,
    listIds: LIST_DEFINITIONS.map((list) => list.id).filter((listId) => isOnList(row, listId)),
  };
}

function getPopularity({ listIds, heightM, dropM }) {
  const listScore = sumBy(listIds, (listId) => POPULARITY_BY_LIST_ID[listId] ?? 10);
  return listIds.length > 0 ? listScore + heightM + dropM : 0;
}

function buildSearchIndex(hills) {
  const keysByHill = hills.map(listNameKeys);
  const words = removeDuplicates(keysByHill.flat().flatMap((key) => key.split(' ')));
  const wordsByLength = groupBy(words, (word) => word.length);
  return {
    nameKeys: keysByHill.map((keys) => `|${keys.join('|')}|\n`).join(''),
    wordsByLength: Object.fromEntries(
      [...wordsByLength].map(([length, group]) => [length, group.join(' ')]),
    ),
  };
}

function buildSpatialIndex(hills) {
  const index = new KDBush(hills.length, 32);
  hills.forEach((hill) => index.add(hill.lon, hill.lat));
  return Buffer.from(index.finish().data).toString('base64');
}

function buildTable({ version, rows }) {
  const hills = rows
    .map(toHill)
    .sort((a, b) => getPopularity(b) - getPopularity(a) || a.number - b.number);
  const indexesByString = new Map();
  const internString = (text) => {
    if (!indexesByString.has(text)) {
      indexesByString.set(text, indexesByString.size);
    }
    return indexesByString.get(text);
  };
  const listRanks = (listId) =>
    [...hills.keys()].filter((rank) => hills[rank].listIds.includes(listId));
  return {
    formatVersion: 1,
    sourceVersion: version,
    credit: `Facts from The Database of British and Irish Hills v${version}, CC BY 4.0`,
    coordinateScale: COORDINATE_SCALE,
    numbers: hills.map((hill) => hill.number),
    latitudes: hills.map((hill) => Math.round(hill.lat * COORDINATE_SCALE)),
    longitudes: hills.map((hill) => Math.round(hill.lon * COORDINATE_SCALE)),
    rows: hills.map((hill) => encodeHillRow(hill, internString)),
    strings: [...indexesByString.keys()],
    ranksByListId: Object.fromEntries(LIST_DEFINITIONS.map(({ id }) => [id, listRanks(id)])),
    spatialIndex: buildSpatialIndex(hills),
    ...buildSearchIndex(hills),
  };
}

const table = buildTable(readSource());
writeFileSync(OUTPUT_PATH, JSON.stringify(table));
console.log(
  `Wrote ${table.rows.length} hills from DoBIH v${table.sourceVersion} to ${OUTPUT_PATH}`,
);
