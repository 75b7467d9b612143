import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import AppText from './AppText';
import Column from './Column';
import Icon from './Icon';
import Touchable from './Touchable';

/** A pressable row shows a chevron unless `trailing` is given. */
export default function ListRow({ title, subtitle, icon, leading, trailing, style, ...viewProps }) {
  const Container = viewProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...viewProps}>
      {icon ? <Icon name={icon} size={22} color="link" /> : leading}
      <Column fill gap={0}>
        <AppText variant="strong">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </Column>
      {trailing ?? (viewProps.onPress && <Icon name="chevron-forward" size={18} color="muted" />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 10,
  },
});
