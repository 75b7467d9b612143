import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../theme';
import AppText from './AppText';
import Column from './Column';

export default function LoadingState({ message }) {
  return (
    <Column style={styles.container}>
      <ActivityIndicator aria-label={message} color={colors.link} />
      <AppText color="muted" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.section },
});
