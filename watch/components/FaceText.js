import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';

const MAX_FONT_SCALE = 1.1;

/** Centred text that shrinks to fit, because a face has no room to scroll or wrap freely. */
export default function FaceText({ numberOfLines = 1, style, ...textProps }) {
  return (
    <AppText
      align="center"
      numberOfLines={numberOfLines}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
});
