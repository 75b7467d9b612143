import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Column from '../../common/components/Column';
import { spacing } from '../../common/theme';

export default function PanelHeader() {
  return (
    <Column gap={spacing.xs} style={styles.header}>
      <AppText variant="section">Control panel</AppText>
      <AppText>
        These controls simulate the phone’s hardware and the outside services. They are not part of
        the app. For a quick tour, choose Continue offline, load the sample log, then race a ghost.
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { width: '100%' },
});
