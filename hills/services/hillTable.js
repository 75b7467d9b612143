import { fromBase64 } from '@exodus/bytes/base64.js';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import table from '../../assets/hills.json';
import { mapInSteps } from '../../common/steps';
import { decodeHillRow, decodeListIds } from './hillRows';
import { LIST_DEFINITIONS } from './listDefinitions';

// Rows are decoded and indexes are built on first use, so start-up pays only for what it shows.
const decodedHills = new Array(table.rows.length);
const hillsByListId = new Map();
let ranksByNumber;
let spatialIndex;

export const HILL_DATA_VERSION = table.sourceVersion;
export const HILL_COUNT = table.rows.length;

export const HILL_LISTS = LIST_DEFINITIONS.map((list) => ({
  ...list,
  hillCount: table.ranksByListId[list.id].length,
}));
const listsById = new Map(HILL_LISTS.map((list) => [list.id, list]));

export const getHillList = (listId) => listsById.get(listId) ?? null;

export function getHillByRank(rank) {
  decodedHills[rank] ??= decodeHillRow(table, rank);
  return decodedHills[rank];
}

function buildNumberIndex() {
  const maxNumber = table.numbers.reduce((max, number) => (number > max ? number : max), 0);
  const ranks = new Int32Array(maxNumber + 1).fill(-1);
  for (let rank = 0; rank < HILL_COUNT; rank += 1) {
    ranks[table.numbers[rank]] = rank;
  }
  return ranks;
}

function findRank(hillId) {
  ranksByNumber ??= buildNumberIndex();
  return ranksByNumber[Number(hillId)] ?? -1;
}

/** False for an id that this version of the table lacks. Decodes no row. */
export const hasHill = (hillId) => findRank(hillId) >= 0;

/** @returns {?import('./hillRows').Hill} */
export function getHill(hillId) {
  const rank = findRank(hillId);
  return rank >= 0 ? getHillByRank(rank) : null;
}

/** A hill's lists, without the cost of decoding its row. */
export function getHillListIds(hillId) {
  const rank = findRank(hillId);
  return rank >= 0 ? (decodedHills[rank]?.listIds ?? decodeListIds(table, rank)) : [];
}

/** A list's hills, best known first. The array is shared: copy it before sorting. */
export const isOnAnyList = (hill, listIds) =>
  hill.listIds.some((listId) => listIds.includes(listId));

export function getListHills(listId) {
  if (!hillsByListId.has(listId)) {
    hillsByListId.set(listId, table.ranksByListId[listId].map(getHillByRank));
  }
  return hillsByListId.get(listId);
}

/** Decodes every row, so keep it off the start-up path. */
export const getAllHills = () => table.rows.map((row, rank) => getHillByRank(rank));

function listRanks(listIds) {
  const ranks = new Set(listIds.flatMap((listId) => table.ranksByListId[listId]));
  return Uint32Array.from(ranks).sort();
}

/** The hills on any of `listIds`, or every hill if that is null, best known first. */
export function decodeHillsInSteps(listIds) {
  return listIds
    ? mapInSteps(listRanks(listIds), getHillByRank)
    : mapInSteps(table.rows, (row, rank) => getHillByRank(rank));
}

/** A list's `{ id, lat, lon }` with no row decoded. */
export function getListPositions(listId) {
  return table.ranksByListId[listId].map((rank) => ({
    id: String(table.numbers[rank]),
    lat: table.latitudes[rank] / table.coordinateScale,
    lon: table.longitudes[rank] / table.coordinateScale,
  }));
}

export const getListHillIds = (listId) =>
  table.ranksByListId[listId].map((rank) => String(table.numbers[rank]));

function getSpatialIndex() {
  spatialIndex ??= KDBush.from(fromBase64(table.spatialIndex).slice().buffer);
  return spatialIndex;
}

export function findHillsInBox([west, south, east, north]) {
  return getSpatialIndex().range(west, south, east, north).map(getHillByRank);
}

/** Hills that pass `filter`, nearest first. */
export function findNearestHills(
  point,
  { maxCount = Infinity, maxDistanceM = Infinity, filter } = {},
) {
  const isIncluded = filter && ((rank) => filter(getHillByRank(rank)));
  return around(
    getSpatialIndex(),
    point.lon,
    point.lat,
    maxCount,
    maxDistanceM / 1000,
    isIncluded,
  ).map(getHillByRank);
}
