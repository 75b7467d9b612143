import { getDistanceM, offsetPoint } from '../common/geo/distance';
import { getHill } from '../hills/services/hillTable';

export const SAMPLE_START = { lat: 54.4353, lon: -2.9646, eleM: 55 };

const SECONDS_PER_METRE_CLIMBED = 6;
const MEANDER_WAVELENGTH_M = 450;

/** Points along the waypoints, each with the `offsetS` at which a walker would pass it. */
export function buildWalk(waypoints, { spacingM = 12, speedMps = 1.25, meanderM = 0 } = {}) {
  const points = [{ eleM: null, ...waypoints[0], offsetS: 0 }];
  waypoints.slice(1).forEach((to, legIndex) => {
    const from = waypoints[legIndex];
    const legM = getDistanceM(from, to);
    const stepCount = Math.ceil(legM / spacingM);
    const riseM =
      Number.isFinite(from.eleM) && Number.isFinite(to.eleM) ? to.eleM - from.eleM : null;
    const stepS = (legM / speedMps + Math.max(riseM, 0) * SECONDS_PER_METRE_CLIMBED) / stepCount;
    for (let step = 1; step <= stepCount; step += 1) {
      const fraction = step / stepCount;
      const phase = (2 * Math.PI * fraction * legM) / MEANDER_WAVELENGTH_M;
      const point = {
        lat: from.lat + (to.lat - from.lat) * fraction,
        lon: from.lon + (to.lon - from.lon) * fraction,
        eleM: riseM === null ? null : from.eleM + riseM * fraction,
        offsetS: points.at(-1).offsetS + stepS,
      };
      const eastM = meanderM * Math.sin(Math.PI * fraction) * Math.sin(phase);
      points.push(offsetPoint(point, { eastM }));
    }
  });
  return points;
}

function getSummit(hillId) {
  const { lat, lon, heightM } = getHill(hillId);
  return { lat, lon, eleM: heightM };
}

/** The Fairfield Horseshoe, clockwise from Ambleside, over eight Wainwrights. */
export function getSampleWalk() {
  const waypoints = [
    SAMPLE_START,
    { lat: 54.4402, lon: -2.9707, eleM: 52 },
    { lat: 54.4492, lon: -2.9815, eleM: 95 },
    { lat: 54.4532, lon: -2.9885, eleM: 290 },
    getSummit('2611'),
    getSummit('2573'),
    getSummit('2571'),
    { lat: 54.4735, lon: -2.9945, eleM: 598 },
    getSummit('2539'),
    { lat: 54.4875, lon: -2.9955, eleM: 736 },
    getSummit('2521'),
    { lat: 54.4955, lon: -2.9845, eleM: 850 },
    { lat: 54.494, lon: -2.98, eleM: 772 },
    getSummit('2529'),
    { lat: 54.489, lon: -2.9715, eleM: 742 },
    getSummit('2533'),
    getSummit('2562'),
    { lat: 54.4635, lon: -2.9682, eleM: 490 },
    getSummit('2596'),
    { lat: 54.4505, lon: -2.9648, eleM: 290 },
    SAMPLE_START,
  ];
  return buildWalk(waypoints, { meanderM: 30 });
}
