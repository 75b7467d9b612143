import { Image, StyleSheet } from 'react-native';
import logo from '../assets/logo.png';
import useWatchedPosition from '../common/hooks/useWatchedPosition';
import Face from './components/Face';
import FaceText from './components/FaceText';
import useSyncState from './hooks/useSyncState';
import { describeSync } from './services/statusText';

function describeGps({ position, permission }) {
  if (permission === 'denied') {
    return { color: 'warning', title: 'Location not allowed' };
  }
  if (position) {
    return { color: 'success', title: 'GPS ready' };
  }
  return { color: 'muted', title: permission === 'granted' ? 'Finding GPS' : 'No phone needed' };
}

export default function StartScreen({ onStart }) {
  const gps = describeGps(useWatchedPosition());
  const syncState = useSyncState();
  const statuses = syncState.pendingWalkCount > 0 ? [gps, describeSync(syncState)] : [gps];
  return (
    <Face actions={[{ label: 'Start', onPress: onStart }]}>
      <Image aria-hidden source={logo} style={styles.logo} />
      <FaceText variant="title">Fellmark</FaceText>
      {statuses.map(({ color, title }) => (
        <FaceText key={title} variant="label" color={color}>
          {title}
        </FaceText>
      ))}
    </Face>
  );
}

const styles = StyleSheet.create({
  // The image has an adaptive icon's transparent margin.
  logo: { width: 80, height: 80, marginVertical: -22 },
});
