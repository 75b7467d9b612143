import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { mapColors } from '../../../map/services/style/palette';

/** A patch of map. `markup` is SVG on a canvas of 56 by 32. */
export default function KeySample({ markup }) {
  const xml = `<svg viewBox="0 0 56 32"><rect width="56" height="32" fill="${mapColors.land}"/>${markup}</svg>`;
  return (
    <View aria-hidden style={styles.sample}>
      <SvgXml xml={xml} width={56} height={32} />
    </View>
  );
}

const styles = StyleSheet.create({
  sample: { overflow: 'hidden', borderRadius: 6 },
});
