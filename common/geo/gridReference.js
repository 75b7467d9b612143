import proj4 from 'proj4';

const SQUARE_LETTERS = 'ABCDEFGHJKLMNOPQRSTUVWXYZ';
const SQUARE_SIZE_M = 100_000;
const GRID_REFERENCE_PATTERN = /^([A-Z]{1,2})((?:\d\d){2,5})$/;

// Letters run west to east, then north to south, in a block of 5 by 5 squares.
const getLetter = (column, row) => SQUARE_LETTERS[(4 - row) * 5 + column];

const GRIDS = {
  british: {
    label: 'British National Grid',
    projection:
      '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy ' +
      '+towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489',
    columns: [0, 6],
    rows: [0, 12],
    getSquareName: (column, row) =>
      getLetter(2 + Math.floor(column / 5), 1 + Math.floor(row / 5)) +
      getLetter(column % 5, row % 5),
  },
  irish: {
    label: 'Irish Grid',
    projection:
      '+proj=tmerc +lat_0=53.5 +lon_0=-8 +k=1.000035 +x_0=200000 +y_0=250000 +ellps=mod_airy ' +
      '+towgs84=482.5,-130.6,564.6,-1.042,-0.214,-0.631,8.15',
    columns: [0, 4],
    rows: [0, 4],
    getSquareName: getLetter,
  },
  channelIslands: {
    label: 'UTM zone 30',
    projection: '+proj=utm +zone=30 +datum=WGS84',
    columns: [5, 5],
    rows: [54, 55],
    getSquareName: (column, row) => (row === 54 ? 'WV' : 'WA'),
  },
};

// The sea between Ireland and Britain: each step is the eastern limit of Ireland south of maxLat.
const IRISH_SEA_STEPS = [
  { maxLat: 51.1, lon: -Infinity },
  { maxLat: 53, lon: -5.85 },
  { maxLat: 54.8, lon: -5.3 },
  { maxLat: 55.1, lon: -5.6 },
  { maxLat: 55.5, lon: -5.95 },
];

function selectGrid({ lat, lon }) {
  if (lat < 49.8) {
    return GRIDS.channelIslands;
  }
  const step = IRISH_SEA_STEPS.find(({ maxLat }) => lat < maxLat);
  return step && lon < step.lon ? GRIDS.irish : GRIDS.british;
}

const convertersByGrid = new Map();

function getConverter(grid) {
  if (!convertersByGrid.has(grid)) {
    convertersByGrid.set(grid, proj4('WGS84', grid.projection));
  }
  return convertersByGrid.get(grid);
}

const isInRange = (value, [min, max]) => value >= min && value <= max;

function listSquares(grid) {
  const squares = [];
  for (let column = grid.columns[0]; column <= grid.columns[1]; column += 1) {
    for (let row = grid.rows[0]; row <= grid.rows[1]; row += 1) {
      squares.push([grid.getSquareName(column, row), { grid, column, row }]);
    }
  }
  return squares;
}

const SQUARES_BY_NAME = new Map(Object.values(GRIDS).flatMap(listSquares));

export const getGridLabel = (point) => selectGrid(point).label;

/** "NY 215 072", or null outside the three grids. `figureCount` is 4, 6, 8 or 10. */
export function formatGridReference(point, figureCount = 6) {
  if (!isInRange(point.lat, [48, 62]) || !isInRange(point.lon, [-15, 4])) {
    return null;
  }
  const grid = selectGrid(point);
  const coordinatesM = getConverter(grid).forward([point.lon, point.lat]);
  const [column, row] = coordinatesM.map((metres) => Math.floor(metres / SQUARE_SIZE_M));
  if (!isInRange(column, grid.columns) || !isInRange(row, grid.rows)) {
    return null;
  }
  const digitGroups = coordinatesM.map((metres) =>
    String(Math.floor(metres % SQUARE_SIZE_M))
      .padStart(5, '0')
      .slice(0, figureCount / 2),
  );
  return [grid.getSquareName(column, row), ...digitGroups].join(' ');
}

/** @returns {?{ lat: number, lon: number, precisionM: number }} the centre of the named square */
export function parseGridReference(text) {
  const match = GRID_REFERENCE_PATTERN.exec(text.toUpperCase().replace(/\s/g, ''));
  const square = match && SQUARES_BY_NAME.get(match[1]);
  if (!square) {
    return null;
  }
  const digitCount = match[2].length / 2;
  const precisionM = 10 ** (5 - digitCount);
  const [lon, lat] = getConverter(square.grid).inverse([
    square.column * SQUARE_SIZE_M + (Number(match[2].slice(0, digitCount)) + 0.5) * precisionM,
    square.row * SQUARE_SIZE_M + (Number(match[2].slice(digitCount)) + 0.5) * precisionM,
  ]);
  return { lat, lon, precisionM };
}
