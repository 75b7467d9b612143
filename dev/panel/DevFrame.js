import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import Button from '../../common/components/Button';
import { colors, radii, spacing } from '../../common/theme';
import { IS_BROWSER } from '../host';
import PanelHeader from './PanelHeader';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const MAX_PHONE_WIDTH = 430;
const MIN_WIDTH_FOR_SIDE_PANEL = 770;

/**
 * Holds the app at phone width with the control panel outside it: alongside in a wide window, and
 * behind a button on a phone. A phone-sized browser window shows the app alone.
 */
export default function DevFrame({ runtime, sections, children }) {
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_SIDE_PANEL;
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={[styles.frame, isWide && styles.wideFrame]}>
      <View testID="phone" style={isWide ? styles.framedPhone : styles.phone}>
        {children}
      </View>
      {(isWide || isExpanded) && (
        <ScrollView
          testID="control-panel"
          style={styles.panel}
          contentContainerStyle={styles.cards}
        >
          <PanelHeader />
          {sections.map((Section, index) => (
            <Section key={index} runtime={runtime} />
          ))}
        </ScrollView>
      )}
      {!isWide && !IS_BROWSER && (
        <Button
          variant="link"
          label="Control panel"
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.bar },
  wideFrame: { flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.outline },
  phone: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_PHONE_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
  },
  framedPhone: {
    width: PHONE_WIDTH,
    maxHeight: PHONE_HEIGHT,
    margin: spacing.page,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  panel: { flex: 1, maxWidth: 960 },
  cards: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: spacing.gap,
    padding: spacing.page,
  },
  toggle: { marginBottom: initialWindowMetrics?.insets.bottom },
});
