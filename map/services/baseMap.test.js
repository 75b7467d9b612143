import { zipSync } from 'fflate';
import { createMemoryFiles } from '../../test/support/memoryFiles';
import { createBaseMap } from './baseMap';

const ARCHIVE = zipSync({ 'Regular-0-255.pbf': new Uint8Array(10) });

function launch(files, version = 'v1') {
  const copyOverviewFile = jest.fn((fileName, path) => files.write(path, ARCHIVE));
  const baseMap = createBaseMap({
    files,
    bundledMaps: { getOverviewVersion: () => version, copyOverviewFile },
  });
  return { ...baseMap, copyOverviewFile };
}

test('the first launch puts the glyphs on disk', async () => {
  const files = createMemoryFiles();
  const directory = await launch(files).prepare();
  expect(await files.getSize(`${directory}/Regular-0-255.pbf`)).toBe(10);
});

test('a later launch copies nothing', async () => {
  const files = createMemoryFiles();
  await launch(files).prepare();
  const { prepare, copyOverviewFile } = launch(files);
  await prepare();
  expect(copyOverviewFile).not.toHaveBeenCalled();
});

test('an app update replaces the old overview', async () => {
  const files = createMemoryFiles();
  await launch(files, 'v1').prepare();
  await launch(files, 'v2').prepare();
  expect(await files.list('overview')).toEqual(['v2']);
});

test('a copy that failed on a full disk can be retried', async () => {
  const files = createMemoryFiles();
  const { prepare } = launch(files);
  files.setFreeBytes(5);
  await expect(prepare()).rejects.toThrow(/storage is full/);
  files.restart();
  expect(await files.getSize(`${await prepare()}/map.pmtiles`)).toBe(ARCHIVE.length);
});
