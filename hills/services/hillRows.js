const FIELD_SEPARATOR = '|';
const COUNTRIES_BY_CODE = {
  S: ['Scotland'],
  E: ['England'],
  W: ['Wales'],
  ES: ['England', 'Scotland'],
  I: ['Ireland'],
  M: ['Isle of Man'],
  C: ['Channel Islands'],
};

/**
 * @typedef {object} Hill
 * @property {string} id the DoBIH number
 * @property {number} rank position in the table, best-known hill first
 * @property {string} name
 * @property {string[]} alternativeNames
 * @property {number} lat
 * @property {number} lon
 * @property {boolean} isPositionCoarse known only to a 100 m square, so up to 140 m out
 * @property {number} heightM
 * @property {number} dropM
 * @property {string} gridRef six figures, such as 'NY 215 072'
 * @property {string} area the guidebook area, or else the section's name
 * @property {string} sectionCode such as '04A'
 * @property {string} sectionName
 * @property {string} island empty on the mainland
 * @property {string[]} counties
 * @property {string[]} countries 'Ireland' is the whole island
 * @property {string[]} mapSheets50k
 * @property {string[]} mapSheets25k
 * @property {string} feature what marks the top; may be empty
 * @property {string[]} listIds shared between hills: copy it before sorting
 */

const splitValues = (text, separator) => (text ? text.split(separator) : []);

// Thousands of hills share a few hundred combinations of lists.
const listIdsByText = new Map();

/** Packs one hill into a string. `internString` returns an index into the table's shared strings. */
export function encodeHillRow(hill, internString) {
  const sharedValues = [
    hill.area,
    hill.sectionCode,
    hill.sectionName,
    hill.island,
    hill.county,
    hill.countryCode,
    hill.mapSheets50k,
    hill.mapSheets25k,
    hill.feature,
    hill.listIds.join(' '),
  ];
  return [
    hill.name,
    hill.alternativeNames.join(';'),
    hill.heightM,
    hill.dropM,
    hill.gridRef,
    Number(hill.isPositionCoarse),
    ...sharedValues.map(internString),
  ].join(FIELD_SEPARATOR);
}

export function decodeListIds(table, rank) {
  const row = table.rows[rank];
  const text = table.strings[row.slice(row.lastIndexOf(FIELD_SEPARATOR) + 1)];
  if (!listIdsByText.has(text)) {
    listIdsByText.set(text, splitValues(text, ' '));
  }
  return listIdsByText.get(text);
}

/** @returns {Hill} */
export function decodeHillRow(table, rank) {
  const fields = table.rows[rank].split(FIELD_SEPARATOR);
  const { strings } = table;
  return {
    id: String(table.numbers[rank]),
    rank,
    lat: table.latitudes[rank] / table.coordinateScale,
    lon: table.longitudes[rank] / table.coordinateScale,
    name: fields[0],
    alternativeNames: splitValues(fields[1], ';'),
    heightM: Number(fields[2]),
    dropM: Number(fields[3]),
    gridRef: fields[4],
    isPositionCoarse: fields[5] === '1',
    area: strings[fields[6]],
    sectionCode: strings[fields[7]],
    sectionName: strings[fields[8]],
    island: strings[fields[9]],
    counties: splitValues(strings[fields[10]], '/'),
    countries: COUNTRIES_BY_CODE[strings[fields[11]]],
    mapSheets50k: splitValues(strings[fields[12]], ' '),
    mapSheets25k: splitValues(strings[fields[13]], ' '),
    feature: strings[fields[14]],
    listIds: decodeListIds(table, rank),
  };
}
