import { StyleSheet, View } from 'react-native';
import Icon from '../../common/components/Icon';
import Touchable from '../../common/components/Touchable';
import { colors, floatingShadow, radii, spacing } from '../../common/theme';
import { mapColors } from '../services/style/palette';
import MapView from './MapView';

/** A map card that takes no gestures, so the screen around it can scroll. `isWaiting` leaves it blank. */
export default function MapPreview({
  label = 'Map',
  height = 200,
  isWaiting,
  onPress,
  style,
  ...mapProps
}) {
  const imageProps = onPress ? null : { accessible: true, role: 'img', 'aria-label': label };
  return (
    <View style={[styles.card, { height }, style]} {...imageProps}>
      <View aria-hidden style={styles.map}>
        {!isWaiting && <MapView isInteractive={false} {...mapProps} />}
      </View>
      {onPress && (
        <Touchable aria-label={label} onPress={onPress} style={StyleSheet.absoluteFill}>
          <View style={styles.expand}>
            <Icon name="expand" size={18} color="overlayText" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.chip, backgroundColor: mapColors.land },
  map: { flex: 1, pointerEvents: 'none' },
  expand: {
    position: 'absolute',
    top: spacing.gap,
    right: spacing.gap,
    padding: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.overlay,
    ...floatingShadow,
  },
});
