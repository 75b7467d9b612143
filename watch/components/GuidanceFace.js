import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Icon from '../../common/components/Icon';
import Touchable from '../../common/components/Touchable';
import useFormatters from '../../common/hooks/useFormatters';
import useNow from '../../common/hooks/useNow';
import { colors, TOUCH_TARGET_SIZE } from '../../common/theme';
import { getTurnDeg } from '../../walks/following/services/backTrack';
import useRecording from '../../walks/recording/hooks/useRecording';
import { isSignalLost } from '../../walks/recording/services/liveStatus';
import useCompassHeading from '../hooks/useCompassHeading';
import useWakeLock from '../hooks/useWakeLock';
import { describeGuidance } from '../services/statusText';
import Face from './Face';
import FaceText from './FaceText';

const getClockHour = (turnDeg) => (Math.round(turnDeg / 30) + 12) % 12 || 12;

export default function GuidanceFace({ guidance, onStop }) {
  const { formatDistance } = useFormatters();
  const isPositionStale = isSignalLost(useRecording(), useNow({ intervalMs: 1000 }));
  const headingDeg = useCompassHeading() ?? guidance.headingDeg;
  const turnDeg = getTurnDeg(guidance.bearingDeg, headingDeg ?? 0);
  const { text, isReliable } = describeGuidance({ guidance, headingDeg, isPositionStale });
  const color = isReliable ? 'success' : 'warning';
  useWakeLock({ isEnabled: true });

  return (
    <>
      <Face>
        <FaceText variant="label" color={color}>
          {text}
        </FaceText>
        <View
          role="img"
          aria-label={`Arrow at ${getClockHour(turnDeg)} o’clock`}
          style={[styles.arrow, { transform: [{ rotate: `${Math.round(turnDeg)}deg` }] }]}
        >
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Path d="M50 2L81 87 50 70 19 87z" fill={colors[isPositionStale ? 'outline' : color]} />
          </Svg>
        </View>
        <FaceText variant="figure">
          {formatDistance(guidance.remainingM)}
          <FaceText color="muted" style={styles.inlineLabel}>
            {' left'}
          </FaceText>
        </FaceText>
        <FaceText variant="label" color={guidance.isOffPath ? 'warning' : 'muted'}>
          {formatDistance(guidance.offPathM)} to path
        </FaceText>
      </Face>
      <Touchable aria-label="Stop back-track" onPress={onStop} style={styles.stopButton}>
        <Icon name="close-circle" size={30} color="muted" />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  arrow: { height: '40%', aspectRatio: 1 },
  inlineLabel: { fontWeight: '600', lineHeight: 34 },
  stopButton: {
    position: 'absolute',
    top: '50%',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    marginTop: -TOUCH_TARGET_SIZE / 2,
    paddingLeft: 3,
    justifyContent: 'center',
  },
});
