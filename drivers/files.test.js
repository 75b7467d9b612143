import { FILES_CONTRACT } from '../test/support/filesContract';
import { createMemoryFiles } from '../test/support/memoryFiles';
import files from './files';

describe.each([
  ['expo-file-system', files],
  ['memory', createMemoryFiles()],
])('the %s files driver', (name, driver) => {
  test.each(FILES_CONTRACT)('$title', async ({ run, expected }) => {
    expect(await run(driver)).toEqual(expected);
  });
});
