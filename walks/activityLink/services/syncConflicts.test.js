import { ascents } from '../../../hills/services/collections';
import { createMemoryServer } from '../../../test/support/memoryCloud';
import { eraseUnownedBlobs } from '../../../test/support/syncFixtures';
import { createWalkPhone, syncWalkPhones } from '../../../test/support/walkPhones';
import { FAIRFIELD_ID, getSampleTrack } from '../../../test/support/walkTracks';
import { walks } from '../../services/collections';
import { saveTrack } from '../../services/trackedWalks';
import { addWalkPhoto, saveWalk } from '../../services/walkEdits';
import { activityImports } from './collections';
import { clearServiceData } from './serviceData';

const TRACK = getSampleTrack();
const PHOTO_BYTES = Uint8Array.of(1, 2, 3);
const ACTIVITY_IMPORT = { id: 'linked', walkId: 'linked', activityId: '42', name: 'Morning Hike' };
const CLEARED_WALK = { name: '', externalActivityId: null, trackBlobId: null, distanceM: null };

let server;
let phone;
let otherPhone;

const syncPhones = (options) => syncWalkPhones([otherPhone, phone], options);
const savePoints = ({ database, progress }, fields, points) =>
  saveTrack({ database, progress, segments: [points], ...fields });

beforeEach(async () => {
  server = createMemoryServer();
  phone = await createWalkPhone(server);
  otherPhone = await createWalkPhone(server);
});

async function importActivity() {
  const { id, name, activityId } = ACTIVITY_IMPORT;
  await savePoints(phone, { id, name, source: 'import', externalActivityId: activityId }, TRACK);
  const ascentIds = phone.database.list(ascents).map((ascent) => ascent.id);
  await phone.database.put(activityImports, { ...ACTIVITY_IMPORT, ascentIds });
  await phone.syncAndMerge();
}

describe('an offline edit of a walk whose activity is removed', () => {
  beforeEach(async () => {
    await importActivity();
    await otherPhone.syncAndMerge();
  });

  /** `otherPhone` makes the server's writes. The server erases the service's track at once. */
  async function removeImport(stageWalkWrite) {
    await otherPhone.database.transact((transaction) => {
      stageWalkWrite(transaction, transaction.get(walks, 'linked'));
      transaction.remove(activityImports, 'linked');
    });
    await otherPhone.syncAndMerge();
    eraseUnownedBlobs(server);
    await syncPhones();
  }

  test('restores a deleted walk without the service’s data', async () => {
    await phone.database.update(walks, 'linked', { notes: 'Windy' });
    await removeImport((transaction, walk) => transaction.remove(walks, walk.id));
    expect(otherPhone.database.list(walks)).toMatchObject([{ ...CLEARED_WALK, notes: 'Windy' }]);
  });

  test('leaves no copy of the service’s track', async () => {
    const { trackBlobId } = await phone.database.update(walks, 'linked', { notes: 'Windy' });
    await removeImport((transaction, walk) => transaction.remove(walks, walk.id));
    expect(await phone.sync.readBlob(trackBlobId)).toBeNull();
  });

  test('does not restore the service’s figures with a new date', async () => {
    const fields = { date: '2019-05-03' };
    await saveWalk({ ...phone, walkId: 'linked', fields, hillIds: [FAIRFIELD_ID] });
    await removeImport((transaction, walk) =>
      clearServiceData(transaction, { ...walk, name: '' }, []),
    );
    expect(otherPhone.database.list(walks)).toMatchObject([{ ...CLEARED_WALK, ...fields }]);
  });
});

describe('an edited import, when another phone’s recording of it syncs', () => {
  let recording;

  beforeEach(async () => {
    recording = await savePoints(otherPhone, { id: 'own', source: 'gps' }, TRACK.slice(0, 400));
    await importActivity();
    await phone.database.update(walks, 'linked', { notes: 'Windy' });
    await addWalkPhoto({ ...phone, walkId: 'linked', blobId: 'photo', bytes: PHOTO_BYTES });
  });

  describe.each([
    ['before', () => phone.syncAndMerge().then(() => syncPhones())],
    ['after', () => otherPhone.syncAndMerge().then(() => syncPhones())],
    ['with', () => syncPhones({ isConcurrent: true })],
  ])('and the edits sync %s the recording', (_, syncInOrder) => {
    beforeEach(syncInOrder);

    test('becomes one walk with the own track, the notes and no name from the service', () => {
      const { trackBlobId, distanceM } = recording;
      const expected = { id: 'own', name: '', notes: 'Windy', trackBlobId, distanceM };
      expect([phone, otherPhone].map(({ database }) => database.list(walks))).toMatchObject([
        [expected],
        [expected],
      ]);
    });

    test('has each summit once', () => {
      expect(phone.database.list(ascents).map(({ walkId }) => walkId)).toEqual(
        Array(9).fill('own'),
      );
    });

    test('keeps its photo', async () => {
      const { photoBlobIds } = otherPhone.database.get(walks, 'own');
      expect(await Promise.all(photoBlobIds.map(otherPhone.sync.readBlob))).toEqual([PHOTO_BYTES]);
    });
  });

  test('keeps the walker’s own name', async () => {
    await phone.database.update(walks, 'linked', { name: 'Birthday round' });
    await syncPhones();
    expect(phone.database.get(walks, 'own').name).toBe('Birthday round');
  });

  test('keeps the notes on its ascents', async () => {
    const linkedAscents = phone.database.list(ascents);
    await Promise.all(
      linkedAscents.map(({ id }) => phone.database.update(ascents, id, { notes: 'Icy' })),
    );
    await syncWalkPhones([phone, otherPhone]);
    expect(phone.database.list(ascents)).toMatchObject(
      linkedAscents.map(() => ({ walkId: 'own', notes: 'Icy' })),
    );
  });

  test('keeps ascent notes that were written offline during the other phone’s merge', async () => {
    await syncWalkPhones([otherPhone]);
    await phone.database.update(ascents, `linked.${FAIRFIELD_ID}`, { notes: 'Icy' });
    await syncPhones();
    expect(otherPhone.progress.getHillAscents(FAIRFIELD_ID)).toMatchObject([
      { walkId: 'own', notes: 'Icy' },
    ]);
  });

  test('gives the recording no summit time from the service', async () => {
    await syncPhones();
    expect(
      phone.database.list(ascents).filter(({ reachedAt }) => reachedAt > recording.endedAt),
    ).toEqual([]);
  });
});
