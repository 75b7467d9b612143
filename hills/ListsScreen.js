import Button from '../common/components/Button';
import Card from '../common/components/Card';
import AppText from '../common/components/AppText';
import IconButton from '../common/components/IconButton';
import Row from '../common/components/Row';
import Screen from '../common/components/Screen';
import ScreenHeader from '../common/components/ScreenHeader';
import Section from '../common/components/Section';
import Slot from '../common/components/Slot';
import StorageNotice from '../common/components/StorageNotice';
import ListProgressRow from './components/ListProgressRow';
import ListProgressSummary from './components/ListProgressSummary';
import NextHillSection from './components/NextHillSection';
import useMainListIds from './hooks/useMainListIds';
import useProgress from './hooks/useProgress';
import { getHillList, HILL_LISTS } from './services/hillTable';
import { POPULAR_LIST_IDS } from './services/nextHill';

const MAX_OTHER_LIST_COUNT = 6;

function listOtherStartedLists(progress, mainListIds) {
  const getFraction = (list) => progress.getListProgress(list.id).baggedCount / list.hillCount;
  const isPopular = (list) => POPULAR_LIST_IDS.includes(list.id);
  return HILL_LISTS.filter((list) => !mainListIds.includes(list.id) && getFraction(list) > 0)
    .sort((a, b) => isPopular(b) - isPopular(a) || getFraction(b) - getFraction(a))
    .slice(0, MAX_OTHER_LIST_COUNT);
}

export default function ListsScreen({ navigation }) {
  const progress = useProgress();
  const mainListIds = useMainListIds();
  const otherLists = listOtherStartedLists(progress, mainListIds);

  return (
    <Screen>
      <ScreenHeader>
        <IconButton
          icon="search"
          label="Search hills"
          onPress={() => navigation.navigate('HillSearch')}
        />
        <IconButton
          icon="add"
          label="Log summits"
          onPress={() => navigation.navigate('ManualLog')}
        />
      </ScreenHeader>
      <StorageNotice />
      {progress.getBaggedHillCount() === 0 && (
        <Card>
          <AppText variant="section">No summits yet — log your first</AppText>
          <AppText color="muted">Already keep a log? Bring it over in a minute, for free.</AppText>
          <Row wrap>
            <Button grow label="Log a summit" onPress={() => navigation.navigate('ManualLog')} />
            <Button
              grow
              variant="secondary"
              label="Import a log"
              onPress={() => navigation.navigate('LogImport')}
            />
          </Row>
        </Card>
      )}
      {mainListIds.map((listId) => (
        <Card key={listId} onPress={() => navigation.navigate('ListDetail', { listId })}>
          <ListProgressSummary showsName list={getHillList(listId)} />
        </Card>
      ))}
      <Slot name="lists.cards" />
      <NextHillSection />
      {otherLists.length > 0 && (
        <Section title="Also counting towards">
          <Card isList>
            {otherLists.map((list) => (
              <ListProgressRow key={list.id} list={list} />
            ))}
          </Card>
        </Section>
      )}
      <Button
        variant="secondary"
        icon="list"
        label={`See all ${HILL_LISTS.length} lists`}
        onPress={() => navigation.navigate('AllLists')}
      />
    </Screen>
  );
}
