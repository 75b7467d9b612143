import { firestore } from './support/backend';
import { ascents, badges } from '../../hills/services/collections';
import { getListHillIds } from '../../hills/services/hillTable';
import { getMilestoneId } from '../../hills/services/milestones';
import { heldSummits } from '../../walks/activityLink/services/collections';
import { walks } from '../../walks/services/collections';
import { CATSTYE_CAM_ID, HELVELLYN_ID } from '../support/activityService';
import { START_TIME } from '../support/walkTracks';
import { createLinkedWalker } from './support/linkedWalker';

describe('a hike over the last two hills of a list', () => {
  let walker;
  let activity;

  beforeAll(async () => {
    walker = await createLinkedWalker();
    const batch = firestore.batch();
    getListHillIds('wainwrights')
      .filter((hillId) => ![HELVELLYN_ID, CATSTYE_CAM_ID].includes(hillId))
      .forEach((hillId) =>
        batch.set(firestore.doc(`users/${walker.uid}/ascents/${hillId}`), { hillId, date: '2019' }),
      );
    await batch.commit();
    activity = await walker.createActivity({ startedAt: START_TIME });
  });

  test('bags only the first', async () => {
    const importedAscents = (await walker.listRecords(ascents)).filter(({ walkId }) => walkId);
    expect(importedAscents).toMatchObject([{ hillId: HELVELLYN_ID }]);
  });

  test('holds the last for the walker to confirm', async () => {
    const [{ id: walkId }] = await walker.listRecords(walks);
    expect(await walker.listRecords(heldSummits)).toMatchObject([
      { walkId, hillId: CATSTYE_CAM_ID, date: '2020-06-01' },
    ]);
  });

  test('still holds it, with no time, after the activity is deleted', async () => {
    await walker.deleteActivity(activity);
    expect(await walker.listRecords(heldSummits)).toMatchObject([{ reachedAt: null }]);
  });

  test('bags the last if the list has been completed before', async () => {
    const badge = { kind: 'completion', threshold: 100, earnedOn: '2019', earnedAt: 1 };
    await walker.putRecord(badges, { ...badge, id: getMilestoneId('wainwrights', 100) });
    await walker.createActivity();
    const hillIds = (await walker.listRecords(ascents)).map((ascent) => ascent.hillId);
    expect(hillIds).toContain(CATSTYE_CAM_ID);
  });
});
