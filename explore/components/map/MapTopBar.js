import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Chip from '../../../common/components/Chip';
import Slot from '../../../common/components/Slot';
import { spacing } from '../../../common/theme';
import OfflineBadge from '../../../map/components/OfflineBadge';
import RegionOffer from '../../../map/components/RegionOffer';
import { PLACEHOLDER_MIN_ZOOM } from '../../../map/services/style/zooms';
import { SCOPE_OPTIONS } from '../../hooks/useHillFilter';
import HillFilterSheet from './HillFilterSheet';
import MapSearchBar from './MapSearchBar';

export const TOP_BAR_HEIGHT = 112;

/** Search, the row of chips, and whether the middle of the map is downloaded. */
export default function MapTopBar({ camera, filter, showsChips, onSearch }) {
  const insets = useSafeAreaInsets();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const scopeLabel = SCOPE_OPTIONS.find(({ value }) => value === filter.scope).label;
  return (
    <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
      <MapSearchBar onSearch={onSearch} style={styles.inset} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={!showsChips && styles.hidden}
        contentContainerStyle={styles.chips}
      >
        <Chip
          isOverMap
          icon="options"
          label={scopeLabel}
          aria-label={`Hills shown: ${scopeLabel}`}
          onPress={() => setIsFilterOpen(true)}
        />
        <Chip
          isOverMap
          label={filter.status === 'bagged' ? 'Bagged' : 'Remaining'}
          isSelected={filter.status !== 'all'}
          onPress={() => filter.setStatus(filter.status === 'all' ? 'remaining' : 'all')}
        />
        <Slot name="map.chips" camera={camera} />
      </ScrollView>
      <View style={[styles.inset, styles.notices, !showsChips && styles.belowSearch]}>
        {camera?.zoom >= PLACEHOLDER_MIN_ZOOM && (
          <>
            <OfflineBadge point={camera.center} />
            <RegionOffer point={camera.center} />
          </>
        )}
        <Slot name="map.legends" camera={camera} />
      </View>
      {isFilterOpen && <HillFilterSheet filter={filter} onClose={() => setIsFilterOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  inset: { marginHorizontal: spacing.gap },
  notices: { gap: spacing.sm, pointerEvents: 'box-none' },
  belowSearch: { marginTop: spacing.sm },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    paddingTop: 2,
    paddingBottom: spacing.xs,
  },
});
