import { useNavigation } from '@react-navigation/native';
import Card from '../../common/components/Card';
import Notice from '../../common/components/Notice';
import Section from '../../common/components/Section';
import { formatCount } from '../../common/format/text';
import { getBoundingBox } from '../../common/geo/distance';
import MapPreview from '../../map/components/MapPreview';
import PositionLayer from '../../map/layers/PositionLayer';
import MemberRow from './MemberRow';
import PartyLayer from './PartyLayer';

const compareMembers = (first, second) =>
  first.name.localeCompare(second.name) || first.memberId - second.memberId;

export default function MembersSection({ party: { members, ownPosition } }) {
  const navigation = useNavigation();
  if (members.length === 0) {
    return (
      <Notice
        icon="radio-outline"
        title="Looking for the others"
        message="They appear within a minute of joining. Stand close with Fellmark open, and check that every phone shows the same code."
      />
    );
  }

  const positions = [ownPosition, ...members.map((member) => member.position)].filter(Boolean);
  const showOnMap = (point) => navigation.navigate('Map', { point });
  return (
    <Section title={`You and ${formatCount(members.length, 'other')}`}>
      {positions.length > 0 && (
        <MapPreview label="Map of the party" height={240} box={getBoundingBox(positions)}>
          <PartyLayer />
          <PositionLayer position={ownPosition} />
        </MapPreview>
      )}
      <Card isList>
        {[...members].sort(compareMembers).map((member) => (
          <MemberRow
            key={member.memberId}
            member={member}
            ownPosition={ownPosition}
            onShowOnMap={showOnMap}
          />
        ))}
      </Card>
    </Section>
  );
}
