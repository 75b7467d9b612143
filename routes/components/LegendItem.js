import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Row from '../../common/components/Row';

export default function LegendItem({ color, label, textColor = 'text' }) {
  return (
    <Row gap={6}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <AppText variant="caption" color={textColor}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
