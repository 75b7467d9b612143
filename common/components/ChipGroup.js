import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from './Chip';
import Row from './Row';

/** One choice among `options` of `{ value, label, icon }`. Chips wrap unless `isScrollable`. */
export default function ChipGroup({ label, options, value, onChange, isScrollable }) {
  const scrollerRef = useRef(null);
  const layoutsRef = useRef({ scroller: null, selectedChip: null });

  // The initial choice can lie past the edge of a narrow screen.
  function revealSelectedChip(newLayouts) {
    const { scroller, selectedChip } = Object.assign(layoutsRef.current, newLayouts);
    if (scroller && selectedChip && selectedChip.x + selectedChip.width > scroller.width) {
      const x = selectedChip.x + (selectedChip.width - scroller.width) / 2;
      scrollerRef.current?.scrollTo({ x, animated: false });
    }
  }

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
          onLayout={({ nativeEvent }) => {
            if (option.value === value) {
              revealSelectedChip({ selectedChip: nativeEvent.layout });
            }
          }}
        />
      ))}
    </Row>
  );
  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      ref={scrollerRef}
      horizontal
      onLayout={({ nativeEvent }) => revealSelectedChip({ scroller: nativeEvent.layout })}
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
