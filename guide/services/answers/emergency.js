import { formatAge, MINUTE_MS } from '../../../common/format/dates';
import { buildPositionReport } from '../../../walks/emergency/services/positionReport';
import { citeScreen, createAnswer, createDecline, createNoPositionReply } from './replies';
import { formatSentence } from './wording';

const CALL_INSTRUCTION = 'Call 999 or 112. Ask for Police, then Mountain Rescue.';

function describePosition(position, { now }) {
  const { gridReference, coordinates, accuracy, nearestHill, county } =
    buildPositionReport(position);
  const ageMs = position.t ? now - position.t : 0;
  return [
    formatSentence(
      gridReference ? `Your grid reference is ${gridReference}` : `You are at ${coordinates}`,
      accuracy && `, to ${accuracy}`,
      ageMs >= MINUTE_MS && `, as of ${formatAge(ageMs)}`,
    ),
    nearestHill && formatSentence(nearestHill, county && `, ${county}`),
  ];
}

async function describeUrgentPosition(sources) {
  const position = await sources.getPosition({ isUrgent: true });
  return position
    ? describePosition(position, sources)
    : 'I have no position yet. Open Emergency for your grid reference.';
}

export async function answerEmergency(query, sources) {
  return createAnswer(
    [
      CALL_INSTRUCTION,
      await describeUrgentPosition(sources),
      'Say where you are, what has happened, and how many of you there are. Keep everyone warm, and stay where you are unless that puts you in danger.',
      'With no signal, try anyway: the call can use any network. Six whistle blasts or torch flashes, repeated each minute, call for help.',
    ],
    { isEmergency: true },
  );
}

/** "Help" alone may be either kind of request. */
export async function answerHelp(query, sources) {
  return createAnswer(
    [
      `In an emergency: ${CALL_INSTRUCTION}`,
      await describeUrgentPosition(sources),
      'If all is well, ask me about hills, your log, your routes, saved forecasts, daylight or gear.',
    ],
    { isEmergency: true },
  );
}

export async function declinePossibleEmergency(query, sources) {
  return createDecline(
    [
      `If this is an emergency: ${CALL_INSTRUCTION}`,
      await describeUrgentPosition(sources),
      'If all is well, I didn’t understand that. Try asking it as a question.',
    ],
    { citations: [citeScreen('emergency', 'Emergency')] },
  );
}

export async function answerPosition(query, sources) {
  const position = await sources.getPosition();
  if (!position) {
    return createNoPositionReply();
  }
  return createAnswer([
    describePosition(position, sources),
    query.has('coordinates') &&
      `Latitude and longitude: ${buildPositionReport(position).coordinates}.`,
    Number.isFinite(position.eleM) &&
      `GPS puts you at about ${sources.formatters.formatHeight(position.eleM)}.`,
  ]);
}
