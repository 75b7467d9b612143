import { UserFacingError } from '../../../common/errors';
import { decodeText, MEGABYTE } from '../../../common/format/bytes';
import { parseCsv } from '../../../common/format/csv';
import { formatNumber } from '../../../common/format/text';
import { isZipFile, listZipEntries, readZipEntry } from '../../../common/trackFiles/zipArchive';

const MAX_ARCHIVE_TRACK_COUNT = 20_000;
const MAX_INDEX_BYTES = 16 * MEGABYTE;
const TRACK_NAME_PATTERN = /\.(gpx|tcx|fit|kml)(\.gz)?$/i;
const NESTED_ZIP_PATTERN = /\.zip$/i;
const RESOURCE_FORK_PATTERN = /(^|\/)(__MACOSX\/|\._)/;
const ACTIVITY_INDEX_PATTERN = /(^|\/)activities\.csv$/i;
// Strava translates the index's headers, but has kept these columns in place.
const INDEX_NAME_COLUMN = 2;
const INDEX_SPORT_COLUMN = 3;

const getBaseName = (path) => path.slice(path.lastIndexOf('/') + 1);

/** The names and sports in a Strava archive's activities.csv, by file name. */
async function readActivityLabels(file, entries, options) {
  const labelsByFileName = new Map();
  const entry = entries.find(({ name }) => ACTIVITY_INDEX_PATTERN.test(name));
  if (!entry || entry.size > MAX_INDEX_BYTES) {
    return labelsByFileName;
  }
  for (const { cells } of parseCsv(decodeText(await readZipEntry(file, entry, options)))) {
    const path = cells.findLast((cell) => TRACK_NAME_PATTERN.test(cell));
    if (path) {
      const labels = { name: cells[INDEX_NAME_COLUMN], sport: cells[INDEX_SPORT_COLUMN] };
      labelsByFileName.set(getBaseName(path), labels);
    }
  }
  return labelsByFileName;
}

async function refuseNestedZip() {
  throw new UserFacingError('This is a zip inside a zip. Unzip the outer one and choose this one.');
}

/** The picked file itself or, for a zip, its tracks as `{ name, size, readBytes, labels }`. */
export async function listTrackSources(file, options) {
  if (!(await isZipFile(file))) {
    return [file];
  }
  const entries = (await listZipEntries(file)).filter(
    ({ name }) => !RESOURCE_FORK_PATTERN.test(name),
  );
  const trackEntries = entries.filter(
    ({ name }) => TRACK_NAME_PATTERN.test(name) || NESTED_ZIP_PATTERN.test(name),
  );
  if (trackEntries.length === 0) {
    throw new UserFacingError('This zip holds no GPX, TCX, FIT or KML files.');
  }
  if (trackEntries.length > MAX_ARCHIVE_TRACK_COUNT) {
    throw new UserFacingError(
      `This zip holds more than ${formatNumber(MAX_ARCHIVE_TRACK_COUNT)} tracks. Split it and try again.`,
    );
  }
  // The tracks do not depend on the index, so an unreadable one costs only their names.
  const labelsByFileName = await readActivityLabels(file, entries, options).catch(() => new Map());
  return trackEntries.map((entry) => ({
    name: entry.name,
    size: entry.size,
    labels: labelsByFileName.get(getBaseName(entry.name)),
    readBytes: NESTED_ZIP_PATTERN.test(entry.name)
      ? refuseNestedZip
      : () => readZipEntry(file, entry, options),
  }));
}
