import { randomInt } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Athletes and activities by id. An athlete's `grant` is their authorisation of Fellmark. */
export const store = { athletes: {}, activities: {} };

export const createId = () => randomInt(1e10, 1e14);

export const findAthlete = (matchesGrant) =>
  Object.values(store.athletes).find(({ grant }) => grant && matchesGrant(grant));

/** Newest first. */
export const listAthleteActivities = (athleteId) =>
  Object.values(store.activities)
    .filter((activity) => activity.athleteId === athleteId)
    .sort((first, second) => second.startedAt - first.startedAt);

/** The emulators keep their links between runs of `npm run dev`, so the grants must last too. */
export function persistStore(filePath) {
  if (existsSync(filePath)) {
    Object.assign(store, JSON.parse(readFileSync(filePath, 'utf8')));
  }
  mkdirSync(path.dirname(filePath), { recursive: true });
  process.on('exit', () => writeFileSync(filePath, JSON.stringify(store)));
}
