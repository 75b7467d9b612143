import { removeDuplicates } from '../../../common/arrays';
import { formatCount } from '../../../common/format/text';
import { getHill } from '../../../hills/services/hillTable';
import { DATE_LENGTHS } from '../../../profile/services/calendar';
import { getHistory } from '../../../profile/services/history';
import { getWalkTitle } from '../../../walks/services/walkTitle';
import { describePeriod, locateDate } from '../periods';
import { filterHills, hasHillFilter } from './hillFilters';
import { joinWords } from './wording';

// These answer a question about repeats by counting each hill's ascents, including its first.
const INTENTS_WITH_EVERY_ASCENT = ['repeatedHills', 'hillHistory'];

function locateGroup({ date }, { period, season }) {
  const location = period ? locateDate(date, period) : 'inside';
  if (!season || location === 'outside') {
    return location;
  }
  if (!date || date.length < DATE_LENGTHS[season.precision]) {
    return 'uncertain';
  }
  return season.contains(date) ? location : 'outside';
}

/** Each hill's first ascent, from ascents in date order. */
export function selectFirstAscents(ascents) {
  const seenHillIds = new Set();
  return ascents.filter(({ hillId }) => {
    const isFirst = !seenHillIds.has(hillId);
    seenHillIds.add(hillId);
    return isFirst;
  });
}

function listAscentPredicates(query, { progress }, history) {
  const predicates = [];
  if (hasHillFilter(query)) {
    const baggedHills = progress.getBaggedHillIds().map(getHill).filter(Boolean);
    const hillIds = new Set(filterHills(query, baggedHills).map((hill) => hill.id));
    predicates.push((ascent) => hillIds.has(ascent.hillId));
  }
  if (
    query.has('new') ||
    (query.has('repeat') && !INTENTS_WITH_EVERY_ASCENT.includes(query.intent))
  ) {
    const firstAscents = new Set(selectFirstAscents(history.ascents));
    const isFirstExpected = query.has('new');
    predicates.push((ascent) => firstAscents.has(ascent) === isFirstExpected);
  }
  return predicates;
}

function filterGroups(dateGroups, isIncluded) {
  return dateGroups
    .filter((group) => group.ascents.some(isIncluded))
    .map((group) => ({ ...group, ascents: group.ascents.filter(isIncluded) }));
}

export function describeUncertain(dateGroups, impreciseReason = 'dated too vaguely to place') {
  const ascentCount = listAscents(dateGroups).length;
  const walkCount = dateGroups.flatMap((group) => group.walks).length;
  const entries =
    ascentCount > 0 ? formatCount(ascentCount, 'ascent') : formatCount(walkCount, 'walk');
  const reason = [
    dateGroups.some(({ date }) => !date) && 'undated',
    dateGroups.some(({ date }) => date) && impreciseReason,
  ]
    .filter(Boolean)
    .join(', or ');
  return dateGroups.length > 0 && `Not counted: ${entries} (${reason}).`;
}

/**
 * The part of the log that the query's period and hill filters describe.
 * @returns {{ dateGroups: object[], uncertainGroups: object[], uncertaintyNote: string|false }} oldest first
 */
export function selectLog(query, sources) {
  const history = getHistory(sources.database);
  const predicates = listAscentPredicates(query, sources, history);
  const locations = history.dateGroups.map((group) => locateGroup(group, query));
  const selectGroups = (location) =>
    predicates.reduce(
      filterGroups,
      history.dateGroups.filter((group, index) => locations[index] === location),
    );
  // An ascent has no distance or time, so it cannot change an answer about those.
  const isAboutFigures =
    query.has('distance', 'ascent', 'duration') && !query.has('hillNoun', 'list', 'hill');
  const uncertainGroups = selectGroups('uncertain').filter(
    (group) => !isAboutFigures || group.walks.length > 0,
  );
  return {
    dateGroups: selectGroups('inside'),
    uncertainGroups,
    uncertaintyNote: describeUncertain(uncertainGroups),
  };
}

/** For answers that need a date at least as precise as `unit`. */
export function describeImprecise(dateGroups, unit) {
  const impreciseGroups = dateGroups.filter(
    ({ date }) => !date || date.length < DATE_LENGTHS[unit],
  );
  return describeUncertain(impreciseGroups, `logged with no ${unit.replace('week', 'day')}`);
}

/** A note if a `selected` ascent's date overlaps another's, as '2021' does '2021-05-09'. */
export function describeUncertainOrder(selected, ascents) {
  const dates = removeDuplicates(ascents.map(({ date }) => date)).filter(Boolean);
  const overlapsAnother = ({ date }) =>
    date &&
    dates.some((other) => other !== date && (other.startsWith(date) || date.startsWith(other)));
  return (
    selected.some(overlapsAnother) &&
    'Some ascents have only a month or a year, so the true order may differ.'
  );
}

export const isLogEmpty = ({ database }) => getHistory(database).dateGroups.length === 0;
export const listAscents = (dateGroups) => dateGroups.flatMap((group) => group.ascents);
export const listAscentHills = (ascents) =>
  removeDuplicates(ascents.map(({ hillId }) => hillId))
    .map(getHill)
    .filter(Boolean);

export const describeWhen = ({ period, season }) =>
  joinWords(season?.label, describePeriod(period));

export const citeWalk = (walk, { progress }) => ({
  type: 'walk',
  id: walk.id,
  label: getWalkTitle(walk, progress.getWalkAscents(walk.id)),
});
