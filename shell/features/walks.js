import { clearStagedTracks } from '../../walks/importing/services/trackImport';
import { createRecorder } from '../../walks/recording/services/recorder';
import { createSummitAnnouncer } from '../../walks/recording/services/summitAlerts';
import { walks } from '../../walks/services/collections';
import { saveTrack } from '../../walks/services/trackedWalks';
import { restoreSharedSummits } from '../../walks/services/walkSummits';

export default {
  collections: [walks],

  createServices({ database, drivers, services, ready, reportError }) {
    const { files, haptics, location, random, speech } = drivers;
    const { progress } = services;
    const recorder = createRecorder({
      files,
      location,
      createId: random.createUuid,
      saveRecording: ({ walkId, routeId, segments }) =>
        saveTrack({ database, progress, id: walkId, source: 'gps', routeId, segments }),
      onError: reportError,
    });
    recorder.subscribeToFixes(createSummitAnnouncer({ database, progress, haptics, speech }));
    location.setTrackingHandler((fixes) => ready.then(() => recorder.handleFixes(fixes)));
    database.addBeforeCommitHook((transaction) =>
      restoreSharedSummits(transaction, { database, progress }),
    );
    return { recorder };
  },

  start: ({ drivers, services }) =>
    Promise.all([services.recorder.restore(), clearStagedTracks(drivers.files)]),
};
