import { StyleSheet } from 'react-native';
import { colors, floatingShadow, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import Touchable from './Touchable';

/** A toggle when `isSelected` is given, otherwise a button. `isOverMap` gives the white look. */
export default function Chip({ label, icon, isSelected, isOverMap, ...touchableProps }) {
  const color = isOverMap && !isSelected ? 'overlayText' : 'text';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={styles.target}
      {...touchableProps}
    >
      <Row
        gap={6}
        style={[styles.chip, isOverMap && styles.overMap, isSelected && styles.selected]}
      >
        {Boolean(icon) && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.chip,
    backgroundColor: colors.raised,
  },
  overMap: { backgroundColor: colors.overlay, ...floatingShadow },
  selected: { backgroundColor: colors.primary },
});
