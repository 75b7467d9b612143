import useParty from '../hooks/useParty';
import PartyChip from './PartyChip';

/** Shown only in a party, as a reminder that the walker's position is being shared. */
export default function PartyMapChip() {
  const { party } = useParty();
  return party ? <PartyChip isOverMap /> : null;
}
