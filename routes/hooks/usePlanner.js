import { useCallback, useMemo, useReducer, useState } from 'react';
import { UserFacingError } from '../../common/errors';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useRuntime from '../../common/hooks/useRuntime';
import useInstalledPacks from '../../map/hooks/useInstalledPacks';
import { MAX_WAYPOINT_COUNT } from '../services/collections';
import { applyDraftAction, createDraftHistory } from '../services/draft';
import { createDraftRouter } from '../services/draftRouter';
import { projectOntoLine } from '../services/geometry';
import { getRoutePoints } from '../services/routeLine';
import useLoadedValue from './useLoadedValue';

const NO_POINTS = [];

/** The draft, the route derived from it, and the edits that the map and the sheet make. */
export default function usePlanner({ initialRoute }) {
  const { services, drivers } = useRuntime();
  const { routing } = services;
  const [{ draft, previousDrafts }, dispatch] = useReducer(
    applyDraftAction,
    initialRoute,
    createDraftHistory,
  );
  // What the next tap on the map does in place of adding a last waypoint: `{ movedId }` or `{ afterId }`.
  const [pendingEdit, setPendingEdit] = useState(null);

  const routeDraft = useMemo(
    () => createDraftRouter({ routing, initialRoute }),
    [routing, initialRoute],
  );
  const {
    value: route,
    errorMessage,
    isLoading,
  } = useLoadedValue({
    load: useCallback((signal) => routeDraft(draft, signal), [routeDraft, draft]),
    reloadKey: useInstalledPacks(),
  });
  const points = route ? getRoutePoints(route) : NO_POINTS;

  const placement = useAsyncAction({
    allowsOverlap: true,
    async action(point, { toleranceM, movedId, afterId }) {
      setPendingEdit(null);
      const position = await routing.snapWaypoint(point, toleranceM);
      if (movedId !== undefined) {
        dispatch({ type: 'updateWaypoint', id: movedId, fields: position });
      } else if (draft.waypoints.length < MAX_WAYPOINT_COUNT) {
        dispatch({ type: 'addWaypoint', position, afterId });
      } else {
        throw new UserFacingError(`A route can have up to ${MAX_WAYPOINT_COUNT} waypoints.`);
      }
      drivers.haptics.signalSelection();
    },
  });

  /** The id of the waypoint that starts the leg nearest to `point`. */
  function findNearestLegStartId(point) {
    const offset = route && projectOntoLine(points, point).offset;
    const index = route?.waypoints.findLastIndex(({ pointIndex }) => pointIndex <= offset);
    return draft.waypoints[index]?.id;
  }

  return {
    draft,
    route,
    points,
    errorMessage,
    dispatch,
    pendingEdit,
    setPendingEdit,
    findNearestLegStartId,
    placeWaypoint: placement.run,
    isRouting: isLoading || placement.isBusy,
    canUndo: previousDrafts.length > 0,
  };
}
