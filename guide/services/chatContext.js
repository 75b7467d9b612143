import { createFixedReading } from './language/calendarRules';
import { toPeriod } from './periods';
import { createHillToken, hasToken, selectTokens } from './query/conditions';
import { EMPTY_CONTEXT, removeLinks } from './query/followUps';
import { createHillSet } from './vocabulary/areas';

/** A stated position lasts while the questions are on what lies around it. */
const STATED_POSITION_INTENTS = ['hillDistance', 'hillsNear', 'nextHill', 'hillPartners'];

const LOG_PERIOD_INTENTS = ['totals', 'hillSearch', 'walkList'];

/** The context of a chat that opens on a hill, so that "it" is that hill. */
export const createHillContext = (hill) => ({
  ...EMPTY_CONTEXT,
  focusTokens: [createHillToken([hill])],
});

const createDatesToken = (dates) => ({
  type: 'season',
  value: { label: 'among those days', precision: 'day', contains: (date) => dates.includes(date) },
});

const getAskedDay = ({ period, intent }) =>
  LOG_PERIOD_INTENTS.includes(intent) && period?.from === period?.to ? period : null;

function listSubjectTokens(query, { hills = query.hills, routes = query.routes }) {
  return routes.length > 0
    ? routes.map((route) => ({ type: 'namedRoute', value: [route] }))
    : hills.map((hill) => createHillToken([hill]));
}

function listFocusTokens(query, focus = {}) {
  const {
    date,
    dates,
    subset,
    listId,
    period = date ? toPeriod(date) : getAskedDay(query),
  } = focus;
  return [
    ...listSubjectTokens(query, focus),
    period && { type: 'period', value: createFixedReading(period) },
    subset && { type: 'area', value: createHillSet(subset) },
    dates && createDatesToken(dates),
    listId && { type: 'list', value: listId },
    ...selectTokens(query.tokens, ['gearList', 'gearItem']),
  ].filter(Boolean);
}

/** After "is Tryfan safe?", "it" is still Tryfan. */
function createDeclinedContext({ tokens }) {
  const subjects = selectTokens(
    tokens,
    hasToken(tokens, ['hill', 'namedRoute']) ? ['hill', 'namedRoute'] : ['area'],
  );
  const isOnlySubject = subjects.length === 1 && !tokens.some(({ value }) => value === 'abroad');
  return { ...EMPTY_CONTEXT, declinedTokens: tokens, focusTokens: isOnlySubject ? subjects : [] };
}

/** The context of the search that gave the hill or day which `query` is about, if there was one. */
function findSetContext({ tokens }, context) {
  const usesFocus = selectTokens(context.focusTokens, ['hill', 'period']).some((token) =>
    tokens.includes(token),
  );
  if (!usesFocus) {
    return null;
  }
  return (
    context.setContext ??
    (hasToken(context.tokens, ['hill']) ? null : { ...context, focusTokens: [] })
  );
}

export function getNextContext(query, reply, context) {
  if (query.intent === 'pleasantry') {
    return context;
  }
  return reply.kind === 'decline'
    ? createDeclinedContext(query)
    : {
        intent: query.intent,
        statedPosition: STATED_POSITION_INTENTS.includes(query.intent)
          ? query.statedPosition
          : null,
        setContext: findSetContext(query, context),
        tokens: removeLinks(query.tokens),
        focusTokens: listFocusTokens(query, reply.focus),
        earlierFocusTokens: context.focusTokens,
        earlierTokens: context.tokens,
        listedHills: reply.focus?.listedHills ?? reply.focus?.subset ?? [],
        choices: reply.choices ?? [],
      };
}
