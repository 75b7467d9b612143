import { formatNumber, joinNames } from '../../../common/format/text';
import { applyDefaultLists, formatHillCount, listAreaNotes, selectHills } from './hillFilters';
import { describeWhen, listAscentHills, listAscents, selectLog } from './logSelection';
import { createAnswer } from './replies';
import { formatSentence, MAX_LINE_COUNT } from './wording';

/** "Which Wainwrights have I not been up since 2021?" */
export function answerHillsNotInPeriod(parsedQuery, sources) {
  const query = applyDefaultLists(parsedQuery, sources);
  const { dateGroups, uncertaintyNote } = selectLog(query, sources);
  const climbedHills = new Set(listAscentHills(listAscents(dateGroups)));
  const hills = selectHills(query).filter((hill) => !climbedHills.has(hill));
  const describeGroup = (label, isBagged) => {
    const names = hills
      .filter(({ id }) => sources.progress.isBagged(id) === isBagged)
      .map(({ name }) => name);
    return (
      names.length > 0 &&
      `${label} (${formatNumber(names.length)}): ${joinNames(names, MAX_LINE_COUNT)}.`
    );
  };
  return createAnswer(
    [
      formatSentence(
        `You logged no ascent of ${formatHillCount(query, hills.length)}`,
        describeWhen(query),
      ),
      describeGroup('Climbed at another time, or undated', true),
      describeGroup('Never climbed', false),
    ],
    { notes: [uncertaintyNote, ...listAreaNotes(query, sources.formatters)] },
  );
}
