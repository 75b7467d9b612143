import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { sleep } from '../common/async';
import keepAwake from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('releasing one lock leaves the other held', async () => {
  const releaseFirstLock = keepAwake.acquireLock();
  keepAwake.acquireLock();
  releaseFirstLock();
  await sleep(0);
  const [firstTag, secondTag] = activateKeepAwakeAsync.mock.calls.flat();
  expect(secondTag).not.toBe(firstTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});
