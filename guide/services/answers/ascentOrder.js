import { isFullDate } from '../../../common/format/dates';
import { formatCount, formatNumber, joinNames } from '../../../common/format/text';
import { getHill } from '../../../hills/services/hillTable';
import { countDays, DAYS_PER_UNIT, describeDate, toPeriod } from '../periods';
import { describeAskedFields } from './hillFacts';
import { describeHills, formatHillCount } from './hillFilters';
import { describeLoggedDate } from './hillHistory';
import {
  describeUncertainOrder,
  describeWhen,
  listAscentHills,
  listAscents,
  selectFirstAscents,
  selectLog,
} from './logSelection';
import { getResultCount } from './ranking';
import { citeHill, createAnswer, createMissing } from './replies';
import { formatLines, formatOrdinal, formatSentence, joinWords, MAX_NAME_COUNT } from './wording';

/** As on a list's own screen, undated hills are counted before dated ones. */
function selectOrdinalAscent(ascents, query) {
  const ordered = query.has('last') ? [...ascents].reverse() : selectFirstAscents(ascents);
  return {
    position: joinWords(formatOrdinal(query.ordinal), query.has('last') && 'last'),
    selected: ordered.slice(query.ordinal - 1, query.ordinal),
  };
}

/** An ascent dated only "2026" has no position within 2026, so it is used only if all are so. */
function selectSortableAscents(ascents, { period }) {
  const dated = ascents.filter(({ date }) => date);
  const narrower = period
    ? dated.filter(({ date }) => isFullDate(date) || countDays(toPeriod(date)) < countDays(period))
    : [];
  return narrower.length > 0 ? narrower : dated;
}

function selectEndAscents(ascents, query) {
  const dated = selectSortableAscents(ascents, query);
  const count = query.has('when', 'year', 'month', 'elapsed')
    ? (query.number ?? 1)
    : getResultCount(query);
  const ends = [
    query.has('first') && {
      position: 'first',
      selected: selectFirstAscents(dated).slice(0, count),
    },
    query.has('last', 'elapsed') && {
      position: 'latest',
      selected: selectFirstAscents([...dated].reverse()).slice(0, count),
    },
  ];
  return ends.filter(Boolean);
}

function describeAscents({ position, selected }, query, today) {
  const describeAscent = ({ hillId, date }) =>
    `${getHill(hillId).name}, ${describeLoggedDate(date, query, today)}`;
  const subject = joinWords(
    'Your',
    position,
    selected.length > 1 && selected.length,
    query.has('new') && 'new',
    describeHills(query, selected.length),
    describeWhen(query),
  );
  return selected.length === 1
    ? [`${subject} was ${describeAscent(selected[0])}.`]
    : [`${subject}:`, ...formatLines(selected, describeAscent)];
}

/** "How long did it take to reach my 100th?" counts from the first dated ascent. */
function describeTimeTaken(ascents, { date }) {
  const firstDate = ascents.find((ascent) => ascent.date)?.date;
  if (!date) {
    return null;
  }
  const dayCount = countDays({ from: toPeriod(firstDate).from, to: toPeriod(date).to }) - 1;
  const yearCount = formatNumber(dayCount / DAYS_PER_UNIT.year, 1);
  const span = [firstDate, date].every(isFullDate)
    ? `${formatCount(dayCount, 'day')} (${yearCount} years)`
    : `at most ${yearCount} years`;
  return `That is ${span} after the first, ${describeDate(firstDate)}.`;
}

function describeUndated(ascents, query) {
  const undatedCount = ascents.filter(({ date }) => !date).length;
  return (
    undatedCount > 0 &&
    joinWords(
      `You have ${formatCount(undatedCount, 'undated ascent')}, which could change this.`,
      query.ordinal && 'I counted undated hills first.',
    )
  );
}

export function answerNthAscent(query, sources) {
  const { dateGroups, uncertaintyNote } = selectLog(query, sources);
  const ascents = listAscents(dateGroups).filter(({ hillId }) => getHill(hillId));
  const selections = query.ordinal
    ? query.ordinals.map((ordinal) => selectOrdinalAscent(ascents, { ...query, ordinal }))
    : selectEndAscents(ascents, query);
  const selected = selections.flatMap((selection) => selection.selected);
  const notes = [
    uncertaintyNote,
    describeUndated(ascents, query),
    describeUncertainOrder(selected, ascents),
  ];
  if (selected.length === 0) {
    const logged = query.ordinal
      ? `only ${formatHillCount(query, listAscentHills(ascents).length)}`
      : `no dated ${describeHills(query)}`;
    return createMissing(formatSentence('Your log has', logged, describeWhen(query)), { notes });
  }
  const hills = listAscentHills(selected);
  return createAnswer(
    [
      ...selections.flatMap((selection) => describeAscents(selection, query, sources.today)),
      query.ordinal &&
        query.has('howLong') &&
        describeTimeTaken(selected.length > 1 ? selected : ascents, selected.at(-1)),
      ...describeAskedFields(hills, query, sources),
    ],
    {
      notes,
      citations: hills.map(citeHill),
      focus: {
        hills,
        subset: hills.length > 1 ? hills : null,
        date: selected.length === 1 ? selected[0].date : null,
      },
    },
  );
}

export function answerUndatedAscents(query, sources) {
  const ascents = listAscents(selectLog(query, sources).dateGroups.filter(({ date }) => !date));
  const hills = listAscentHills(ascents);
  return createAnswer(
    [
      `You have ${formatCount(ascents.length, 'undated ascent')} of ${describeHills(query)}.`,
      hills.length > 0 &&
        `${joinNames(
          hills.map((hill) => hill.name),
          MAX_NAME_COUNT,
        )}.`,
    ],
    { citations: hills.map(citeHill) },
  );
}
