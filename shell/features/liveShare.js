import EmergencyControl from '../../walks/emergency/components/EmergencyControl';
import EmergencyScreen from '../../walks/emergency/EmergencyScreen';
import LiveShareBar from '../../walks/liveShare/components/LiveShareBar';
import LiveShareCaption from '../../walks/liveShare/components/LiveShareCaption';
import LiveShareTile from '../../walks/liveShare/components/LiveShareTile';
import LiveShareOptionRow from '../../walks/liveShare/components/LiveShareOptionRow';
import LiveShareScreen from '../../walks/liveShare/LiveShareScreen';
import { liveShares } from '../../walks/liveShare/services/collections';
import { createLiveShare } from '../../walks/liveShare/services/liveShare';

export default {
  collections: [liveShares],

  createServices({ database, drivers, services, ready, reportError }) {
    const { backgroundTask, battery, cloud, location, network, notifications, random } = drivers;
    const { recorder, session } = services;
    const liveShare = createLiveShare({
      backgroundTask,
      battery,
      cloud,
      database,
      location,
      network,
      notifications,
      random,
      recorder,
      session,
      onError: reportError,
    });
    backgroundTask.setHandler(() => ready.then(liveShare.runBackgroundTask));
    location.setKeepAliveHandler(() => ready.then(liveShare.handleKeepAliveUpdate));
    return { liveShare };
  },

  start: ({ services }) => services.liveShare.start(),

  screens: [
    { name: 'Emergency', component: EmergencyScreen, title: 'Emergency', path: 'emergency' },
    { name: 'LiveShare', component: LiveShareScreen, title: 'Live share', path: 'live-share' },
  ].map((screen) => ({ ...screen, tab: 'WalksTab' })),

  slots: [
    { name: 'map.controls', order: 0, component: EmergencyControl },
    { name: 'record.controls', order: 0, component: EmergencyControl },
    { name: 'record.options', order: 30, component: LiveShareOptionRow },
    { name: 'record.stats', order: 90, component: LiveShareCaption },
    { name: 'logbook.actions', order: 30, component: LiveShareTile },
    { name: 'app.aboveTabs', order: 90, component: LiveShareBar },
  ],
};
