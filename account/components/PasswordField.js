import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import IconButton from '../../common/components/IconButton';
import TextField from '../../common/components/TextField';
import { TOUCH_TARGET_SIZE } from '../../common/theme';

function RevealableInput({ style, ...inputProps }) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.container}>
      <TextInput {...inputProps} secureTextEntry={!isRevealed} style={[style, styles.input]} />
      <IconButton
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        label={isRevealed ? 'Hide password' : 'Show password'}
        color="muted"
        onPress={() => setIsRevealed(!isRevealed)}
        style={styles.toggle}
      />
    </View>
  );
}

export default function PasswordField(inputProps) {
  return (
    <TextField
      label="Password"
      Input={RevealableInput}
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingRight: TOUCH_TARGET_SIZE },
  toggle: { position: 'absolute', right: 0 },
});
