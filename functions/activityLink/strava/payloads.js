import * as v from 'valibot';
import { truncateText } from '../../../common/format/text';
import { createSegmentBuilder } from '../../../common/trackFiles/segmentBuilder';
import { MAX_WALK_NAME_LENGTH } from '../../../walks/services/collections';

const ON_FOOT_SPORTS = [
  ...['Hike', 'Walk', 'TrailRun', 'Run'],
  ...['Snowshoe', 'BackcountrySki', 'RockClimbing'],
];

const numericIdSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1), v.transform(String));
const textSchema = v.nullish(v.string(), '');
const amountSchema = v.fallback(v.pipe(v.number(), v.minValue(0)), 0);

const activitySchema = v.object({
  id: numericIdSchema,
  athlete: v.object({ id: numericIdSchema }),
  name: textSchema,
  description: textSchema,
  sport_type: v.string(),
  trainer: v.nullish(v.boolean(), false),
  start_date: v.pipe(v.string(), v.transform(Date.parse), v.number()),
  start_latlng: v.nullish(v.array(v.unknown()), []),
  elapsed_time: amountSchema,
  distance: amountSchema,
  total_elevation_gain: amountSchema,
  device_name: textSchema,
});

const tokensSchema = v.object({
  access_token: v.string(),
  refresh_token: v.string(),
  expires_at: v.number(),
});

const athleteSchema = v.object({
  id: numericIdSchema,
  firstname: textSchema,
  lastname: textSchema,
});

const eventSchema = v.object({
  object_type: v.string(),
  aspect_type: v.string(),
  object_id: numericIdSchema,
  owner_id: numericIdSchema,
});

/**
 * @typedef {object} Activity
 * @property {string} id
 * @property {string} athleteId
 * @property {string} name
 * @property {string} description always empty in a list, which omits descriptions
 * @property {boolean} isOnFoot outdoors, in a sport that can bag a hill
 * @property {boolean} hasTrack
 * @property {number} startedAt
 * @property {number} endedAt
 * @property {?number} durationS
 * @property {?number} distanceM
 * @property {?number} ascentM
 * @property {string} deviceName
 */

/** @returns {Activity} */
export function parseActivity(payload) {
  const fields = v.parse(activitySchema, payload);
  return {
    id: fields.id,
    athleteId: fields.athlete.id,
    name: truncateText(fields.name.trim(), MAX_WALK_NAME_LENGTH),
    description: fields.description,
    isOnFoot: ON_FOOT_SPORTS.includes(fields.sport_type) && !fields.trainer,
    hasTrack: fields.start_latlng.length > 0,
    startedAt: fields.start_date,
    endedAt: fields.start_date + fields.elapsed_time * 1000,
    durationS: Math.round(fields.elapsed_time) || null,
    distanceM: Math.round(fields.distance) || null,
    ascentM: Math.round(fields.total_elevation_gain) || null,
    deviceName: fields.device_name,
  };
}

/** Track segments from the keyed or the array form. Any stream or sample may be missing. */
export function parseStreams(payload, startedAt) {
  const [positions, offsetsS, heightsM] = ['latlng', 'time', 'altitude'].map((type) => {
    const stream = Array.isArray(payload)
      ? payload.find((candidate) => candidate.type === type)
      : payload[type];
    return stream?.data ?? [];
  });
  const builder = createSegmentBuilder();
  positions.forEach((position, index) => {
    const offsetS = offsetsS[index];
    builder.addPoint({
      lat: position?.[0],
      lon: position?.[1],
      eleM: heightsM[index],
      t: Number.isFinite(offsetS) ? startedAt + offsetS * 1000 : null,
    });
  });
  return builder.segments;
}

export function parseTokens(payload) {
  const fields = v.parse(tokensSchema, payload);
  return {
    accessToken: fields.access_token,
    refreshToken: fields.refresh_token,
    expiresAt: fields.expires_at * 1000,
  };
}

export function parseAthlete(payload) {
  const { id, firstname, lastname } = v.parse(athleteSchema, payload);
  return { athleteId: id, athleteName: `${firstname} ${lastname}`.trim() };
}

/** Null for a malformed event. `activityId` is null in an event about the athlete. */
export function parseEvent(payload) {
  const { success, output } = v.safeParse(eventSchema, payload);
  if (!success) {
    return null;
  }
  return {
    athleteId: output.owner_id,
    activityId: output.object_type === 'activity' ? output.object_id : null,
    isCreation: output.aspect_type === 'create',
  };
}
