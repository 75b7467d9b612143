import { groupBy } from '../../../common/arrays';
import { formatCount, formatNumber } from '../../../common/format/text';
import { truncateDate } from '../../../profile/services/calendar';
import { getTotals } from '../../../profile/services/totals';
import { replaceTerms } from '../query/buildQuery';
import { splitOnSpaces } from '../vocabulary/phrases';
import { describeImprecise, describeWhen, isLogEmpty, selectLog } from './logSelection';
import { listAskedMeasures, MEASURES } from './measures';
import { createAnswer, createEmptyLogReply, createMissing, LOGBOOK_CITATION } from './replies';
import { formatSentence } from './wording';

const getMonthIndex = (date) => Number(date.slice(5, 7)) - 1;

/** Each is a term, and the way in which it groups dates of any year. */
const CYCLES = {
  month: {
    name: 'month of the year',
    precision: 'month',
    labels: splitOnSpaces(
      'January February March April May June July August September October November December',
    ),
    getIndex: getMonthIndex,
  },
  quarter: {
    name: 'season',
    precision: 'month',
    labels: splitOnSpaces('Winter Spring Summer Autumn'),
    getIndex: (date) => Math.floor((getMonthIndex(date) + 1) / 3) % 4,
  },
  day: {
    name: 'day of the week',
    precision: 'day',
    labels: splitOnSpaces('Sunday Monday Tuesday Wednesday Thursday Friday Saturday'),
    getIndex: (date) => new Date(date).getUTCDay(),
  },
};

/** "Which month of the year am I out most?" */
export function answerCyclicTotals(query, sources) {
  const { name, precision, labels, getIndex } =
    CYCLES[Object.keys(CYCLES).find((term) => query.has(term))];
  const { dateGroups, uncertaintyNote } = selectLog(query, sources);
  const [measure = MEASURES.days] = listAskedMeasures(query);
  const sign = query.has('least', 'worst') ? -1 : 1;
  const datedGroups = dateGroups.filter(({ date }) => truncateDate(date, precision));
  if (datedGroups.length === 0) {
    return createMissing(formatSentence('Your log has nothing of that kind', describeWhen(query)));
  }
  const groupsByIndex = groupBy(datedGroups, ({ date }) => getIndex(date));
  const rows = labels
    .map((label, index) => ({
      label,
      value: getTotals({ dateGroups: groupsByIndex.get(index) ?? [] })[measure.field],
    }))
    .sort((a, b) => sign * (b.value - a.value));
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
