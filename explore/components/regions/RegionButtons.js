import Button from '../../../common/components/Button';
import Row from '../../../common/components/Row';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import useRuntime from '../../../common/hooks/useRuntime';
import { formatFileSize } from '../../../map/services/formatFileSize';
import { hasAction, isUnfinished } from '../../../map/services/regionList';
import { REGION_ACTIONS } from '../../../map/services/regionText';

export default function RegionButtons({ region }) {
  const { regionDownloads } = useRuntime().services;
  const { confirm } = useFeedback();
  const { verb, icon, method } = REGION_ACTIONS[region.status];
  const cancelDownload = useAsyncAction({ action: () => regionDownloads.cancel(region.id) });
  const deleteMap = useAsyncAction({
    async action() {
      const isConfirmed = await confirm({
        title: `Delete the ${region.name} map?`,
        message: `This frees ${formatFileSize(region.installedPack.sizeBytes)}. Your walks and routes there are kept.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await regionDownloads.remove(region.id);
      }
    },
  });
  return (
    <Row>
      {isUnfinished(region) && (
        <Button grow variant="secondary" label="Cancel download" onPress={cancelDownload.run} />
      )}
      {region.status === 'ready' && (
        <Button
          grow
          variant="danger"
          icon="trash-outline"
          label="Delete map"
          onPress={deleteMap.run}
        />
      )}
      {hasAction(region) && (
        <Button grow icon={icon} label={verb} onPress={() => regionDownloads[method](region.id)} />
      )}
    </Row>
  );
}
