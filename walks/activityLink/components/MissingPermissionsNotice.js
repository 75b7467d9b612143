import Notice from '../../../common/components/Notice';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useRuntime from '../../../common/hooks/useRuntime';

export default function MissingPermissionsNotice({ link }) {
  const { run, isBusy } = useAsyncAction({ action: useRuntime().services.activityLink.connect });
  const consequences = [
    !link.canReadPrivate &&
      'Activities set to “Only you” are not imported, tracks stop at your privacy zones, and making an activity private removes its track here.',
    !link.canWriteDescriptions && 'Your progress cannot be added to descriptions.',
  ];
  return (
    <Notice
      tone="warning"
      title="Fellmark has limited access"
      message={consequences.filter(Boolean).join(' ')}
      action={{ label: 'Change permissions', isBusy, onPress: run }}
    />
  );
}
