import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import useFormatters from '../../common/hooks/useFormatters';
import { colors, spacing } from '../../common/theme';
import useCoveringPack from '../hooks/useCoveringPack';
import { getScaleBar } from '../services/scaleBar';
import { PACK_MIN_ZOOM } from '../services/style/zooms';

/** The scale bar and the credit. */
export default function MapFooter({ camera, padding, bottom = padding?.bottom ?? 0 }) {
  const pack = useCoveringPack({ point: camera.center });
  const { units } = useFormatters();
  const { label, widthPx } = getScaleBar(camera, units.distance);
  const isInvented = camera.zoom >= PACK_MIN_ZOOM && pack?.isInvented;
  return (
    <View style={[styles.footer, { bottom }]}>
      <View
        accessible
        role="img"
        aria-label={`Scale bar: ${label}`}
        style={[styles.scale, { width: widthPx }]}
      >
        <AppText
          color="overlayText"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.scaleText}
        >
          {label}
        </AppText>
      </View>
      <AppText color="overlayText" allowFontScaling={false} style={styles.credit}>
        {isInvented ? 'Invented map: not for navigation' : '© OpenStreetMap'}
      </AppText>
    </View>
  );
}

const BACKDROP_COLOR = 'rgba(255, 255, 255, 0.7)';

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gap,
    paddingBottom: 6,
    pointerEvents: 'none',
  },
  scale: {
    alignItems: 'center',
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.overlayText,
    backgroundColor: BACKDROP_COLOR,
  },
  scaleText: { minWidth: 48, textAlign: 'center', fontSize: 10, lineHeight: 13, fontWeight: '600' },
  credit: {
    paddingHorizontal: spacing.xs,
    borderRadius: 4,
    fontSize: 10,
    lineHeight: 14,
    backgroundColor: BACKDROP_COLOR,
  },
});
