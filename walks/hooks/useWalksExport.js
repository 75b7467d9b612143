import { useEffect, useRef, useState } from 'react';
import useUpgradePrompt from '../../account/hooks/useUpgradePrompt';
import { UserFacingError } from '../../common/errors';
import { getToday } from '../../common/format/dates';
import { formatCount } from '../../common/format/text';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import { useRecords } from '../../common/hooks/useRecords';
import useRuntime from '../../common/hooks/useRuntime';
import { walks } from '../services/collections';
import { writeWalksZip } from '../services/exportWalks';
import { loadTrack } from '../services/loadTrack';

/** Shares every walk that has a track as one zip of GPX files. */
export default function useWalksExport() {
  const runtime = useRuntime();
  const { checkPermission } = useUpgradePrompt();
  const trackedWalks = useRecords({ collection: walks }).filter((walk) => walk.trackBlobId);
  const abortControllerRef = useRef(null);
  const [fraction, setFraction] = useState(0);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function exportWalks() {
    abortControllerRef.current = new AbortController();
    let skippedCount = 0;
    await runtime.drivers.documents.shareFile({
      name: `fellmark-tracks-${getToday()}.zip`,
      mimeType: 'application/zip',
      async writeContent(append) {
        skippedCount = await writeWalksZip({
          progress: runtime.services.progress,
          walks: trackedWalks,
          loadTrack: (walk) => loadTrack(runtime, walk),
          append,
          onProgress: setFraction,
          signal: abortControllerRef.current.signal,
        });
      },
    });
    if (skippedCount > 0) {
      throw new UserFacingError(
        `The zip leaves out ${formatCount(skippedCount, 'track')} that this phone could not read. Try again when you have signal.`,
      );
    }
  }

  const action = useAsyncAction({
    showsErrorInline: true,
    action: () => checkPermission({ action: 'exportTracks' }) && exportWalks(),
  });
  return {
    ...action,
    fraction,
    walkCount: trackedWalks.length,
    cancel: () => abortControllerRef.current?.abort(),
  };
}
