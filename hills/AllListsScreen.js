import { StyleSheet } from 'react-native';
import { groupBy } from '../common/arrays';
import AppText from '../common/components/AppText';
import Card from '../common/components/Card';
import ListRow from '../common/components/ListRow';
import Row from '../common/components/Row';
import Screen from '../common/components/Screen';
import Section from '../common/components/Section';
import { spacing } from '../common/theme';
import FollowButton from './components/FollowButton';
import { formatTally } from './components/ListProgressSummary';
import useProgress from './hooks/useProgress';
import { HILL_LISTS } from './services/hillTable';
import { formatDefinition } from './services/listDefinitions';

const LIST_GROUPS = [...groupBy(HILL_LISTS, (list) => list.group)];

export default function AllListsScreen({ navigation }) {
  const { getListProgress } = useProgress();

  function describeList(list) {
    const listProgress = getListProgress(list.id);
    return `${formatDefinition(list)}\n${formatTally(listProgress)} · ${listProgress.percentage}%`;
  }

  return (
    <Screen>
      <AppText color="muted">Star a list to keep it at the top of your home screen.</AppText>
      {LIST_GROUPS.map(([group, lists]) => (
        <Section key={group} title={group}>
          <Card isList style={styles.card}>
            {lists.map((list) => (
              <Row key={list.id} gap={0}>
                <ListRow
                  title={list.name}
                  subtitle={describeList(list)}
                  trailing={false}
                  style={styles.row}
                  onPress={() => navigation.push('ListDetail', { listId: list.id })}
                />
                <FollowButton list={list} />
              </Row>
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: spacing.xs },
  row: { flex: 1 },
});
