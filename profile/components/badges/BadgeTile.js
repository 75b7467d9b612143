import { StyleSheet, View } from 'react-native';
import AppText from '../../../common/components/AppText';
import ProgressBar from '../../../common/components/ProgressBar';
import Touchable from '../../../common/components/Touchable';
import { spacing } from '../../../common/theme';
import useAchievementView from '../../hooks/useAchievementView';
import BadgeArt from './BadgeArt';

function TileCaption({ text, needsPremium }) {
  return (
    <AppText variant="caption" align="center" color={needsPremium ? 'warning' : 'muted'}>
      {needsPremium ? 'Premium' : text}
    </AppText>
  );
}

/** `isCompact` fits four to a row and names a milestone by its percentage alone. */
export default function BadgeTile({ achievement, isCompact, onPress }) {
  const { name, status, target, art, fraction, needsPremium } = useAchievementView({ achievement });
  return (
    <Touchable
      accessibilityHint={art.isEarned ? 'Earned' : status}
      onPress={onPress}
      style={[styles.tile, isCompact && styles.compact]}
    >
      <BadgeArt {...art} size={isCompact ? 56 : 72} />
      <AppText
        variant="label"
        align="center"
        color={art.isEarned ? 'text' : 'muted'}
        style={styles.name}
      >
        {isCompact ? `${art.percentage}%` : name}
      </AppText>
      <TileCaption text={art.isEarned ? status : target} needsPremium={needsPremium} />
      {fraction !== null && (
        <View style={styles.bar}>
          <ProgressBar label={name} fraction={fraction} color="link" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '33.33%',
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
  compact: { width: '25%' },
  name: { marginTop: spacing.xs, fontSize: 13, lineHeight: 17 },
  bar: { width: 52, marginTop: spacing.xs },
});
