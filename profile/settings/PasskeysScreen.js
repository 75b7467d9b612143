import SignInNotice from '../../account/components/SignInNotice';
import useOnlineQuery from '../../account/hooks/useOnlineQuery';
import useSession from '../../account/hooks/useSession';
import { hasUnconfirmedEmail } from '../../account/services/session';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import EmptyState from '../../common/components/EmptyState';
import IconButton from '../../common/components/IconButton';
import ListRow from '../../common/components/ListRow';
import LoadingState from '../../common/components/LoadingState';
import Notice from '../../common/components/Notice';
import Screen from '../../common/components/Screen';
import { formatAge, formatPartialDate, toDeviceDay } from '../../common/format/dates';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useFeedback from '../../common/hooks/useFeedback';
import useRuntime from '../../common/hooks/useRuntime';
import ConfirmEmailCard from './ConfirmEmailCard';

function PasskeyRow({ passkey, onRemoved }) {
  const { authentication } = useRuntime().services;
  const { confirm } = useFeedback();
  const remove = useAsyncAction({
    async action() {
      const isConfirmed = await confirm({
        title: 'Remove this passkey?',
        message: 'It will no longer sign you in. Your other ways in still work.',
        confirmLabel: 'Remove',
        isDestructive: true,
      });
      if (isConfirmed) {
        await authentication.removePasskey(passkey.id);
        onRemoved();
      }
    },
  });
  return (
    <ListRow
      icon="key-outline"
      title={`Added ${formatPartialDate(toDeviceDay(passkey.createdAt))}`}
      subtitle={
        passkey.lastUsedAt ? `Used ${formatAge(Date.now() - passkey.lastUsedAt)}` : 'Not used yet'
      }
      trailing={
        <IconButton
          icon="trash-outline"
          label="Remove passkey"
          color="dangerText"
          disabled={remove.isBusy}
          onPress={remove.run}
        />
      }
    />
  );
}

function PasskeyManager() {
  const { drivers, services } = useRuntime();
  const {
    data: passkeys,
    errorMessage,
    isLoading,
    reload,
  } = useOnlineQuery({ load: services.authentication.listPasskeys });
  const add = useAsyncAction({
    showsErrorInline: true,
    action: () => services.authentication.addPasskey().then(reload),
  });
  const footer = drivers.passkeys.isSupported() ? (
    <Button icon="add" label="Add a passkey" isBusy={add.isBusy} onPress={add.run} />
  ) : (
    <Notice message="This phone cannot make passkeys." />
  );

  return (
    <Screen footer={footer}>
      {isLoading && <LoadingState message="Loading your passkeys…" />}
      <Notice
        tone="warning"
        message={errorMessage}
        action={{ label: 'Try again', onPress: reload }}
      />
      {passkeys?.length === 0 && (
        <EmptyState
          icon="finger-print"
          title="No passkeys yet"
          message="A passkey signs you in the way you unlock your phone, with no password or code."
        />
      )}
      {passkeys?.length > 0 && (
        <Card isList>
          {passkeys.map((passkey) => (
            <PasskeyRow key={passkey.id} passkey={passkey} onRemoved={reload} />
          ))}
        </Card>
      )}
      <Notice tone="danger" message={add.errorMessage} />
    </Screen>
  );
}

export default function PasskeysScreen() {
  const { user } = useSession();
  if (user && !hasUnconfirmedEmail(user)) {
    return <PasskeyManager />;
  }
  return (
    <Screen>
      <AppText color="muted">You can add a passkey once we know that the account is yours.</AppText>
      <SignInNotice purpose="add a passkey" />
      <ConfirmEmailCard />
    </Screen>
  );
}
