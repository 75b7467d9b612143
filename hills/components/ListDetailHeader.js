import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import ChipGroup from '../../common/components/ChipGroup';
import Column from '../../common/components/Column';
import Notice from '../../common/components/Notice';
import Row from '../../common/components/Row';
import SegmentedControl from '../../common/components/SegmentedControl';
import Slot from '../../common/components/Slot';
import { spacing } from '../../common/theme';
import { listFilterChanged, listOrderChanged } from '../hillsSlice';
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
  { value: 'area', label: 'By area' },
];

export default function ListDetailHeader({ list, isTicking, onStartTicking, locationMessage }) {
  const dispatch = useDispatch();
  const { listFilter, listOrder } = useSelector((state) => state.hills);
  return (
    <Column style={styles.header}>
      {!isTicking && (
        <>
          <AppText color="muted">{list.definition}</AppText>
          <Card>
            <ListProgressSummary list={list} />
            <MilestoneRow listId={list.id} />
          </Card>
          <Row wrap>
            <Button
              grow
              variant="secondary"
              icon="checkmark-done"
              label="Tick many"
              onPress={onStartTicking}
            />
            <Slot name="listDetail.actions" list={list} />
          </Row>
        </>
      )}
      <Column gap={spacing.xs}>
        <SegmentedControl
          label="Show"
          options={FILTERS}
          value={listFilter}
          onChange={(value) => dispatch(listFilterChanged(value))}
        />
        <ChipGroup
          isScrollable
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
