import { zipSync } from 'fflate';
import { createMemoryFiles } from '../../test/support/memoryFiles';
import { createBaseMap } from './baseMap';

const ARCHIVE = zipSync({ 'Regular-0-255.pbf': new Uint8Array(10) });

function launchBaseMap(files, version = 'v1') {
  const copyOverviewFile = jest.fn((fileName, path) => files.write(path, ARCHIVE));
  const baseMap = createBaseMap({
    files,
    bundledMaps: { getOverviewVersion: () => version, copyOverviewFile },
  });
  return { ...baseMap, copyOverviewFile };
}

test('the first launch puts the glyphs on disk', async () => {
  const files = createMemoryFiles();
  const directory = await launchBaseMap(files).prepare();
  expect(await files.getSize(`${directory}/Regular-0-255.pbf`)).toBe(10);
});

test('a later launch copies nothing', async () => {
  const files = createMemoryFiles();
  await launchBaseMap(files).prepare();
  const { prepare, copyOverviewFile } = launchBaseMap(files);
  await prepare();
  expect(copyOverviewFile).not.toHaveBeenCalled();
});

test('an app update replaces the old overview', async () => {
  const files = createMemoryFiles();
  await launchBaseMap(files, 'v1').prepare();
  await launchBaseMap(files, 'v2').prepare();
  expect(await files.list('overview')).toEqual(['v2']);
});

test('a copy that failed on a full disk can be retried', async () => {
  const files = createMemoryFiles();
  const { prepare } = launchBaseMap(files);
  files.setFreeBytes(5);
  await expect(prepare()).rejects.toThrow(/storage is full/);
  files.restart();
  expect(await files.getSize(`${await prepare()}/map.pmtiles`)).toBe(ARCHIVE.length);
});
