import { formatClockTime } from '../../../common/format/dates';
import { joinNames } from '../../../common/format/text';
import { HILL_DATA_VERSION } from '../../../hills/services/hillTable';
import { MAX_QUESTION_LENGTH } from '../collections';
import { describeDate } from '../periods';
import { chooseHills } from '../query/choices';
import { selectTokens } from '../query/conditions';
import { HAZARD_TOPICS, UNSUPPORTED_TOPICS } from '../vocabulary/unsupportedTopics';
import { EMERGENCY_DETAILS } from './emergency';
import { createAnswer, createClarification, createDecline } from './replies';
import { formatHillWithArea } from './wording';

const MAX_QUOTED_WORD_COUNT = 4;
const SCOPE_TEXT =
  'Ask me about British and Irish hills, your progress and past walks, what to climb next, your saved routes, forecasts and reports, daylight or gear.';

export const answerCapabilities = () =>
  createAnswer([
    'I answer from what is on this phone: the Database of British and Irish Hills, and your own records.',
    SCOPE_TEXT,
    'Try “Munros left on Skye”, “miles last month” or “when does it get dark?”.',
  ]);

export const answerDataSource = () =>
  createAnswer([
    `Hill facts are from the Database of British and Irish Hills, version ${HILL_DATA_VERSION}, which is stored on this phone.`,
    'Everything else is from your own log, routes and gear, and the forecasts and reports that you have fetched.',
  ]);

export const answerCurrentTime = (query, { now, today }) =>
  createAnswer(`It is ${formatClockTime(now)} ${describeDate(today)}.`);

export const answerPleasantry = (query) =>
  createAnswer(query.has('thanks') ? 'You’re welcome.' : ['Hello.', SCOPE_TEXT]);

export const answerPrivacy = () =>
  createAnswer([
    'I work with no signal.',
    'Your questions and my answers stay on this phone. They are never uploaded, backed up or used for training.',
  ]);

export const answerDropDefinition = () =>
  createAnswer(
    'Drop, or prominence, is how far you must descend from a summit before you can climb a higher one.',
  );

export function answerConversion({ bounds, tokens }, { formatters }) {
  const [{ text }] = selectTokens(tokens, ['impliedBound']);
  const converted = bounds.height
    ? formatters.formatHeight(bounds.height.limit)
    : formatters.formatDistance(bounds.distance.limit);
  return createAnswer(`${text} is ${converted}.`);
}

export const answerComplaint = () =>
  createClarification(
    'Sorry. Please ask again in full, naming the hill, list or dates that you mean.',
  );

export const askForHill = () => createClarification('Which hill do you mean?');

export const declineLostReference = () =>
  createDecline('I couldn’t answer your last question, so please ask this one in full.');

export const declineLongQuestion = () =>
  createDecline(`That is too long for me. Keep a question to ${MAX_QUESTION_LENGTH} characters.`);

export function declineTopic(query) {
  const topics = selectTokens(query.tokens, ['topic']).map(({ value }) => value);
  const topic = Object.keys(UNSUPPORTED_TOPICS).find((name) => topics.includes(name));
  return createDecline(
    UNSUPPORTED_TOPICS[topic].reply,
    HAZARD_TOPICS.includes(topic) ? EMERGENCY_DETAILS : {},
  );
}

export function declineQuestion(query) {
  const unknownWords = selectTokens(query.tokens, ['unknown']).map(({ text }) => `“${text}”`);
  return createDecline(
    [
      unknownWords.length > 0
        ? `I don’t know ${joinNames(unknownWords, MAX_QUOTED_WORD_COUNT)}, and I would rather not guess.`
        : 'I didn’t understand that, and I would rather not guess.',
      `Try it another way, one question at a time. ${SCOPE_TEXT}`,
    ],
    EMERGENCY_DETAILS,
  );
}

export function askWhichHill({ token, hills }, query, { formatters }) {
  const sharesArea = (hill) =>
    hills.some((other) => other !== hill && other.name === hill.name && other.area === hill.area);
  const choices = hills.map((hill) => ({
    hill,
    hillToken: token,
    label: [formatHillWithArea(hill, formatters), sharesArea(hill) && hill.gridRef]
      .filter(Boolean)
      .join(', '),
    tokens: chooseHills(query.tokens, token, [hill]),
  }));
  return createClarification(
    [`${hills.length} hills could be meant. Which one?`, 'Choose one, or give its area or height.'],
    { choices },
  );
}
