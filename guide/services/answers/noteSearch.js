import { formatPartialDate } from '../../../common/format/dates';
import { formatCount, joinDetails, joinNames, normalizeText } from '../../../common/format/text';
import { citeWalk, describeWhen, listAscentHills, selectLog } from './logSelection';
import { createAnswer, createMissing } from './replies';
import { formatLines, formatSentence, MAX_LINE_COUNT } from './wording';

const MAX_HILL_COUNT = 3;

export const listNotes = (group) =>
  [...group.walks, ...group.ascents].map(({ notes }) => notes).filter(Boolean);

function formatEntry(group) {
  const hillNames = listAscentHills(group.ascents).map(({ name }) => name);
  return joinDetails(
    formatPartialDate(group.date),
    joinNames(hillNames, MAX_HILL_COUNT),
    ...listNotes(group).map((note) => `“${note}”`),
  );
}

/** The days whose notes have any of the query's keywords. With no keyword, every day with a note. */
export function answerNoteSearch(query, sources) {
  const { keywords } = query;
  const hasKeyword = (note) =>
    keywords.length === 0 ||
    keywords.some((keyword) => normalizeText(note).includes(keyword.replace(/s$/, '')));
  const days = selectLog(query, sources)
    .dateGroups.filter((group) => listNotes(group).some(hasKeyword))
    .reverse();
  const subject =
    keywords.length > 0 &&
    `that mentions ${keywords.map((keyword) => `“${keyword}”`).join(' or ')}`;
  if (days.length === 0) {
    return createMissing(formatSentence('Your log has no note', subject, describeWhen(query)));
  }
  return createAnswer(
    [
      formatSentence(
        `You have ${formatCount(days.length, 'day')} with a note`,
        subject,
        describeWhen(query),
        ':',
      ),
      ...formatLines(days, formatEntry),
    ],
    {
      citations: days
        .slice(0, MAX_LINE_COUNT)
        .flatMap((group) => group.walks)
        .map((walk) => citeWalk(walk, sources)),
      focus: { date: days.length === 1 ? days[0].date : null },
    },
  );
}
