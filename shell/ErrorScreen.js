import { StyleSheet, View } from 'react-native';
import Button from '../common/components/Button';
import EmptyState from '../common/components/EmptyState';
import { colors } from '../common/theme';

export default function ErrorScreen({ title, message, onRetry }) {
  return (
    <View style={styles.page}>
      <EmptyState icon="warning" title={title} message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
});
