import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { offsetPoint } from '../../common/geo/distance';
import { FAIRFIELD_ID, getSummitPoint, START_TIME } from '../../test/support/walkTracks';
import { writeGpx } from '../../test/support/writeGpx';
import commands from './walks';

/** Inspects a straight track over Fairfield whose steps alternate in duration by `jitterMs`. */
async function inspectTrack({ jitterMs }) {
  const points = Array.from({ length: 101 }, (_, index) => ({
    ...offsetPoint(getSummitPoint(FAIRFIELD_ID), { eastM: (index - 50) * 10 }),
    t: START_TIME + index * 10_000 + (index % 2) * jitterMs,
  }));
  const directory = await mkdtemp(path.join(tmpdir(), 'inspect-'));
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  try {
    const filePath = path.join(directory, 'walk.gpx');
    await writeFile(filePath, writeGpx({ segments: [points] }));
    await commands.track([filePath]);
    return JSON.parse(log.mock.lastCall[0]);
  } finally {
    log.mockRestore();
    await rm(directory, { recursive: true });
  }
}

test('the summit of a recorded track is bagged', async () => {
  expect((await inspectTrack({ jitterMs: 2000 })).bagged).toEqual([FAIRFIELD_ID]);
});

test('the summit of a track with invented times is only offered', async () => {
  expect(await inspectTrack({ jitterMs: 0 })).toMatchObject({
    bagged: [],
    offered: [FAIRFIELD_ID],
  });
});
