import { open, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { UserFacingError } from '../../common/errors';

export const printJson = (value) => console.log(JSON.stringify(value));

/** Opens a command-line path as the PickedFile that the documents driver would return. */
export async function openPickedFile(argument = '') {
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', argument);
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) {
    throw new UserFacingError(`There is no file at "${argument}".`);
  }
  return {
    name: path.basename(filePath),
    size: stats.size,
    readBytes: async () => new Uint8Array(await readFile(filePath)),
    async readRange(offset, length) {
      const handle = await open(filePath);
      const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
      await handle.close();
      return buffer.subarray(0, bytesRead);
    },
  };
}
