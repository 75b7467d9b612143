import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import AppText from '../../../common/components/AppText';
import Column from '../../../common/components/Column';
import IconButton from '../../../common/components/IconButton';
import Row from '../../../common/components/Row';
import { spacing } from '../../../common/theme';

/** A heading, the main buttons (`children`), then `otherActions` in one row that scrolls. */
export default function SelectionLayout({
  leading,
  title,
  lines,
  otherActions,
  onClose,
  children,
}) {
  return (
    <>
      <Row gap={spacing.gap} style={styles.header}>
        {leading}
        <Column fill gap={2}>
          <AppText variant="section">{title}</AppText>
          {lines.filter(Boolean).map((line) => (
            <AppText key={line} variant="caption" color="muted">
              {line}
            </AppText>
          ))}
        </Column>
        <IconButton
          icon="close"
          label="Close"
          color="muted"
          onPress={onClose}
          style={styles.close}
        />
      </Row>
      <Column gap={spacing.sm}>
        <Row>{children}</Row>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.actions}
        >
          {otherActions}
        </ScrollView>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  close: { marginTop: -spacing.gap, marginRight: -spacing.gap },
  scroller: { marginHorizontal: -spacing.page },
  actions: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.page },
});
