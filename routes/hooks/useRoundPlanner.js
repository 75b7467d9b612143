import { useCallback, useMemo, useState } from 'react';
import useRuntime from '../../common/hooks/useRuntime';
import useProgress from '../../hills/hooks/useProgress';
import { getListHills } from '../../hills/services/hillTable';
import useInstalledPacks from '../../map/hooks/useInstalledPacks';
import { isPointInAnyBox } from '../../map/services/boxes';
import useLoadedValue from './useLoadedValue';

const DEFAULT_OPTIONS = { hours: 8, packId: null };

/** Plans a list's remaining hills in one installed pack or, with a null `packId`, in all. */
export default function useRoundPlanner({ listId }) {
  const { routing } = useRuntime().services;
  const progress = useProgress();
  const installedPacks = useInstalledPacks();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [request, setRequest] = useState(null);
  const [fraction, setFraction] = useState(0);

  const scope = useMemo(() => {
    const remainingHills = getListHills(listId).filter((hill) => !progress.isBagged(hill.id));
    const selectHills = (packs) => {
      const coverage = packs.flatMap((pack) => pack.coverage);
      return remainingHills.filter((hill) => isPointInAnyBox(hill, coverage));
    };
    const packs = installedPacks.filter((pack) => selectHills([pack]).length > 0);
    const chosenPack = packs.find(({ id }) => id === options.packId);
    return {
      packs,
      remainingHills,
      hills: selectHills(chosenPack ? [chosenPack] : packs),
      unmappedCount: remainingHills.length - selectHills(packs).length,
    };
  }, [listId, progress, installedPacks, options.packId]);

  const { value, errorMessage, isLoading } = useLoadedValue({
    load: useCallback(
      async (signal) =>
        request && routing.planRound({ ...request, signal, onProgress: setFraction }),
      [routing, request],
    ),
  });

  return {
    ...scope,
    options,
    fraction,
    errorMessage,
    plan: isLoading ? null : value,
    isPlanning: isLoading && request !== null,
    changeOptions(changes) {
      setRequest(null);
      setOptions({ ...options, ...changes });
    },
    startPlanning() {
      setFraction(0);
      setRequest({ hills: scope.hills, maxMinutes: options.hours * 60 });
    },
    cancelPlanning: () => setRequest(null),
  };
}
