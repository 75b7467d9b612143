import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../common/components/Icon';
import Touchable from '../../common/components/Touchable';
import { colors } from '../../common/theme';

/**
 * Shows one of `pages`, each `{ title, screen }`. A tap anywhere outside a button shows the next,
 * because a swipe is unreliable in gloves and Wear OS uses one to close the app.
 */
export default function Pager({ pages, initialIndex = 0 }) {
  const [index, setIndex] = useState(initialIndex);
  const nextIndex = (index + 1) % pages.length;
  return (
    <View style={styles.pager}>
      <Touchable
        aria-label={`Show ${pages[nextIndex].title}`}
        onPress={() => setIndex(nextIndex)}
        style={[StyleSheet.absoluteFill, styles.nextButton]}
      >
        <Icon name="chevron-forward" size={18} color="muted" />
      </Touchable>
      {pages[index].screen}
      <View style={styles.dots}>
        {pages.map(({ title }, pageIndex) => (
          <View key={title} style={[styles.dot, pageIndex === index && styles.currentDot]} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  nextButton: { alignItems: 'flex-end', justifyContent: 'center' },
  dots: {
    position: 'absolute',
    top: 7,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 4,
    pointerEvents: 'none',
  },
  dot: { width: 5, height: 5, borderRadius: 3, backgroundColor: colors.outline },
  currentDot: { backgroundColor: colors.text },
});
