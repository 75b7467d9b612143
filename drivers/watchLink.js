import { Platform } from 'react-native';

/**
 * The Wear OS message link, for both the phone and the watch. Null on iOS, where the library has no
 * native module.
 *
 * A phone must call `send` only in reply to a message. Without Google's Wear OS services the
 * library invokes its error callback twice, which React Native treats as fatal.
 */
export default function createWatchLinkDriver() {
  if (Platform.OS !== 'android') {
    return null;
  }
  const { sendMessage, watchEvents } = require('react-native-wear-connectivity');
  return {
    // One string field, because the library truncates integer fields to 32 bits.
    send: (text) =>
      new Promise((resolve, reject) => {
        sendMessage({ text }, resolve, (reason) => reject(new Error(reason)));
      }),
    subscribe: (listener) => watchEvents.on('message', ({ text }) => listener(text)),
  };
}
