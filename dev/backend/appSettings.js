import Constants from 'expo-constants';
import { DEV_HOST, IS_BROWSER } from '../host';
import { BASE_PORTS, getStackAddresses } from './addresses.mjs';

const appPort = IS_BROWSER ? window.location.port : Constants.expoConfig.hostUri.split(':')[1];

/** The stack that served this bundle. */
export const STACK = getStackAddresses({
  host: DEV_HOST,
  portOffset: Number(appPort) - BASE_PORTS.app,
});

/** Null when `npm run dev` could not start the emulators. */
export const FIREBASE_SETTINGS =
  process.env.EXPO_PUBLIC_EMULATORS === 'off' ? null : STACK.firebaseSettings;

export const AUTH_EMULATOR_URL = STACK.authUrl;
export const getDevUrl = STACK.getUrl;
