import { buildQuery } from './buildQuery';
import { hasToken, omitTokens, selectTokens } from './conditions';
import { hasFollowUpMarker } from './fragments';
import { ORDERS, parseTypes, STATUSES, SUBJECTS } from './tokenGroups';

const SET_FILTERS = parseTypes(
  'list hillNoun plural area excludedList excludedArea heightBound dropBound period season new',
);
const LOCATED_TERMS = ['weather', 'daylight', 'reports'];

/** The token types, other than SET_FILTERS, that define the set which `previous` asked about. */
function listSetTypes(previous) {
  return [
    ...parseTypes('route saved walks days badges undated'),
    // Without its conjunction, a union of lists or areas would become an intersection.
    ...(previous.listIds.length > 1 || previous.areas.length > 1 ? ['and', 'or'] : []),
    ...(previous.has('walks') ? ['walk'] : []),
    ...(previous.has('near', 'distanceBound')
      ? parseTypes('hill near nearest here distanceBound')
      : []),
  ];
}

function listStatuses({ has, intent, tokens }) {
  const looksAhead =
    has('until', 'more', 'toDo') ||
    selectTokens(tokens, ['complete']).some(({ text }) => !text.endsWith('ed'));
  if (has('remaining') || (intent === 'progress' && looksAhead)) {
    return ['remaining'];
  }
  return has('logged') || intent === 'progress' ? ['logged'] : [];
}

/** "Those", and "which was the longest?", mean only what the last answer showed. */
function selectSubsetTokens(tokens, previous, focusTokens) {
  const ranksShownItems =
    hasToken(tokens, ['which']) && hasToken(tokens, ORDERS) && !hasToken(tokens, ['me']);
  return hasToken(tokens, ['them']) || ranksShownItems
    ? selectTokens(focusTokens, previous.has('period') ? ['area'] : ['area', 'season'])
    : [];
}

/** "Name them" and "how many of those are left" keep the last question's set of hills or walks. */
export function inheritSet(tokens, { tokens: previousTokens, focusTokens }, today) {
  const previous = buildQuery(previousTokens, today);
  const isReference = hasToken(tokens, ['them']);
  const overriddenTypes = tokens
    .map(({ type }) => type)
    .filter((type) => !(isReference && type === 'list'));
  const startsNewCount =
    !isReference &&
    !hasFollowUpMarker(tokens) &&
    hasToken(tokens, ['period']) &&
    !previous.has('logged');
  const inherited = selectTokens(previousTokens, [
    ...(startsNewCount ? ['list', 'hillNoun', 'plural'] : SET_FILTERS),
    ...listSetTypes(previous),
  ]);
  // What remains has no date.
  const droppedTypes = [
    ...(hasToken(tokens, ['remaining', 'toDo']) ? ['period', 'season'] : []),
    ...(hasToken(tokens, ORDERS) && previous.has('nearest')
      ? parseTypes('hill near nearest here')
      : []),
  ];
  // "Which was the highest?" has a tense, but no status of its own.
  const status = hasToken(
    hasToken(tokens, ['me']) ? tokens : omitTokens(tokens, ['past']),
    STATUSES,
  )
    ? []
    : listStatuses(previous);
  return [
    ...omitTokens(inherited, [...overriddenTypes, ...droppedTypes]),
    ...selectSubsetTokens(tokens, previous, focusTokens),
    ...status.map((type) => ({ type })),
    ...tokens,
  ];
}

const asksForWholeDay = (tokens) =>
  hasToken(tokens, ['which']) && hasToken(tokens, ['go']) && !hasToken(tokens, ['it', 'together']);

/** "And the wind?" keeps a forecast's day, and "give me the dates" a count's period. */
function keepsPeriod(tokens, previousTokens) {
  const isOutlook = [tokens, previousTokens].every((side) =>
    hasToken(side, ['weather', 'daylight', 'start']),
  );
  const asksForDates = omitTokens(tokens, ['when', 'which', 'and']).length === 0;
  return isOutlook || (asksForDates && hasToken(previousTokens, ['times']));
}

/** After "is there a stove on my list?", "how much does it weigh?" is about the stove. */
function selectFocusSubjects(tokens, focusTokens) {
  const isAboutItem =
    hasToken(tokens, ['weight']) &&
    omitTokens(tokens, parseTypes('weight it how howMuch which and')).length === 0;
  return selectTokens(focusTokens, isAboutItem ? [...SUBJECTS, 'gearItem'] : SUBJECTS);
}

export function inheritFocus(tokens, { tokens: previousTokens, focusTokens }) {
  const subjects = selectFocusSubjects(tokens, focusTokens);
  const keepsArea = hasToken(tokens, ['there']) || hasToken(previousTokens, LOCATED_TERMS);
  const place =
    subjects.length > 0
      ? subjects
      : selectTokens(previousTokens.length > 0 ? previousTokens : focusTokens, ['area']).filter(
          ({ value }) => (value.center ? hasToken(tokens, ['there', ...LOCATED_TERMS]) : keepsArea),
        );
  const keepsDay = keepsPeriod(tokens, previousTokens);
  const inheritPeriod = (source) =>
    hasToken(tokens, ['period']) ? [] : selectTokens(source, ['period']);
  const day = inheritPeriod(focusTokens);
  return [
    day.length > 0 &&
      hasToken(tokens, ['past']) && [
        ...(asksForWholeDay(tokens) ? [] : subjects),
        ...day,
        ...tokens,
      ],
    (place.length > 0 || keepsDay) && [
      ...place,
      ...(keepsDay ? inheritPeriod(previousTokens) : []),
      ...tokens,
    ],
  ].filter(Boolean);
}
