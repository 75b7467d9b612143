import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const IS_BROWSER = Platform.OS === 'web';

/** The host that runs `npm run dev`, as seen from this browser or dev client. */
export const DEV_HOST = IS_BROWSER ? '127.0.0.1' : Constants.expoConfig.hostUri.split(':')[0];
