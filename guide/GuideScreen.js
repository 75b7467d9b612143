import IconButton from '../common/components/IconButton';
import Screen from '../common/components/Screen';
import ScreenHeader from '../common/components/ScreenHeader';
import useRuntime from '../common/hooks/useRuntime';
import useProgress from '../hills/hooks/useProgress';
import { getHill } from '../hills/services/hillTable';
import GuideIntro from './components/GuideIntro';
import MessageList from './components/MessageList';
import QuestionForm from './components/QuestionForm';
import useGuideChat from './hooks/useGuideChat';
import { HILL_SUGGESTIONS, listSuggestions } from './services/suggestions';

export default function GuideScreen({ route }) {
  const { database } = useRuntime();
  const progress = useProgress();
  const hill = getHill(route.params?.hillId);
  const chat = useGuideChat({ hill });
  const suggestions = hill ? HILL_SUGGESTIONS : listSuggestions({ database, progress });
  const hasMessages = hill ? Boolean(chat.activeMessageId) : chat.messages.length > 0;
  const showsChat = hasMessages || Boolean(chat.pendingQuestion);
  const needsResponse = chat.messages.some(
    ({ id, isEmergency, kind }) =>
      id === chat.activeMessageId && (isEmergency || kind === 'clarify'),
  );

  return (
    <Screen
      isScrollable={!showsChat}
      footer={
        <QuestionForm
          suggestions={showsChat && !needsResponse ? suggestions : []}
          onAsk={chat.askQuestion}
          onSuggestion={chat.askSuggestion}
        />
      }
    >
      <ScreenHeader>
        {hasMessages && (
          <IconButton icon="trash-outline" label="Clear chat" onPress={chat.clearHistory} />
        )}
      </ScreenHeader>
      {showsChat ? (
        <MessageList chat={chat} />
      ) : (
        <GuideIntro hill={hill} suggestions={suggestions} onAsk={chat.askSuggestion} />
      )}
    </Screen>
  );
}
