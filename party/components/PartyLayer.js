import { useMemo } from 'react';
import { formatAge } from '../../common/format/dates';
import PinLayer from '../../map/layers/PinLayer';
import useParty from '../hooks/useParty';
import { getMemberAppearance, isStale } from '../services/memberAppearance';

function createPin(member) {
  const { color, initials, opacity } = getMemberAppearance(member);
  return {
    id: String(member.memberId),
    ...member.position,
    color,
    opacity,
    text: initials,
    label: isStale(member) ? `${member.name}, ${formatAge(member.ageMs)}` : member.name,
  };
}

export default function PartyLayer() {
  const { party } = useParty();
  const pins = useMemo(
    () => party?.members.filter((member) => member.position).map(createPin),
    [party],
  );
  return pins ? <PinLayer id="party" pins={pins} radius={13} /> : null;
}
