import { meetsCondition, parseCondition } from './conditions';

/** Combinations of known terms that ask for something that no stored record holds. */
const UNANSWERABLE_CONDITIONS = [
  // "When was it first climbed" is not about the walker.
  'hill past first done !me !hillPair',
  // The log does not hold the weather of a walk.
  'weather|snow|conditions|daylight me past !reports !age',
  'weather past !period !age',
  'snow|conditions past pastPeriod !reports !futurePeriod',
  'weather|snow|daylight me done !futurePeriod !future',
  // "How tall is the trig point" measures the summit feature and not the hill.
  'height feature !and',
  // "How many Munros were there in 1990" needs an older hill table.
  'existential period count list|hillNoun !me !done !weather !reports',
  // "Corbetts next to Munros" relates two sets of hills.
  'listIntersection near !hill !area !here !nearest',
  // "The Corbett nearest to being a Munro" is no distance.
  'listIntersection nearest height',
  // "Which of the three is highest" needs hills that the chat no longer holds.
  'partitiveNumber !hill !list !area !hillNoun',
  // An average a month or week would have to count only the season's own.
  'average season month|week',
  // "In both 2025 and 2026" intersects two sets of hills.
  'both periodPair logged !hill !weather !daylight',
  'snow|conditions onlyPast !reports',
  'weather done !me !list !hillNoun !hill !namedRoute',
  // A search has one sort order.
  'nearest highest|lowest',
  // Lists are ranked only by the walker's progress.
  'lists most|least !me !done !complete !progress !remaining !weight !gear !hill',
].map(parseCondition);

export const isUnanswerable = (terms) =>
  UNANSWERABLE_CONDITIONS.some((condition) => meetsCondition(terms, condition));
