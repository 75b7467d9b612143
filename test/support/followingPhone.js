import { randomUUID } from 'node:crypto';
import { routes } from '../../routes/services/collections';
import { createGuidanceAnnouncer } from '../../walks/following/services/announcements';
import { getCourse } from '../../walks/following/services/course';
import { createFollowing } from '../../walks/following/services/following';
import { listSplitBoundariesM } from '../../walks/ghosts/services/splits';
import { createRecorder } from '../../walks/recording/services/recorder';
import { saveTrack } from '../../walks/services/trackedWalks';
import { openHillLog, rethrowError } from './hillLog';

/** A recorder with following attached, as in the app. Opening the same `files` again is a restart. */
export async function openFollowingPhone(files) {
  const log = await openHillLog(files);
  const { database, progress } = log;
  const output = { spokenTexts: [], vibrationCount: 0 };
  const recorder = createRecorder({
    files: log.files,
    location: {
      requestPermission: async () => 'granted',
      async startTracking() {},
      async stopTracking() {},
    },
    createId: randomUUID,
    saveRecording: ({ walkId, ...track }) =>
      saveTrack({ database, progress, id: walkId, source: 'gps', ...track }),
    onError: rethrowError,
  });
  const following = createFollowing({
    database,
    recorder,
    hillProgress: progress,
    onError: rethrowError,
  });
  const speech = { speak: (text) => output.spokenTexts.push(text) };
  const haptics = {
    async signalWarning() {
      output.vibrationCount += 1;
    },
  };
  recorder.subscribeToFixes(
    createGuidanceAnnouncer({ database, recorder, following, haptics, speech }),
  );
  await recorder.restore();
  return { ...log, recorder, following, output };
}

/** A phone that has saved the route and started recording along it. */
export async function startFollowing(route, selection) {
  const phone = await openFollowingPhone();
  await phone.database.put(routes, route);
  await phone.following.selectRoute({ routeId: route.id, ...selection });
  await phone.recorder.start();
  return phone;
}

export function createSteadyGhost(route, speedMps) {
  const { lineId, lengthM } = getCourse(route);
  const splits = listSplitBoundariesM(lengthM)
    .slice(1)
    .map((alongM) => Math.round(alongM / speedMps));
  return { id: 'ghost', name: 'Walker B', lineId, splits };
}
