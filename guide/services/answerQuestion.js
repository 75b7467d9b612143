import { removeDuplicates } from '../../common/arrays';
import { toDeviceDay } from '../../common/format/dates';
import { joinNames } from '../../common/format/text';
import { createUnitFormatters } from '../../common/format/units';
import { getPreference, unitsPreference } from '../../common/storage/preferences';
import { HANDLERS_BY_INTENT } from './answers';
import { askWhichHill } from './answers/conversation';
import { prependEmergency } from './answers/emergency';
import { joinReplies } from './answers/replies';
import { getNextContext } from './chatContext';
import { WELL_KNOWN_RANK } from './language/hillMatcher';
import { EMPTY_CONTEXT } from './query/followUps';
import { interpretQuestion } from './query/interpret';
import { resolveHills } from './query/resolveHills';

/**
 * Everything that the guide may read. None of it uses the network.
 * @typedef {object} GuideSources
 * @property {object} database
 * @property {object} progress
 * @property {object} regions the installed map packs
 * @property {number} now
 * @property {(options?: { isUrgent: boolean }) => Promise<?object>} getPosition
 * @property {() => Promise<Map<string, object>>} loadForecasts saved forecasts by hill id
 * @property {(query: object) => Promise<{ walks: object[], isCovered: boolean }>} findWalks
 */

const MAX_CITATION_COUNT = 40;
const MAX_CHOICE_COUNT = 8;
const INTENTS_WITHOUT_HILLS = [
  'help',
  'notUnderstood',
  'lostReference',
  'missingHill',
  'unsupportedTopic',
  'possibleEmergency',
  'tooLong',
];
const MAX_PART_COUNT = 3;
const QUESTION_BREAK_PATTERN = /\?|(?= and (?:how|what|when|where|which|is|are|have|did|will))/i;

/** Says which hill was meant. An obscure one may share its name with a mountain abroad. */
function describeAssumption({ token, hills, hasNamesakes, isAmbiguous }) {
  const [hill, secondHill] = hills;
  if (isAmbiguous) {
    return null;
  }
  if (token.value.isResolved) {
    return (
      hill.name === secondHill?.name && `In order: ${hills.map(({ area }) => area).join('; ')}.`
    );
  }
  if (token.value.isApproximate) {
    return `I took “${token.text}” to be ${hill.name}, ${hill.area}.`;
  }
  return (hasNamesakes || hill.rank >= WELL_KNOWN_RANK) && `That is ${hill.name}, ${hill.area}.`;
}

const describeSkipped = ({ skippedTexts = [] }) =>
  skippedTexts.length > 0 &&
  `I took no account of ${joinNames(skippedTexts.map((text) => `“${text}”`))}.`;

function createMessage({ kind, text, notes = [], citations, choices = [], isEmergency = false }) {
  const citationsByKey = new Map(
    citations.map((citation) => [citation.type + citation.id, citation]),
  );
  return {
    kind,
    isEmergency,
    answer: text,
    notes: removeDuplicates(notes).filter(Boolean),
    citations: [...citationsByKey.values()].slice(0, MAX_CITATION_COUNT),
    choices: choices.slice(0, MAX_CHOICE_COUNT).map(({ label }) => label),
  };
}

async function answerOneQuestion(question, sources, context) {
  const { database, now } = sources;
  const today = toDeviceDay(now);
  const parsed = interpretQuestion(question, context, { database, today });
  const names = resolveHills(parsed);
  const statedPosition = parsed.statedPosition ?? context.statedPosition;
  const query = {
    ...parsed,
    statedPosition,
    hills: removeDuplicates(names.flatMap(({ hills }) => hills)),
  };
  const formatters = createUnitFormatters({
    ...getPreference(database, unitsPreference),
    ...query.units,
  });
  const answerSources = { ...sources, today, formatters, statedPosition };
  const usedNames = INTENTS_WITHOUT_HILLS.includes(query.intent) ? [] : names;
  const ambiguousName = usedNames.find(({ isAmbiguous }) => isAmbiguous);
  const ownReply = ambiguousName
    ? askWhichHill(ambiguousName, query, answerSources)
    : await HANDLERS_BY_INTENT[query.intent](query, answerSources);
  const reply = query.isBesideEmergency
    ? await prependEmergency(ownReply, query, answerSources)
    : ownReply;
  return {
    reply: {
      ...reply,
      notes: [describeSkipped(query), ...usedNames.map(describeAssumption), ...(reply.notes ?? [])],
    },
    intent: query.intent,
    hillIds: query.hills.map((hill) => hill.id),
    period: reply.period ?? query.period,
    context: getNextContext(query, reply, context),
  };
}

/** A message is split if it is not understood whole, or if each part is a question by itself. */
function splitIntoQuestions(question, whole, { database, now }) {
  const parts = question.split(QUESTION_BREAK_PATTERN).filter((part) => part.trim());
  if (parts.length < 2 || parts.length > MAX_PART_COUNT || whole.reply.isEmergency) {
    return [];
  }
  function isSelfContained(part) {
    const { intent, tokens } = interpretQuestion(part, EMPTY_CONTEXT, {
      database,
      today: toDeviceDay(now),
    });
    return (
      !INTENTS_WITHOUT_HILLS.includes(intent) &&
      tokens.some(({ clause }) => clause?.kind === 'question')
    );
  }
  return whole.intent === 'notUnderstood' || parts.every(isSelfContained) ? parts : [];
}

/** "How high is it and when did I climb it?" Null unless there are parts, all understood. */
async function answerEachPart(parts, sources, context) {
  if (parts.length === 0) {
    return null;
  }
  const results = [];
  for (const part of parts) {
    results.push(await answerOneQuestion(part, sources, results.at(-1)?.context ?? context));
  }
  const replies = results.map(({ reply }) => reply);
  const isUnderstood = replies.every(({ kind }) => kind === 'answer' || kind === 'missing');
  const hillIds = removeDuplicates(results.flatMap((result) => result.hillIds));
  return isUnderstood ? { ...results.at(-1), reply: joinReplies(replies), hillIds } : null;
}

/**
 * Turns a question into a query, runs it on `sources` and words the result.
 * @returns {Promise<{ message: object, intent: string, hillIds: string[], period: ?object, context: object }>}
 * `message` has a GuideMessage's reply fields. Pass `context` back with the next question.
 */
export async function answerQuestion(question, sources, context = EMPTY_CONTEXT) {
  const whole = await answerOneQuestion(question, sources, context);
  const inParts = await answerEachPart(
    splitIntoQuestions(question, whole, sources),
    sources,
    context,
  );
  const { reply, ...result } = inParts ?? whole;
  return { ...result, message: createMessage(reply) };
}

/** A reply as plain text. */
export const formatMessageText = ({ answer, choices, notes }) =>
  [answer, ...choices, ...notes].join('\n');
