import { ascents, badges, MAX_NOTES_LENGTH } from '../../hills/services/collections';
import { createMemoryServer } from '../../test/support/memoryCloud';
import { createWalkPhone, syncWalkPhones } from '../../test/support/walkPhones';
import { crossHill, FAIRFIELD_ID, getSampleTrack } from '../../test/support/walkTracks';
import { walks } from './collections';
import { readWalkTrack } from './trackCodec';
import { saveTrack } from './trackedWalks';
import { addWalkPhoto } from './walkEdits';

const TRACK = getSampleTrack();
const PHOTO_BYTES = Uint8Array.of(1, 2, 3);

let phones;

beforeEach(async () => {
  const server = createMemoryServer();
  phones = [await createWalkPhone(server), await createWalkPhone(server)];
});

const savePoints = ({ database, progress }, fields, points = TRACK) =>
  saveTrack({ database, progress, source: 'gps', segments: [points], ...fields });

const syncPhones = (options) => syncWalkPhones(phones, options);

const listOnEachPhone = (collection, field) =>
  phones.map(({ database }) => database.list(collection).map((record) => record[field]));

test.each([false, true])(
  'two recordings become one walk with each summit once (concurrent sync: %s)',
  async (isConcurrent) => {
    await savePoints(phones[0], { id: 'a' }, TRACK.slice(0, 400));
    await savePoints(phones[1], { id: 'b' });
    await syncPhones({ isConcurrent });
    expect(listOnEachPhone(walks, 'id')).toEqual([['a'], ['a']]);
    expect(listOnEachPhone(ascents, 'walkId')).toEqual(phones.map(() => Array(9).fill('a')));
  },
);

test('the merged walk has the fuller track', async () => {
  await savePoints(phones[0], { id: 'recorded' }, TRACK.slice(0, 400));
  await savePoints(phones[1], { id: 'imported', source: 'import' });
  await syncPhones();
  const { database } = phones[0];
  const [points] = await readWalkTrack(database, database.get(walks, 'recorded'));
  expect(points).toHaveLength(TRACK.length);
});

test('the merged walk has the notes of both', async () => {
  await savePoints(phones[0], { id: 'a', notes: 'Windy' });
  await savePoints(phones[1], { id: 'b', notes: 'Icy' });
  await syncPhones({ isConcurrent: true });
  expect(listOnEachPhone(walks, 'notes')).toEqual([['Windy\n\nIcy'], ['Windy\n\nIcy']]);
});

test('walks stay separate when their notes on a summit are too long to join', async () => {
  const notes = ['a', 'b'].map((letter) => letter.repeat(MAX_NOTES_LENGTH / 2));
  for (const [index, id] of ['a', 'b'].entries()) {
    await savePoints(phones[index], { id }, crossHill(FAIRFIELD_ID));
    await phones[index].database.update(ascents, `${id}.${FAIRFIELD_ID}`, { notes: notes[index] });
  }
  await syncPhones();
  const notesByPhone = listOnEachPhone(ascents, 'notes').map((texts) => texts.sort());
  expect(notesByPhone).toEqual([notes, notes]);
});

test('the duplicate’s photo reaches the other phone', async () => {
  await savePoints(phones[0], { id: 'a' });
  await savePoints(phones[1], { id: 'b' });
  await addWalkPhoto({ ...phones[1], walkId: 'b', blobId: 'photo', bytes: PHOTO_BYTES });
  await syncPhones();
  const { database } = phones[0];
  const [blobId] = database.get(walks, 'a').photoBlobIds;
  expect(await database.blobs.read(blobId)).toEqual(PHOTO_BYTES);
});

test('a record that refers to the duplicate moves to the merged walk', async () => {
  await savePoints(phones[0], { id: 'a' });
  await savePoints(phones[1], { id: 'b' });
  const badge = { id: 'badge', kind: 'distance', threshold: 10, earnedOn: null, earnedAt: 1 };
  await phones[1].database.put(badges, { ...badge, walkId: 'b' });
  await syncPhones();
  expect(listOnEachPhone(badges, 'walkId')).toEqual([['a'], ['a']]);
});

test('walks in two places at the same time stay separate', async () => {
  await savePoints(phones[0], { id: 'a' }, crossHill(FAIRFIELD_ID));
  await savePoints(phones[1], { id: 'b' }, crossHill('278'));
  await syncPhones();
  expect(phones[0].database.list(walks)).toHaveLength(2);
});
