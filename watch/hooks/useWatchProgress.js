import { useMemo } from 'react';
import { useRecord, useRecords } from '../../common/hooks/useRecords';
import {
  pendingWalks,
  phoneProgress,
  PHONE_PROGRESS_ID,
} from '../../walks/watchLink/services/collections';
import { buildWatchProgress } from '../services/watchProgress';

export default function useWatchProgress() {
  const phoneRecord = useRecord({ collection: phoneProgress, id: PHONE_PROGRESS_ID });
  const unsentWalks = useRecords({ collection: pendingWalks });
  return useMemo(
    () => buildWatchProgress({ phoneRecord, unsentWalks }),
    [phoneRecord, unsentWalks],
  );
}
