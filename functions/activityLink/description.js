import { comparePartialDates } from '../../common/format/dates';
import { ascents, followedListsPreference } from '../../hills/services/collections';
import { compareAscents } from '../../hills/services/progress';
import { descriptionsPreference } from '../../walks/activityLink/services/collections';
import {
  applyDescriptionBlock,
  buildDescriptionBlock,
} from '../../walks/activityLink/services/descriptionBlock';
import { walks } from '../../walks/services/collections';
import { getWalkSummits } from '../../walks/services/walkSummits';
import { listRecords } from '../common/syncedRecords';
import { readImport, readPreference, readRecord } from './records';

async function readSummits(uid, walk) {
  const walkAscents = await listRecords(uid, ascents, [['walkId', '==', walk.id]]);
  return getWalkSummits({ getWalkAscents: () => walkAscents.sort(compareAscents) }, walk);
}

/** List progress is as it stood on the walk's last day, whenever the block is written. */
async function buildWalkBlock(uid, walk) {
  const summits = await readSummits(uid, walk);
  if (summits.length === 0) {
    return '';
  }
  const [allAscents, followedListIds] = await Promise.all([
    listRecords(uid, ascents),
    readPreference(uid, followedListsPreference),
  ]);
  const lastDate = summits
    .map((summit) => summit.date)
    .sort(comparePartialDates)
    .at(-1);
  return buildDescriptionBlock({
    hillIds: summits.map((summit) => summit.hillId),
    baggedHillIds: allAscents
      .filter((ascent) => comparePartialDates(ascent.date, lastDate) <= 0)
      .map((ascent) => ascent.hillId),
    followedListIds,
  });
}

/** The API replaces the whole text, so `activity` must have just been read with `getActivity`. */
export async function writeDescription({ link: { uid, canWriteDescriptions }, api }, activity) {
  if (!canWriteDescriptions || !(await readPreference(uid, descriptionsPreference))) {
    return;
  }
  const walkId = (await readImport(uid, activity.id))?.walkId;
  const walk = walkId && (await readRecord(uid, walks, walkId));
  if (!walk) {
    return;
  }
  const description = applyDescriptionBlock(activity.description, await buildWalkBlock(uid, walk));
  if (description !== activity.description) {
    await api.setDescription(activity.id, description);
  }
}
