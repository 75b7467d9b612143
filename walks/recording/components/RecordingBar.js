import {
  getFocusedRouteNameFromRoute,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Icon from '../../../common/components/Icon';
import Touchable from '../../../common/components/Touchable';
import { joinDetails } from '../../../common/format/text';
import useFormatters from '../../../common/hooks/useFormatters';
import useNow from '../../../common/hooks/useNow';
import { colors, spacing, TOUCH_TARGET_SIZE } from '../../../common/theme';
import useRecording from '../hooks/useRecording';
import { openRecordScreen } from '../openRecordScreen';
import { formatStopwatch, getElapsedS, isSignalLost } from '../services/liveStatus';

function getWarning(state, now) {
  if (state.problem) {
    return 'Check your recording';
  }
  if (state.status === 'paused') {
    return 'Paused';
  }
  return !state.position || isSignalLost(state, now) ? 'No GPS signal' : null;
}

function ActiveBar({ state }) {
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const now = useNow({ intervalMs: 1000 });
  const warning = getWarning(state, now);
  const color = warning ? 'overlayText' : 'text';
  return (
    <Touchable
      accessibilityHint="Returns to your walk"
      style={[styles.bar, warning && styles.warning]}
      onPress={() => openRecordScreen(navigation)}
    >
      <Icon name={warning ? 'alert-circle' : 'radio-button-on'} color={color} />
      <AppText variant="label" color={color} style={styles.text}>
        {joinDetails(
          warning ?? 'Recording',
          formatDistance(state.distanceM),
          formatStopwatch(getElapsedS(state, now)),
        )}
      </AppText>
      <Icon name="chevron-forward" size={18} color={color} />
    </Touchable>
  );
}

/** Leads back to a walk in progress from any other screen. */
export default function RecordingBar() {
  const state = useRecording();
  const screenName = useNavigationState(({ routes, index }) =>
    getFocusedRouteNameFromRoute(routes[index]),
  );
  return state.status !== 'idle' && screenName !== 'Record' && <ActiveBar state={state} />;
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    backgroundColor: colors.primary,
  },
  warning: { backgroundColor: colors.warning },
  text: { flex: 1, fontVariant: ['tabular-nums'] },
});
