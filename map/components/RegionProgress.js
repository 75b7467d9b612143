import ProgressBar from '../../common/components/ProgressBar';

export default function RegionProgress({ region }) {
  const { name, status, receivedBytes, availablePack } = region;
  if (!availablePack || (status !== 'downloading' && receivedBytes === 0)) {
    return null;
  }
  return (
    <ProgressBar
      label={`${name} download`}
      fraction={receivedBytes / availablePack.sizeBytes}
      color={status === 'downloading' ? 'link' : 'muted'}
    />
  );
}
