import { captureRef } from 'react-native-view-shot';
import viewCapture from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw==') }));

test('capturePng decodes the base64 PNG that it asks for', async () => {
  const view = {};
  expect([...(await viewCapture.capturePng(view))]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  expect(captureRef).toHaveBeenCalledWith(view, { format: 'png', result: 'base64' });
});
