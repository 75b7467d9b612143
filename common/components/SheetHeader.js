import { StyleSheet } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import Column from './Column';
import IconButton from './IconButton';
import Row from './Row';

/** A bottom sheet's title and close button. Empty `captions` are left out. */
export default function SheetHeader({ leading, title, captions = [], onClose }) {
  return (
    <Row gap={0} style={styles.header}>
      <Row gap={spacing.gap} style={styles.heading}>
        {leading}
        <Column fill gap={2}>
          <AppText variant="section">{title}</AppText>
          {captions.filter(Boolean).map((caption) => (
            <AppText key={caption} variant="caption" color="muted">
              {caption}
            </AppText>
          ))}
        </Column>
      </Row>
      <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start', marginRight: -spacing.gap },
  heading: { flex: 1, alignItems: 'flex-start', paddingTop: spacing.gap },
});
