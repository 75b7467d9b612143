import { ascents } from '../../../hills/services/collections';
import { openHillLog } from '../../../test/support/hillLog';
import { FAIRFIELD_ID, getSampleTrack, START_TIME } from '../../../test/support/walkTracks';
import { DAY_MS } from '../../../common/format/dates';
import { effortPublications } from '../../ghosts/services/collections';
import { analyseTrack } from '../../services/analyseTrack';
import { walks } from '../../services/collections';
import { saveTrack } from '../../services/trackedWalks';
import { buildWalkRecords } from '../../services/walkRecords';
import { activityImports, summitOffers } from './collections';
import { watchDuplicateWalks } from './duplicateWalks';
import { assertNoLinkedWalkIsPublished } from './publicationGuard';
import { keepOfferedSummits, listOpenOffers, removeOfferedSummits } from './summitOffers';

let log;
let imported;

const listWalkIds = () =>
  log.database
    .list(walks)
    .map((walk) => walk.id)
    .sort();

beforeAll(async () => {
  const { summary } = await analyseTrack([getSampleTrack()]);
  const walk = { ...summary, id: 'linked', source: 'import', externalActivityId: '42' };
  imported = buildWalkRecords({ walk, getHillAscents: () => [] });
});

beforeEach(async () => {
  log = await openHillLog();
});

describe('an import of a walk that was recorded with no signal', () => {
  const onError = jest.fn();
  let watcher;
  const recordWalk = (points) =>
    saveTrack({ ...log, id: 'own', source: 'gps', segments: [points] });

  async function pullRecords(collection, records) {
    await log.database.transact((transaction) =>
      records.forEach((record) =>
        transaction.putStored(collection, {
          ...transaction.put(collection, record),
          syncState: 'sent',
        }),
      ),
    );
    await watcher.waitUntilIdle();
  }

  async function pullImport({ order = [ascents, walks, activityImports] } = {}) {
    const recordsByName = {
      ascents: imported.ascents,
      walks: [imported.walk],
      activityImports: [
        { id: 'linked', activityId: '42', ascentIds: imported.ascents.map(({ id }) => id) },
      ],
    };
    for (const collection of order) {
      await pullRecords(collection, recordsByName[collection.name]);
    }
  }

  beforeEach(() => {
    watcher = watchDuplicateWalks({ ...log, sync: { syncNow: jest.fn() }, onError });
  });
  afterEach(() => expect(onError).not.toHaveBeenCalled());

  test.each([
    ['first', [ascents, walks, activityImports]],
    ['last', [walks, activityImports, ascents]],
  ])('gives its summits to the recording when its ascents arrive %s', async (_, order) => {
    await recordWalk(getSampleTrack().slice(0, 500));
    await pullImport({ order });
    expect(listWalkIds()).toEqual(['own']);
    expect(log.database.list(ascents).map(({ id }) => id)).toEqual(
      imported.ascents.map(({ hillId }) => `own.${hillId}`),
    );
  });

  test('is not confused with the same round on the day before', async () => {
    await recordWalk(getSampleTrack(START_TIME - DAY_MS));
    await pullImport();
    expect(listWalkIds()).toEqual(['linked', 'own']);
  });
});

describe('publishing an effort', () => {
  async function publishWalk(externalActivityId) {
    log.database.addBeforeCommitHook(assertNoLinkedWalkIsPublished);
    await log.database.put(walks, { ...imported.walk, externalActivityId });
    return log.database.put(effortPublications, { id: 'effort', walkId: 'linked' });
  }

  test('is refused for a walk from the service', () =>
    expect(publishWalk('42')).rejects.toThrow('cannot be made public'));

  test('is allowed for the walker’s own track', () =>
    expect(publishWalk(null)).resolves.toMatchObject({ id: 'effort' }));
});

describe('a summit offer', () => {
  const walkIds = ['kept'];

  beforeEach(async () => {
    await log.database.put(walks, { id: 'kept', source: 'manual', date: '2020-06-01' });
    await log.database.put(summitOffers, { id: 'kept', reason: 'disconnected' });
    await log.logAscents([{ hillId: FAIRFIELD_ID, walkId: 'kept' }]);
  });

  test('closes with the hill ticked when it is accepted', async () => {
    await keepOfferedSummits({ ...log, walkIds });
    expect(listOpenOffers(log)).toEqual([]);
    expect(log.progress.isBagged(FAIRFIELD_ID)).toBe(true);
  });

  test('deletes the walk and its ascents when it is declined', async () => {
    await removeOfferedSummits({ ...log, walkIds });
    expect(listWalkIds()).toEqual([]);
    expect(log.progress.isBagged(FAIRFIELD_ID)).toBe(false);
  });

  test('cannot delete a walk that has since gained notes', async () => {
    await log.database.put(walks, { ...log.database.get(walks, 'kept'), notes: 'Windy.' });
    await removeOfferedSummits({ ...log, walkIds });
    expect(listWalkIds()).toEqual(walkIds);
  });
});
