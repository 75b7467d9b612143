/**
 * @typedef {object} Citation
 * @property {string} type a key of the screen's citation table, such as 'hill' or 'walk'
 * @property {string} id
 * @property {string} label
 */

/**
 * @typedef {object} Reply
 * @property {'answer'|'missing'|'clarify'|'decline'} kind
 * @property {string} text its first line is the answer in short
 * @property {Citation[]} citations
 * @property {string[]} [notes] caveats, shown under the text
 * @property {import('../query/choices').Choice[]} [choices]
 * @property {{ hills?: object[], routes?: object[], date?: string, period?: object, dates?: string[], listId?: string, subset?: object[], listedHills?: object[] }} [focus]
 * what "it" means next. `subset` is what "those" means, where the answer picked only some of its
 * hills. `listedHills` is what "the second one" indexes, and defaults to `subset`
 * @property {import('../periods').Period} [period] where the answer chose one itself
 */

const createReplyBuilder = (kind) => (lines, details) => ({
  kind,
  text: [lines].flat(2).filter(Boolean).join('\n'),
  citations: [],
  ...details,
});

// Each takes a line or arrays of lines, from which it drops the empty ones.
export const createAnswer = createReplyBuilder('answer');
export const createMissing = createReplyBuilder('missing');
export const createClarification = createReplyBuilder('clarify');
export const createDecline = createReplyBuilder('decline');

/** One reply from several. It is an answer if any of them is. */
export function joinReplies(replies) {
  const createReply = replies.some(({ kind }) => kind === 'answer') ? createAnswer : createMissing;
  return createReply(
    replies.map(({ text }) => text),
    {
      citations: replies.flatMap(({ citations }) => citations),
      notes: replies.flatMap(({ notes = [] }) => notes),
    },
  );
}

export const citeRecord = (type, { id, name }) => ({ type, id, label: name });
export const citeHill = (hill) => citeRecord('hill', hill);
export const citeList = (list) => citeRecord('list', list);
export const citeForecast = (hill) => citeRecord('forecast', hill);
export const citeScreen = (type, label) => ({ type, id: '', label });
export const citePlanner = (hill) => ({
  type: 'planner',
  id: hill?.id ?? '',
  label: 'Plan a route',
});

export const ACHIEVEMENTS_CITATION = citeScreen('achievements', 'Achievements');
export const LOGBOOK_CITATION = citeScreen('logbook', 'Your logbook');
export const WHERE_TO_GO_CITATION = citeScreen('whereToGo', 'Where to go');

export const createNoPositionReply = () =>
  createMissing([
    'I don’t have your position.',
    'Allow location for Fellmark and try again in the open, or name a hill or a town.',
  ]);

export const createEmptyLogReply = () =>
  createMissing(
    ['Your log is empty so far.', 'Log a summit or import your old log, then ask again.'],
    {
      citations: [citeScreen('logImport', 'Import a log')],
    },
  );
