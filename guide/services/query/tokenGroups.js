import { GROUND, HILL_FIELDS, HILL_ORDERS, MEASURE_TERMS, WEATHER_FIELDS } from './termGroups';

// Groups of token types. A follow-up replaces or inherits a whole group.

export const parseTypes = (text) => text.split(/[\s|]+/);

export const SUBJECTS = parseTypes('hill namedRoute gearList');
export const PLACES = parseTypes('hill namedRoute area here heightHint');
export const UNITS = parseTypes('heightUnit distanceUnit otherUnit');
export const NOUNS = parseTypes('list hillNoun walks days route lists badges');
export const STATUSES = parseTypes('done remaining logged toDo haveI past progress');
export const QUESTIONS = parseTypes('which count howMuch when how percent');
export const FIELDS = parseTypes(
  `${HILL_FIELDS} ${WEATHER_FIELDS} ${MEASURE_TERMS} ${GROUND} snow sunrise sunset flooding bridgeOut pathClosed`,
);
export const RANKING_TYPES = parseTypes(`${HILL_ORDERS} top biggest`);
export const ORDERS = parseTypes(
  `${HILL_ORDERS} biggest first last longest shortest fastest furthest most least best worst heaviest lightest top`,
);
export const PAIR_COMPARISONS = parseTypes('higher lower longer compare nearer compass');
