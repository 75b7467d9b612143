import ActionTile from '../../common/components/ActionTile';
import usePartyLinkProps from '../hooks/usePartyLinkProps';

export default function PartyTile() {
  return <ActionTile {...usePartyLinkProps()} />;
}
