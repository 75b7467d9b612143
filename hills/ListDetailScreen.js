import { useMemo, useState } from 'react';
import { useScreenRequest } from '../bridges/useScreenRequest';
import { removeDuplicates, toggleItem } from '../common/arrays';
import Button from '../common/components/Button';
import EmptyState from '../common/components/EmptyState';
import LoadingState from '../common/components/LoadingState';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Row from '../common/components/Row';
import Screen from '../common/components/Screen';
import ScreenHeader from '../common/components/ScreenHeader';
import VirtualList from '../common/components/VirtualList';
import { formatPartialDate } from '../common/format/dates';
import { formatCount } from '../common/format/text';
import { getDistanceM } from '../common/geo/distance';
import useDiscardGuard from '../common/hooks/useDiscardGuard';
import useFormatters from '../common/hooks/useFormatters';
import AreaHeading from './components/AreaHeading';
import FollowButton from './components/FollowButton';
import HillRow from './components/HillRow';
import ListDetailHeader from './components/ListDetailHeader';
import useListItems from './hooks/useListItems';
import useProgress from './hooks/useProgress';
import { getHillList } from './services/hillTable';

const EMPTY_STATES = {
  search: {
    icon: 'search',
    title: 'No match in this list',
    message: 'Try fewer letters, an area or a county, or show all hills.',
  },
  done: {
    icon: 'footsteps',
    title: 'None bagged yet',
    message: 'Open a hill to log it, or tick many at once.',
  },
  remaining: {
    icon: 'trophy',
    title: 'None left',
    message: 'You have climbed every hill on this list.',
  },
};

const getItemType = (item) => (item.isHeading ? 'heading' : 'hill');

function ListDetail({ list, navigation }) {
  const progress = useProgress();
  const { formatDistance } = useFormatters();
  // Null while the search field is closed.
  const [query, setQuery] = useState(null);
  const { items, isGrouped, isLoading, emptyReason, origin, locationMessage } = useListItems({
    listId: list.id,
    query: query ?? '',
  });
  const requestBulkTick = useScreenRequest({ screenName: 'BulkTick' });
  const [tickedIds, setTickedIds] = useState(null);
  const tickedIdSet = useMemo(() => new Set(tickedIds), [tickedIds]);
  const isTicking = tickedIds !== null;
  useDiscardGuard({ hasChanges: tickedIds?.length > 0 });

  async function logTickedHills() {
    if (await requestBulkTick({ hillIds: tickedIds })) {
      setTickedIds(null);
    }
  }

  function renderItem({ item }) {
    if (item.isHeading) {
      return <AreaHeading area={item} />;
    }
    const lastDate = progress.getHillAscents(item.id).at(-1)?.date;
    const detail = origin
      ? `${formatDistance(getDistanceM(origin, item))} away`
      : lastDate && formatPartialDate(lastDate);
    const actionProps = isTicking
      ? {
          isChecked: tickedIdSet.has(item.id),
          onChange: () => setTickedIds((ids) => toggleItem(ids, item.id)),
        }
      : { onPress: () => navigation.push('HillDetail', { hillId: item.id }) };
    return <HillRow hill={item} detail={detail} showsArea={!isGrouped} {...actionProps} />;
  }

  function tickAllRemaining() {
    const remainingHills = items.filter((item) => !item.isHeading && !progress.isBagged(item.id));
    setTickedIds(removeDuplicates([...tickedIds, ...remainingHills.map((hill) => hill.id)]));
  }

  const footer = isTicking && (
    <Row>
      <Button variant="secondary" label="Cancel" onPress={() => setTickedIds(null)} />
      <Button
        grow
        label={`Log ${formatCount(tickedIds.length, 'hill')}`}
        disabled={tickedIds.length === 0}
        onPress={logTickedHills}
      />
    </Row>
  );

  return (
    <Screen isScrollable={false} footer={footer}>
      <ScreenHeader title={list.name}>
        {isTicking ? (
          <Button variant="link" label="Tick all" onPress={tickAllRemaining} />
        ) : (
          <FollowButton list={list} />
        )}
      </ScreenHeader>
      <VirtualList
        data={items}
        renderItem={renderItem}
        getItemType={getItemType}
        ListHeaderComponent={
          <ListDetailHeader
            list={list}
            isTicking={isTicking}
            onStartTicking={() => setTickedIds([])}
            query={query}
            onChangeQuery={setQuery}
            locationMessage={locationMessage}
          />
        }
        ListEmptyComponent={
          isLoading ? (
            <LoadingState message="Sorting the hills…" />
          ) : (
            <EmptyState {...EMPTY_STATES[emptyReason]} />
          )
        }
      />
    </Screen>
  );
}

export default function ListDetailScreen({ route, navigation }) {
  const list = getHillList(route.params.listId);
  return list ? (
    <ListDetail list={list} navigation={navigation} />
  ) : (
    <NotFoundScreen itemName="list" />
  );
}
