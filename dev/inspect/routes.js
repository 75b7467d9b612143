import { UserFacingError } from '../../common/errors';
import { getHillList, getListHills } from '../../hills/services/hillTable';
import { createDraft } from '../../routes/services/draft';
import { createDraftRouter } from '../../routes/services/draftRouter';
import { readRouteFile } from '../../routes/services/routeFiles';
import { getRoutePoints, STEP_FLAGS } from '../../routes/services/routeLine';
import { createRoutingForPacks } from '../routing/memoryPacks';
import { openBuiltPack } from '../routing/openBuiltPack';
import { openPickedFile, printJson } from './io';

const POINT_PATTERN = /^\s*(-?\d+(?:\.\d+)?)\s*,\s*(-?\d+(?:\.\d+)?)\s*$/;
const MAX_HOURS = 24;

const openRouting = (regionId) => createRoutingForPacks([openBuiltPack(regionId)]);

function parsePoint(text) {
  const [lat, lon] = (POINT_PATTERN.exec(text) ?? []).slice(1).map(Number);
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new UserFacingError(
      `"${text}" is not a position. Expected lat,lon, such as 54.4655,-3.256.`,
    );
  }
  return { lat, lon };
}

async function routeThroughPoints(regionId, pointTexts) {
  if (pointTexts.length < 2) {
    throw new UserFacingError('Usage: route REGION lat,lon lat,lon… or route REGION FILE');
  }
  const points = pointTexts.map(parsePoint);
  const routing = openRouting(regionId);
  const outsideText = pointTexts.find((text, index) => !routing.isCovered(points[index]));
  if (outsideText) {
    throw new UserFacingError(`${outsideText} is outside region "${regionId}".`);
  }
  const waypoints = await Promise.all(points.map((point) => routing.snapWaypoint(point)));
  const initialRoute = { type: 'oneWay', waypoints };
  const route = await createDraftRouter({ routing, initialRoute })(createDraft(initialRoute));
  if (getRoutePoints(route).some(({ flags }) => flags & STEP_FLAGS.unrouted)) {
    throw new UserFacingError(
      'No safe way joins these points. One may be in water, on a crag or beyond a scramble.',
    );
  }
  return route;
}

export default {
  async route([regionId, ...targets]) {
    const isFile = targets.length === 1 && !POINT_PATTERN.test(targets[0]);
    const { distanceM, ascentM, estMinutes, hillIds } = isFile
      ? await readRouteFile(openRouting(regionId), await openPickedFile(targets[0]))
      : await routeThroughPoints(regionId, targets);
    printJson({ distanceM, ascentM, estMinutes, hillIds });
  },

  async round([regionId, listId, hoursText]) {
    if (hoursText === undefined) {
      throw new UserFacingError('Usage: round REGION LIST HOURS');
    }
    const hours = Number(hoursText);
    if (!getHillList(listId)) {
      throw new UserFacingError(`Unknown list "${listId}". Run "inspect lists" for the ids.`);
    }
    if (!(hours > 0 && hours <= MAX_HOURS)) {
      throw new UserFacingError(`HOURS must be a number up to ${MAX_HOURS}, not "${hoursText}".`);
    }
    const routing = openRouting(regionId);
    const hills = getListHills(listId).filter(routing.isCovered);
    const { walks, unreached } = await routing.planRound({
      hills,
      maxMinutes: Math.floor(hours * 60),
    });
    printJson({
      walks: walks.map(({ newHillIds, estMinutes }) => ({ hillIds: newHillIds, estMinutes })),
      unreached: unreached.map(({ hillId }) => hillId),
    });
  },
};
