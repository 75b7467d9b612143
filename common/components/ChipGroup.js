import { ScrollView, StyleSheet } from 'react-native';
import Chip from './Chip';
import Row from './Row';

/** One choice among `options` of `{ value, label, icon }`. Chips wrap unless `isScrollable`. */
export default function ChipGroup({ label, options, value, onChange, isScrollable }) {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!isScrollable} rowGap={0}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
});
