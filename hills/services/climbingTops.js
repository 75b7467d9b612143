const CLIMBING_TOP_IDS = new Set([
  '79', // The Cobbler
  '1212', // Stac Pollaidh
  '1240', // Inaccessible Pinnacle
  '1260', // Bhasteir Tooth
  '1261', // Knight's Peak
  '2390', // Pillar Rock
  '2952', // The Cobbler South Peak
  '3689', // Napes Needle
  '4927', // Old Man of Hoy
  '6843', // Old Man of Storr
  '18789', // Old Man of Stoer
  '18790', // Old Man of Stoer South Stack
]);

/** Passing close to one of these tops is not the same as standing on it. */
export const needsRockClimb = (hillId) => CLIMBING_TOP_IDS.has(hillId);
