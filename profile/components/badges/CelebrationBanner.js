import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../../common/components/AppText';
import Column from '../../../common/components/Column';
import useRuntime from '../../../common/hooks/useRuntime';
import { colors, floatingShadow, radii, spacing } from '../../../common/theme';
import BadgeArt from './BadgeArt';

const VISIBLE_DURATION_MS = 5000;
const EXIT_DURATION_MS = 200;
// Clears the navigation header and a toast, which hold the buttons that matter after a save.
const TOP_OFFSET = 68;
const BADGE_SPRING = { duration: 900, dampingRatio: 0.45 };

/** Takes no touches, and calls `onEnd` by itself. */
export default function CelebrationBanner({ celebration, onEnd }) {
  const { rule, heading, detail } = celebration;
  const { haptics } = useRuntime().drivers;
  const insets = useSafeAreaInsets();
  const bannerScale = useSharedValue(0.8);
  const badgeScale = useSharedValue(0.3);

  useEffect(() => {
    haptics.signalSuccess();
    AccessibilityInfo.announceForAccessibility(`${heading}. ${rule.name}. ${detail}`);
    bannerScale.set(withSpring(1));
    badgeScale.set(withSpring(1, BADGE_SPRING));
    const timers = [
      setTimeout(
        () => bannerScale.set(withTiming(0, { duration: EXIT_DURATION_MS })),
        VISIBLE_DURATION_MS,
      ),
      setTimeout(onEnd, VISIBLE_DURATION_MS + EXIT_DURATION_MS),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [rule, heading, detail, haptics, bannerScale, badgeScale, onEnd]);

  const bannerStyle = useAnimatedStyle(() => ({ transform: [{ scale: bannerScale.get() }] }));
  const badgeStyle = useAnimatedStyle(() => ({ transform: [{ scale: badgeScale.get() }] }));

  return (
    <Animated.View
      role="note"
      aria-label="Celebration"
      style={[styles.banner, { top: insets.top + TOP_OFFSET }, bannerStyle]}
    >
      <Animated.View style={badgeStyle}>
        <BadgeArt
          isEarned
          kind={rule.kind}
          emblem={rule.emblem}
          percentage={rule.percentage}
          size={68}
        />
      </Animated.View>
      <Column fill gap={0}>
        <AppText variant="label" color="warning">
          {heading}
        </AppText>
        <AppText variant="section" role={undefined}>
          {rule.name}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {detail}
        </AppText>
      </Column>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.warningTint,
    pointerEvents: 'none',
    ...floatingShadow,
  },
});
