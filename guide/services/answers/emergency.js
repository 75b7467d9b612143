import { formatAge, MINUTE_MS } from '../../../common/format/dates';
import { getEmergencyContact } from '../../../walks/emergency/services/emergencyContact';
import { buildPositionReport } from '../../../walks/emergency/services/positionReport';
import { citeScreen, createAnswer, createDecline, createNoPositionReply } from './replies';
import { formatSentence, joinWords } from './wording';

/** Reply details for any answer that a walker in trouble might be given. */
export const EMERGENCY_DETAILS = {
  notes: ['In an emergency, call 999 or 112.'],
  citations: [citeScreen('emergency', 'Emergency')],
};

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

/** The call to make, with the instruction for the walker's country, and then their position. */
async function describeEmergencyCall(sources, prefix) {
  const position = await sources.getPosition({ isUrgent: true });
  const { instruction } = getEmergencyContact(position && buildPositionReport(position));
  return [
    joinWords(prefix, 'Call 999 or 112.', instruction),
    ...(position
      ? describePosition(position, sources)
      : ['I have no position yet. Open Emergency for your grid reference.']),
  ];
}

export async function answerEmergency(query, sources) {
  return createAnswer(
    [
      await describeEmergencyCall(sources),
      'Say where you are, what has happened, and how many of you there are. Keep everyone warm, and stay where you are unless that puts you in danger.',
      'With no signal, try anyway: the call can use any network. A registered phone can also text 999, or 112 in Ireland. Six whistle blasts or torch flashes, repeated each minute, call for help.',
    ],
    { isEmergency: true },
  );
}

export async function prependEmergency(reply, query, sources) {
  if (!['answer', 'missing'].includes(reply.kind)) {
    return answerEmergency(query, sources);
  }
  const call = await describeEmergencyCall(sources, 'If this is an emergency:');
  return {
    ...reply,
    kind: 'answer',
    isEmergency: true,
    text: [...call.filter(Boolean), reply.text].join('\n'),
  };
}

/** "Help" alone may be either kind of request. */
export async function answerHelp(query, sources) {
  return createAnswer(
    [
      await describeEmergencyCall(sources, 'In an emergency:'),
      'If all is well, ask me about hills, your log, your routes, saved forecasts, daylight or gear.',
    ],
    { isEmergency: true },
  );
}

export async function declinePossibleEmergency(query, sources) {
  return createDecline(
    [
      await describeEmergencyCall(sources, 'If this is an emergency:'),
      'If all is well, I didn’t understand that. Try asking it as a question.',
    ],
    { isEmergency: true },
  );
}

export async function answerPosition(query, sources) {
  const position = await sources.getPosition();
  if (!position) {
    return { ...createNoPositionReply(), ...EMERGENCY_DETAILS };
  }
  return createAnswer(
    [
      describePosition(position, sources),
      query.has('coordinates') &&
        `Latitude and longitude: ${buildPositionReport(position).coordinates}.`,
      Number.isFinite(position.eleM) &&
        `GPS puts you at about ${sources.formatters.formatHeight(position.eleM)}.`,
    ],
    EMERGENCY_DETAILS,
  );
}
