import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';

export default function PanelCard({ title, children }) {
  return (
    <Card style={styles.card}>
      <AppText variant="label" color="muted">
        {title}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: 300, gap: 8 },
});
