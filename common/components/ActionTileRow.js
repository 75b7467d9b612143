import { StyleSheet } from 'react-native';
import Row from './Row';

/** ActionTiles of equal size. Four fit across a small phone, and they wrap with large text. */
export default function ActionTileRow({ children }) {
  return (
    <Row wrap gap={6} style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
});
