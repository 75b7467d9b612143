import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Column from './Column';
import Row from './Row';

/** `action` holds the props of a link button beside the title. */
export default function Section({ title, action, children }) {
  return (
    <Column style={styles.section}>
      <Row spread>
        <AppText variant="section" style={styles.title}>
          {title}
        </AppText>
        {action && <Button variant="link" style={styles.action} {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.gap },
  title: { flexShrink: 1 },
  action: { marginVertical: -spacing.gap, marginRight: -spacing.sm },
});
