import { HttpsError } from 'firebase-functions/v2/https';

/** An error for a callable to throw. The app shows `userMessage` unchanged. */
export const createRefusal = (code, userMessage, details = {}) =>
  new HttpsError(code, userMessage, { ...details, userMessage });
