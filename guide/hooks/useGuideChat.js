import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useFeedback from '../../common/hooks/useFeedback';
import { useRecords } from '../../common/hooks/useRecords';
import useRuntime from '../../common/hooks/useRuntime';
import { createHillContext } from '../services/chatContext';
import { guideMessages } from '../services/collections';
import { sortMessages } from '../services/createGuide';

/** `hill` is the one that the chat was opened on, if any. */
export default function useGuideChat({ hill }) {
  const { services, reportError } = useRuntime();
  const { confirm } = useFeedback();
  const savedMessages = useRecords({ collection: guideMessages });
  const openingContext = useMemo(() => (hill ? createHillContext(hill) : undefined), [hill]);
  const [latest, setLatest] = useState(null);
  const [pendingQuestion, setPendingQuestion] = useState(null);
  const askedCountRef = useRef(0);
  const latestQuestionNumberRef = useRef(0);

  useFocusEffect(
    useCallback(() => {
      services.guide.prepareAnswers().catch(reportError);
    }, [services, reportError]),
  );

  const asking = useAsyncAction({
    // An emergency must not queue behind a question that is waiting for GPS.
    allowsOverlap: true,
    async action(question, context) {
      const askedAt = Date.now();
      askedCountRef.current += 1;
      const questionNumber = askedCountRef.current;
      setPendingQuestion(question);
      const result = await services.guide
        .askQuestion(question, context)
        .finally(() => setPendingQuestion(null));
      if (questionNumber < latestQuestionNumberRef.current) {
        // A later question, which may be an emergency, was answered first and stays the newest.
        await services.guide.saveMessage({ ...result.message, createdAt: askedAt });
        return;
      }
      latestQuestionNumberRef.current = questionNumber;
      setLatest({ ...result, isUnsaved: true });
      AccessibilityInfo.announceForAccessibility(result.message.answer);
      await services.guide.saveMessage(result.message);
      setLatest((current) => (current?.message === result.message ? result : current));
    },
  });

  const clearing = useAsyncAction({
    async action() {
      const isConfirmed = await confirm({
        title: 'Clear this chat?',
        message:
          'Your questions and the answers are erased from this phone. Your log is not touched.',
        confirmLabel: 'Clear',
        isDestructive: true,
      });
      if (isConfirmed) {
        await services.guide.clearHistory();
        setLatest(null);
      }
    },
  });

  const messages = useMemo(() => {
    const sorted = sortMessages(savedMessages);
    return latest?.isUnsaved
      ? [...sorted.filter(({ id }) => id !== latest.message.id), latest.message]
      : sorted;
  }, [savedMessages, latest]);

  return {
    messages,
    pendingQuestion,
    /** Only the answer that this screen has the context of can have its choices taken. */
    activeMessageId: latest?.message.id,
    askQuestion: (question) => asking.run(question, latest?.context ?? openingContext),
    askSuggestion: (question) => asking.run(question, openingContext),
    clearHistory: clearing.run,
  };
}
