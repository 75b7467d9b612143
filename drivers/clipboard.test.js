import { setStringAsync } from 'expo-clipboard';
import clipboard from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('copyText passes the text unchanged', async () => {
  await clipboard.copyText('Sgùrr Alasdair\nNG 450 207');
  expect(setStringAsync).toHaveBeenLastCalledWith('Sgùrr Alasdair\nNG 450 207');
});

test('copyText rejects when the native module does', async () => {
  setStringAsync.mockRejectedValueOnce(new Error('Clipboard unavailable.'));
  await expect(clipboard.copyText('NG 450 207')).rejects.toThrow('Clipboard unavailable.');
});
