import { useCallback, useMemo, useState } from 'react';
import { removeDuplicates } from '../../common/arrays';
import useRuntime from '../../common/hooks/useRuntime';
import useActiveListIds from '../../hills/hooks/useActiveListIds';
import { findNearestHills, getHill } from '../../hills/services/hillTable';
import { POPULAR_LIST_IDS } from '../../hills/services/nextHill';
import useInstalledPacks from '../../map/hooks/useInstalledPacks';
import { MIN_NEW_SUMMIT_COUNT } from '../services/loops/generateLoops';
import useLoadedValue from './useLoadedValue';

export const ACTIVE_LISTS = 'active';
const DEFAULT_HOURS = 6;
const NEARBY_DISTANCE_M = 10_000;
const CATCH_ALL_LIST_ID = 'tumps';

/** The lists worth offering near a point, with ACTIVE_LISTS first if the walker's own have hills. */
function selectListChoices(centre, activeListIds) {
  const hills = centre ? findNearestHills(centre, { maxDistanceM: NEARBY_DISTANCE_M }) : [];
  const hasHills = (listIds) =>
    hills.filter((hill) => hill.listIds.some((id) => listIds.includes(id))).length >=
    MIN_NEW_SUMMIT_COUNT;
  const listIds = removeDuplicates([...activeListIds, ...POPULAR_LIST_IDS, CATCH_ALL_LIST_ID]);
  return [
    ...(hasHills(activeListIds) ? [ACTIVE_LISTS] : []),
    ...listIds.filter((listId) => hasHills([listId])),
  ];
}

/** Searches again whenever the origin (`{ hillId }` or `{ point }`), the hours or the list changes. */
export default function useWalkFinder({ hillId, point, hours: initialHours }) {
  const { routing } = useRuntime().services;
  const activeListIds = useActiveListIds();
  const [origin, setOrigin] = useState({
    hillId: getHill(hillId)?.id,
    point: point?.lat ? point : null,
  });
  const [hours, setHours] = useState(Number(initialHours) || DEFAULT_HOURS);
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
      async (signal) =>
        centre && routing.findWalks({ ...origin, listIds, maxMinutes: hours * 60, signal }),
      [routing, centre, origin, listIds, hours],
    ),
    reloadKey: useInstalledPacks(),
  });

  return {
    hill,
    centre,
    setOrigin,
    hours,
    setHours,
    listIds,
    listChoices,
    listChoice,
    setListChoice,
    search,
  };
}
