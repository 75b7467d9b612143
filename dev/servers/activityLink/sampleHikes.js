import { getHill } from '../../../hills/services/hillTable';
import { buildWalk, getSampleWalk } from '../../sampleWalk';

/** Each waypoint is a hill id or `[lat, lon, eleM]`. The loop returns to the first. */
function buildLoop(waypoints) {
  const points = [...waypoints, waypoints[0]].map((waypoint) => {
    const hill = !Array.isArray(waypoint) && getHill(waypoint);
    const [lat, lon, eleM] = hill ? [hill.lat, hill.lon, hill.heightM] : waypoint;
    return { lat, lon, eleM };
  });
  return buildWalk(points, { meanderM: 25 });
}

/** Invented tracks over real summits. */
export const SAMPLE_HIKES = {
  helvellyn: {
    name: 'Helvellyn from Glenridding',
    buildPoints: () =>
      buildLoop([
        [54.5437, -2.9495, 155],
        [54.5475, -2.9815, 330],
        [54.5365, -2.9975, 560],
        [54.5295, -3.0065, 720],
        '2515',
        [54.5305, -3.0135, 830],
        '2518',
        [54.5415, -3.0005, 470],
        [54.5485, -2.9805, 330],
      ]),
  },
  fairfield: { name: 'Fairfield Horseshoe', buildPoints: getSampleWalk },
  benLomond: {
    name: 'Ben Lomond from Rowardennan',
    buildPoints: () =>
      buildLoop([[56.1515, -4.6425, 20], [56.172, -4.6175, 560], '32', [56.172, -4.645, 380]]),
  },
  catBells: {
    name: 'Evening on Cat Bells',
    buildPoints: () => buildLoop([[54.5805, -3.166, 120], '2490', [54.562, -3.162, 180]]),
  },
  penYFan: {
    name: 'Pen y Fan at sunrise',
    buildPoints: () => buildLoop([[51.8685, -3.4715, 440], '2226', [51.884, -3.462, 600]]),
  },
  fens: {
    name: 'Round the fields',
    buildPoints: () =>
      buildLoop([
        [52.75, 0.001, 2],
        [52.755, 0.01, 2],
        [52.748, 0.012, 2],
      ]),
  },
};

export const SAMPLE_HISTORY = [
  { hikeId: 'catBells', ageDays: 40 },
  { hikeId: 'fens', ageDays: 55, sport: 'Run' },
  { hikeId: 'fens', ageDays: 70, sport: 'Ride', name: 'Sunday ride' },
  { hikeId: 'fairfield', ageDays: 130, description: 'Cloud lifted at last.' },
  { hikeId: null, ageDays: 200, name: 'Forgot my watch' },
  { hikeId: 'benLomond', ageDays: 410, isPrivate: true },
  { hikeId: 'penYFan', ageDays: 800, sport: 'TrailRun' },
];
