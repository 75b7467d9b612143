import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, color, style, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
