import { UserFacingError } from '../../common/errors';
import { createDatabase } from '../../common/storage/database';
import { createRecorder } from '../../walks/recording/services/recorder';
import {
  createPhoneSync,
  restoreOrphanedWalks,
  savePendingWalk,
} from '../../walks/watchLink/services/phoneSync';
import { createBackTrackGuide } from './backTrackGuide';
import { createSummitAlerts } from './summitAlerts';

function reportError(error) {
  if (!(error instanceof UserFacingError)) {
    console.error(error);
  }
}

/** Builds everything that lives outside React. `ready` rejects if storage is unreadable. */
export function createWatchRuntime({ drivers }) {
  const { files, haptics, location, random, watchLink } = drivers;
  const database = createDatabase({ files });

  const recorder = createRecorder({
    files,
    location,
    createId: random.createUuid,
    onError: reportError,
    saveRecording({ walkId, segments }) {
      const hillIds = recorder.getState().summits.map((summit) => summit.hillId);
      return savePendingWalk(database, { id: walkId, segments, hillIds });
    },
  });
  const phoneSync = createPhoneSync({
    database,
    link: watchLink,
    createId: random.createUuid,
    isRecording: () => recorder.getState().status !== 'idle',
    onError: reportError,
  });
  const services = {
    recorder,
    phoneSync,
    backTrackGuide: createBackTrackGuide({ recorder, haptics, onError: reportError }),
    summitAlerts: createSummitAlerts({ recorder, haptics }),
  };

  const ready = database.open().then(async () => {
    await recorder.restore().catch(reportError);
    await restoreOrphanedWalks(database).catch(reportError);
  });
  ready.catch(reportError);
  location.setTrackingHandler((fixes) => ready.then(() => recorder.handleFixes(fixes)));

  return { drivers, database, services, ready, reportError };
}
