import { PixelRatio, StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const MIN_WIDTH = 64;

/** An icon above a short label, for an ActionTileRow. */
export default function ActionTile({ icon, label, ...touchableProps }) {
  return (
    <Touchable
      style={[styles.tile, { flexBasis: MIN_WIDTH * PixelRatio.getFontScale() }]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color="link" />
      <AppText variant="caption" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.raised,
  },
});
