import useSession from '../../account/hooks/useSession';
import { hasUnconfirmedEmail } from '../../account/services/session';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import Row from '../../common/components/Row';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useFeedback from '../../common/hooks/useFeedback';
import useRuntime from '../../common/hooks/useRuntime';

export default function ConfirmEmailCard() {
  const { authentication, session } = useRuntime().services;
  const { showToast } = useFeedback();
  const { user } = useSession();

  const resendLink = useAsyncAction({
    async action() {
      await authentication.sendEmailVerification();
      showToast({ message: `Link sent to ${user.email}` });
    },
  });

  const checkStatus = useAsyncAction({
    async action() {
      await authentication.refreshIdentity();
      showToast({
        message: hasUnconfirmedEmail(session.getUser())
          ? 'Not confirmed yet. Open the link in the e-mail first.'
          : 'Address confirmed',
      });
    },
  });

  if (!hasUnconfirmedEmail(user)) {
    return null;
  }
  return (
    <Card>
      <AppText variant="strong" color="warning">
        Confirm your e-mail address
      </AppText>
      <AppText color="muted">
        Open the link that we sent, so that you can always get back in. Until you do, resetting your
        password or signing in another way disconnects Strava and ends your gear list links.
      </AppText>
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label="I have opened it"
          isBusy={checkStatus.isBusy}
          onPress={checkStatus.run}
        />
        <Button
          grow
          variant="link"
          label="Send again"
          isBusy={resendLink.isBusy}
          onPress={resendLink.run}
        />
      </Row>
    </Card>
  );
}
