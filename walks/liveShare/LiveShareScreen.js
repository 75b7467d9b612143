import SignInNotice from '../../account/components/SignInNotice';
import useSession from '../../account/hooks/useSession';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import Notice from '../../common/components/Notice';
import Row from '../../common/components/Row';
import Screen from '../../common/components/Screen';
import ShareLinkCard from '../../common/components/ShareLinkCard';
import SwitchRow from '../../common/components/SwitchRow';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useFeedback from '../../common/hooks/useFeedback';
import useRuntime from '../../common/hooks/useRuntime';
import DueBackCard from './components/DueBackCard';
import LinkDetailsCard from './components/LinkDetailsCard';
import LiveShareIntro from './components/LiveShareIntro';
import PhoneSettingsNotices from './components/PhoneSettingsNotices';
import useLiveShare from './hooks/useLiveShare';
import useShareToggle from './hooks/useShareToggle';
import { hasUnsentChange } from './services/collections';
import { formatTimeAndDay } from './services/shareTime';

// The due-back time is in the message too, so the watcher still has it once the page has ended.
const buildInvitation = ({ dueBackAt }) =>
  dueBackAt ? `I’m due back by ${formatTimeAndDay(dueBackAt)}. Follow my walk:` : 'Follow my walk:';

export default function LiveShareScreen({ navigation }) {
  const { config, drivers, services } = useRuntime();
  const { liveShare } = services;
  const { showToast } = useFeedback();
  const { user } = useSession();
  const { share, statuses, now } = useLiveShare();
  const toggle = useShareToggle();
  const renew = useAsyncAction({
    async action() {
      await liveShare.renewShare();
      await liveShare.sendNow();
      const renewedShare = liveShare.getCurrentShare();
      const isSent = renewedShare && !hasUnsentChange(renewedShare);
      showToast({
        message: isSent ? 'Renewed for 24 hours' : 'Not renewed yet. Fellmark keeps trying.',
        isError: !isSent,
      });
    },
  });
  const isOn = share?.status === 'on';
  const url = share && `${config.webUrl}/live/${share.token}`;
  const sendLink = useAsyncAction({
    action: () => drivers.documents.shareText(`${buildInvitation(share)} ${url}`),
  });

  const footer = isOn && share.walkId === null && (
    <Row wrap>
      <Button grow icon="share-outline" label="Send link" onPress={sendLink.run} />
      <Button
        grow
        variant="secondary"
        label="Go to Record"
        onPress={() => navigation.navigate('Record', undefined, { pop: true })}
      />
    </Row>
  );
  return (
    <Screen key={share?.walkId} footer={footer}>
      <SignInNotice purpose="share a walk live" />
      <Card isList>
        <SwitchRow
          icon="radio-outline"
          title="Share my walk live"
          subtitle={share ? 'Anyone with the link can see you' : 'Let someone at home follow you'}
          value={Boolean(share)}
          disabled={!user}
          onChange={toggle.run}
        />
      </Card>
      {statuses.map(({ tone, title, message, offersRenewal }, index) => (
        <Notice
          key={index}
          tone={tone}
          title={title}
          message={message}
          action={offersRenewal && { label: 'Renew for 24 hours', onPress: renew.run }}
        />
      ))}
      {isOn && (
        <>
          <PhoneSettingsNotices share={share} now={now} />
          <DueBackCard key={share.expiresAt} share={share} now={now} />
        </>
      )}
      {share ? <ShareLinkCard url={url} message={buildInvitation(share)} /> : <LiveShareIntro />}
      {isOn && <LinkDetailsCard share={share} now={now} onRenew={renew.run} />}
      <AppText variant="caption" color="muted">
        Fellmark alerts nobody. Ask someone to check the page, and agree what they will do if you
        are late.
      </AppText>
    </Screen>
  );
}
