import { formatCoordinates } from '../../../common/format/text';
import { createUnitFormatters, formatCompassPoint } from '../../../common/format/units';
import { getBearingDeg, getDistanceM } from '../../../common/geo/distance';
import { formatGridReference, getGridLabel } from '../../../common/geo/gridReference';
import { findNearestHills } from '../../../hills/services/hillTable';

const MAX_HILL_DISTANCE_M = 15_000;
const SUMMIT_RADIUS_M = 50;

// Rescue teams work in metric units, whatever the walker's setting.
const { formatDistance, formatHeight } = createUnitFormatters();

/**
 * A position in the terms that a rescue team asks for. Each value is text.
 * @typedef {object} PositionReport
 * @property {?string} gridReference six figures; null outside Britain and Ireland
 * @property {?string} gridLabel
 * @property {string} coordinates
 * @property {?string} accuracy such as "within 5 m"
 * @property {?string} height
 * @property {?string} nearestHill such as "300 m NE of Fairfield"
 * @property {?string} county the nearest hill's, because many hills share a name
 */

function describeOffset(hill, position) {
  const distanceM = getDistanceM(hill, position);
  if (distanceM <= SUMMIT_RADIUS_M) {
    return `At the top of ${hill.name}`;
  }
  const direction = formatCompassPoint(getBearingDeg(hill, position));
  return `${formatDistance(Math.round(distanceM / 10) * 10)} ${direction} of ${hill.name}`;
}

/** @returns {PositionReport} */
export function buildPositionReport(position) {
  const { lat, lon, eleM, accuracyM } = position;
  const gridReference = formatGridReference(position);
  const [hill] = findNearestHills(position, { maxCount: 1, maxDistanceM: MAX_HILL_DISTANCE_M });
  return {
    gridReference,
    gridLabel: gridReference && getGridLabel(position),
    coordinates: formatCoordinates({ lat, lon }),
    accuracy: accuracyM > 0 ? `within ${formatDistance(Math.ceil(accuracyM))}` : null,
    height: Number.isFinite(eleM) ? formatHeight(eleM) : null,
    nearestHill: hill ? describeOffset(hill, position) : null,
    county: hill?.counties.join(' / ') || null,
  };
}

export const isInIreland = (report) => report?.gridLabel === 'Irish Grid';

/** One line to read aloud or to send. */
export function formatPositionReport(report) {
  const { gridReference, coordinates, accuracy, nearestHill, county } = report;
  const gridName = isInIreland(report) ? 'Irish Grid' : 'Grid ref';
  const reference = gridReference ? `${gridName} ${gridReference} (${coordinates})` : coordinates;
  return [
    [reference, accuracy],
    [nearestHill, county],
  ]
    .map((parts) => parts.filter(Boolean).join(', '))
    .filter(Boolean)
    .map((sentence) => `${sentence}.`)
    .join(' ');
}
