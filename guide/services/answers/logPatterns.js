import { groupBy } from '../../../common/arrays';
import { formatCount, formatNumber } from '../../../common/format/text';
import { formatDay } from '../../../conditions/services/forecast/weatherFormatters';
import { getFirstDay, truncateDate } from '../../../profile/services/calendar';
import { getTotals } from '../../../profile/services/totals';
import { replaceTerms } from '../query/buildQuery';
import { describeImprecise, describeWhen, isLogEmpty, selectLog } from './logSelection';
import { listAskedMeasures, MEASURES } from './measures';
import { createAnswer, createEmptyLogReply, createMissing, LOGBOOK_CITATION } from './replies';
import { formatSentence } from './wording';

const SEASON_NAMES = ['Winter', 'Spring', 'Summer', 'Autumn'];

const getMonthNumber = (date) => Number(date.slice(5, 7));
const getSeasonIndex = (date) => Math.floor(getMonthNumber(date) / 3) % 4;

/** Each is a term, and the way in which it groups dates of any year. */
const CYCLES = {
  month: {
    name: 'month of the year',
    precision: 'month',
    getKey: getMonthNumber,
    formatName: (date) => formatDay(getFirstDay(date), 'MMMM'),
  },
  quarter: {
    name: 'season',
    precision: 'month',
    getKey: getSeasonIndex,
    formatName: (date) => SEASON_NAMES[getSeasonIndex(date)],
  },
  day: {
    name: 'day of the week',
    precision: 'day',
    getKey: (date) => new Date(date).getUTCDay(),
    formatName: (date) => formatDay(date, 'EEEE'),
  },
};

/** "Which month of the year am I out most?" */
export function answerHabits(query, sources) {
  const { name, precision, getKey, formatName } =
    CYCLES[Object.keys(CYCLES).find((term) => query.has(term))];
  const { dateGroups, uncertaintyNote } = selectLog(query, sources);
  const [measure = MEASURES.days] = listAskedMeasures(query);
  const sign = query.has('least', 'worst') ? -1 : 1;
  const datedGroups = dateGroups.filter(({ date }) => truncateDate(date, precision));
  const rows = [...groupBy(datedGroups, ({ date }) => getKey(date)).values()]
    .map((groups) => ({
      label: formatName(groups[0].date),
      value: getTotals({ dateGroups: groups })[measure.field],
    }))
    .sort((a, b) => sign * (b.value - a.value));
  if (rows.length === 0) {
    return createMissing(formatSentence('Your log has nothing of that kind', describeWhen(query)));
  }
  return createAnswer(
    [
      formatSentence(
        `Your log by ${name}`,
        describeWhen(query),
        sign > 0 ? ', most first:' : ', least first:',
      ),
      ...rows.map(
        ({ label, value }) => `${label}: ${measure.format(value, query, sources.formatters)}`,
      ),
    ],
    {
      citations: [LOGBOOK_CITATION],
      notes: [uncertaintyNote, describeImprecise(dateGroups, precision)],
    },
  );
}

/** "What share of my ascents are in winter?" A season or area is the part, and the rest the whole. */
export function answerLogShare(query, sources) {
  if (isLogEmpty(sources)) {
    return createEmptyLogReply();
  }
  const [measure = MEASURES.hills] = listAskedMeasures(query);
  const wholeQuery = {
    ...query,
    season: null,
    areas: [],
    bounds: {},
    listIds: query.has('season', 'area', 'heightBound') ? query.listIds : [],
  };
  const log = selectLog(query, sources);
  const part = getTotals(log)[measure.field];
  const whole = getTotals(selectLog(wholeQuery, sources))[measure.field];
  return createAnswer(
    formatSentence(
      `${formatNumber((100 * part) / (whole || 1))}%: ${measure.format(part, query, sources.formatters)}`,
      describeWhen(query),
      `, out of ${measure.format(whole, wholeQuery, sources.formatters)}`,
    ),
    { citations: [LOGBOOK_CITATION], notes: [log.uncertaintyNote] },
  );
}

export function answerNewAndRepeated(query, sources) {
  const newQuery = replaceTerms(query, { repeat: false });
  const newLog = selectLog(newQuery, sources);
  const repeatLog = selectLog(replaceTerms(query, { new: false }), sources);
  return createAnswer(
    formatSentence(
      `You logged ${MEASURES.hills.format(getTotals(newLog).hillCount, newQuery)}`,
      `and ${formatCount(getTotals(repeatLog).ascentCount, 'repeat')}`,
      describeWhen(query),
    ),
    { citations: [LOGBOOK_CITATION], notes: [newLog.uncertaintyNote] },
  );
}
