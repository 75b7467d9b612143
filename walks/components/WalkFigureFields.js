import { StyleSheet } from 'react-native';
import Row from '../../common/components/Row';
import TextField from '../../common/components/TextField';
import { spacing } from '../../common/theme';

const MAX_FIGURE_LENGTH = 12;

export default function WalkFigureFields({ form: { values, errors, units, setValue } }) {
  const renderField = (key, label) => (
    <TextField
      fill
      label={label}
      inputMode="decimal"
      maxLength={MAX_FIGURE_LENGTH}
      value={values[key]}
      error={errors[key]}
      onChangeText={(text) => setValue(key, text)}
    />
  );
  return (
    <>
      <Row gap={spacing.gap} style={styles.row}>
        {renderField('distance', `Distance (${units.distance})`)}
        {renderField('ascent', `Ascent (${units.height})`)}
      </Row>
      <Row gap={spacing.gap} style={styles.row}>
        {renderField('hours', 'Hours')}
        {renderField('minutes', 'Minutes')}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
});
