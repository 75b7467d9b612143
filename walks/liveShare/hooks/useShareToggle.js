import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import useRuntime from '../../../common/hooks/useRuntime';

/** An async action whose `run(isOn)` switches live share on or, after a question, off. */
export default function useShareToggle() {
  const { drivers, services, reportError } = useRuntime();
  const { confirm } = useFeedback();

  async function switchOn() {
    await drivers.notifications.requestPermission().catch(reportError);
    await services.liveShare.startSharing();
  }

  async function switchOff() {
    const isConfirmed = await confirm({
      title: 'Switch off live share?',
      message:
        'This link stops for good. Its page will say “ended”, not that you are safe, so tell whoever is watching.',
      confirmLabel: 'Switch off',
      cancelLabel: 'Keep sharing',
      isDestructive: true,
    });
    if (isConfirmed) {
      await services.liveShare.stopSharing();
    }
  }

  return useAsyncAction({ action: (isOn) => (isOn ? switchOn() : switchOff()) });
}
