import { createRefusal } from './refusal';

/** An environment variable, or null if it is unset or empty. */
export const getSetting = (name) => process.env[name]?.trim() || null;

/** Maps `{ key: 'VARIABLE' }` to `{ key: value }`. Null, if any is unset, means the service is off. */
export function getServiceSettings(namesByKey) {
  const entries = Object.entries(namesByKey).map(([key, name]) => [key, getSetting(name)]);
  return entries.every(([, value]) => value !== null) ? Object.fromEntries(entries) : null;
}

export function requireServiceSettings(namesByKey, userMessage) {
  const settings = getServiceSettings(namesByKey);
  if (!settings) {
    throw createRefusal('failed-precondition', userMessage, { reason: 'service-off' });
  }
  return settings;
}
