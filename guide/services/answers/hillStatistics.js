import { sumBy } from '../../../common/arrays';
import { describeHills, formatHillCount, listAreaNotes } from './hillFilters';
import { describeStatus, selectByStatus } from './hillSearch';
import { createAnswer, createMissing } from './replies';
import { formatSentence } from './wording';

/** The mean or the sum of the heights of a set of hills. */
export function answerHillStatistics(query, sources) {
  const { hills, uncertaintyNote } = selectByStatus(query, sources);
  if (hills.length === 0) {
    return createMissing(
      formatSentence('There are no', describeHills(query), describeStatus(query)),
    );
  }
  const totalM = sumBy(hills, (hill) => hill.heightM);
  const [statistic, heightM] = query.has('average')
    ? ['average', totalM / hills.length]
    : ['combined', totalM];
  return createAnswer(
    formatSentence(
      `The ${statistic} height of the ${formatHillCount(query, hills.length)}`,
      describeStatus(query),
      `is ${sources.formatters.formatHeight(heightM)}`,
    ),
    { notes: [uncertaintyNote, ...listAreaNotes(query, sources.formatters)] },
  );
}
