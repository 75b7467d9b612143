import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import IconButton from '../../common/components/IconButton';
import ListRow from '../../common/components/ListRow';
import Row from '../../common/components/Row';
import useFormatters from '../../common/hooks/useFormatters';
import { spacing } from '../../common/theme';
import { describeItem, getItemName } from '../services/itemText';
import { getItemTotalG } from '../services/weights';

export default function GearItemRow({ item, isReadOnly, onTogglePacked, onEdit }) {
  const { formatWeight } = useFormatters();
  return (
    <Row gap={0}>
      <IconButton
        role="checkbox"
        aria-checked={item.isPacked}
        label={`Packed: ${getItemName(item)}`}
        icon={item.isPacked ? 'checkmark-circle' : 'ellipse-outline'}
        color={item.isPacked ? 'success' : 'muted'}
        disabled={isReadOnly || item.quantity === 0}
        onPress={onTogglePacked}
        style={styles.checkbox}
      />
      <ListRow
        title={getItemName(item)}
        subtitle={describeItem(item)}
        trailing={<AppText color="muted">{formatWeight(getItemTotalG(item))}</AppText>}
        onPress={isReadOnly ? undefined : onEdit}
        style={styles.details}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: { marginLeft: -spacing.gap },
  details: { flex: 1 },
});
