import SignInNotice from '../../account/components/SignInNotice';
import useEntitlement from '../../account/hooks/useEntitlement';
import useSession from '../../account/hooks/useSession';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';
import Notice from '../../common/components/Notice';
import Screen from '../../common/components/Screen';
import { formatCount } from '../../common/format/text';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useFeedback from '../../common/hooks/useFeedback';
import { useRecords } from '../../common/hooks/useRecords';
import useRuntime from '../../common/hooks/useRuntime';
import { ascents } from '../../hills/services/collections';

export default function DeleteAccountScreen({ navigation }) {
  const { authentication, session } = useRuntime().services;
  const { confirm, showToast } = useFeedback();
  const { user } = useSession();
  const { entitlement } = useEntitlement();
  const ascentCount = useRecords({ collection: ascents }).length;

  const deleteAccount = useAsyncAction({
    showsErrorInline: true,
    async action() {
      session.assertCanLeaveAccount();
      const isConfirmed = await confirm({
        title: 'Delete your account for good?',
        message: `Everything under ${user.email ?? user.phoneNumber} will be erased. This cannot be undone.`,
        confirmLabel: 'Delete for good',
        cancelLabel: 'Keep my account',
        isDestructive: true,
      });
      if (isConfirmed) {
        await authentication.deleteAccount();
        showToast({ message: 'Your account has been deleted' });
        navigation.goBack();
      }
    },
  });

  if (!user && !deleteAccount.isBusy) {
    return (
      <Screen>
        <SignInNotice purpose="delete your account" />
      </Screen>
    );
  }
  const footer = (
    <>
      <Notice tone="danger" message={deleteAccount.errorMessage} />
      <Button
        variant="danger"
        label="Delete my account"
        isBusy={deleteAccount.isBusy}
        onPress={deleteAccount.run}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <AppText color="muted">
        Deleting your account erases all of this, from the cloud and from this phone.
      </AppText>
      <Card isList>
        <ListRow
          icon="triangle-outline"
          title="Your log"
          subtitle={`${formatCount(ascentCount, 'ascent')}, your badges and your completion ranks`}
        />
        <ListRow
          icon="footsteps-outline"
          title="Your walks and plans"
          subtitle="Tracks, photos, routes and gear lists"
        />
        <ListRow
          icon="people-outline"
          title="What you have shared"
          subtitle="Reports, public efforts and links"
        />
      </Card>
      {entitlement?.willRenew && (
        <Notice
          tone="warning"
          title="Cancel Premium first"
          message="The store keeps charging until you cancel the subscription there."
          action={{ label: 'Manage subscription', onPress: () => navigation.navigate('Upgrade') }}
        />
      )}
      <Notice
        icon="archive-outline"
        message="A backup lets you bring your log back, with or without an account."
        action={{ label: 'Save a backup first', onPress: () => navigation.navigate('YourData') }}
      />
    </Screen>
  );
}
