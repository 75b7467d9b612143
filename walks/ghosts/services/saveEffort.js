import { interpolateSeries } from '../../following/services/series';
import { efforts } from './collections';
import { getEffortSplits } from './effortTiming';
import { listSplitBoundariesM } from './splits';

function listSplitHeightsM({ line, lengthM }) {
  const heightsM = line.points.map((point) => point.eleM);
  return listSplitBoundariesM(lengthM).map((alongM) =>
    Math.round(interpolateSeries(line.distancesM, heightsM, alongM)),
  );
}

/** Stores the walk's effort, if it made one and `id` is not stored yet. */
export async function saveEffort(database, { id, walk, route, course, timing, ghost }) {
  const splits = getEffortSplits(course, timing);
  if (splits && !database.get(efforts, id)) {
    await database.put(efforts, {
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
  }
}
