// Named groups of terms, in the notation of parseCondition.

export const HILL_ORDERS =
  'highest|lowest|mostProminent|leastProminent|northmost|southmost|eastmost|westmost';
export const HILL_FIELDS =
  'height|drop|gridRef|coordinates|mapSheet|feature|lists|listNoun|location|region|otherNames|hillNumber|colHeight|about';
export const WEATHER_FIELDS = 'wind|rain|temperature|cloud|freezingLevel|snowfall|thunder';
export const MEASURE_TERMS = 'distance|ascent|duration|howLong';
export const GROUND = 'ground|bog|scree|heather|forestry|path';

export const FILTERS = 'list|area|excludedList|excludedArea|heightBound|dropBound|hillNoun';
export const NEAR = 'gridPoint near nearest here distanceBound';
export const NAMED = 'hill list area hillNoun';
export const LOG = `${FILTERS} done period season new distinct repeat walk out listNoun`;
export const TOTALS = `${LOG} ${MEASURE_TERMS} count howMuch times days summary rank everests`;
export const PLANNED = 'period futureOnly clock dayPart';
export const FORECAST = `weather progress ${WEATHER_FIELDS} ${PLANNED} periodPair sky cloudBase until after hourly aboveLimit belowLimit clockTime saved howMuch count conditions age good direction speed percent out walk about last suggest location summary`;
export const RANKING = 'best|worst|least|most';
export const WALK_BOUNDS = 'durationBound|distanceBound|ascentBound';
export const ROUTE = `namedRoute routeDay route saved walk ${NAMED} hillPair`;
export const ROUTE_FACTS = `${ROUTE} ${MEASURE_TERMS} ${GROUND} hazards gradient count howMuch percent about summary suggest day days each multiDay`;
export const SEARCH = `${FILTERS} ${HILL_ORDERS} ${HILL_FIELDS} done remaining count number distinct other`;
export const PROGRESS = `${FILTERS} done remaining count howMuch percent progress complete listNoun distinct summary about`;
