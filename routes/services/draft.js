import { MAX_WAYPOINT_COUNT } from './collections';
import { getRoutePoints, STEP_FLAGS } from './routeLine';

const MAX_UNDO_COUNT = 100;

/**
 * What the walker has asked for in the planner. The line is derived from it.
 * @typedef {object} Draft
 * @property {string} type
 * @property {boolean} allowsScrambles
 * @property {{ id: number, lat: number, lon: number, name: string, endsDay: boolean }[]} waypoints
 */

/** @returns {Draft} from a saved or unsaved route, or from bare `waypoints` */
export function createDraft({ type = 'loop', waypoints = [], dayBreaks = [], line }) {
  return {
    type,
    allowsScrambles:
      Boolean(line) && getRoutePoints({ line }).some(({ flags }) => flags & STEP_FLAGS.scramble),
    waypoints: waypoints.map(({ lat, lon, name = '' }, index) => ({
      id: index,
      lat,
      lon,
      name,
      endsDay: dayBreaks.includes(index),
    })),
  };
}

const insertAt = (items, index, item) => [...items.slice(0, index), item, ...items.slice(index)];
const omitWaypoint = (waypoints, id) => waypoints.filter((waypoint) => waypoint.id !== id);

// Each returns the fields of the draft that it changes, or null to change nothing.
const EDITS = {
  setOptions: (draft, { options }) => options,
  addWaypoint({ waypoints }, { position, afterId }) {
    const id = Math.max(-1, ...waypoints.map((waypoint) => waypoint.id)) + 1;
    const index =
      waypoints.findIndex((waypoint) => waypoint.id === afterId) + 1 || waypoints.length;
    return waypoints.length < MAX_WAYPOINT_COUNT
      ? { waypoints: insertAt(waypoints, index, { ...position, id, endsDay: false }) }
      : null;
  },
  updateWaypoint: ({ waypoints }, { id, fields }) => ({
    waypoints: waypoints.map((waypoint) =>
      waypoint.id === id ? { ...waypoint, ...fields } : waypoint,
    ),
  }),
  removeWaypoint: ({ waypoints }, { id }) => ({ waypoints: omitWaypoint(waypoints, id) }),
  reorderWaypoint({ waypoints }, { fromIndex, toIndex }) {
    const moved = waypoints[fromIndex];
    return moved && fromIndex !== toIndex
      ? { waypoints: insertAt(omitWaypoint(waypoints, moved.id), toIndex, moved) }
      : null;
  },
  reverse({ type, waypoints }) {
    const fixedCount = type === 'loop' ? 1 : 0;
    return {
      waypoints: [...waypoints.slice(0, fixedCount), ...waypoints.slice(fixedCount).reverse()],
    };
  },
};

export const createDraftHistory = (route) => ({ draft: createDraft(route), previousDrafts: [] });

/** A reducer. `action.type` is 'undo' or a key of EDITS. */
export function applyDraftAction(history, action) {
  const { draft, previousDrafts } = history;
  if (action.type === 'undo') {
    return { draft: previousDrafts.at(-1) ?? draft, previousDrafts: previousDrafts.slice(0, -1) };
  }
  const changes = EDITS[action.type](draft, action);
  return changes
    ? {
        draft: { ...draft, ...changes },
        previousDrafts: [...previousDrafts, draft].slice(-MAX_UNDO_COUNT),
      }
    : history;
}
