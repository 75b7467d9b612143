import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Touchable from '../../../common/components/Touchable';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../../common/theme';
import { BANNER_INSET_COLOR } from '../followingColors';

export default function BannerButton({ label, onPress }) {
  return (
    <Touchable style={styles.button} onPress={onPress}>
      <AppText variant="label" color="overlayText" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.gap,
    borderRadius: radii.button,
    backgroundColor: BANNER_INSET_COLOR,
  },
});
