import { StyleSheet, View } from 'react-native';
import Touchable from '../../common/components/Touchable';
import { colors } from '../../common/theme';
import FaceText from './FaceText';

/**
 * A round screen. Its content lets taps through to the Pager. One or two `actions`, each
 * `{ label, color, onPress, disabled }`, fill the bottom segment of the circle.
 */
export default function Face({ actions = [], children }) {
  const alignments = actions.length === 2 ? [styles.leftButton, styles.rightButton] : [];
  return (
    <View style={styles.face}>
      <View style={[styles.content, actions.length > 0 && styles.contentAboveActions]}>
        {children}
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, color = 'primary', ...pressableProps }, index) => (
            <Touchable
              key={label}
              style={[styles.button, alignments[index], { backgroundColor: colors[color] }]}
              {...pressableProps}
            >
              <FaceText variant="strong" style={actions.length === 1 && styles.largeLabel}>
                {label}
              </FaceText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, pointerEvents: 'box-none' },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: '10%',
    pointerEvents: 'none',
  },
  contentAboveActions: { paddingTop: '9%' },
  actions: { height: '30%', flexDirection: 'row', gap: 3 },
  button: { flex: 1, alignItems: 'center', paddingTop: 10 },
  leftButton: { alignItems: 'flex-end', paddingTop: 7, paddingRight: 7 },
  rightButton: { alignItems: 'flex-start', paddingTop: 7, paddingLeft: 7 },
  largeLabel: { fontSize: 19, lineHeight: 26 },
});
