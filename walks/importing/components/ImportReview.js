import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Column from '../../../common/components/Column';
import Notice from '../../../common/components/Notice';
import Screen from '../../../common/components/Screen';
import VirtualList from '../../../common/components/VirtualList';
import { formatCount } from '../../../common/format/text';
import { spacing } from '../../../common/theme';
import { applyAnswers, describeCandidates, getAnswer } from '../services/review';
import CandidateCard from './CandidateCard';

const getItemType = (item) => (item.reason ? 'failure' : 'candidate');

function listRemarks({ candidates, duplicateCount, failures }, includedCount) {
  const untickedCount = candidates.length - includedCount;
  return [
    untickedCount > 0 && `${formatCount(untickedCount, 'track is', 'tracks are')} not ticked.`,
    duplicateCount > 0 &&
      `${formatCount(duplicateCount, 'track repeats', 'tracks repeat')} a walk you already have.`,
    failures.length > 0 && `${formatCount(failures.length, 'file')} could not be used: see below.`,
  ].filter(Boolean);
}

function getHeadline(candidates, included) {
  if (included.length > 0) {
    return describeCandidates(included);
  }
  return candidates.length > 0 ? 'Tick what you walked' : 'Nothing new to import';
}

export default function ImportReview({ review, answers, onAnswer, read, commit }) {
  const { candidates, failures } = review;
  const included = useMemo(() => applyAnswers(candidates, answers), [candidates, answers]);
  const items = useMemo(
    () => [
      ...candidates.filter((candidate) => candidate.warning !== 'not-on-foot'),
      ...candidates.filter((candidate) => candidate.warning === 'not-on-foot'),
      ...failures.map((failure, index) => ({ ...failure, id: `failure/${index}` })),
    ],
    [candidates, failures],
  );

  const renderItem = ({ item }) => (
    <View style={styles.item}>
      {item.reason ? (
        <Notice tone="warning" title={item.fileName} message={item.reason} />
      ) : (
        <CandidateCard
          candidate={item}
          answer={getAnswer(answers, item)}
          onChange={(fields) => onAnswer(item, fields)}
        />
      )}
    </View>
  );
  const header = (
    <Column gap={spacing.xs}>
      <AppText variant="title">{getHeadline(candidates, included)}</AppText>
      <AppText color="muted">
        {listRemarks(review, included.length).join(' ') || 'Untick anything you did not walk.'}
      </AppText>
    </Column>
  );
  const footer =
    candidates.length > 0 ? (
      <>
        <Notice tone="danger" message={commit.errorMessage} />
        <Button
          label={`Import ${formatCount(included.length, 'walk')}`}
          disabled={included.length === 0}
          onPress={() => commit.run(included)}
        />
      </>
    ) : (
      <Button label="Choose other files" isBusy={read.isBusy} onPress={read.run} />
    );

  return (
    <Screen isScrollable={false} footer={footer}>
      <VirtualList
        data={items}
        renderItem={renderItem}
        getItemType={getItemType}
        ListHeaderComponent={header}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.gap },
});
