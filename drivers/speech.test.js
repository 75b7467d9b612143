import { speak } from 'expo-speech';
import speech from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

test('text is spoken in British English', () => {
  speech.speak('You are off route.');
  expect(speak).toHaveBeenLastCalledWith(
    'You are off route.',
    expect.objectContaining({ language: 'en-GB' }),
  );
});

test("speech uses the system's audio session on iOS", () => {
  speech.speak('You are off route.');
  const [, options] = speak.mock.lastCall;
  expect(options.useApplicationAudioSession).toBe(false);
});
