import { splitOnSpaces } from '../vocabulary/phrases';
import { WEAK_TERMS } from '../vocabulary/weakTerms';
import { meetsCondition, parseCondition } from './conditions';

const OPTIONAL_TERMS = new Set([
  ...Object.keys(WEAK_TERMS).flatMap(splitOnSpaces),
  ...splitOnSpaces(`plural top define logged pastPeriod futurePeriod impliedBound heightHint heightUnit
    distanceUnit otherUnit walks terse regions listIntersection remainingInPeriod mountainStatus
    sorted weekly listPair areaPair seasonPair notInPeriod
    onlyPast dayPartPair myLog partitiveNumber`),
]);

/** An optional term may go unused. Any other must be accepted by the intent. */
export const isOptionalTerm = (term) => OPTIONAL_TERMS.has(term);

function parseRule(text) {
  const [condition, changes] = text.split(' => ');
  const listTerms = (sign) =>
    splitOnSpaces(changes)
      .filter((change) => change.startsWith(sign))
      .map((change) => change.slice(1));
  return { condition: parseCondition(condition), added: listTerms('+'), removed: listTerms('-') };
}

// Each rule is a condition, and the terms that it adds (+) or removes (-). Order matters.
// `logged` means that the question is about the walker's own log, and `terse` that it asks for no names.
const RULES = [
  '!which !any => +terse',
  'shortfall !hill !it => +progress +remaining -shortfall',
  'highest|biggest|most|top|ordered drop !lowest => +mostProminent -highest -biggest -most',
  'lowest|least drop => +leastProminent -lowest -least',
  'top !lowest !longest !shortest !most !nearest !biggest !mostProminent !heaviest !best => +highest',
  'biggest|highest walk|day|days|route|month|week|year|ascent|distance|streak|weather !hillNoun !list => +most -biggest -highest',
  'biggest day|days|month|week|year => +most -biggest',
  'lowest ascent|distance|weather => +least -lowest',
  'biggest => +highest -biggest',
  'shortest hillNoun|list !walk !route !duration !day => +lowest -shortest',
  'hill longer !route !duration !walk => +higher -longer',
  'done and toDo|remaining !hill !namedRoute => +progress +count -toDo -remaining',
  'stillNeeded me !hill !gear !daylight !mapSheet !weather !start !privacy => +remaining',
  'toDo count|me|list|hillNoun|howMuch|which !hill !namedRoute !suggest !howLong !duration !mapSheet !gear !start !together => +remaining',
  'hill from plural list|hillNoun !hillPair !distance !distanceBound => +near',
  'ordered hillPair => +compare -ordered',
  'rank hillPair !list => +compare -rank',
  'hill|area path|ground now|period !past => +conditions',
  'hill bog it !route !walk !past !howMuch !how => +conditions',
  'hill list progress remaining !me !plural => +height',
  'ordered hill => +rank -ordered',
  'ordered !lowest !mostProminent !leastProminent => +highest',
  'height rank plural !hill !lowest => +highest +sorted',
  'ordered => +sorted -ordered',
  'hill periodPair futurePeriod or|more|best !past !haveI => +weather +best -more',
  'ascent first|last|ordinal !hill !walk !day !out !howMuch !count !heightUnit !total => +hillNoun +logged -ascent',
  'route|walk|listNoun best|good|suggest howMuch list|hillNoun => +multiSummit +walk -howMuch -listNoun',
  'good first|location list|hillNoun !past !weather => +suggest',
  'toDo me list|hillNoun terse !plural !count !hill !haveI !go !near !my !highest !lowest !northmost !southmost !eastmost !westmost !mostProminent !furthest => +suggest',
  'next hill from|near !suggest !me => +near +nearest -next',
  'hillPair futurePeriod more|fewer|best|worst !past => +weather',
  'area from list|hillNoun go|suggest|me !past !haveI !near !distanceBound !furthest !hill => +near',
  'after hill suggest|next !past => +near -after',
  'beforeDark when hill !back !start !complete !route !namedRoute !clock => -beforeDark',
  'together number|countBound list|hillNoun !hill !past !done !haveI !near => +walk',
  'hill together with done which !past !day !hillPair => +near -together',
  'together near !walk !route !past => +other -together',
  'toDo hill near|distanceBound => +remaining',
  'count more list|hillNoun !period !hill !compare !listPair => +remaining -more',
  'ordinal list count|progress me|until|remaining !past !highest !lowest => +number -ordinal',
  'complete count|which|hill|period|first|last|ordinal|highest|namedRoute haveI|past !lists !listNoun !region !remaining !when !year => +done -complete',
  'complete pastPeriod list|hillNoun !future !rate => +done -complete',
  'start past when|year|elapsed list|hillNoun|go !hill !namedRoute !clockTime => +first -start',
  'complete which my list plural !future !when !percent !rate !count !near => +done -complete',
  'hill rank list past !height !highest !lowest => +done',
  'listNoun suggest hill|area|near !past !lists => +walk -listNoun',
  'listNoun countBound|number with list|hillNoun !hill !past => +walk -listNoun',
  'hillPair times more|most|fewer|compare|or => +logged',
  'weather stored|saved plural|which !hill !namedRoute !wind !rain !temperature !cloud !freezingLevel !snow !thunder !best !worst !least !most !good !period !age => +savedForecasts',
  'weather hillNoun plural which !hill !area !list !wind !rain !temperature !cloud !freezingLevel !snow !thunder !best !worst !least !most !good !period !suggest => +savedForecasts',
  'hill count terse !list !hillNoun !heightUnit !distanceUnit !lists !me !namesakes !duration !reports !plural !hillPair !weather !daylight => +times',
  'most day|month me go !past !haveI !my !weather !suggest !remaining => +habit',
  'weather when stored => +age',
  'weather when age => -when',
  'habit hill|first|last|ordinal past => +when -habit -day',
  'together remaining plural !hill !past !done => +walk',
  'multiSummit list|hillNoun !walk !route !day !days !past !haveI => +suggest',
  'durationBound go|suggest !past !haveI !hill !namedRoute => +walk',
  'percent it !hill !namedRoute !list !weather => +progress',
  'namedRoute distance from me|here|area !my !hill => +near',
  'toDo me namedRoute list|hillNoun !howLong !duration !start => +remaining',
  'each week total => +weekly',
  'weather plural age !hill !namedRoute !area => +savedForecasts',
  'hillPair distinct !list => +compare -distinct',
  'namedRoute sorted => +hillNoun -highest',
  'ascentBound impliedBound period past !walk !day !days => +ascent',
  'pastPeriod !futurePeriod !futureOnly => +onlyPast',
  'hill dropBound => +drop',
  'new toDo|any futurePeriod !past !haveI !done !reports !weather => +suggest',
  'durationBound|distanceBound|ascentBound duration|distance walks logged|my|past => -duration -distance',
  'nearer complete list me => +more -nearer',
  'my|haveI !remaining => +myLog',
  'count more until complete => -more',
  'reports hazards => +flooding +bridgeOut -hazards',
  'namedRoute conditions ground !now !period => -conditions',
  'toDo list futurePeriod !me !plural !count => +suggest -remaining',
  'done|haveI|repeat|undated|times => +logged',
  'me past => +logged',
  'walks|days count|out walk|out terse !suggest !toDo !near !remaining !saved !existential !area !hill !list !hillNoun !durationBound => +logged',
  'my !near !next !suggest => +logged',
  'near|distanceBound futurePeriod list|hillNoun !past !haveI !weather !reports => +future',
  'pastPeriod|season !future !suggest => +logged',
  'walks distanceBound|ascentBound terse !suggest !near !remaining !list !hillNoun !area !hill => +logged',
  'distanceBound impliedBound logged !walk !day !days !near !list !hillNoun !route => +distance -distanceBound',
  'new best|average|each year|month => +logged',
  'new total|distinct count => +logged',
  'new !logged !last !first !most => +remaining -new',
  'together most|longest|biggest|furthest|records !hill !suggest !remaining => +walk -together',
  'most walk done !hillNoun !list !distance !distanceUnit !duration !walks !times => +ascent',
  'most|least|longest|shortest past => +logged',
  'next|nearest badges => +milestone',
  'start list haveI => +progress -start',
  'remaining => -done -logged -new',
  'remaining period|season !notInPeriod => +remainingInPeriod',
  'distanceUnit count|howMuch|logged|total|most|average|hillPair => +distance',
  'heightUnit|height logged|total|most count|howMuch|total|done|period|most|average|walk !hill !hillNoun !list !highest !lowest !weather => +ascent -height',
  'height namedRoute go => +highest -height',
  'heightUnit|height namedRoute|route !highest => +ascent -height',
  'heightUnit hill !ascent !drop !weather !distance !near !logged => +height',
  'height ascent|freezingLevel => -height',
  'snow weather => +snowfall -snow',
].map(parseRule);

/** The terms of a question, with those that they imply together. */
export function deriveTerms(types) {
  const terms = new Set(types);
  for (const { condition, added, removed } of RULES) {
    if (meetsCondition(terms, condition)) {
      removed.forEach((term) => terms.delete(term));
      added.forEach((term) => terms.add(term));
    }
  }
  return terms;
}
