import { defineJobKind, queueJob } from '../../account/sync/services/outbox';
import { createSerialQueue } from '../../common/async';
import { createEmitter } from '../../common/emitter';
import { getPreference, setPreference } from '../../common/storage/preferences';
import { ActiveParty } from './activeParty';
import { createMembership, storedPartyPreference } from './membership';
import { generatePartyCode } from './partyCode';

export const partyDepartureJobs = defineJobKind({
  name: 'partyDeparture',
  label: null,
  send: ({ payload, cloud }) => cloud.call('leaveParty', payload),
});

/** The phone's one party: starts, joins and leaves it, and resumes it after a restart. */
export function createPartyService({ database, drivers, session, onError }) {
  const { getRandomBytes } = drivers.random;
  const emitter = createEmitter();
  const enqueue = createSerialQueue();
  let activeParty = null;
  let state = { party: null, hasExpired: false };

  const storeParty = (value) => setPreference(database, storedPartyPreference, value);

  function publishState({ hasExpired = state.hasExpired } = {}) {
    state = { party: activeParty?.isSharing() ? activeParty.getState() : null, hasExpired };
    emitter.emit(state);
  }

  const saveParty = (party) =>
    storeParty({
      membership: party.membership,
      snapshot: party.relay.getSnapshot(),
      expiresAt: party.getState().expiresAt,
      hasLeft: !party.isSharing(),
    });

  function buildParty({ membership, snapshot }) {
    const listeners = {
      onError,
      onChange: () => publishState(),
      onSaveDue: () => saveParty(party),
      onExpired() {
        publishState({ hasExpired: true });
        return storeParty(null);
      },
    };
    const party = new ActiveParty({ membership, snapshot, drivers, session, listeners });
    return party;
  }

  function activateParty(party) {
    activeParty?.stop();
    activeParty = party;
    publishState({ hasExpired: false });
    party.start();
  }

  async function leaveParty() {
    if (!activeParty?.isSharing()) {
      return;
    }
    activeParty.leave();
    publishState();
    await saveParty(activeParty);
    if (session.getUser()) {
      const { code } = activeParty.membership;
      const { memberId, version } = activeParty.relay.getOwnReport();
      await database.transact((transaction) => {
        queueJob(transaction, partyDepartureJobs, code, { code, memberId, version });
      });
    }
  }

  async function enterParty({ code, isCreator }) {
    if (state.party?.code === code) {
      return;
    }
    await leaveParty();
    await drivers.location.requestPermission();
    await drivers.radio.requestPermission();
    // Rejoining keeps the member id, so a phone that missed the departure shows no duplicate.
    const stored = getPreference(database, storedPartyPreference);
    const isRejoining = stored?.membership.code === code && stored.expiresAt > Date.now();
    const party = buildParty(
      isRejoining
        ? stored
        : { membership: await createMembership({ code, isCreator, getRandomBytes }) },
    );
    await saveParty(party);
    activateParty(party);
  }

  return {
    getState: () => state,
    subscribe: emitter.subscribe,
    startParty: () =>
      enqueue(() => enterParty({ code: generatePartyCode(getRandomBytes), isCreator: true })),
    /** `code` is an output of partyCodeSchema. Any other party is left first. */
    joinParty: (code) => enqueue(() => enterParty({ code, isCreator: false })),
    leaveParty: () => enqueue(leaveParty),

    resumeParty() {
      const stored = getPreference(database, storedPartyPreference);
      if (stored && !stored.hasLeft) {
        activateParty(buildParty(stored));
      }
    },

    /** For the location task, which keeps running when the background stops timers. */
    async handleTrackedPosition({ position, positionReceivedAt }) {
      if (position) {
        activeParty?.recordFix(position, Math.max(Date.now() - positionReceivedAt, 0));
      }
      await activeParty?.runRoundIfDue();
    },
  };
}
