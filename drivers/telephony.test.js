import { sendSMSAsync } from 'expo-sms';
import { Linking } from 'react-native';
import telephony from './telephony';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn(async () => ({ result: 'unknown' })) }));

test('openDialler opens a tel: link', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await telephony.openDialler('999');
  expect(openUrl).toHaveBeenCalledWith('tel:999');
});

test('a device that cannot call says which number to dial', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  await expect(telephony.openDialler('112')).rejects.toThrow('Dial 112');
});

test.each([
  ['999', ['999']],
  [null, []],
])('composeText with phoneNumber=%s', async (phoneNumber, expectedRecipients) => {
  await telephony.composeText(phoneNumber, 'Help & hurry');
  expect(sendSMSAsync).toHaveBeenLastCalledWith(expectedRecipients, 'Help & hurry');
});
