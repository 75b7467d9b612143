import { strToU8, zipSync } from 'fflate';
import { gzipSync } from 'node:zlib';
import { CancelledError } from '../../../common/async';
import { DAY_MS } from '../../../common/format/dates';
import { ascents } from '../../../hills/services/collections';
import { createPickedFile, openHillLog } from '../../../test/support/hillLog';
import { sampleEachTurn } from '../../../test/support/sampleEachTurn';
import {
  crossHill,
  encodeFit,
  FAIRFIELD_ID,
  getSampleTrack,
  START_TIME,
} from '../../../test/support/walkTracks';
import { writeGpx } from '../../../test/support/writeGpx';
import { walks } from '../../services/collections';
import { prepareWalkGpx, writeWalksZip } from '../../services/exportWalks';
import { readWalkTrack } from '../../services/trackCodec';
import { saveWalk } from '../../services/walkEdits';
import { applyAnswers, describeCandidates } from './review';
import { commitImport, prepareImport } from './trackImport';

const TRACK = getSampleTrack();
const NEXT_WEEK_TRACK = getSampleTrack(START_TIME + 7 * DAY_MS);
const UNTIMED_TRACK = crossHill(FAIRFIELD_ID).map((point) => ({ ...point, t: null }));

const createGpxFile = (segments, fields) =>
  createPickedFile(writeGpx({ segments, ...fields }), 'walk.gpx');

let log;

beforeEach(async () => {
  log = await openHillLog();
});

const prepareFiles = (pickedFiles, options) =>
  prepareImport({ ...log, importId: 'import-1', pickedFiles, ...options });

async function importFiles(pickedFiles, answer) {
  const review = await prepareFiles(pickedFiles);
  const answers = Object.fromEntries(review.candidates.map(({ id }) => [id, answer]));
  return commitImport({ ...log, candidates: applyAnswers(review.candidates, answers) });
}

test('logs nothing before the review', async () => {
  await prepareFiles([createGpxFile([TRACK])]);
  expect([...log.database.list(walks), ...log.database.list(ascents)]).toEqual([]);
});

test('summarises the review', async () => {
  const nearMiss = crossHill('278', { northM: 100 });
  const { candidates } = await prepareFiles([createGpxFile([TRACK]), createGpxFile([nearMiss])]);
  expect(describeCandidates(candidates)).toBe('2 walks, 9 summits, 1 near miss');
});

test('names a bad file and reads the rest', async () => {
  expect(
    await prepareFiles([createPickedFile('text', 'notes.txt'), createGpxFile([TRACK])]),
  ).toMatchObject({
    candidates: [{ fileName: 'walk.gpx' }],
    failures: [{ fileName: 'notes.txt', reason: expect.stringContaining('not a GPX') }],
  });
});

test('makes one walk of two formats of the same track', async () => {
  await importFiles([createGpxFile([TRACK]), createPickedFile(encodeFit([TRACK]))]);
  expect(log.database.list(walks)).toHaveLength(1);
});

test('finds nothing new in a file imported before', async () => {
  await importFiles([createGpxFile([TRACK])]);
  expect(await prepareFiles([createGpxFile([TRACK])])).toMatchObject({
    candidates: [],
    duplicateCount: 1,
  });
});

test('splits a log of several outings', async () => {
  const { candidates } = await prepareFiles([createGpxFile([TRACK, NEXT_WEEK_TRACK])]);
  expect(candidates.map((candidate) => candidate.date)).toEqual(['2020-06-08', '2020-06-01']);
});

test('leaves a track with invented times unticked', async () => {
  expect(await importFiles([createGpxFile([crossHill(FAIRFIELD_ID)])])).toEqual([]);
});

test('stops when cancelled', async () => {
  const signal = AbortSignal.abort();
  await expect(prepareFiles([createGpxFile([TRACK])], { signal })).rejects.toThrow(CancelledError);
});

describe('a track with no times', () => {
  const importOn = (dateText) =>
    importFiles([createGpxFile([UNTIMED_TRACK])], {
      isIncluded: true,
      dateText,
      tickedHillIds: [FAIRFIELD_ID],
    });

  test('is not logged by default', async () => {
    expect(await importFiles([createGpxFile([UNTIMED_TRACK])])).toEqual([]);
  });

  test('is logged once for each day that the walker gives', async () => {
    for (const dateText of ['3/5/2019', '3 May 2019', '4/5/2019']) {
      await importOn(dateText);
    }
    expect(log.database.list(ascents).map((ascent) => ascent.date)).toEqual([
      '2019-05-03',
      '2019-05-04',
    ]);
  });
});

describe('an account archive', () => {
  const archive = createPickedFile(
    zipSync({
      'activities.csv': strToU8(
        'ID,Date,Name,Type,Filename\n1,"Jun 1, 2020",Horseshoe,Hike,activities/1.fit.gz\n2,,Commute,Ride,activities/2.gpx',
      ),
      'activities/1.fit.gz': new Uint8Array(gzipSync(encodeFit([TRACK]))),
      'activities/2.gpx': strToU8(writeGpx({ segments: [NEXT_WEEK_TRACK] })),
      '__MACOSX/activities/._2.gpx': strToU8('resource fork'),
      'media/photo.jpg': strToU8('photo'),
    }),
  );

  test('is read with the names in its index, ignoring other files', async () => {
    expect(await prepareFiles([archive])).toMatchObject({
      candidates: [{ name: 'Commute' }, { name: 'Horseshoe' }],
      failures: [],
    });
  });

  test('leaves rides unticked', async () => {
    expect(await importFiles([archive])).toMatchObject([{ name: 'Horseshoe' }]);
  });
});

test('an exported zip imports back the same', async () => {
  const ellipsoidTrack = TRACK.map((point) => ({ ...point, eleM: point.eleM + 53 }));
  const segments = [ellipsoidTrack.slice(0, 500), ellipsoidTrack.slice(520)];
  const [{ updatedAt, ...original }] = await importFiles([
    createGpxFile(segments, { name: 'Rain & <wind>', notes: 'Line 1\nLine 2' }),
  ]);
  const chunks = [];
  await writeWalksZip({
    progress: log.progress,
    walks: [original],
    loadTrack: (walk) => readWalkTrack(log.database, walk),
    append: (chunk) => chunks.push(chunk),
  });
  log = await openHillLog();
  // trackBlobId holds the track's checksum.
  expect(await importFiles([createPickedFile(Buffer.concat(chunks))])).toMatchObject([original]);
});

test('exporting one walk yields to the screen', async () => {
  const [walk] = await importFiles([createGpxFile([TRACK])]);
  const { writeContent } = prepareWalkGpx({ ...log, walk, segments: Array(10).fill(TRACK) });
  expect((await sampleEachTurn(() => writeContent(() => {}))).length).toBeGreaterThan(1);
});

test.each([
  ['a ticked near miss', crossHill(FAIRFIELD_ID, { northM: 100 }), {}],
  ['unticked summits', TRACK, {}],
  ['a corrected date', TRACK, { date: '2019-05-03' }],
  ['no times and a month', UNTIMED_TRACK, { date: '2019-05' }],
  ['no times and no date', UNTIMED_TRACK, {}],
])(
  'an exported walk with %s imports back with its date and ascents',
  async (description, points, fields) => {
    const [{ id: walkId }] = await importFiles([createGpxFile([points])], { isIncluded: true });
    const walk = await saveWalk({ ...log, walkId, fields, hillIds: [FAIRFIELD_ID] });
    const segments = await readWalkTrack(log.database, walk);
    const pieces = [];
    await prepareWalkGpx({ ...log, walk, segments }).writeContent((text) => pieces.push(text));
    const gpx = pieces.join('');
    log = await openHillLog();
    expect(await importFiles([createPickedFile(gpx)])).toMatchObject([{ date: walk.date }]);
    expect(log.database.list(ascents)).toMatchObject([{ hillId: FAIRFIELD_ID, date: walk.date }]);
  },
);
