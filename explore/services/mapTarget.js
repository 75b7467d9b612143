import * as v from 'valibot';
import { getBoundingBox } from '../../common/geo/distance';
import { definePreference } from '../../common/storage/preferences';
import { getHill, getHillList, getListPositions } from '../../hills/services/hillTable';

/** With no pack there is nothing to see close up, so the map stays wide enough to show neighbours. */
export const getSelectionZoom = (regions, point) =>
  regions.findCovering(point).length > 0 ? 13 : 10.5;

const pointSchema = v.object({ lat: v.number(), lon: v.number() });

export const lastCameraPreference = definePreference({
  id: 'mapCamera',
  scope: 'device',
  schema: v.object({ center: pointSchema, zoom: v.number() }),
  defaultValue: null,
});

export const getListsBox = (listIds) => getBoundingBox(listIds.flatMap(getListPositions));

/** What the Map screen opens on, given its route parameters. A selection has a `point`. */
export function resolveMapTarget(
  { hillId, listId, point, box },
  { regions, lastCamera, activeListIds },
) {
  const hill = getHill(hillId);
  if (hill || v.is(pointSchema, point)) {
    const center = hill ?? point;
    return {
      cameraProps: { center, zoom: getSelectionZoom(regions, center) },
      selection: { hill, point: center },
    };
  }
  if (getHillList(listId)) {
    return { cameraProps: { box: getListsBox([listId]) }, listId };
  }
  if (Array.isArray(box)) {
    return { cameraProps: { box } };
  }
  return { cameraProps: lastCamera ?? { box: getListsBox(activeListIds) } };
}
