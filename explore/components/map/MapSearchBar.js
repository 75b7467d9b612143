import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Icon from '../../../common/components/Icon';
import IconButton from '../../../common/components/IconButton';
import Row from '../../../common/components/Row';
import Touchable from '../../../common/components/Touchable';
import { colors, floatingShadow, spacing, TOUCH_TARGET_SIZE } from '../../../common/theme';

/** Stands in for the screen's header, so that the map can fill the screen. */
export default function MapSearchBar({ onSearch, style }) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isTabRoot = useNavigationState((state) => state.routes[0].key === key);
  return (
    <Row gap={0} style={[styles.bar, style]}>
      {!isTabRoot && (
        <IconButton
          icon="arrow-back"
          label="Go back"
          color="overlayText"
          onPress={navigation.goBack}
        />
      )}
      <Touchable
        aria-label="Search the map"
        onPress={onSearch}
        style={[styles.field, isTabRoot && styles.firstField]}
      >
        {isTabRoot && <Icon name="search" color="overlayText" />}
        <AppText color="overlayMuted" numberOfLines={1} style={styles.hint}>
          Search the map
        </AppText>
      </Touchable>
      <IconButton
        icon="information-circle-outline"
        label="Map key"
        color="overlayText"
        onPress={() => navigation.navigate('MapKey')}
      />
      <IconButton
        icon="cloud-download-outline"
        label="Offline maps"
        color="overlayText"
        onPress={() => navigation.navigate('Regions')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingRight: spacing.xs,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    backgroundColor: colors.overlay,
    ...floatingShadow,
  },
  field: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  firstField: { paddingLeft: spacing.page },
  hint: { flexShrink: 1 },
});
