import { getRoutePoints } from '../../../routes/services/routeLine';
import { findRoute } from '../../../routes/sharing/services/collections';
import { MAX_SUMMIT_COUNT } from './limits';
import { createLineEncoder } from './sharedLine';

const TRACK_UPDATE_DISTANCE_M = 100;
const NO_PROGRESS = { position: null, distanceM: 0, ascentM: 0, summits: [] };

/** Reads a share's walk: from the recorder while it runs, and from the share once it has finished. */
export function createWalkSource({ database, recorder }) {
  const encodedLinesByRoute = new WeakMap();
  let trackEncoder = null;

  const isRecording = (share) =>
    share.status === 'on' && share.walkId !== null && share.walkId === recorder.getState().walkId;

  function readRecordedProgress() {
    const { position, positionReceivedAt, distanceM, ascentM, summits } = recorder.getState();
    return {
      position: position && { ...position, receivedAt: positionReceivedAt },
      distanceM,
      ascentM,
      summits: summits
        .slice(-MAX_SUMMIT_COUNT)
        .map(({ hillId, reachedAt }) => ({ hillId, reachedAt })),
    };
  }

  function encodeRoute(routeId) {
    const route = findRoute(database, routeId);
    if (!route) {
      return { route: [], routeName: null };
    }
    if (!encodedLinesByRoute.has(route)) {
      const encodeLine = createLineEncoder();
      encodedLinesByRoute.set(route, encodeLine([getRoutePoints(route)]));
    }
    return { route: encodedLinesByRoute.get(route), routeName: route.name };
  }

  function encodeRecordedLines(segments) {
    const { walkId, routeId } = recorder.getState();
    if (trackEncoder?.walkId !== walkId) {
      trackEncoder = { walkId, encodeLine: createLineEncoder() };
    }
    return { track: trackEncoder.encodeLine(segments), ...encodeRoute(routeId) };
  }

  return {
    createSnapshot: (segments) => ({
      progress: readRecordedProgress(),
      lines: encodeRecordedLines(segments),
    }),

    /** @returns {'idle'|'recording'|'paused'|'finished'|'off'} */
    getStatus(share) {
      if (share.status !== 'on') {
        return share.status;
      }
      return isRecording(share) ? recorder.getState().status : 'idle';
    },

    getProgress: (share) =>
      isRecording(share) ? readRecordedProgress() : (share.finalSnapshot?.progress ?? NO_PROGRESS),

    getLines: (share) =>
      isRecording(share)
        ? encodeRecordedLines(recorder.getSegments())
        : (share.finalSnapshot?.lines ?? { track: [], ...encodeRoute(share.routeId) }),

    /** Changes whenever the lines are worth sending again. */
    getLinesVersion(share) {
      const { distanceM } = recorder.getState();
      const distanceStep = Math.floor(distanceM / TRACK_UPDATE_DISTANCE_M);
      return [share.id, share.revision, distanceStep].join();
    },
  };
}
