import fc from 'fast-check';
import { createMemoryFiles } from '../test/support/memoryFiles';
import createAuthStorage from './authStorage';

const KEY = 'firebase:authUser:key:[DEFAULT]';
const serializeUser = (tokenNumber) => JSON.stringify({ uid: 'walker-a', tokenNumber });

test('after any series of killed writes, the value is the last or the interrupted one', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(80)), async (killSteps) => {
      const files = createMemoryFiles();
      let storedText = serializeUser(0);
      await createAuthStorage(files).setItem(KEY, storedText);

      for (const [index, stepCount] of killSteps.entries()) {
        const acceptableTexts = [storedText, serializeUser(index + 1)];
        files.killAfter(stepCount);
        await Promise.allSettled([createAuthStorage(files).setItem(KEY, acceptableTexts[1])]);
        files.restart();
        storedText = await createAuthStorage(files).getItem(KEY);
        expect(acceptableTexts).toContain(storedText);
      }
    }),
  );
});

test('removing a value leaves no file', async () => {
  const files = createMemoryFiles();
  const storage = createAuthStorage(files);
  await storage.setItem(KEY, serializeUser(0));
  await storage.removeItem(KEY);
  expect(files.listAllPaths()).toEqual([]);
});
