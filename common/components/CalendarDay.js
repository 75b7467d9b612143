import { StyleSheet, View } from 'react-native';
import { formatPartialDate } from '../format/dates';
import { colors, TOUCH_TARGET_SIZE } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const DISC_SIZE = 38;
const TEXT_COLORS_BY_STATE = { today: 'link', disabled: 'muted' };

/**
 * A `dayComponent` for ThemedCalendar that fills its cell. The library's own is 32 px square.
 * `marking` is `{ fillColor, textColor, description }`, and its colours are keys of `colors`.
 */
export default function CalendarDay({ date, state, marking, onPress }) {
  return (
    <Touchable
      aria-label={[formatPartialDate(date.dateString), marking?.description]
        .filter(Boolean)
        .join(', ')}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <View style={[styles.disc, marking && { backgroundColor: colors[marking.fillColor] }]}>
        <AppText color={marking?.textColor ?? TEXT_COLORS_BY_STATE[state]}>{date.day}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    minWidth: DISC_SIZE,
    minHeight: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DISC_SIZE / 2,
  },
});
