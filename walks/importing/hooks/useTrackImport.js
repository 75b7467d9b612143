import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import useUpgradePrompt from '../../../account/hooks/useUpgradePrompt';
import { UserFacingError } from '../../../common/errors';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useDiscardGuard from '../../../common/hooks/useDiscardGuard';
import useFeedback from '../../../common/hooks/useFeedback';
import useRuntime from '../../../common/hooks/useRuntime';
import useCompletionCheck from '../../../hills/hooks/useCompletionCheck';
import { describeCandidates } from '../services/review';
import { clearStagedTracks, commitImport, prepareImport } from '../services/trackImport';

/** `progress` is set while files are read or walks are saved, and `review` in between. */
export default function useTrackImport() {
  const navigation = useNavigation();
  const { database, drivers, services, reportError } = useRuntime();
  const { showToast } = useFeedback();
  const { checkPermission } = useUpgradePrompt();
  const confirmCompletions = useCompletionCheck();
  const abortControllerRef = useRef(null);
  const [importId] = useState(drivers.random.createUuid);
  const [progress, setProgress] = useState(null);
  const [review, setReview] = useState(null);
  const { allowLeaving } = useDiscardGuard({
    hasChanges: Boolean(progress) || review?.candidates.length > 0,
  });
  const { files } = drivers;

  useEffect(
    () => () => {
      abortControllerRef.current?.abort();
      clearStagedTracks(files, importId).catch(reportError);
    },
    [files, importId, reportError],
  );

  async function runWithProgress(task, options) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress({ doneCount: 0, totalCount: 0 });
    try {
      return await task({ database, files, signal, onProgress: setProgress, ...options });
    } finally {
      setProgress(null);
    }
  }

  const read = useAsyncAction({
    async action() {
      if (!checkPermission({ action: 'importTracks' })) {
        return;
      }
      const pickedFiles = await drivers.documents.pickFiles({ allowsMultiple: true });
      if (pickedFiles.length > 0) {
        setReview(null);
        setReview(
          await runWithProgress(prepareImport, { importId, pickedFiles, onError: reportError }),
        );
      }
    },
  });

  const commit = useAsyncAction({
    showsErrorInline: true,
    async action(candidates) {
      const misdated = candidates.find((candidate) => candidate.dateError);
      if (misdated) {
        throw new UserFacingError(`Check the date of ${misdated.name || misdated.fileName}.`);
      }
      const hillIds = candidates.flatMap(({ summits }) => summits.map((summit) => summit.hillId));
      if (!(await confirmCompletions(hillIds))) {
        return;
      }
      const walks = await runWithProgress(commitImport, {
        progress: services.progress,
        candidates,
      });
      showToast({ message: `Imported ${describeCandidates(candidates)}` });
      allowLeaving();
      if (walks.length === 1) {
        navigation.replace('WalkDetail', { walkId: walks[0].id });
      } else {
        navigation.goBack();
      }
    },
  });

  return { progress, review, read, commit, cancel: () => abortControllerRef.current.abort() };
}
