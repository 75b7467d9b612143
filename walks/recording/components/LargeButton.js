import { StyleSheet } from 'react-native';
import Button from '../../../common/components/Button';

/** A button for gloved hands. Those in one Row share its width equally. */
export default function LargeButton(buttonProps) {
  return <Button style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 56 },
});
