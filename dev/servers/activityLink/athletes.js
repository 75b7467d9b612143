import { DAY_MS } from '../../../common/format/dates';
import { createIsolatedQuota } from './quota';
import { SAMPLE_HIKES, SAMPLE_HISTORY } from './sampleHikes';
import { createId, store } from './store';

const MANUAL_FIGURES = { durationS: 7200, distanceM: 8000 };
const TEST_ATHLETES = [
  { id: 1, name: 'Athlete A' },
  { id: 2, name: 'Athlete B' },
];

const toStreams = (points) => ({
  latlng: points.map(({ lat, lon }) => [Number(lat.toFixed(6)), Number(lon.toFixed(6))]),
  time: points.map(({ offsetS }) => Math.round(offsetS)),
  altitude: points.map(({ eleM }) => Number(eleM.toFixed(1))),
});

/**
 * Stores an activity with the track of `hikeId`, or with `streams`, or with neither as a manual
 * entry. Without `startedAt` it ended `ageDays` ago.
 */
export function addActivity({ athleteId, hikeId, streams: customStreams, ageDays = 0, ...fields }) {
  const hike = SAMPLE_HIKES[hikeId];
  const streams = hike ? toStreams(hike.buildPoints()) : customStreams;
  const figures = streams ? { durationS: streams.time.at(-1), distanceM: 0 } : MANUAL_FIGURES;
  const activity = {
    id: createId(),
    athleteId: Number(athleteId),
    name: hike?.name ?? 'Morning Hike',
    sport: 'Hike',
    description: null,
    isPrivate: false,
    startedAt: (Math.ceil(Date.now() / 1000) - figures.durationS) * 1000 - ageDays * DAY_MS,
    streams,
    ...figures,
    ...fields,
  };
  store.activities[activity.id] = activity;
  return activity;
}

export function addAthlete({ id = createId(), name, history = SAMPLE_HISTORY, hasIsolatedQuota }) {
  store.athletes[id] = {
    id,
    name,
    grant: null,
    fault: null,
    requests: [],
    isolatedQuota: hasIsolatedQuota ? createIsolatedQuota([0, 0]) : null,
  };
  history.forEach((fields) => addActivity({ ...fields, athleteId: id }));
  return store.athletes[id];
}

export function seedTestAthletes() {
  TEST_ATHLETES.filter(({ id }) => !store.athletes[id]).forEach(addAthlete);
}
