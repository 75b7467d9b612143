import { StyleSheet, View } from 'react-native';
import AppText from '../../common/components/AppText';
import Column from '../../common/components/Column';
import Icon from '../../common/components/Icon';
import ListRow from '../../common/components/ListRow';
import Row from '../../common/components/Row';
import { formatAge } from '../../common/format/dates';
import { formatCompassPoint } from '../../common/format/units';
import { getBearingDeg, getDistanceM } from '../../common/geo/distance';
import { formatGridReference } from '../../common/geo/gridReference';
import useFormatters from '../../common/hooks/useFormatters';
import { colors, spacing } from '../../common/theme';
import { getMemberAppearance, isStale } from '../services/memberAppearance';

// Closer than this, the error of two GPS fixes makes a direction meaningless.
const MIN_DIRECTION_DISTANCE_M = 15;

const getTextColor = (member) => (isStale(member) ? 'muted' : 'text');

function RelativePosition({ from, member }) {
  const { formatDistance } = useFormatters();
  const distanceM = getDistanceM(from, member.position);
  const bearingDeg = getBearingDeg(from, member.position);
  return (
    <Column gap={0} style={styles.relativePosition}>
      <AppText variant="strong" color={getTextColor(member)}>
        {formatDistance(distanceM)}
      </AppText>
      {distanceM >= MIN_DIRECTION_DISTANCE_M && (
        <Row gap={spacing.xs}>
          <View style={{ transform: [{ rotate: `${bearingDeg}deg` }] }}>
            <Icon name="arrow-up" size={16} color="muted" />
          </View>
          <AppText variant="label" color="muted">
            {formatCompassPoint(bearingDeg)}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

export default function MemberRow({ member, ownPosition, onShowOnMap }) {
  const { name, position, ageMs } = member;
  const { color, initials } = getMemberAppearance(member);
  const backgroundColor = isStale(member) ? colors.raised : color;
  const positionText = position ? formatGridReference(position) : 'No GPS position yet';
  return (
    <ListRow
      title={name}
      subtitle={[`Seen ${formatAge(ageMs)}`, positionText].filter(Boolean).join('\n')}
      leading={
        <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
          <AppText variant="label" color={getTextColor(member)} maxFontSizeMultiplier={1.2}>
            {initials}
          </AppText>
        </View>
      }
      trailing={position && ownPosition && <RelativePosition from={ownPosition} member={member} />}
      onPress={position ? () => onShowOnMap(position) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 20,
  },
  relativePosition: { alignItems: 'flex-end' },
});
