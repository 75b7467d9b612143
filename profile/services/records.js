import { groupBy } from '../../common/arrays';
import { getHill } from '../../hills/services/hillTable';
import { listTotalsBy } from './totals';

const countHills = (day) => new Set(day.ascents.map((ascent) => ascent.hillId)).size;

// `source` names the candidates that `getValue` compares.
const RECORD_RULES = [
  {
    id: 'longestWalk',
    title: 'Longest walk',
    unit: 'distance',
    source: 'walks',
    getValue: ({ walk }) => walk.distanceM,
  },
  {
    id: 'biggestClimb',
    title: 'Most ascent in a walk',
    unit: 'height',
    source: 'walks',
    getValue: ({ walk }) => walk.ascentM,
  },
  {
    id: 'longestTime',
    title: 'Longest time out',
    unit: 'duration',
    source: 'walks',
    getValue: ({ walk }) => walk.durationS,
  },
  {
    id: 'mostHillsInDay',
    title: 'Most hills in a day',
    unit: 'hills',
    source: 'days',
    getValue: countHills,
  },
  {
    id: 'highestHill',
    title: 'Highest summit',
    unit: 'height',
    source: 'hills',
    getValue: ({ hillId }) => getHill(hillId)?.heightM,
  },
  {
    id: 'mostClimbedHill',
    title: 'Most climbed hill',
    unit: 'ascents',
    source: 'hills',
    getValue: ({ ascentCount }) => (ascentCount > 1 ? ascentCount : 0),
  },
  {
    id: 'bestMonth',
    title: 'Best month',
    unit: 'hills',
    source: 'months',
    getValue: (month) => month.hillCount,
  },
  {
    id: 'bestYear',
    title: 'Best year',
    unit: 'hills',
    source: 'years',
    getValue: (year) => year.hillCount,
  },
];

function listCandidates(history) {
  const ascentGroups = [...groupBy(history.ascents, (ascent) => ascent.hillId).values()];
  return {
    walks: history.walks.map((walk) => ({ date: walk.date, walkId: walk.id, walk })),
    days: history.days,
    hills: ascentGroups.map((group) => ({
      date: group[0].date,
      hillId: group[0].hillId,
      ascentCount: group.length,
    })),
    months: listTotalsBy(history, 'month'),
    years: listTotalsBy(history, 'year'),
  };
}

/** A tie goes to the earlier candidate. A record with no value above 0 is left out. */
export function getPersonalRecords(history) {
  const candidates = listCandidates(history);
  return RECORD_RULES.flatMap(({ id, title, unit, source, getValue }) => {
    let best = { value: 0 };
    for (const candidate of candidates[source]) {
      const value = getValue(candidate);
      if (value > best.value) {
        best = { value, date: candidate.date, walkId: candidate.walkId, hillId: candidate.hillId };
      }
    }
    return best.value > 0 ? [{ id, title, unit, ...best }] : [];
  });
}
