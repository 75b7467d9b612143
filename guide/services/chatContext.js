import { createFixedReading } from './language/calendarRules';
import { toPeriod } from './periods';
import { createHillToken, selectTokens } from './query/conditions';
import { EMPTY_CONTEXT, removeLinks } from './query/followUps';

/** A stated position lasts while the questions are on what lies around it. */
const STANDPOINT_INTENTS = ['hillDistance', 'hillsNear', 'nextHill', 'hillPartners'];

/** The context of a chat that opens on a hill, so that "it" is that hill. */
export const createHillContext = (hill) => ({
  ...EMPTY_CONTEXT,
  focusTokens: [createHillToken([hill])],
});

const createDatesToken = (dates) => ({
  type: 'season',
  value: { label: 'among those days', precision: 'day', contains: (date) => dates.includes(date) },
});

function listFocusTokens(query, focus = {}) {
  const { hills = query.hills, routes = query.routes, date, subset } = focus;
  const { period = date && toPeriod(date) } = focus;
  return [
    ...(routes.length > 0
      ? routes.map((route) => ({ type: 'namedRoute', value: [route] }))
      : hills.map((hill) => createHillToken([hill]))),
    ...(period ? [{ type: 'period', value: createFixedReading(period) }] : []),
    ...(subset
      ? [
          {
            type: 'area',
            value: { label: 'just named', contains: (hill) => subset.includes(hill) },
          },
        ]
      : []),
    ...(focus.dates ? [createDatesToken(focus.dates)] : []),
    ...selectTokens(query.tokens, ['gearList']),
  ];
}

/** After "is Tryfan safe?", "it" is still Tryfan. */
function createDeclinedContext({ tokens }) {
  const subjects = selectTokens(tokens, ['hill', 'namedRoute']);
  const isOnlySubject = subjects.length === 1 && !tokens.some(({ value }) => value === 'abroad');
  return { ...EMPTY_CONTEXT, declinedTokens: tokens, focusTokens: isOnlySubject ? subjects : [] };
}

export function getNextContext(query, reply, context) {
  if (query.intent === 'pleasantry') {
    return context;
  }
  return reply.kind === 'decline'
    ? createDeclinedContext(query)
    : {
        intent: query.intent,
        standpoint: STANDPOINT_INTENTS.includes(query.intent) ? query.standpoint : null,
        tokens: removeLinks(query.tokens),
        focusTokens: listFocusTokens(query, reply.focus),
        earlierFocusTokens: context.focusTokens,
        listedHills: reply.focus?.listedHills ?? reply.focus?.subset ?? [],
        choices: reply.choices ?? [],
      };
}
