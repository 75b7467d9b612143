import { answerQuestion } from './answerQuestion';
import { guideMessages, MAX_QUESTION_LENGTH } from './collections';
import { prepareIndexes, prepareLogCaches } from './prepareIndexes';

const MAX_MESSAGE_COUNT = 200;

export const sortMessages = (messages) => [...messages].sort((a, b) => a.createdAt - b.createdAt);

/** The chat and its history. `sources` is GuideSources without `now`. */
export function createGuide({ createId, ...sources }) {
  const { database } = sources;

  /** Saves the message as the newest, unless it has a `createdAt`. */
  function saveMessage(fields) {
    return database.transact((transaction) => {
      const earlier = sortMessages(database.list(guideMessages));
      earlier
        .slice(0, 1 - MAX_MESSAGE_COUNT)
        .forEach(({ id }) => transaction.remove(guideMessages, id));
      // A clock that was set back must not put the answer above older messages.
      const createdAt = Math.max(transaction.now, (earlier.at(-1)?.createdAt ?? 0) + 1);
      transaction.put(guideMessages, { createdAt, ...fields });
    });
  }

  return {
    saveMessage,

    /** Builds the indexes and log caches while the walker is still typing. */
    async prepareAnswers() {
      await prepareIndexes();
      await prepareLogCaches(database);
    },

    /** Resolves to an unsaved message, so that a full disk cannot hide an answer, and the next context. */
    async askQuestion(question, context) {
      await prepareIndexes();
      const result = await answerQuestion(question, { ...sources, now: Date.now() }, context);
      const message = {
        ...result.message,
        id: createId(),
        question: question.slice(0, MAX_QUESTION_LENGTH),
      };
      return { message, context: result.context };
    },

    async clearHistory() {
      await database.transact((transaction) =>
        database.list(guideMessages).forEach(({ id }) => transaction.remove(guideMessages, id)),
      );
      await database.compact(guideMessages.scope);
    },
  };
}
