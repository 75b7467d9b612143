import { splitOnSpaces } from '../vocabulary/phrases';
import { toStandardWord } from '../vocabulary/standardWords';
import { meetsCondition, parseCondition } from './conditions';

/**
 * Words whose sense depends on their neighbours. Each row has the token's type, a pattern for its
 * clause with the token in brackets, the types that it takes (null drops it), and any condition on
 * the clause's other terms.
 */
const WORD_SENSES = [
  ['listNoun', /^\[list\]/, 'which'],
  ['listNoun', /\[round\] /, null, 'namedRoute'],
  ['ascent', /\b(i|we|been|go|went|be|im) \[climbing\]/, 'go'],
  ['number', /\bbetween (any )?\[2\]/, null],
  ['number', /\bthe \[7\]/, null, 'region list'],
  ['compare', /\bthe \[same\]$/, 'followUp'],
  ['exclude', /\[\w+ ?\w*\]/, 'with', 'hill lists list'],
  ['list', /\b(apart from|besides|other than|as well as) (the |being a )?\[/, null, 'hill lists'],
  ['contentWord', /\[(called|named)\]/, 'namesakes', 'hill plural list !me'],
  ['last', /\[latest\]/, 'beforeDark', 'start !past'],
  ['walk', /\b(i|we|to) \[(run|walk|hike)\] (it|the|that)\b/, 'go'],
  ['good', /^\[\w+\]$/, null],
  ['multiSummit', /\[(take|takes|taking) in\]/, 'go', 'namedRoute|past'],
  ['walk', /\b(could|can|to) \[(run|walk|hike)\]$/, 'go', 'hillNoun|list'],
  ['longer', /\[(quicker|faster)\]/, 'times', 'namedRoute me !routePair'],
  ['longer', /\ba \[longer\] (day|walk)/, null, 'together'],
  ['count', /\w \[count\]$/, 'progress', 'list !existential !period !area !me !each'],
  ['average', /\[(usually|normally|typically)\]/, 'habit', 'most|which month|day !count'],
  ['topic', /\bdid (i|we) (last |first )?\[log\]/, 'go'],
  ['topic', /\bdid (i|we) (last |first )?\[add\]/, 'new'],
  ['times', /\bfor (hill )?\[reps\]/, null],
  ['done', /\bto \[run up\]/, 'go'],
  ['go', /^\[go\]$/, null],
  ['conditions', /^\[state\] (my|the)\b/, 'which'],
  ['progress', /\bit \[get on\]/, null],
  ['higher', /\[(bigger|larger)\] (year|month|week)/, 'more'],
  [
    'hillNoun',
    /\[(top|summit|roof)\] of /,
    'highest',
    'area !list !plural !highest !weather !feature',
  ],
  ['next', /\bmy \[next\] (trip|walk|outing)/, null, 'suggest'],
  ['walk', /\bmy next \[\w+\]/, null, 'suggest list'],
  ['walkStart', /\[earliest start\]/, 'start', 'hill|namedRoute !me'],
  ['day', /\b(short|half) \[day\]/, null, 'hillNoun heightBound'],
  ['durationBound', /\[short\] day/, null, 'hillNoun heightBound'],
  ['year', /\bthat \[year\]/, 'then'],
  ['month', /\bthat \[month\]/, 'then'],
  ['it', /that\] (year|month)\b/, null],
  ['progress', /\[get on\] \d/, null],
  ['summary', /\[how busy\]/, 'unknown', 'hill|area !me'],
  ['multiSummit', /\bit \[(take|takes) in\]/, 'go'],
  ['listNoun', /\[round\] (it|that)$/, null],
  ['nearer', /\[(further|farther)\] (along|on|through)/, 'more', 'list me'],
  ['number', /\ball \[\d\] of\b/, null, 'hill'],
  ['list', /\[bridges\]/, 'bridgeOut', 'reports'],
  ['together', /\btake \[together\]/, null, 'hill'],
  ['number', /\ball \[\d\]$/, 'them'],
  ['not', /that \[isnt\]/, 'exclude', 'hill'],
  ['remaining', /\bif (i|we) \[left\]/, 'start'],
  ['route', /\bfor (my|the|a) \[route card\]$/, null, 'hill'],
  ['back', /\[down\] in /, null, 'area'],
  [
    'haveI',
    /^\[have (i|we)\] \w+ (all )?the /,
    'haveI progress',
    'list plural area !period !highest !lowest !near !number',
  ],
  ['topic', /\bto \[log\]$/, 'done', 'haveI'],
  ['go', /^\[(tick|tick off|bag|cross off)\]/, 'unknown', 'hill !me'],
  ['back', /\[down\] there/, null],
  ['listNoun', /\[round\] there/, 'near'],
  ['near', /\[next door\]$/, null, 'hill !which !any !list !hillNoun'],
  ['ascent', /\[ascent\] count/, 'times'],
  ['saved', /\bi \[save\] for/, 'next'],
  ['last', /\b(my|good) \[(final|last)\] /, null, 'suggest list !past'],
  ['topic', /\b(could|can|should) i \[add\]/, 'together'],
  ['topic', /\bdo i \[log\] (the )?most/, 'go'],
  ['notes', /\b(i|ever) \[wrote\]/, 'done', 'first hillNoun'],
  ['not', /\[no\] repeats/, 'exclude'],
  ['multiSummit', /\d \[bags\]/, 'hillNoun plural'],
  ['number', /\bof (the|those|these) \[[3-5]\]/, 'partitiveNumber them', '!list !hillNoun'],
  ['higher', /\ba \[bigger\] day/, null, 'together'],
  ['period', /\bfor (a |the )?\[/, null, 'highest|lowest|top !me !past !done !weather !daylight'],
  ['each', /\bfor \[a (week|month)\]/, 'unknown', '!me'],
  ['period', /days \[(until|till) /, 'unknown', '!me'],
  ['distance', /\[how far\] back/, 'unknown'],
  ['shortest', /\bthe \[shortest\] day/, 'unknown', 'when !me'],
  ['done', /^is .+ \[covered\]$/, 'mapSheet stored'],
].map(([type, pattern, sense, condition = '']) => ({
  type,
  pattern,
  sense,
  condition: parseCondition(condition),
}));

function markInClause({ clause, start, end }) {
  const words = clause.typedWords.map(toStandardWord);
  const [from, to] = [start - clause.start, end - clause.start];
  return [...words.slice(0, from), `[${words.slice(from, to).join(' ')}]`, ...words.slice(to)].join(
    ' ',
  );
}

function applyWordSense(token, tokens) {
  const listClauseTerms = () =>
    new Set(tokens.filter(({ clause }) => clause === token.clause).map(({ type }) => type));
  const row = WORD_SENSES.find(
    ({ type, pattern, condition }) =>
      type === token.type &&
      pattern.test(markInClause(token)) &&
      meetsCondition(listClauseTerms(), condition),
  );
  return row ? splitOnSpaces(row.sense ?? '').map((type) => ({ ...token, type })) : [token];
}

export const applyWordSenses = (tokens) => tokens.flatMap((token) => applyWordSense(token, tokens));
