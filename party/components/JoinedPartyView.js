import SignInNotice from '../../account/components/SignInNotice';
import Button from '../../common/components/Button';
import Screen from '../../common/components/Screen';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useFeedback from '../../common/hooks/useFeedback';
import useRuntime from '../../common/hooks/useRuntime';
import ConnectionCard from './ConnectionCard';
import InvitationCard from './InvitationCard';
import MembersSection from './MembersSection';
import OtherPartyNotice from './OtherPartyNotice';
import PartyLimitsSection from './PartyLimitsSection';
import PartyProblemNotices from './PartyProblemNotices';

export default function JoinedPartyView({ party, linkedCode, onJoined }) {
  const { services } = useRuntime();
  const { confirm } = useFeedback();
  const leave = useAsyncAction({
    async action() {
      const isConfirmed = await confirm({
        title: 'Leave this party?',
        message: `You stop sharing your position and seeing the others. You can rejoin with the code ${party.code}.`,
        confirmLabel: 'Leave',
        isDestructive: true,
      });
      if (isConfirmed) {
        await services.party.leaveParty();
      }
    },
  });

  return (
    <Screen>
      <OtherPartyNotice currentCode={party.code} linkedCode={linkedCode} onJoined={onJoined} />
      <PartyProblemNotices party={party} />
      <InvitationCard party={party} />
      <MembersSection party={party} />
      <ConnectionCard party={party} />
      <SignInNotice purpose="see each other beyond Bluetooth range when you have signal" />
      <Button variant="danger" icon="exit-outline" label="Leave party" onPress={leave.run} />
      <PartyLimitsSection />
    </Screen>
  );
}
