import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Screen from '../common/components/Screen';
import useAsyncAction from '../common/hooks/useAsyncAction';
import { useDatabaseValue } from '../common/hooks/useRecords';
import useRuntime from '../common/hooks/useRuntime';
import { colors, radii } from '../common/theme';
import { COMPLETION_THRESHOLD, getMilestoneBadge } from '../hills/services/milestones';
import CompletionCard from './components/completion/CompletionCard';
import RankNotice from './components/completion/RankNotice';
import useCompletionRank from './hooks/useCompletionRank';
import useLogFigures from './hooks/useLogFigures';
import { formatTimeTaken } from './services/completions';

function CompletionDetails({ badge }) {
  const { listId, earnedOn } = badge;
  const { documents, viewCapture } = useRuntime().drivers;
  const cardRef = useRef(null);
  const rank = useCompletionRank({ listId });
  const timeTaken = useLogFigures({
    compute: useCallback(
      ({ progress }) => formatTimeTaken(progress.getFirstAscents(listId), earnedOn),
      [listId, earnedOn],
    ),
  });

  const shareImage = useAsyncAction({
    async action() {
      const bytes = await viewCapture.capturePng(cardRef.current);
      await documents.shareFile({
        name: `fellmark-${listId}.png`,
        mimeType: 'image/png',
        writeContent: (append) => append(bytes),
      });
    },
  });

  return (
    <Screen
      footer={
        <Button
          icon="share-outline"
          label="Share image"
          isBusy={shareImage.isBusy}
          onPress={shareImage.run}
        />
      }
    >
      <View style={styles.frame}>
        <CompletionCard
          ref={cardRef}
          badge={badge}
          timeTaken={timeTaken}
          standing={rank.standing}
        />
      </View>
      <RankNotice rank={rank} />
      <AppText variant="caption" color="muted">
        Ranks go by completion date, so yours can move when an earlier round is logged. This is not
        an official register.
      </AppText>
    </Screen>
  );
}

export default function CompletionCardScreen({ route }) {
  const badge = useDatabaseValue((database) =>
    getMilestoneBadge(database, route.params.listId, COMPLETION_THRESHOLD),
  );
  return badge ? <CompletionDetails badge={badge} /> : <NotFoundScreen itemName="completion" />;
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
