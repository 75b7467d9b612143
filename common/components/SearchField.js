import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../theme';
import Icon from './Icon';
import IconButton from './IconButton';
import TextField from './TextField';

export default function SearchField({ label, value, onChangeText, ...inputProps }) {
  return (
    <View style={styles.container}>
      <TextField
        isLabelHidden
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      <View style={styles.icon}>
        <Icon name="search" color="muted" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="muted"
          onPress={() => onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingLeft: 42, paddingRight: TOUCH_TARGET_SIZE },
  icon: { position: 'absolute', left: 13, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
