import { useCallback, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useIsAppActive from '../../../common/hooks/useIsAppActive';
import useRuntime from '../../../common/hooks/useRuntime';
import { badges } from '../../../hills/services/collections';
import { getActiveListIds } from '../../../hills/services/nextHill';
import { celebrationEnded } from '../../profileSlice';
import { describeCelebration } from '../../services/achievements/celebration';
import CelebrationBanner from './CelebrationBanner';

/** A celebration that falls due in the background waits until the app is next on screen. */
export default function CelebrationOverlay() {
  const dispatch = useDispatch();
  const { database, services } = useRuntime();
  const isAppActive = useIsAppActive();
  const badgeIds = useSelector((state) => state.profile.celebratedBadgeIds);
  const endCelebration = useCallback(() => dispatch(celebrationEnded()), [dispatch]);

  const celebration = useMemo(
    () =>
      describeCelebration(
        badgeIds.flatMap((id) => database.get(badges, id) ?? []),
        getActiveListIds({ database, progress: services.progress }),
      ),
    [badgeIds, database, services],
  );

  return celebration && isAppActive ? (
    <CelebrationBanner celebration={celebration} onEnd={endCelebration} />
  ) : null;
}
