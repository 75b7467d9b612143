import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';

/** Children are the buttons that say what to do next. */
export default function EmptyState({ icon, title, message, children }) {
  return (
    <Column style={styles.container}>
      <View style={styles.icon}>
        <Icon name={icon} size={30} color="link" />
      </View>
      <AppText variant="section" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="muted" align="center">
          {message}
        </AppText>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.section, paddingHorizontal: spacing.page },
  icon: {
    width: 64,
    height: 64,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 32,
    backgroundColor: colors.infoTint,
  },
});
