import { useRef, useState } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import { colors, radii, spacing } from '../../common/theme';
import AnswerCard from './AnswerCard';

const PAGE_SIZE = 15;

function Exchange({ question, onLayout, children }) {
  return (
    <View style={styles.exchange} onLayout={onLayout}>
      <View style={styles.question}>
        <AppText selectable>{question}</AppText>
      </View>
      {children}
    </View>
  );
}

export default function MessageList({
  chat: { messages, pendingQuestion, activeMessageId, askQuestion },
}) {
  const scrollRef = useRef(null);
  const revealedKeyRef = useRef(null);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  // A late answer goes above the newest one, which then mounts again and is scrolled back into view.
  const newestKey = `${messages.at(-2)?.id}/${messages.at(-1)?.id}`;

  // Scrolls to the start of the newest answer, not its end: the first line matters most.
  function revealIfNewest(message, { nativeEvent: { layout } }) {
    if (message === messages.at(-1) && revealedKeyRef.current !== newestKey) {
      revealedKeyRef.current = newestKey;
      requestAnimationFrame(() =>
        scrollRef.current?.scrollTo({ y: layout.y - spacing.gap, animated: false }),
      );
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {messages.length > shownCount && (
        <Button
          variant="link"
          label="Show earlier questions"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {messages.slice(-shownCount).map((message) => (
        <Exchange
          key={message === messages.at(-1) ? newestKey : message.id}
          question={message.question}
          onLayout={(event) => revealIfNewest(message, event)}
        >
          <AnswerCard
            message={message}
            onChoose={message.id === activeMessageId ? askQuestion : undefined}
          />
        </Exchange>
      ))}
      {Boolean(pendingQuestion) && (
        <Exchange
          question={pendingQuestion}
          onLayout={() => scrollRef.current?.scrollToEnd({ animated: false })}
        >
          <ActivityIndicator
            aria-label="Looking it up"
            color={colors.link}
            style={styles.spinner}
          />
        </Exchange>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.page, padding: spacing.page },
  exchange: { gap: spacing.sm },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  spinner: { alignSelf: 'flex-start', padding: spacing.gap },
});
