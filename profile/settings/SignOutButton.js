import Button from '../../common/components/Button';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useFeedback from '../../common/hooks/useFeedback';
import useRuntime from '../../common/hooks/useRuntime';

export default function SignOutButton() {
  const { authentication, session } = useRuntime().services;
  const { confirm, showToast } = useFeedback();

  const signOut = useAsyncAction({
    async action() {
      session.assertCanLeaveAccount();
      const isConfirmed = await confirm({
        title: 'Sign out?',
        message:
          'Your log is hidden until you sign in again, which needs a signal. Anything not yet backed up stays on this phone and is sent then.',
        confirmLabel: 'Sign out',
      });
      if (isConfirmed) {
        await authentication.signOut();
        showToast({ message: 'Signed out' });
      }
    },
  });

  return (
    <Button variant="secondary" icon="log-out-outline" label="Sign out" onPress={signOut.run} />
  );
}
