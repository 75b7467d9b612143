import { StyleSheet } from 'react-native';
import ActionTileRow from '../../../common/components/ActionTileRow';
import AppText from '../../../common/components/AppText';
import Column from '../../../common/components/Column';
import IconButton from '../../../common/components/IconButton';
import Row from '../../../common/components/Row';
import { spacing } from '../../../common/theme';

/** A heading, the main buttons (`children`), then the tiles in `otherActions`. */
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
        <ActionTileRow>{otherActions}</ActionTileRow>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  close: { marginTop: -spacing.gap, marginRight: -spacing.gap },
});
