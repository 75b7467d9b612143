import { CloudError } from '../../../common/cloudError';
import { syncSequentially } from '../../../test/support/syncDevice';
import {
  createDevicePair,
  eraseUnownedBlobs,
  listServerChunkIds,
  syncWithoutDownloads,
} from '../../../test/support/syncFixtures';
import { walks } from '../../../walks/services/collections';
import { watchRestoredWalks } from '../../../walks/services/walkDeletionConflicts';

const WALK = {
  id: 'walk',
  date: '2020-06-01',
  source: 'gps',
  trackBlobId: 'track',
  photoBlobIds: ['photo'],
};
const TRACK = Uint8Array.of(1, 2, 3);
const PHOTO = Uint8Array.of(4, 5);

let server;
let deleter;
let editor;

const renameWalk = () => editor.database.update(walks, WALK.id, { name: 'Renamed' });
const isWalkCommit = ({ method, argument }) =>
  method === 'commit' && argument.some(({ path }) => path.includes('/walks/'));

async function deleteWalk() {
  await deleter.database.remove(walks, WALK.id);
  await deleter.sync.syncNow();
}

function readWalkBlobs({ database }) {
  return Promise.all(walks.getBlobIds(database.get(walks, WALK.id)).map(database.blobs.read));
}

/** Syncs the editor, and runs `action` before the first request that matches. */
function syncEditorWithAction(isMatch, action) {
  let hasRun = false;
  return editor.syncThrough(async (request, respond) => {
    if (!hasRun && isMatch(request)) {
      hasRun = true;
      await action();
    }
    return respond();
  });
}

const syncEditorWithoutWalkCommit = () =>
  syncEditorWithAction(isWalkCommit, () => Promise.reject(new CloudError('offline')));

beforeEach(async () => {
  jest.useFakeTimers();
  const options = { collections: [walks] };
  ({ server, first: deleter, second: editor } = await createDevicePair(options, options));
  watchRestoredWalks({ database: editor.database });
  await deleter.database.blobs.write('track', TRACK);
  await deleter.database.blobs.write('photo', PHOTO);
  await deleter.database.put(walks, WALK);
  await deleter.sync.syncNow();
  await syncWithoutDownloads(editor);
});

describe('an edit that overrides a deletion restores blobs that its phone had not downloaded', () => {
  beforeEach(deleteWalk);

  test('when the edit precedes the pull', async () => {
    await renameWalk();
    await syncSequentially(editor, deleter);
    expect(await readWalkBlobs(deleter)).toEqual([TRACK, PHOTO]);
  });

  test('when the edit is still being saved as the deletion arrives', async () => {
    await syncEditorWithAction(
      ({ method }) => method === 'queryDocuments',
      () => {
        renameWalk();
      },
    );
    await deleter.sync.syncNow();
    expect(await readWalkBlobs(deleter)).toEqual([TRACK, PHOTO]);
  });

  test('when the retention period ends between the pull and the push', async () => {
    await renameWalk();
    await syncEditorWithoutWalkCommit();
    eraseUnownedBlobs(server);
    await syncSequentially(editor, deleter);
    expect(await readWalkBlobs(deleter)).toEqual([TRACK, PHOTO]);
  });

  test('when the retention period ends during the push', async () => {
    await renameWalk();
    await syncEditorWithAction(isWalkCommit, () => eraseUnownedBlobs(server));
    await deleter.sync.syncNow();
    expect(await readWalkBlobs(deleter)).toEqual([TRACK, PHOTO]);
  });
});

test('a deletion with no conflicting edit needs no download', async () => {
  await deleteWalk();
  await syncWithoutDownloads(editor);
  expect(editor.listFields(walks)).toEqual([]);
});

test('a blob whose record never reached the server is erased', async () => {
  await editor.database.blobs.write('unsent', PHOTO);
  await editor.database.update(walks, WALK.id, { photoBlobIds: ['photo', 'unsent'] });
  await syncEditorWithoutWalkCommit();
  eraseUnownedBlobs(server);
  expect(listServerChunkIds(server)).toEqual(['photo.0', 'track.0']);
});
