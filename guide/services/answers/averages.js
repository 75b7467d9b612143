import { formatCount, formatNumber } from '../../../common/format/text';
import { getFirstDay } from '../../../profile/services/calendar';
import { getTotals } from '../../../profile/services/totals';
import { countDays, DAYS_PER_UNIT } from '../periods';
import { describeImprecise, describeWhen, selectLog } from './logSelection';
import {
  describeDayFilter,
  describeSpeed,
  listAskedMeasures,
  MEASURES,
  selectTimedWalks,
} from './measures';
import { createAnswer, createMissing, LOGBOOK_CITATION } from './replies';
import { createNoFigureReply } from './totals';
import { formatSentence } from './wording';

function answerAverageSpeed(dateGroups, query, formatters) {
  const timedWalks = selectTimedWalks(dateGroups);
  if (timedWalks.length === 0) {
    return createNoFigureReply(MEASURES.duration, query);
  }
  const headline = formatSentence(
    `You average ${describeSpeed(timedWalks, formatters)} over ${formatCount(timedWalks.length, 'walk')}`,
    describeDayFilter(query, []),
    describeWhen(query),
  );
  return createAnswer(headline, { citations: [LOGBOOK_CITATION] });
}

/** Calendar units run from the period's start, or the first entry, to its end or today. */
function countUnits(dateGroups, measure, query, today) {
  const unit = Object.keys(DAYS_PER_UNIT).find((name) => query.has(name));
  if (unit) {
    const { from = getFirstDay(dateGroups[0].date), to = today } = query.period ?? {};
    return {
      unit,
      count: Math.max(
        1,
        Math.round((10 * countDays({ from, to: to < today ? to : today })) / DAYS_PER_UNIT[unit]) /
          10,
      ),
    };
  }
  return measure.figureName
    ? {
        unit: 'walk',
        count: dateGroups
          .flatMap((group) => group.walks)
          .filter((walk) => walk[measure.field] !== null).length,
      }
    : { unit: 'hill day', count: dateGroups.length };
}

export function answerAverage(query, sources) {
  const log = selectLog(query, sources);
  const dateGroups = log.dateGroups.filter(({ date }) => date);
  if (query.has('speed')) {
    return answerAverageSpeed(dateGroups, query, sources.formatters);
  }
  const [asked = MEASURES.distance] = query.has('howLong', 'duration')
    ? [MEASURES.duration]
    : listAskedMeasures(query);
  const measure = asked === MEASURES.hills ? MEASURES.ascents : asked;
  const total = getTotals({ dateGroups })[measure.field];
  if (total === 0) {
    return createMissing(
      formatSentence('Your log has nothing of that kind to average', describeWhen(query)),
    );
  }
  const { unit, count } = countUnits(dateGroups, measure, query, sources.today);
  const amount = measure.format(total / count, query, sources.formatters);
  return createAnswer(
    formatSentence(
      `You average ${amount} a ${unit}`,
      describeDayFilter(query, [measure]),
      describeWhen(query),
    ),
    {
      citations: [LOGBOOK_CITATION],
      notes: [
        `From ${measure.format(total, query, sources.formatters)}, divided by ${formatNumber(count, Number.isInteger(count) ? 0 : 1)}.`,
        log.uncertaintyNote,
        describeImprecise(log.dateGroups, 'year'),
      ],
    },
  );
}
