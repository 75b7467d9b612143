import PartyTile from '../../party/components/PartyTile';
import PartyLayer from '../../party/components/PartyLayer';
import PartyMapChip from '../../party/components/PartyMapChip';
import PartyOptionRow from '../../party/components/PartyOptionRow';
import PartyScreen from '../../party/PartyScreen';
import { createPartyService, partyDepartureJobs } from '../../party/services/partyService';

export default {
  createServices({ database, drivers, services, reportError }) {
    const { session, sync } = services;
    sync.registerJobKind(partyDepartureJobs);
    return { party: createPartyService({ database, drivers, session, onError: reportError }) };
  },

  // The recorder is created after this feature's services, so it is connected here.
  start({ services: { party, recorder } }) {
    recorder.subscribeToFixes(({ state }) => party.handleTrackedPosition(state));
    party.resumeParty();
  },

  screens: [
    {
      name: 'Party',
      component: PartyScreen,
      title: 'Party',
      path: 'party/:code?',
      tab: 'WalksTab',
    },
  ],

  slots: [
    { name: 'logbook.actions', order: 40, component: PartyTile },
    { name: 'record.options', order: 40, component: PartyOptionRow },
    { name: 'map.chips', order: 0, component: PartyMapChip },
    { name: 'map.layers', order: 60, component: PartyLayer },
    { name: 'record.layers', order: 60, component: PartyLayer },
  ],
};
