import { ScrollView, StyleSheet, View } from 'react-native';
import SegmentedControl from '../../common/components/SegmentedControl';
import { colors, spacing } from '../../common/theme';
import { createDevSetting, useDevSetting } from '../devSetting';
import WatchPanel from './WatchPanel';

const DIAMETER_OPTIONS = [192, 227].map((value) => ({ value, label: `${value} dp` }));
const faceDiameter = createDevSetting('watch.faceDiameter', DIAMETER_OPTIONS[0].value);

/** Clips the app to a round face, with the control panel outside it. */
export default function WatchFrame({ runtime, children }) {
  const diameter = useDevSetting({ setting: faceDiameter });
  return (
    <ScrollView style={styles.frame} contentContainerStyle={styles.content}>
      <View style={styles.device}>
        <View style={styles.bezel}>
          <View testID="watch" style={[styles.face, { width: diameter, height: diameter }]}>
            {children}
          </View>
        </View>
        <SegmentedControl
          label="Face size"
          options={DIAMETER_OPTIONS}
          value={diameter}
          onChange={faceDiameter.set}
        />
      </View>
      <WatchPanel runtime={runtime} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.page },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.gap,
    padding: spacing.page,
  },
  device: { width: 300, gap: spacing.page },
  bezel: {
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: '50%',
    backgroundColor: colors.muted,
  },
  face: { borderRadius: '50%', overflow: 'hidden' },
});
