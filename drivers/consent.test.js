import { openAuthSessionAsync } from 'expo-web-browser';
import { CancelledError } from '../common/async';
import consent from './consent';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare' },
}));

const url = 'https://provider.example/authorize?client_id=fellmark&state=abc';

function mockReturn(query) {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: `fellmark://consent?${query}` });
}

test('the consent page returns its parameters through the app scheme', async () => {
  mockReturn('state=abc&code=4%2F0');
  await expect(consent.authorize({ url })).resolves.toEqual({ state: 'abc', code: '4/0' });
  expect(openAuthSessionAsync).toHaveBeenLastCalledWith(url, 'fellmark://consent', {});
});

test('a refusal by the walker is returned as the error parameter', async () => {
  mockReturn('state=abc&error=access_denied');
  await expect(consent.authorize({ url })).resolves.toMatchObject({ error: 'access_denied' });
});

test('a result with another state is rejected', async () => {
  mockReturn('state=other&code=1');
  await expect(consent.authorize({ url })).rejects.toThrow('state parameter');
});

test('closing the page cancels', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  await expect(consent.authorize({ url })).rejects.toThrow(CancelledError);
});
