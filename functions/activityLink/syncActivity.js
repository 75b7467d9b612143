import {
  activityImports,
  hillWalksOnlyPreference,
} from '../../walks/activityLink/services/collections';
import { walks } from '../../walks/services/collections';
import { listRecords, transactRecords } from '../common/syncedRecords';
import { writeDescription } from './description';
import { importActivity } from './importActivity';
import { enqueueJob } from './jobs';
import { isWalkSource, readImport, readPreference } from './records';
import { removeImports } from './removeImports';

const enqueueSync = ({ athleteId }, input) =>
  enqueueJob({ athleteId, kind: 'syncActivity', input });

/** A name that was edited in the app is not overwritten. */
async function renameActivity({ link }, { activity, importRecord }) {
  await transactRecords(link.uid, async (transaction) => {
    const walk = isWalkSource(importRecord)
      ? await transaction.getStored(walks, importRecord.walkId)
      : null;
    if (walk?.name === importRecord.name) {
      transaction.put(walks, { ...walk, name: activity.name });
    }
    transaction.put(activityImports, { ...importRecord, name: activity.name });
  });
}

async function removeActivity({ link, api }, { importRecord }) {
  // A wrong API address also answers 404, and must not read as a deletion.
  await api.verifyAccess();
  // A second upload of the same outing replaces the removed one.
  const duplicates = isWalkSource(importRecord)
    ? await listRecords(link.uid, activityImports, [
        ['walkId', '==', importRecord.walkId],
        ['isDuplicate', '==', true],
      ])
    : [];
  await removeImports(link.uid, [importRecord, ...duplicates], 'activityRemoved');
  await Promise.all(duplicates.map(({ activityId }) => enqueueSync(link, { activityId })));
}

/** The function that makes the logbook agree with `activity`, or null if it already does. */
export function selectChange({ activity, importRecord, isHillWalksOnly }) {
  if (importRecord?.activityId === null) {
    return null;
  }
  if (!activity?.isOnFoot) {
    return importRecord && removeActivity;
  }
  if (!importRecord || (importRecord.walkId === null && !isHillWalksOnly)) {
    return importActivity;
  }
  return importRecord.name === activity.name ? null : renameActivity;
}

/** Resolves to the logbook's gains if it imported the activity. A null `activity` is a deletion. */
async function applyActivity(context, activityId, activity) {
  const [importRecord, isHillWalksOnly] = await Promise.all([
    readImport(context.link.uid, activityId),
    readPreference(context.link.uid, hillWalksOnlyPreference),
  ]);
  const state = { activity, importRecord, isHillWalksOnly };
  return selectChange(state)?.(context, state);
}

/** An activity from before the link was made keeps its description. */
async function enqueueDescriptionIfNew({ link }, activity) {
  if (activity.endedAt >= link.linkedAt) {
    await enqueueSync(link, { activityId: activity.id, writesDescription: true });
  }
}

/**
 * Acts on the activity's present state in the API and never on what an event claims, so the
 * authenticity, order and number of events do not matter.
 */
export async function syncActivity(context, { activityId, writesDescription = false }) {
  const activity = await context.api.getActivity(activityId);
  const gains = await applyActivity(context, activityId, activity);
  if (writesDescription && activity) {
    await writeDescription(context, activity);
  } else if (gains) {
    await enqueueDescriptionIfNew(context, activity);
  }
  return gains;
}

/** For an activity from a scan's list, which saves a request. */
export async function syncListedActivity(context, activity) {
  const gains = await applyActivity(context, activity.id, activity);
  if (gains) {
    await enqueueDescriptionIfNew(context, activity);
  }
  return gains;
}
