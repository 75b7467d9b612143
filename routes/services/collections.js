import * as v from 'valibot';
import { createOptionalTextSchema, createRangeSchema } from '../../common/schemas';
import { defineCollection } from '../../common/storage/defineCollection';
import { hillIdSchema } from '../../hills/services/collections';
import { indexSchema, routeLineSchema } from './routeLine';

export const MAX_ROUTE_NAME_LENGTH = 120;
export const MAX_WAYPOINT_COUNT = 200;

export const ROUTE_TYPE_LABELS = {
  loop: 'Loop',
  outAndBack: 'Out and back',
  oneWay: 'One way',
  multiDay: 'Multi-day',
};

const amountSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

export const routeNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Give the route a name.'),
  v.maxLength(MAX_ROUTE_NAME_LENGTH, `Use at most ${MAX_ROUTE_NAME_LENGTH} characters.`),
);

const waypointSchema = v.object({
  lat: createRangeSchema(-90, 90),
  lon: createRangeSchema(-180, 180),
  pointIndex: indexSchema,
  name: createOptionalTextSchema(MAX_ROUTE_NAME_LENGTH),
});

/**
 * @typedef {object} Route
 * @property {string} id
 * @property {string} name
 * @property {'loop'|'outAndBack'|'oneWay'|'multiDay'} type
 * @property {number} createdAt
 * @property {{ lat: number, lon: number, pointIndex: number, name: string }[]} waypoints
 * @property {number[]} dayBreaks indexes of the waypoints at which a day ends
 * @property {number} distanceM
 * @property {?number} ascentM null where heights are unknown
 * @property {number} estMinutes
 * @property {string[]} hillIds in walking order
 * @property {object} line the whole walk, return included: read it with getRoutePoints
 */
export const routes = defineCollection({
  name: 'routes',
  label: 'Route',
  limitAction: 'saveRoute',
  linkedFields: [
    'type',
    'waypoints',
    'dayBreaks',
    'distanceM',
    'ascentM',
    'estMinutes',
    'hillIds',
    'line',
  ],
  fields: {
    name: routeNameSchema,
    type: v.picklist(Object.keys(ROUTE_TYPE_LABELS)),
    createdAt: amountSchema,
    waypoints: v.pipe(v.array(waypointSchema), v.maxLength(MAX_WAYPOINT_COUNT)),
    dayBreaks: v.optional(v.array(indexSchema), []),
    distanceM: amountSchema,
    ascentM: v.nullable(amountSchema),
    estMinutes: indexSchema,
    hillIds: v.array(hillIdSchema),
    line: routeLineSchema,
  },
});
