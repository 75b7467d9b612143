import { interpolateSeries } from '../../following/services/series';
import { walks } from '../../services/collections';
import { efforts } from './collections';
import { getEffortSplits } from './effortTiming';
import { listSplitBoundariesM } from './splits';

function listSplitHeightsM({ line, lengthM }) {
  const heightsM = line.points.map((point) => point.eleM);
  return listSplitBoundariesM(lengthM).map((alongM) =>
    Math.round(interpolateSeries(line.distancesM, heightsM, alongM)),
  );
}

/** Stores the walk's effort, if it made one and `id` is not stored yet, and links it to the route. */
export function saveEffort(database, { id, walk, route, course, timing, ghost }) {
  const splits = getEffortSplits(course, timing);
  return database.transact((transaction) => {
    const storedWalk = transaction.get(walks, walk.id);
    if (!splits || !storedWalk || transaction.get(efforts, id)) {
      return;
    }
    transaction.put(efforts, {
      id,
      walkId: walk.id,
      routeId: route.id,
      routeName: route.name,
      lineId: course.lineId,
      date: walk.date,
      lengthM: course.lengthM,
      totalSeconds: splits.at(-1),
      splits,
      heightsM: course.hasHeights ? listSplitHeightsM(course) : [],
      summits: course.summits,
      ghost,
    });
    if (storedWalk.routeId === null) {
      transaction.update(walks, walk.id, { routeId: route.id });
    }
  });
}
