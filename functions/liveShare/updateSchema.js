import * as v from 'valibot';
import { MAX_DISPLAY_NAME_LENGTH } from '../../account/services/session';
import { createRangeSchema, createTextSchema } from '../../common/schemas';
import { idSchema } from '../../common/storage/defineCollection';
import { unitsPreference } from '../../common/storage/preferences';
import { MAX_ROUTE_NAME_LENGTH } from '../../routes/services/collections';
import { getLatestDueBackAt } from '../../walks/liveShare/services/dueBack';
import { MAX_LINE_POINT_COUNT, MAX_SUMMIT_COUNT } from '../../walks/liveShare/services/limits';
import { decodeLine } from '../../walks/liveShare/services/sharedLine';
import { HEX_ID_PATTERN } from '../../walks/liveShare/services/token';

const MAX_ENCODED_POINT_LENGTH = 12;
// Wide enough for any wrong clock, and narrow enough that sums of times stay valid dates.
const MAX_TIME_MS = 1e14;

const timeSchema = createRangeSchema(0, MAX_TIME_MS);
const metresSchema = v.nullish(createRangeSchema(-1e8, 1e8), null);
const pointSchema = v.object({
  lat: createRangeSchema(-90, 90),
  lon: createRangeSchema(-180, 180),
});

const lineSchema = v.pipe(
  v.array(v.pipe(v.string(), v.nonEmpty())),
  v.check((texts) => texts.join('').length <= MAX_LINE_POINT_COUNT * MAX_ENCODED_POINT_LENGTH),
  v.check((texts) => v.is(v.array(v.array(pointSchema)), decodeLine(texts))),
);

/** A share's whole state. `sentAt` and the deadlines are the phone's estimate of server time. */
export const updateSchema = v.pipe(
  v.object({
    shareId: v.pipe(v.string(), v.regex(HEX_ID_PATTERN)),
    sequence: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
    sentAt: timeSchema,
    status: v.picklist(['idle', 'recording', 'paused', 'finished', 'off']),
    walkId: v.nullable(idSchema),
    expiresAt: timeSchema,
    dueBackAt: v.nullable(timeSchema),
    endedAt: v.nullable(timeSchema),
    displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH),
    units: unitsPreference.schema,
    batteryPercent: v.nullable(createRangeSchema(0, 100)),
    distanceM: metresSchema,
    ascentM: metresSchema,
    position: v.nullable(
      v.object({
        ...pointSchema.entries,
        eleM: metresSchema,
        accuracyM: metresSchema,
        t: timeSchema,
        ageMs: timeSchema,
      }),
    ),
    summits: v.pipe(
      v.array(v.object({ hillId: idSchema, reachedAt: timeSchema })),
      v.maxLength(MAX_SUMMIT_COUNT),
    ),
    // Null leaves the stored lines as they are.
    lines: v.nullable(
      v.object({
        track: lineSchema,
        route: lineSchema,
        routeName: v.nullable(createTextSchema(MAX_ROUTE_NAME_LENGTH)),
      }),
    ),
  }),
  v.check(
    ({ dueBackAt, expiresAt }) => dueBackAt === null || dueBackAt <= getLatestDueBackAt(expiresAt),
  ),
);
