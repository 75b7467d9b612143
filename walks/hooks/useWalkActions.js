import { useNavigation } from '@react-navigation/native';
import useUpgradePrompt from '../../account/hooks/useUpgradePrompt';
import { formatCount, joinNames } from '../../common/format/text';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useFeedback from '../../common/hooks/useFeedback';
import useRuntime from '../../common/hooks/useRuntime';
import { GPX_MIME_TYPE } from '../../common/trackFiles/writeGpx';
import { prepareWalkGpx } from '../services/exportWalks';
import { loadTrack } from '../services/loadTrack';
import { deleteWalk } from '../services/walkEdits';

function describeDeletion(walk, ascentCount) {
  const photoCount = walk.photoBlobIds.length;
  const parts = [
    ascentCount > 0 && formatCount(ascentCount, 'ascent'),
    walk.trackBlobId && 'track',
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(Boolean);
  const loss = parts.length > 0 ? `Its ${joinNames(parts)} will go too. ` : '';
  return `${loss}This cannot be undone. Badges you have earned stay.`;
}

export default function useWalkActions({ walk }) {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { confirm, showToast } = useFeedback();
  const { checkPermission } = useUpgradePrompt();
  const { database, drivers } = runtime;
  const { progress } = runtime.services;

  const remove = useAsyncAction({
    async action() {
      const isConfirmed = await confirm({
        title: 'Delete this walk?',
        message: describeDeletion(walk, progress.getWalkAscents(walk.id).length),
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteWalk({ database, progress, walkId: walk.id });
        showToast({ message: 'Walk deleted' });
        navigation.goBack();
      }
    },
  });

  const exportGpx = useAsyncAction({
    async action() {
      if (checkPermission({ action: 'exportTracks' })) {
        const segments = await loadTrack(runtime, walk);
        const { baseName, writeContent } = prepareWalkGpx({ progress, walk, segments });
        await drivers.documents.shareFile({
          name: `${baseName}.gpx`,
          mimeType: GPX_MIME_TYPE,
          writeContent,
        });
      }
    },
  });

  return { remove, exportGpx };
}
