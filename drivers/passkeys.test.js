import { create, get } from 'react-native-passkeys';
import { CancelledError } from '../common/async';
import passkeys from './passkeys';

jest.mock('react-native-passkeys', () => ({ create: jest.fn(), get: jest.fn() }));

test('a new credential is plain JSON', async () => {
  create.mockResolvedValue({ id: 'a', response: { clientDataJSON: 'b', getPublicKey: () => 'c' } });
  await expect(passkeys.create({})).resolves.toEqual({
    id: 'a',
    response: { clientDataJSON: 'b' },
  });
});

test.each([
  ['Android', { code: 'Passkey Get', message: 'UserCancelled' }],
  ['iOS', { code: 'ERR_USER_CANCELLED', message: 'The operation could not be completed.' }],
])('closing the %s sheet cancels', async (platformName, error) => {
  get.mockRejectedValue(error);
  await expect(passkeys.get({})).rejects.toThrow(CancelledError);
});

test('a phone with no passkey says how to get one', async () => {
  get.mockRejectedValue({ code: 'Passkey Get', message: 'NoCredentials' });
  await expect(passkeys.get({})).rejects.toThrow('add one in Settings');
});

test('an iPhone with no enrolled biometrics says what to set up', async () => {
  create.mockRejectedValue({ code: 'ERR_BIOMETRIC', message: 'Biometrics must be enabled' });
  await expect(passkeys.create({})).rejects.toThrow('Set up Face ID or Touch ID');
});
