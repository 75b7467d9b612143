import { DAY_MS, toBritishDay } from '../../common/format/dates';
import { isLive } from '../../common/storage/transaction';
import { ascents } from '../../hills/services/collections';
import { heldSummits, summitOffers } from '../../walks/activityLink/services/collections';
import { clearSummitTime } from '../../walks/activityLink/services/serviceData';
import { TRACK_FIELDS, walks } from '../../walks/services/collections';
import { planMerge, stageNewWalk } from '../../walks/services/trackedWalks';
import { getWalkAscentId, isSameWalk } from '../../walks/services/walkRecords';
import { addTrackSummits } from '../../walks/services/walkSummits';
import { findCompletingAscents } from './completingAscents';

const SERVICE_FIELDS = [...TRACK_FIELDS, 'source', 'externalActivityId'];

/** Starts a day early, to include a recording that began before midnight. */
const createDateFilters = ({ startedAt, endedAt }) => [
  ['date', '>=', toBritishDay(startedAt - DAY_MS)],
  ['date', '<=', toBritishDay(endedAt)],
];

async function findStoredWalk(transaction, walk) {
  const stored = await transaction.getStored(walks, walk.id);
  if (isLive(stored)) {
    return stored;
  }
  const candidates = await transaction.list(walks, createDateFilters(walk));
  return candidates.find((candidate) => isSameWalk(candidate, walk));
}

/** Collects `newAscents` without staging them. */
async function createAscentWriter(transaction, walk) {
  const storedAscents = await transaction.list(ascents, createDateFilters(walk));
  const newAscents = [];
  return {
    newAscents,
    getHillAscents: (hillId) => storedAscents.filter((ascent) => ascent.hillId === hillId),
    putAscent: (ascent) => newAscents.push(ascent),
  };
}

/** Adds the summits that `stored` lacks, such as those after its phone's battery ran out. */
async function stageMerge(transaction, { stored, walk, ascentWriter }) {
  const hillIds = [...walk.summits.map((summit) => summit.hillId), ...walk.offeredHillIds];
  const storedAscents = await Promise.all(
    hillIds.map((hillId) => transaction.getStored(ascents, getWalkAscentId(stored.id, hillId))),
  );
  const { newSummits, offeredHillIds } = planMerge({
    stored,
    walk,
    getStoredAscent: (ascentId) => storedAscents.find((ascent) => ascent?.id === ascentId),
  });
  const summitFields = addTrackSummits(ascentWriter, { ...stored, offeredHillIds }, newSummits);
  return transaction.put(walks, { ...stored, ...summitFields });
}

/** What `stored` gains outlasts the activity, so it gets none of the service's times or near misses. */
function stageDuplicate(transaction, { stored, walk, ascentWriter }) {
  const summitsOnly = { ...walk, summits: walk.summits.map(clearSummitTime), offeredHillIds: [] };
  return stageMerge(transaction, { stored, walk: summitsOnly, ascentWriter });
}

/** Returns the service's data to the entry that an earlier disconnection left. */
function stageReimport(transaction, { stored, walk, ascentWriter }) {
  transaction.remove(summitOffers, stored.id);
  const restored = {
    ...stored,
    ...Object.fromEntries(SERVICE_FIELDS.map((name) => [name, walk[name]])),
    name: stored.name || walk.name,
  };
  return stageMerge(transaction, { stored: restored, walk, ascentWriter });
}

function selectStrategy(stored, walk) {
  if (!stored) {
    return stageNewWalk;
  }
  return stored.trackBlobId ? stageDuplicate : stageReimport;
}

/** Resolves to the ids of the staged ascents. One that would complete a list is held instead. */
async function stageAscents(transaction, newAscents) {
  const heldAscents = await findCompletingAscents(transaction, newAscents);
  heldAscents.forEach((ascent) => transaction.put(heldSummits, ascent));
  return newAscents
    .filter((ascent) => !heldAscents.includes(ascent))
    .map((ascent) => transaction.put(ascents, ascent).id);
}

/** Stages an activity's walk and ascents, or merges them into the logbook's walk of that outing. */
export async function stageWalk(transaction, walk) {
  const [stored, ascentWriter] = await Promise.all([
    findStoredWalk(transaction, walk),
    createAscentWriter(transaction, walk),
  ]);
  const stageRecords = selectStrategy(stored, walk);
  const savedWalk = await stageRecords(transaction, { stored, walk, ascentWriter });
  return { savedWalk, ascentIds: await stageAscents(transaction, ascentWriter.newAscents) };
}
