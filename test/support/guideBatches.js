import { readdirSync, readFileSync } from 'node:fs';
import { answerQuestion, formatMessageText } from '../../guide/services/answerQuestion';

const BATCH_DIRECTORY = 'test/guideQuestions';

/**
 * A batch has a line for each question: `question => kind: text; text; !text`. The reply must be of
 * that kind, hold each text and hold none marked "!". A line that starts with "+" is a follow-up.
 */
function parseLine(line) {
  const [, followUpMark, question, kinds, texts = ''] = /^(\+ )?(.+) => ([a-z/]+)(?:: (.+))?$/.exec(
    line,
  );
  return {
    isFollowUp: Boolean(followUpMark),
    question,
    kinds: kinds.split('/'),
    texts: texts.split('; ').filter(Boolean),
  };
}

export const listBatchPaths = () =>
  readdirSync(BATCH_DIRECTORY).map((name) => `${BATCH_DIRECTORY}/${name}`);

export const readBatch = (filePath) =>
  readFileSync(filePath, 'utf8')
    .split(/\r?\n/)
    .filter((line) => line && !line.startsWith('#'))
    .map(parseLine);

/** "3 hills" is not in "13 hills". */
function includesText(reply, text) {
  return new RegExp(`(?<![\\d.,])${text.replace(/[^\w\s]/g, '\\$&')}(?!\\d)`, 'i').test(reply);
}

function gradeReply({ kinds, texts }, kind, reply) {
  const isMet = (text) =>
    text.startsWith('!') ? !includesText(reply, text.slice(1)) : includesText(reply, text);
  if (kinds.includes(kind) && texts.every(isMet)) {
    return 'correct';
  }
  return kind === 'decline' || kind === 'clarify' ? 'notUnderstood' : 'incorrect';
}

/** @returns {Promise<{ question: string, grade: 'correct'|'notUnderstood'|'incorrect', intent: string, reply: string }[]>} */
export async function runBatch(filePath, sources) {
  const results = [];
  let previousContext;
  for (const expected of readBatch(filePath)) {
    const { question, isFollowUp } = expected;
    const { message, intent, context } = await answerQuestion(
      question,
      sources,
      isFollowUp ? previousContext : undefined,
    );
    const reply = formatMessageText(message);
    results.push({ question, grade: gradeReply(expected, message.kind, reply), intent, reply });
    previousContext = context;
  }
  return results;
}
