import { useCallback, useMemo, useState } from 'react';
import { removeDuplicates } from '../../common/arrays';
import useRuntime from '../../common/hooks/useRuntime';
import useActiveListIds from '../../hills/hooks/useActiveListIds';
import { findNearestHills, getHill, isOnAnyList } from '../../hills/services/hillTable';
import { POPULAR_LIST_IDS } from '../../hills/services/nextHill';
import useInstalledPacks from '../../map/hooks/useInstalledPacks';
import { MIN_NEW_SUMMIT_COUNT } from '../services/loops/generateLoops';
import useLoadedValue from './useLoadedValue';

export const ACTIVE_LISTS = 'active';
// Until the walker chooses a time, the first of these that fits a walk is used.
const DEFAULT_HOUR_LIMITS = [6, 7, 8, 10];
const NEARBY_DISTANCE_M = 10_000;
const CATCH_ALL_LIST_ID = 'tumps';

/** The lists worth offering near a point, with ACTIVE_LISTS first if the walker's own have hills. */
function selectListChoices(centre, activeListIds) {
  const hills = centre ? findNearestHills(centre, { maxDistanceM: NEARBY_DISTANCE_M }) : [];
  const hasHills = (listIds) =>
    hills.filter((hill) => isOnAnyList(hill, listIds)).length >= MIN_NEW_SUMMIT_COUNT;
  const listIds = removeDuplicates([...activeListIds, ...POPULAR_LIST_IDS, CATCH_ALL_LIST_ID]);
  return [
    ...(hasHills(activeListIds) ? [ACTIVE_LISTS] : []),
    ...listIds.filter((listId) => hasHills([listId])),
  ];
}

/** The finder's result, with its `hours`, for the first of `hourLimits` that fits a walk. */
async function findWalksWithinLimits(routing, query, [hours, ...longerLimits]) {
  const result = await routing.findWalks({ ...query, maxMinutes: hours * 60 });
  return result.isCovered && result.walks.length === 0 && longerLimits.length > 0
    ? findWalksWithinLimits(routing, query, longerLimits)
    : { ...result, hours };
}

/** Searches again whenever the origin (`{ hillId }` or `{ point }`), the hours or the list changes. */
export default function useWalkFinder({ hillId, point, hours: initialHours }) {
  const { routing } = useRuntime().services;
  const activeListIds = useActiveListIds();
  const [origin, setOrigin] = useState({
    hillId: getHill(hillId)?.id,
    point: point?.lat ? point : null,
  });
  const [chosenHours, setHours] = useState(Number(initialHours) || null);
  const [preferredChoice, setListChoice] = useState(ACTIVE_LISTS);

  const hill = getHill(origin.hillId);
  const centre = hill ?? origin.point;
  const listChoices = useMemo(
    () => selectListChoices(centre, activeListIds),
    [centre, activeListIds],
  );
  const listChoice = listChoices.includes(preferredChoice) ? preferredChoice : listChoices[0];
  const listIds = useMemo(
    () => (!listChoice || listChoice === ACTIVE_LISTS ? activeListIds : [listChoice]),
    [listChoice, activeListIds],
  );

  const search = useLoadedValue({
    load: useCallback(
      async (signal) => {
        const hourLimits = chosenHours ? [chosenHours] : DEFAULT_HOUR_LIMITS;
        return centre && findWalksWithinLimits(routing, { ...origin, listIds, signal }, hourLimits);
      },
      [routing, centre, origin, listIds, chosenHours],
    ),
    reloadKey: useInstalledPacks(),
  });

  return {
    hill,
    centre,
    setOrigin,
    hours: chosenHours ?? search.value?.hours ?? DEFAULT_HOUR_LIMITS[0],
    setHours,
    listIds,
    listChoices,
    listChoice,
    setListChoice,
    search,
  };
}
