import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Icon from '../../common/components/Icon';
import Row from '../../common/components/Row';
import useIsOnline from '../../common/hooks/useIsOnline';
import { colors, radii } from '../../common/theme';
import useCoveringPack from '../hooks/useCoveringPack';

/** Says that the map at `point` needs no signal. Renders nothing where no pack is installed. */
export default function OfflineBadge({ point, style }) {
  const isOnline = useIsOnline();
  const pack = useCoveringPack({ point });
  return (
    pack && (
      <Row gap={5} style={[styles.badge, style]}>
        <Icon name={isOnline ? 'checkmark-circle' : 'cloud-offline'} size={14} color="success" />
        <AppText variant="caption">{isOnline ? 'Available offline' : 'Offline map'}</AppText>
      </Row>
    )
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingVertical: 3,
    paddingLeft: 7,
    paddingRight: 10,
    borderRadius: radii.chip,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
});
