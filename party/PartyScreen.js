import JoinedPartyView from './components/JoinedPartyView';
import PartyForm from './components/PartyForm';
import useParty from './hooks/useParty';

/** A link's `code` is only ever offered: opening a link never shares a position by itself. */
export default function PartyScreen({ navigation, route }) {
  const { party, hasExpired } = useParty();
  const linkedCode = route.params?.code;
  const clearLinkedCode = () => navigation.setParams({ code: undefined });

  return party ? (
    <JoinedPartyView party={party} linkedCode={linkedCode} onJoined={clearLinkedCode} />
  ) : (
    <PartyForm
      key={linkedCode}
      linkedCode={linkedCode}
      hasExpired={hasExpired}
      onJoined={clearLinkedCode}
    />
  );
}
