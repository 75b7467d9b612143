import * as v from 'valibot';
import { MEGABYTE } from '../../common/format/bytes';
import { createIntegerSchema } from '../../common/schemas';

export const PACK_FORMAT_VERSION = 1;
const MAX_PACK_BYTES = 500 * MEGABYTE;

export const CATALOGUE_FILE_NAME = 'index.json';
export const MANIFEST_FILE_NAME = 'manifest.json';
export const VECTOR_FILE_NAME = 'map.pmtiles';
export const SHADING_FILE_NAME = 'terrain.pmtiles';
export const PLACES_FILE_NAME = 'places.json';

// Ids, versions and file names become path segments.
const segmentSchema = v.pipe(v.string(), v.regex(/^[a-z0-9][\w.-]{0,63}$/i));
const sizeSchema = createIntegerSchema(1, MAX_PACK_BYTES);
const boxSchema = v.pipe(v.array(v.number()), v.length(4));

/**
 * A pack's manifest.
 * @typedef {object} Pack
 * @property {string} version a hash of the files
 * @property {number} builtAt milliseconds since the Unix epoch
 * @property {number[][]} coverage the boxes inside `bbox` that have data
 * @property {boolean} hasPathGrades whether the source tells scrambles from paths
 * @property {{ name: string, sizeBytes: number, crc32: number }[]} files
 */
const manifestSchema = v.object({
  formatVersion: v.literal(PACK_FORMAT_VERSION),
  id: segmentSchema,
  name: v.string(),
  country: v.string(),
  version: segmentSchema,
  builtAt: v.number(),
  bbox: boxSchema,
  coverage: v.array(boxSchema),
  sourceDate: v.nullable(v.pipe(v.string(), v.isoDate())),
  credits: v.array(v.string()),
  hasPathGrades: v.boolean(),
  isInvented: v.boolean(),
  sizeBytes: sizeSchema,
  files: v.array(v.object({ name: segmentSchema, sizeBytes: sizeSchema, crc32: v.number() })),
});

/** False for a damaged manifest, and for one of another format version. */
export const isUsableManifest = (value) => v.is(manifestSchema, value);

function parseJson(text, schema) {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : null;
}

/** @returns {?Pack} */
export const parseManifest = (text) => parseJson(text, manifestSchema);

/** @returns {?Pack[]} the usable packs, or null if `text` is not a catalogue */
export function parseCatalogue(text) {
  return (
    parseJson(text, v.object({ packs: v.array(v.unknown()) }))?.packs.filter(isUsableManifest) ??
    null
  );
}

export function isNewerPack(candidate, current) {
  return !current || (candidate.version !== current.version && candidate.builtAt > current.builtAt);
}
