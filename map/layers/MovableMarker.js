import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Icon from '../../common/components/Icon';
import useRuntime from '../../common/hooks/useRuntime';
import { colors, floatingShadow, TOUCH_TARGET_SIZE } from '../../common/theme';

/** A disc that can be dragged, showing `text` or an Ionicon. On a phone it is held first. */
export default function MovableMarker({
  id,
  point,
  text,
  icon,
  color = colors.primary,
  label,
  onMove,
  onPress,
}) {
  const { Marker } = useRuntime().drivers.map;
  // Android draws a marker once, into a bitmap, so a new look needs a new marker.
  const markerId = [id, text, icon, color].join('/');
  return (
    <Marker key={markerId} id={markerId} point={point} onMove={onMove} onPress={() => onPress?.()}>
      <View accessible role="img" aria-label={label} style={styles.target}>
        <View style={[styles.disc, { backgroundColor: color }]}>
          {icon ? (
            <Icon name={icon} size={16} />
          ) : (
            <AppText variant="label" allowFontScaling={false}>
              {text}
            </AppText>
          )}
        </View>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    borderWidth: 2,
    borderColor: colors.overlay,
    ...floatingShadow,
  },
});
