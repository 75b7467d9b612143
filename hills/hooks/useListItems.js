import { useCallback, useDeferredValue, useEffect, useEffectEvent, useMemo } from 'react';
import { useSelector } from 'react-redux';
import useCurrentPosition from '../../common/hooks/useCurrentPosition';
import useSlicedMemo from '../../common/hooks/useSlicedMemo';
import { buildListItems, searchListHills, sortListHills } from '../services/listItems';
import useProgress from './useProgress';

const NO_HILLS = [];

/** The rows of List detail, for the chosen filter and order and the search `query`. */
export default function useListItems({ listId, query }) {
  const { listFilter: filter, listOrder: order } = useSelector((state) => state.hills);
  const progress = useProgress();
  const { position, locate, isLocating, errorMessage } = useCurrentPosition({
    showsErrorInline: true,
  });
  const searchText = useDeferredValue(query).trim();
  const isByDistance = order === 'distance';
  const isGrouped = order === 'area' && searchText === '';

  const requestPosition = useEffectEvent(locate);
  useEffect(() => {
    if (isByDistance) {
      requestPosition();
    }
  }, [isByDistance]);

  const { value: sortedHills } = useSlicedMemo({
    createSteps: useCallback(
      () => sortListHills({ listId, order, position }),
      [listId, order, position],
    ),
    initialValue: NO_HILLS,
  });
  const matchingHills = useMemo(
    () => searchListHills({ listId, sortedHills, query: searchText }),
    [listId, sortedHills, searchText],
  );
  const items = useMemo(
    () =>
      buildListItems({
        sortedHills: matchingHills,
        filter,
        isGrouped,
        isBagged: progress.isBagged,
      }),
    [matchingHills, filter, isGrouped, progress],
  );
  return {
    items,
    isGrouped,
    isLoading: sortedHills === NO_HILLS,
    emptyReason: searchText === '' ? filter : 'search',
    origin: isByDistance ? position : null,
    locationMessage: isByDistance && (isLocating ? 'Finding where you are…' : errorMessage),
  };
}
