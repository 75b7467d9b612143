import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ActionTile from '../../common/components/ActionTile';
import ActionTileRow from '../../common/components/ActionTileRow';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import Column from '../../common/components/Column';
import IconButton from '../../common/components/IconButton';
import Notice from '../../common/components/Notice';
import Row from '../../common/components/Row';
import SearchField from '../../common/components/SearchField';
import SegmentedControl from '../../common/components/SegmentedControl';
import Slot from '../../common/components/Slot';
import { spacing } from '../../common/theme';
import { listFilterChanged, listOrderChanged } from '../hillsSlice';
import { formatDefinition } from '../services/listDefinitions';
import ListProgressSummary from './ListProgressSummary';
import MilestoneRow from './MilestoneRow';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'remaining', label: 'Remaining' },
  { value: 'done', label: 'Done' },
];
const ORDERS = [
  { value: 'height', label: 'Height' },
  { value: 'name', label: 'Name' },
  { value: 'distance', label: 'Distance' },
  { value: 'area', label: 'Area' },
];

function SearchRow({ query, onChangeQuery }) {
  return (
    <Row>
      <Column fill>
        <SearchField autoFocus label="Name or area" value={query} onChangeText={onChangeQuery} />
      </Column>
      <Button variant="link" label="Close" onPress={() => onChangeQuery(null)} />
    </Row>
  );
}

export default function ListDetailHeader({
  list,
  isTicking,
  onStartTicking,
  query,
  onChangeQuery,
  locationMessage,
}) {
  const dispatch = useDispatch();
  const { listFilter, listOrder } = useSelector((state) => state.hills);
  const isSearching = query !== null;
  return (
    <Column style={styles.header}>
      {isSearching && <SearchRow query={query} onChangeQuery={onChangeQuery} />}
      {!isTicking && !isSearching && (
        <>
          <AppText color="muted">{formatDefinition(list)}</AppText>
          <Card>
            <ListProgressSummary list={list} />
            <MilestoneRow listId={list.id} />
          </Card>
          <ActionTileRow>
            <ActionTile icon="checkmark-done" label="Tick many" onPress={onStartTicking} />
            <Slot name="listDetail.actions" list={list} />
          </ActionTileRow>
        </>
      )}
      <Column gap={spacing.sm}>
        <Row gap={spacing.xs}>
          <Column fill>
            <SegmentedControl
              label="Show"
              options={FILTERS}
              value={listFilter}
              onChange={(value) => dispatch(listFilterChanged(value))}
            />
          </Column>
          {!isSearching && (
            <IconButton icon="search" label="Search this list" onPress={() => onChangeQuery('')} />
          )}
        </Row>
        <SegmentedControl
          label="Sort"
          options={ORDERS}
          value={listOrder}
          onChange={(value) => dispatch(listOrderChanged(value))}
        />
      </Column>
      <Notice icon="locate" message={locationMessage} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.xs },
});
