import { readFileSync } from 'node:fs';
import { sumBy } from '../../../common/arrays';
import { createPickedFile } from '../../../test/support/hillLog';
import { describeWithRealData, resolveDataPath } from '../../../test/support/realData';
import { readCandidates } from './readCandidates';

async function readSample(entry) {
  const candidates = [];
  const failures = await readCandidates({
    pickedFiles: [createPickedFile(readFileSync(resolveDataPath('tracks', entry.file)))],
    onCandidate: (candidate) => candidates.push(candidate),
  });
  return { ...entry, candidates, failures };
}

describeWithRealData('real track files', () => {
  const samples = [];
  const listFiles = (isIncluded) => samples.filter(isIncluded).map((sample) => sample.file);

  beforeAll(async () => {
    for (const entry of JSON.parse(readFileSync(resolveDataPath('tracks', 'index.json')))) {
      samples.push(await readSample(entry));
    }
  });

  test('only files with fewer than two points are refused', () => {
    expect(listFiles(({ failures }) => failures.length > 0)).toEqual(
      listFiles(({ points }) => points < 2),
    );
  });

  test('distances are within 10% of the sum over every point', () => {
    const isOutside = ({ kind, candidates, haversineKm }) =>
      kind !== 'format' &&
      Math.abs(sumBy(candidates, ({ distanceM }) => distanceM) / 1000 / haversineKm - 1) > 0.1;
    expect(listFiles(isOutside)).toEqual([]);
  });

  test.each([
    ['bagged', 0, 50, { isBagged: true, isOffered: false }],
    ['offered', 50, 150, { isBagged: false, isOffered: true }],
    ['ignored', 150, Infinity, { isBagged: false, isOffered: false }],
  ])('claimed summits are %s when passed at %d to %d m', (outcome, minM, maxM, expected) => {
    const claims = samples
      .filter(({ kind, hasTime }) => kind === 'recorded' && hasTime)
      .flatMap(({ measured = [], candidates: [{ summits, offeredHillIds }] }) =>
        measured
          .filter(({ nearestPointM }) => nearestPointM > minM && nearestPointM <= maxM)
          .map(({ name, dobihNumber }) => ({
            name,
            isBagged: summits.some(({ hillId }) => hillId === String(dobihNumber)),
            isOffered: offeredHillIds.includes(String(dobihNumber)),
          })),
      );
    expect(claims.length).toBeGreaterThan(0);
    expect(claims).toMatchObject(claims.map(() => expected));
  });

  test('nothing is bagged from a file with no times', () => {
    expect(
      listFiles(({ hasTime, candidates }) => !hasTime && candidates[0]?.summits.length > 0),
    ).toEqual([]);
  });
});
