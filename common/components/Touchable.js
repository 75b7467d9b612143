import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's pressed and disabled looks. `onPress` receives no arguments. */
export default function Touchable({
  style,
  disabled,
  onPress,
  role = 'button',
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
