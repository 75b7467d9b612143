import { readFileSync } from 'node:fs';
import { readTrackFile } from '../../../common/trackFiles/readTrackFile';
import { simplifyLine } from '../../../routes/services/geometry';
import { addGpsError, trackFixes } from '../../../test/support/courseWalks';
import { createTestRoute } from '../../../test/support/createTestRoute';
import { createPickedFile } from '../../../test/support/hillLog';
import { describeWithRealData, resolveDataPath } from '../../../test/support/realData';
import { getEffortSplits } from '../../ghosts/services/effortTiming';

const DRAWING_ERROR_M = 15;

describeWithRealData('a real recording, along a rough drawing of its line', () => {
  test.each([
    'wythburn-to-ambleside.gpx',
    'lily-tarn-ivy-crag.gpx',
    'carneddau-overnight.gpx',
    'abriachan-hill-run.fit',
  ])('%s makes an effort within 1%% of its duration', async (fileName) => {
    const bytes = readFileSync(resolveDataPath('tracks', `recorded/${fileName}`));
    const points = (await readTrackFile(createPickedFile(bytes))).segments.flat();
    const route = createTestRoute({ points: simplifyLine(points, DRAWING_ERROR_M) });
    const tracker = trackFixes(route, addGpsError(points, { errorM: 5, phase: 1 }));
    const totalMs = getEffortSplits(tracker.course, tracker.getTiming()).at(-1) * 1000;
    expect(Math.abs(totalMs / (points.at(-1).t - points[0].t) - 1)).toBeLessThan(0.01);
  });
});
