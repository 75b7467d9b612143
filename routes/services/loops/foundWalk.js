import { suggestRouteName } from '../routeSummary';

/**
 * @typedef {object} FoundWalk the fields of a Route, and:
 * @property {string} key
 * @property {?string} routeId set for a saved route
 * @property {string} startName
 * @property {string[]} newHillIds remaining hills of the chosen lists
 */

/** @returns {FoundWalk} */
export function describeWalk(route, newHillIds) {
  return {
    name: suggestRouteName(newHillIds),
    ...route,
    key: route.id ?? [...newHillIds].sort().join('-'),
    routeId: route.id ?? null,
    startName: route.waypoints[0]?.name ?? '',
    newHillIds,
  };
}
