import TrackDataSection from '../../walks/components/TrackDataSection';
import TrackImportScreen from '../../walks/importing/TrackImportScreen';
import LogbookScreen from '../../walks/LogbookScreen';
import ManualLogScreen from '../../walks/ManualLogScreen';
import RecordingBar from '../../walks/recording/components/RecordingBar';
import RestoredWalkRedirect from '../../walks/recording/components/RestoredWalkRedirect';
import RecordOptionsScreen from '../../walks/recording/RecordOptionsScreen';
import RecordScreen from '../../walks/recording/RecordScreen';
import WalkDetailScreen from '../../walks/WalkDetailScreen';
import WalkMapScreen from '../../walks/WalkMapScreen';
import WalkPhotoScreen from '../../walks/WalkPhotoScreen';
import { clearStagedTracks } from '../../walks/importing/services/trackImport';
import { createRecorder } from '../../walks/recording/services/recorder';
import { createSummitAnnouncer } from '../../walks/recording/services/summitAlerts';
import { walks } from '../../walks/services/collections';
import {
  mergeSyncedAscents,
  pendingAscentMerges,
} from '../../walks/services/syncedAscentDuplicates';
import { watchSyncedDuplicates } from '../../walks/services/syncedDuplicates';
import { saveTrack } from '../../walks/services/trackedWalks';
import { restoreSharedSummits } from '../../walks/services/walkSummits';

export default {
  collections: [walks, pendingAscentMerges],

  createServices({ database, collections, drivers, services, ready, reportError }) {
    const { files, haptics, location, random, speech } = drivers;
    const { progress, sync } = services;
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
    database.addBeforeCommitHook((transaction) => mergeSyncedAscents(transaction, database));
    database.addBeforeCommitHook((transaction) =>
      restoreSharedSummits(transaction, { database, progress }),
    );
    watchSyncedDuplicates({ database, progress, collections, sync, onError: reportError });
    return { recorder };
  },

  start: ({ drivers, services }) =>
    Promise.all([services.recorder.restore(), clearStagedTracks(drivers.files)]),

  screens: [
    { name: 'Logbook', component: LogbookScreen, title: 'Walks', path: 'walks' },
    { name: 'ManualLog', component: ManualLogScreen, title: 'Log a walk', path: 'log' },
    { name: 'WalkDetail', component: WalkDetailScreen, title: 'Walk', path: 'walks/:walkId' },
    { name: 'WalkMap', component: WalkMapScreen, title: 'Track' },
    { name: 'WalkPhoto', component: WalkPhotoScreen, title: 'Photo' },
    { name: 'Record', component: RecordScreen, title: 'Record a walk', path: 'record' },
    { name: 'RecordOptions', component: RecordOptionsScreen, title: 'Walk options' },
    {
      name: 'TrackImport',
      component: TrackImportScreen,
      title: 'Import tracks',
      path: 'import-tracks',
    },
  ].map((screen) => ({ ...screen, tab: 'WalksTab' })),

  slots: [
    { name: 'app.aboveTabs', order: 100, component: RecordingBar },
    { name: 'app.overlays', order: 10, component: RestoredWalkRedirect },
    { name: 'yourData.sections', order: 10, component: TrackDataSection },
  ],
};
