import Chip from '../../common/components/Chip';
import useParty from '../hooks/useParty';
import usePartyLinkProps from '../hooks/usePartyLinkProps';

/** Shown only in a party, as a reminder that the walker's position is being shared. */
export default function PartyMapChip() {
  const { party } = useParty();
  const linkProps = usePartyLinkProps();
  return party ? <Chip isOverMap {...linkProps} /> : null;
}
