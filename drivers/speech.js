import { speak } from 'expo-speech';

export default {
  /** Queues the text. On iOS the system's own audio session lowers other audio meanwhile. */
  speak: (text) =>
    speak(text, { language: 'en-GB', useApplicationAudioSession: false, onError: console.warn }),
};
